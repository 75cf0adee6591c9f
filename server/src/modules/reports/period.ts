import { and, type Column, gte, lt, type SQL, sql } from "drizzle-orm";
import { DAY_MS, HOUR_MS } from "../../lib/clock.ts";

/** Accounts are kept in Kazakhstan's time, wherever the performance is. */
const UTC_OFFSET_HOURS = 5;

/** Calendar days as `2027-03-01`, both included. */
export type Period = { from: string; to: string };

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function getDayStart(date: string): Date {
  return new Date(Date.parse(date) - UTC_OFFSET_HOURS * HOUR_MS);
}

export function countDays({ from, to }: Period): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listDates(period: Period): string[] {
  return Array.from({ length: countDays(period) }, (_, index) => addDaysToDate(period.from, index));
}

/** The period of the same length that ends the day before this one starts. */
export function getPreviousPeriod(period: Period): Period {
  return {
    from: addDaysToDate(period.from, -countDays(period)),
    to: addDaysToDate(period.from, -1),
  };
}

export function matchPeriod(column: Column, { from, to }: Period): SQL | undefined {
  return and(gte(column, getDayStart(from)), lt(column, getDayStart(addDaysToDate(to, 1))));
}

/** The calendar day of an instant column, as `2027-03-01`. */
export function selectAccountingDate(column: Column): SQL<string> {
  return sql`date_format(${column} + interval ${UTC_OFFSET_HOURS} hour, '%Y-%m-%d')`;
}

/** `2027-03-01T15:00:00+05:00`. */
export function formatAccountingTime(instant: Date): string {
  const wallTime = new Date(instant.getTime() + UTC_OFFSET_HOURS * HOUR_MS);
  return `${wallTime.toISOString().slice(0, 19)}+0${UTC_OFFSET_HOURS}:00`;
}

/** The calendar day of an instant, as `2027-03-01`. */
export function formatAccountingDate(instant: Date): string {
  return formatAccountingTime(instant).slice(0, 10);
}
