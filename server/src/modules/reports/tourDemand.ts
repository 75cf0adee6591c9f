import { and, count, eq, inArray, ne, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { performances, shows } from "../../db/schema/catalog.ts";
import { tickets } from "../../db/schema/orders.ts";
import { voteTotals } from "../../db/schema/votes.ts";
import { isUpcoming } from "../publishing/conditions.ts";
import { selectVoteSums } from "../votes/voteTotals.ts";

type ShowInCity = { showId: string; cityId: string };
type TicketCounts = { ticketCount: number; attendedCount: number };

export type Demand = ShowInCity & {
  id: string;
  wishCount: number;
  score: number;
  nextStartsAt: Date | null;
};

function getDemandId({ showId, cityId }: ShowInCity): string {
  return `${showId}:${cityId}`;
}

export function matchShowAndCity(
  table: typeof performances | typeof voteTotals,
  { showId, cityId }: Partial<ShowInCity>,
): SQL | undefined {
  return and(
    showId ? eq(table.showId, showId) : undefined,
    cityId ? eq(table.cityId, cityId) : undefined,
  );
}

function listTourStops(
  db: Queryable,
  filter: Partial<ShowInCity>,
  now: Date,
): Promise<(ShowInCity & Pick<Demand, "nextStartsAt">)[]> {
  const { showId, cityId, startsAt } = performances;
  const nextStartsAt = sql`min(if(${isUpcoming(now)}, ${startsAt}, null))`.mapWith(startsAt);
  return db
    .select({ showId, cityId, nextStartsAt })
    .from(performances)
    .where(matchShowAndCity(performances, filter))
    .groupBy(showId, cityId);
}

/** One entry per show and city with a vote or a performance, so the catalog bounds its size. */
export async function listDemand(
  db: Queryable,
  filter: Partial<ShowInCity>,
  now: Date,
): Promise<Demand[]> {
  const [voteSums, tourStops, unpublishedShows] = await Promise.all([
    selectVoteSums(db, matchShowAndCity(voteTotals, filter)),
    listTourStops(db, filter, now),
    db.select({ id: shows.id }).from(shows).where(eq(shows.published, false)),
  ]);
  const unpublishedShowIds = new Set(unpublishedShows.map((show) => show.id));

  const demandById = new Map<string, Demand>();
  for (const { showId, cityId, score, wantCount } of voteSums) {
    if (unpublishedShowIds.has(showId)) continue;
    const id = getDemandId({ showId, cityId });
    demandById.set(id, { id, showId, cityId, score, wishCount: wantCount, nextStartsAt: null });
  }
  for (const { showId, cityId, nextStartsAt } of tourStops) {
    const id = getDemandId({ showId, cityId });
    const votes = demandById.get(id);
    const wishCount = nextStartsAt ? 0 : (votes?.wishCount ?? 0);
    demandById.set(id, { id, showId, cityId, score: votes?.score ?? 0, wishCount, nextStartsAt });
  }
  return [...demandById.values()];
}

/** The counts of the performances that match `condition`, keyed by `Demand.id`. */
export async function countTickets(
  db: Queryable,
  condition: SQL | undefined,
): Promise<Map<string, TicketCounts>> {
  const performanceIds = db.select({ id: performances.id }).from(performances).where(condition);
  // Reads only the `tickets_performance` index. Another column would make it read every ticket row.
  const statusCounts = db
    .select({
      performanceId: tickets.performanceId,
      status: tickets.status,
      ticketCount: count().as("ticket_count"),
    })
    .from(tickets)
    .where(condition && inArray(tickets.performanceId, performanceIds))
    .groupBy(tickets.performanceId, tickets.status)
    .as("status_counts");
  const { status, ticketCount } = statusCounts;

  const rows = await db
    .select({
      showId: performances.showId,
      cityId: performances.cityId,
      ticketCount: sql`sum(if(${ne(status, "refunded")}, ${ticketCount}, 0))`.mapWith(Number),
      attendedCount: sql`sum(if(${eq(status, "used")}, ${ticketCount}, 0))`.mapWith(Number),
    })
    .from(statusCounts)
    .innerJoin(performances, eq(performances.id, statusCounts.performanceId))
    .groupBy(performances.showId, performances.cityId);
  return new Map(rows.map((row) => [getDemandId(row), row]));
}
