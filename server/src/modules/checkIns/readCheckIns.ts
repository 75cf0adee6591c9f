import { count, desc, eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { cities, halls, performances, shows } from "../../db/schema/catalog.ts";
import { type CheckInRow, checkIns } from "../../db/schema/checkIns.ts";
import { type TicketRow, tickets } from "../../db/schema/orders.ts";
import { requireFound } from "../../http/errors.ts";
import type { Locale } from "../../lib/locale.ts";
import {
  getPerformanceDetails,
  type PerformanceDetails,
  performanceDetailsColumns,
} from "../catalog/performanceDetails.ts";
import { serializeDoorPerformance, serializeDoorTicket } from "./door.ts";
import type { CheckIn, DoorActivity } from "./schemas.ts";

const RECENT_CHECK_IN_COUNT = 30;

/** `details` describes the ticket's performance, or the door's when there is no ticket. */
export type CheckInDetails = {
  checkIn: CheckInRow;
  ticket: TicketRow | null;
  details: PerformanceDetails;
};

function selectCheckIns(db: Queryable) {
  const performanceId = sql`coalesce(${tickets.performanceId}, ${checkIns.performanceId})`;
  return db
    .select({ checkIn: checkIns, ticket: tickets, ...performanceDetailsColumns })
    .from(checkIns)
    .leftJoin(tickets, eq(tickets.id, checkIns.ticketId))
    .innerJoin(performances, eq(performances.id, performanceId))
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .innerJoin(halls, eq(halls.id, performances.hallId));
}

/** Throws 404 for an unknown check-in. */
export async function getCheckInDetails(db: Queryable, checkInId: string): Promise<CheckInDetails> {
  const [row] = await selectCheckIns(db).where(eq(checkIns.id, checkInId));
  const { checkIn, ticket, ...details } = requireFound(row);
  return { checkIn, ticket, details };
}

export function serializeCheckIn(
  { checkIn, ticket, details }: CheckInDetails,
  locale: Locale,
  publicUrl: string,
): CheckIn {
  const isOtherPerformance = details.performance.id !== checkIn.performanceId;
  return {
    ...checkIn,
    isUndone: checkIn.undoneAt !== null,
    scannedAt: checkIn.scannedAt.toISOString(),
    ticket: ticket && serializeDoorTicket(ticket, details, locale),
    otherPerformance: isOtherPerformance
      ? serializeDoorPerformance(details, locale, publicUrl)
      : null,
  };
}

/** The counts and the latest scans of all entrances. Throws 404 for an unknown performance. */
export async function getDoorActivity(
  { db, config }: AppContext,
  performanceId: string,
  locale: Locale,
): Promise<DoorActivity> {
  await getPerformanceDetails(db, performanceId);
  const counts = await db
    .select({ status: tickets.status, ticketCount: count() })
    .from(tickets)
    .where(eq(tickets.performanceId, performanceId))
    .groupBy(tickets.status);
  const getCount = (status: TicketRow["status"]): number =>
    counts.find((row) => row.status === status)?.ticketCount ?? 0;
  const rows = await selectCheckIns(db)
    .where(eq(checkIns.performanceId, performanceId))
    .orderBy(desc(checkIns.scannedAt), desc(checkIns.id))
    .limit(RECENT_CHECK_IN_COUNT);
  return {
    admittedCount: getCount("used"),
    ticketCount: getCount("used") + getCount("valid"),
    items: rows.map(({ checkIn, ticket, ...details }) =>
      serializeCheckIn({ checkIn, ticket, details }, locale, config.PUBLIC_URL),
    ),
  };
}
