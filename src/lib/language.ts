export const LANGUAGES = ["kk", "ru", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = "ru";

/** The first supported code of `languageCodes`, which are in order of preference. */
export function resolveLanguage(languageCodes: (string | null | undefined)[]): Language {
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

function isLanguage(code: string | null | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}
