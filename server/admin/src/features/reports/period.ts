import { addDays, differenceInCalendarDays, formatISO, parseISO } from "date-fns";
import { formatInTimeZone } from "date-fns-tz";
import { useState } from "react";
import { MAX_PERIOD_DAYS } from "../../../../src/modules/reports/limits.ts";
import { formatLocalTime } from "../../lib/formatTime.ts";

const ACCOUNTING_UTC_OFFSET = "+05:00";
const DEFAULT_DAY_COUNT = 30;

/** Days in Kazakhstan's time as `2027-03-01`, both included. */
export type Period = { from: string; to: string };

export function getRecentPeriod(dayCount: number): Period {
  const to = formatInTimeZone(new Date(), ACCOUNTING_UTC_OFFSET, "yyyy-MM-dd");
  return { from: formatISO(addDays(parseISO(to), 1 - dayCount), { representation: "date" }), to };
}

export function isPeriodValid({ from, to }: Period): boolean {
  const dayCount = differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
  return dayCount >= 1 && dayCount <= MAX_PERIOD_DAYS;
}

export function formatDate(date: string, pattern: string): string {
  return formatLocalTime(`${date}T12:00:00`, pattern);
}

export function usePeriod(): [Period, (period: Period) => void] {
  return useState(() => getRecentPeriod(DEFAULT_DAY_COUNT));
}
