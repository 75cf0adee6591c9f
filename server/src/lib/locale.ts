export const locales = ["kk", "ru", "en"] as const;
export type Locale = (typeof locales)[number];

export const DEFAULT_LOCALE: Locale = "ru";

/** A value that the code supplies in every locale. */
export type Translations<Value = string> = Record<Locale, Value>;

/** Text that staff enter. A missing translation is an empty string. */
export type LocalizedText = Translations;

/** Returns the text in `locale`, or else the first translation that exists. */
export function translateText(text: LocalizedText, locale: Locale): string {
  return text[locale] || text.ru || text.kk || text.en;
}

export function createTranslations<Value>(
  getValue: (locale: Locale) => Value,
): Translations<Value> {
  return { kk: getValue("kk"), ru: getValue("ru"), en: getValue("en") };
}
