import { type LocalizedText, translateText as selectTranslation } from "../../../src/lib/locale.ts";

/** The languages of the content that staff enter for viewers. */
export { locales as contentLocales, type LocalizedText } from "../../../src/lib/locale.ts";

export const adminLocales = ["ru", "en"] as const;
export type AdminLocale = (typeof adminLocales)[number];

const STORAGE_KEY = "sahna.staff.locale";

export function getLocale(): AdminLocale {
  const language = localStorage.getItem(STORAGE_KEY) ?? navigator.language;
  return language.startsWith("en") ? "en" : "ru";
}

export function saveLocale(locale: AdminLocale): void {
  localStorage.setItem(STORAGE_KEY, locale);
}

/** Returns the text in `locale`, or else the first translation that exists. */
export function translateText(text: LocalizedText, locale: AdminLocale = getLocale()): string {
  return selectTranslation(text, locale);
}
