import { and, type Column, or, type SQL, sql } from "drizzle-orm";
import { containsText } from "../http/pagination.ts";
import { type Locale, locales } from "../lib/locale.ts";

function extractTranslation(column: Column, locale: Locale): SQL {
  const text = sql`json_unquote(json_extract(${column}, ${`$.${locale}`}))`;
  return sql`nullif(convert(${text} using utf8mb4) collate utf8mb4_unicode_ci, '')`;
}

/** `translateText` in SQL, for sorting by a localized column. */
export function selectTranslation(column: Column, locale: Locale): SQL {
  const fallbackOrder: Locale[] = [locale, "ru", "kk", "en"];
  const translations = fallbackOrder.map((fallback) => extractTranslation(column, fallback));
  return sql`coalesce(${sql.join(translations, sql`, `)})`;
}

/** A case-insensitive substring search in every translation, which skips the JSON syntax. */
export function containsTranslation(column: Column, text: string): SQL | undefined {
  const jsonText = JSON.stringify(text).slice(1, -1);
  return and(
    // Rules out most rows before their JSON is parsed.
    containsText(column, jsonText),
    or(...locales.map((locale) => sql`locate(${text}, ${extractTranslation(column, locale)}) > 0`)),
  );
}
