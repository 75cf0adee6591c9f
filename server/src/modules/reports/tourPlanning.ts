import { and, count, eq, gt, ne, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { cities, performances, shows } from "../../db/schema/catalog.ts";
import { tickets } from "../../db/schema/orders.ts";
import { getPageOffset } from "../../http/pagination.ts";
import { formatVenueIso } from "../../lib/format.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import { listVoteTotals } from "../votes/voteTotals.ts";
import type { TourPlanningQuery, TourPlanningRow } from "./schemas.ts";

const sortFields = ["wishCount", "score", "ticketCount", "attendedCount"] as const;

type ShowInCity = { showId: string; cityId: string };
type TourStop = ShowInCity & {
  ticketCount: number;
  attendedCount: number;
  nextStartsAt: Date | null;
};
type Demand = TourStop & { wishCount: number; score: number };

const NO_DEMAND = { wishCount: 0, score: 0, ticketCount: 0, attendedCount: 0, nextStartsAt: null };

function getRowId({ showId, cityId }: ShowInCity): string {
  return `${showId}:${cityId}`;
}

function listTourStops(db: Queryable, now: Date): Promise<TourStop[]> {
  // Reads only the `tickets_performance` index. Another column would make it read every ticket row.
  const ticketCounts = db
    .select({
      performanceId: tickets.performanceId,
      status: tickets.status,
      ticketCount: count().as("ticket_count"),
    })
    .from(tickets)
    .groupBy(tickets.performanceId, tickets.status)
    .as("ticket_counts");
  const { status, ticketCount } = ticketCounts;
  const isUpcoming = and(gt(performances.startsAt, now), ne(performances.status, "cancelled"));

  return db
    .select({
      showId: performances.showId,
      cityId: performances.cityId,
      ticketCount: sql`sum(if(${ne(status, "refunded")}, ${ticketCount}, 0))`.mapWith(Number),
      attendedCount: sql`sum(if(${eq(status, "used")}, ${ticketCount}, 0))`.mapWith(Number),
      nextStartsAt: sql`min(if(${isUpcoming}, ${performances.startsAt}, null))`.mapWith(
        performances.startsAt,
      ),
    })
    .from(performances)
    .leftJoin(ticketCounts, eq(ticketCounts.performanceId, performances.id))
    .groupBy(performances.showId, performances.cityId);
}

/** One entry per show and city with a vote or a performance, so the catalog bounds its size. */
async function listDemand(db: Queryable, now: Date): Promise<Demand[]> {
  const [voteTotals, tourStops] = await Promise.all([
    listVoteTotals(db, now),
    listTourStops(db, now),
  ]);
  const demandById = new Map<string, Demand>();
  for (const figures of [...voteTotals, ...tourStops]) {
    const id = getRowId(figures);
    demandById.set(id, { ...NO_DEMAND, ...demandById.get(id), ...figures });
  }
  return [...demandById.values()];
}

export async function listTourPlanningRows(
  { db, clock }: AppContext,
  query: TourPlanningQuery,
  locale: Locale,
): Promise<{ items: TourPlanningRow[]; total: number }> {
  const [demand, cityRows, showRows] = await Promise.all([
    listDemand(db, clock.now()),
    db
      .select()
      .from(cities)
      .where(query.cityId ? eq(cities.id, query.cityId) : undefined),
    db
      .select({ id: shows.id, title: shows.title })
      .from(shows)
      .where(query.showId ? eq(shows.id, query.showId) : undefined),
  ]);
  const citiesById = new Map(cityRows.map((city) => [city.id, city]));
  const showsById = new Map(showRows.map((show) => [show.id, show]));

  const rows = demand.flatMap((entry) => {
    const city = citiesById.get(entry.cityId);
    const show = showsById.get(entry.showId);
    if (!city || !show) return [];
    return {
      ...entry,
      id: getRowId(entry),
      cityName: translateText(city.name, locale),
      showTitle: translateText(show.title, locale),
      nextStartsAt: entry.nextStartsAt && formatVenueIso(entry.nextStartsAt, city.timeZone),
    };
  });

  const sortField = sortFields.find((field) => field === query.sort) ?? "wishCount";
  const direction = query.order === "asc" ? 1 : -1;
  rows.sort(
    (left, right) =>
      direction * (left[sortField] - right[sortField]) ||
      right.score - left.score ||
      left.id.localeCompare(right.id),
  );
  const offset = getPageOffset(query);
  return { items: rows.slice(offset, offset + query.perPage), total: rows.length };
}
