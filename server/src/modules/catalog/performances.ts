import { subHours } from "date-fns";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { cities, halls, performances, shows } from "../../db/schema/catalog.ts";
import { performanceSeats } from "../../db/schema/seats.ts";
import { requireFound } from "../../http/errors.ts";
import { formatVenueIso } from "../../lib/format.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import type { PerformanceDetails } from "./performanceDetails.ts";
import type { Performance } from "./schemas.ts";

const REFUND_NOTICE_HOURS = 72;
/** A performance that has started still has late payments and an audience at the door. */
export const ACTIVE_HOURS_AFTER_START = 12;

type VenueDetails = Pick<PerformanceDetails, "performance"> & {
  city: Pick<PerformanceDetails["city"], "timeZone">;
  hall: Pick<PerformanceDetails["hall"], "name">;
};

/**
 * True for a row of `performances` whose seats are all sold or blocked. A held seat may come back.
 * Without the index hint, MySQL may read every seat of a sold-out performance.
 */
export const isSoldOutSql = sql`not exists (
  select 1 from ${performanceSeats} force index (performance_seats_on_sale)
  where ${performanceSeats.isOnSale} = true and ${performanceSeats.performanceId} = ${performances.id}
  limit 1
)`.mapWith(Boolean);

/** The last instant at which a viewer may request a refund. */
export function getRefundDeadline(startsAt: Date): Date {
  return subHours(startsAt, REFUND_NOTICE_HOURS);
}

export function serializePerformance(
  { performance, city, hall }: VenueDetails,
  locale: Locale,
): Omit<Performance, "isSoldOut"> {
  const { timeZone } = city;
  return {
    ...performance,
    venueName: translateText(performance.venueName, locale),
    venueAddress: translateText(performance.venueAddress, locale),
    hallName: translateText(hall.name, locale),
    startsAt: formatVenueIso(performance.startsAt, timeZone),
    previousStartsAt:
      performance.previousStartsAt && formatVenueIso(performance.previousStartsAt, timeZone),
    salesOpenAt: formatVenueIso(performance.salesOpenAt, timeZone),
    refundDeadline: formatVenueIso(getRefundDeadline(performance.startsAt), timeZone),
  };
}

async function listPublishedPerformances(
  db: Queryable,
  condition: SQL,
  locale: Locale,
): Promise<Performance[]> {
  const rows = await db
    .select({
      performance: performances,
      city: { timeZone: cities.timeZone },
      hall: { name: halls.name },
      isSoldOut: isSoldOutSql,
    })
    .from(performances)
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .innerJoin(halls, eq(halls.id, performances.hallId))
    .where(and(eq(shows.published, true), condition))
    .orderBy(performances.startsAt, performances.id);
  return rows.map((row) => ({ ...serializePerformance(row, locale), isSoldOut: row.isSoldOut }));
}

export function listUpcomingPerformances(
  db: Queryable,
  now: Date,
  locale: Locale,
): Promise<Performance[]> {
  return listPublishedPerformances(db, gt(performances.startsAt, now), locale);
}

export async function getPerformance(
  db: Queryable,
  performanceId: string,
  locale: Locale,
): Promise<Performance> {
  const [performance] = await listPublishedPerformances(
    db,
    eq(performances.id, performanceId),
    locale,
  );
  return requireFound(performance);
}
