import { format } from "date-fns";
import { formatInTimeZone } from "date-fns-tz";
import { enGB } from "date-fns/locale/en-GB";
import { ru } from "date-fns/locale/ru";
import { type AdminLocale, getLocale } from "./locale.ts";

const dateLocales = { ru, en: enGB };
const DATE_TIME_PATTERN = "d MMM yyyy, HH:mm";

function getUtcOffset(isoTime: string): string {
  return /[+-]\d\d:\d\d$/.exec(isoTime)?.[0] ?? "+00:00";
}

/** Formats `isoTime` in the offset that it carries, whatever the browser's time zone. */
export function formatVenueTime(
  isoTime: string,
  pattern: string = DATE_TIME_PATTERN,
  locale: AdminLocale = getLocale(),
): string {
  return formatInTimeZone(isoTime, getUtcOffset(isoTime), pattern, { locale: dateLocales[locale] });
}

/** Formats an instant that belongs to no venue, such as `createdAt`, in the browser's time zone. */
export function formatLocalTime(isoTime: string, pattern: string = DATE_TIME_PATTERN): string {
  return format(isoTime, pattern, { locale: dateLocales[getLocale()] });
}

/** Returns "UTC+5" for an `isoTime` that ends in "+05:00". */
export function formatUtcOffset(isoTime: string): string {
  return `UTC${getUtcOffset(isoTime)
    .replace(/^([+-])0/, "$1")
    .replace(":00", "")}`;
}
