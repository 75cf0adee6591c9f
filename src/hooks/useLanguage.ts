import { useTranslation } from "react-i18next";
import { resolveLanguage, type Language } from "@/lib/language";

/** The language on screen. Change it with the `setLanguage` action. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage([i18n.language]);
}
