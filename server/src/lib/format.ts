import { enGB, kk, ru } from "date-fns/locale";
import { formatInTimeZone } from "date-fns-tz";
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

/** `12 500 ₸`, with no-break spaces. */
export function formatKzt(amountKzt: number): string {
  return kztFormat.format(amountKzt);
}

/** ISO 8601 with the venue's offset: `2027-03-06T19:00:00+05:00`. */
export function formatVenueIso(instant: Date, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

/** The venue's wall time for people: `Saturday 6 March 2027, 19:00`. */
export function formatVenueTime(instant: Date, timeZone: string, locale: Locale): string {
  return formatInTimeZone(instant, timeZone, dateTimePatterns[locale], {
    locale: dateLocales[locale],
  });
}
