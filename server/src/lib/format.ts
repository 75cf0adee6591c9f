import { enGB } from "date-fns/locale/en-GB";
import { kk } from "date-fns/locale/kk";
import { ru } from "date-fns/locale/ru";
import { formatInTimeZone } from "date-fns-tz";
import { LRUCache } from "lru-cache";
import type { Locale, Translations } from "./locale.ts";

const dateLocales = { kk, ru, en: enGB };
const dateTimePatterns: Translations = {
  kk: "yyyy 'ж.' d MMMM, EEEE, HH:mm",
  ru: "EEEE, d MMMM yyyy, HH:mm",
  en: "EEEE d MMMM yyyy, HH:mm",
};
const kztFormat = new Intl.NumberFormat("ru-KZ", {
  style: "currency",
  currency: "KZT",
  maximumFractionDigits: 0,
});

// A zone conversion goes through Intl and is slow, and the same few times recur in every response.
const formattedTimes = new LRUCache<string, string>({ max: 20_000 });

export function formatInZone(
  instant: Date,
  timeZone: string,
  pattern: string,
  locale: Locale,
): string {
  const key = `${instant.getTime()} ${timeZone} ${pattern} ${locale}`;
  let text = formattedTimes.get(key);
  if (text === undefined) {
    text = formatInTimeZone(instant, timeZone, pattern, { locale: dateLocales[locale] });
    formattedTimes.set(key, text);
  }
  return text;
}

/** `12 500 ₸`, with no-break spaces. */
export function formatKzt(amountKzt: number): string {
  return kztFormat.format(amountKzt);
}

/** ISO 8601 with the venue's offset: `2027-03-06T19:00:00+05:00`. */
export function formatVenueIso(instant: Date, timeZone: string): string {
  return formatInZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm:ssxxx", "en");
}

/** The venue's wall time for people: `Saturday 6 March 2027, 19:00`. */
export function formatVenueTime(instant: Date, timeZone: string, locale: Locale): string {
  return formatInZone(instant, timeZone, dateTimePatterns[locale], locale);
}
