import type { Request } from "express";
import { DEFAULT_LOCALE, type Locale, locales } from "../lib/locale.ts";

// The first entry answers a missing header and `*`.
const offeredLocales = [DEFAULT_LOCALE, ...locales.filter((locale) => locale !== DEFAULT_LOCALE)];

export function getRequestLocale(request: Request): Locale {
  const language = request.acceptsLanguages(offeredLocales);
  return locales.find((locale) => locale === language) ?? DEFAULT_LOCALE;
}
