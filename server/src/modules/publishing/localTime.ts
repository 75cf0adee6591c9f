import { formatInTimeZone, fromZonedTime } from "date-fns-tz";
import { z } from "zod";

/** A wall time at the venue, as `<input type="datetime-local">` gives it: `2027-03-06T19:00`. */
export const localTimeSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .regex(/^2\d{3}-[\d-]{5}T[\d:]{5}$/)
  .describe("A wall time in the city's time zone, without an offset: 2027-03-06T19:00.");

export function parseLocalTime(localTime: string, timeZone: string): Date {
  return fromZonedTime(localTime, timeZone);
}

export function formatLocalTime(instant: Date, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm");
}
