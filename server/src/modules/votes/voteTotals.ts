import { and, eq, gt, max, ne, type SQL, sum } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { performances, shows } from "../../db/schema/catalog.ts";
import { votes, voteTotals } from "../../db/schema/votes.ts";
import type { VoteTotal } from "./schemas.ts";

/** The sums of each show and city that has a vote. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the query's columns.
export function selectVoteSums(db: Queryable, condition?: SQL) {
  return db
    .select({
      showId: voteTotals.showId,
      cityId: voteTotals.cityId,
      score: sum(voteTotals.score).mapWith(Number).as("total_score"),
      wantCount: sum(voteTotals.wantCount).mapWith(Number).as("total_want_count"),
    })
    .from(voteTotals)
    .where(condition)
    .groupBy(voteTotals.showId, voteTotals.cityId)
    .having(({ score }) => gt(score, 0));
}

/** One total per published show and city with a vote. Its cost does not depend on the vote count. */
export async function listVoteTotals(db: Queryable, now: Date): Promise<VoteTotal[]> {
  const sums = selectVoteSums(db).as("sums");
  // A loose index scan of `votes_show_city`: it reads one entry per group. Any other column or
  // condition here would make it read every vote.
  const latestVotes = db
    .select({
      showId: votes.showId,
      cityId: votes.cityId,
      lastVotedAt: max(votes.updatedAt).mapWith(votes.updatedAt).as("last_voted_at"),
    })
    .from(votes)
    .groupBy(votes.showId, votes.cityId)
    .as("latest_votes");
  const tourStops = db
    .selectDistinct({ showId: performances.showId, cityId: performances.cityId })
    .from(performances)
    .where(and(gt(performances.startsAt, now), ne(performances.status, "cancelled")))
    .as("tour_stops");

  const rows = await db
    .select({
      showId: sums.showId,
      cityId: sums.cityId,
      score: sums.score,
      wantCount: sums.wantCount,
      lastVotedAt: latestVotes.lastVotedAt,
      tourStopCityId: tourStops.cityId,
    })
    .from(sums)
    .innerJoin(shows, and(eq(shows.id, sums.showId), eq(shows.published, true)))
    .innerJoin(
      latestVotes,
      and(eq(latestVotes.showId, sums.showId), eq(latestVotes.cityId, sums.cityId)),
    )
    .leftJoin(tourStops, and(eq(tourStops.showId, sums.showId), eq(tourStops.cityId, sums.cityId)))
    .orderBy(sums.showId, sums.cityId);

  return rows.map(({ showId, cityId, score, wantCount, lastVotedAt, tourStopCityId }) => ({
    showId,
    cityId,
    score,
    wishCount: tourStopCityId === null ? wantCount : 0,
    lastVotedAt: lastVotedAt.toISOString(),
  }));
}
