import { toZonedTime } from "date-fns-tz/toZonedTime";
import { format } from "date-fns/format";
import { getUtcOffset } from "./formatDate";

const ISO_SATURDAY = 6;

export const ALL_DATES = "all";
export const THIS_WEEKEND = "weekend";

/** `ALL_DATES`, `THIS_WEEKEND` or a month such as "2027-03". */
export type DateFilter = string;

/** The "2027-03" of a venue's date-time. */
export function getVenueMonth(startsAt: string): string {
  return startsAt.slice(0, "yyyy-MM".length);
}

/** Both `startsAt` and `now` are read on the venue's calendar, not the phone's. */
export function matchesDateFilter(startsAt: string, filter: DateFilter, now: number): boolean {
  if (filter === ALL_DATES) return true;
  if (filter !== THIS_WEEKEND) return getVenueMonth(startsAt) === filter;

  const formatAtVenue = (instant: string | number, pattern: string): string =>
    format(toZonedTime(instant, getUtcOffset(startsAt)), pattern);
  const isThisWeek = formatAtVenue(startsAt, "RRRR-II") === formatAtVenue(now, "RRRR-II");
  return isThisWeek && Number(formatAtVenue(startsAt, "i")) >= ISO_SATURDAY;
}
