import { and, asc, count, desc, eq, gt, inArray, lte, ne, sql, sum } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { cities, performances, shows } from "../../db/schema/catalog.ts";
import { orders, tickets } from "../../db/schema/orders.ts";
import { performanceSeats } from "../../db/schema/seats.ts";
import { getPageOffset } from "../../http/pagination.ts";
import { formatVenueIso } from "../../lib/format.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import type { PerformanceReport, PerformanceReportQuery } from "./schemas.ts";

type TicketSums = Pick<
  PerformanceReport,
  "ticketCount" | "invitationCount" | "attendedCount" | "revenueKzt"
>;

const NO_TICKETS: TicketSums = {
  ticketCount: 0,
  invitationCount: 0,
  attendedCount: 0,
  revenueKzt: 0,
};

async function sumTickets(
  db: Queryable,
  performanceIds: string[],
): Promise<Map<string, TicketSums>> {
  const rows = await db
    .select({
      performanceId: tickets.performanceId,
      ticketCount: count(),
      invitationCount: sql`sum(${eq(orders.kind, "invitation")})`.mapWith(Number),
      attendedCount: sql`sum(${eq(tickets.status, "used")})`.mapWith(Number),
      revenueKzt: sum(tickets.priceKzt).mapWith(Number),
    })
    .from(tickets)
    .innerJoin(orders, eq(orders.id, tickets.orderId))
    .where(and(inArray(tickets.performanceId, performanceIds), ne(tickets.status, "refunded")))
    .groupBy(tickets.performanceId);
  return new Map(rows.map(({ performanceId, ...sums }) => [performanceId, sums]));
}

async function countSeats(db: Queryable, performanceIds: string[]): Promise<Map<string, number>> {
  const rows = await db
    .select({ performanceId: performanceSeats.performanceId, seatCount: count() })
    .from(performanceSeats)
    .where(inArray(performanceSeats.performanceId, performanceIds))
    .groupBy(performanceSeats.performanceId);
  return new Map(rows.map((row) => [row.performanceId, row.seatCount]));
}

/** The performances nearest to now come first. Only the page's tickets and seats are read. */
export async function listPerformanceReports(
  { db, clock }: AppContext,
  query: PerformanceReportQuery,
  locale: Locale,
): Promise<{ items: PerformanceReport[]; total: number }> {
  const isUpcoming = query.period === "upcoming";
  const condition = (isUpcoming ? gt : lte)(performances.startsAt, clock.now());
  const rows = await db
    .select({
      id: performances.id,
      startsAt: performances.startsAt,
      status: performances.status,
      showTitle: shows.title,
      city: cities,
    })
    .from(performances)
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .where(condition)
    .orderBy((isUpcoming ? asc : desc)(performances.startsAt), performances.id)
    .limit(query.perPage)
    .offset(getPageOffset(query));

  const performanceIds = rows.map((row) => row.id);
  const [total, ticketSums, seatCounts] = await Promise.all([
    db.$count(performances, condition),
    sumTickets(db, performanceIds),
    countSeats(db, performanceIds),
  ]);
  const items = rows.map(({ id, startsAt, status, showTitle, city }) => ({
    id,
    status,
    showTitle: translateText(showTitle, locale),
    cityName: translateText(city.name, locale),
    startsAt: formatVenueIso(startsAt, city.timeZone),
    seatCount: seatCounts.get(id) ?? 0,
    ...(ticketSums.get(id) ?? NO_TICKETS),
  }));
  return { items, total };
}
