// Only subpaths: `formatInTimeZone` and the package roots would bundle all of date-fns.
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { enGB } from "date-fns/locale/en-GB";
import { kk } from "date-fns/locale/kk";
import { ru } from "date-fns/locale/ru";
import type { Language } from "./language";
import { getServerNow } from "./serverClock";

const dateLocales = { kk, ru, en: enGB };

const commonPatterns = {
  time: "HH:mm",
  day: "d",
  date: "d MMMM",
  dateWithYear: "d MMMM yyyy",
  /** It ends sentences that wrap, so a no-break space joins the day and the month. */
  dateTime: "d\u00A0MMMM, HH:mm",
  weekdayTime: "EEEE, HH:mm",
  month: "LLLL",
  shortMonth: "LLL",
  /** "Sat 6 March, 19:00" */
  full: "EEE d MMMM, HH:mm",
};

export type DateStyle = keyof typeof commonPatterns;

const patterns: Record<Language, Record<DateStyle, string>> = {
  en: commonPatterns,
  ru: { ...commonPatterns, full: "EEEEEE, d MMMM, HH:mm" },
  kk: { ...commonPatterns, full: "d MMMM, EEEEEE, HH:mm", dateWithYear: "yyyy 'ж.' d MMMM" },
};

/** The "+05:00" of an ISO 8601 date-time. */
export function getUtcOffset(isoDateTime: string): string {
  return /[+-]\d{2}:\d{2}$/.exec(isoDateTime)?.[0] ?? "+00:00";
}

/**
 * Formats in the offset that `isoDateTime` carries, never with the phone's zone data: phones
 * with data older than 2024 put Kazakhstan at UTC+6.
 */
export function formatVenueDate(
  isoDateTime: string,
  language: Language,
  style: DateStyle = "full",
): string {
  return formatLocalDate(toZonedTime(isoDateTime, getUtcOffset(isoDateTime)), language, style);
}

/** Formats in the phone's time zone, for events with no venue, such as posts. */
export function formatLocalDate(
  instant: string | number | Date,
  language: Language,
  style: DateStyle = "dateTime",
): string {
  return format(instant, patterns[language][style], { locale: dateLocales[language] });
}

/** "17:40" for today, else "6 March, 17:40". */
export function formatRecentTime(instant: string | number | Date, language: Language): string {
  return formatLocalDate(
    instant,
    language,
    isSameDay(instant, getServerNow()) ? "time" : "dateTime",
  );
}

/** "0:42", "9:41" or "1:05:00". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
    : `${minutes}:${seconds}`;
}
