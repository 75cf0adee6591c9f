// Hermes has no Intl.PluralRules, which i18next needs at initialization.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "@/locales/en";
import kk from "@/locales/kk";
import ru from "@/locales/ru";
import { DEFAULT_LANGUAGE } from "./language";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { kk, ru, en },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: "common",
  initAsync: false,
  // Text components render no markup, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
