import { eq } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import {
  cities,
  type CityRow,
  type HallRow,
  halls,
  type PerformanceRow,
  performances,
  type ShowRow,
  shows,
} from "../../db/schema/catalog.ts";
import { defineStatement, matchAnyOf } from "../../db/statement.ts";
import { requireFound } from "../../http/errors.ts";

/** A performance with what tickets, receipts and e-mails say about it. */
export type PerformanceDetails = {
  performance: PerformanceRow;
  show: Pick<ShowRow, "title" | "posterId" | "durationMin" | "ageRating" | "published">;
  city: Pick<CityRow, "name" | "timeZone">;
  hall: Pick<HallRow, "name" | "sectionNames">;
};

/** Select this from a query that joins `performances`, `shows`, `cities` and `halls`. */
export const performanceDetailsColumns = {
  performance: performances,
  show: {
    title: shows.title,
    posterId: shows.posterId,
    durationMin: shows.durationMin,
    ageRating: shows.ageRating,
    published: shows.published,
  },
  city: { name: cities.name, timeZone: cities.timeZone },
  hall: { name: halls.name, sectionNames: halls.sectionNames },
};

const selectPerformanceDetails = defineStatement((db) =>
  db
    .select(performanceDetailsColumns)
    .from(performances)
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .innerJoin(halls, eq(halls.id, performances.hallId))
    .where(matchAnyOf(performances.id, "performanceIds"))
    .prepare(),
);

export async function listPerformanceDetails(
  db: Queryable,
  performanceIds: string[],
): Promise<PerformanceDetails[]> {
  if (performanceIds.length === 0) return [];
  return selectPerformanceDetails(db).execute({ performanceIds });
}

/** Throws 404 for an unknown performance. The show may be unpublished. */
export async function getPerformanceDetails(
  db: Queryable,
  performanceId: string,
): Promise<PerformanceDetails> {
  const [details] = await listPerformanceDetails(db, [performanceId]);
  return requireFound(details);
}

/** Throws 404 for an unknown performance or an unpublished show. */
export async function getPublishedPerformanceDetails(
  db: Queryable,
  performanceId: string,
): Promise<PerformanceDetails> {
  const details = await getPerformanceDetails(db, performanceId);
  return requireFound(details.show.published ? details : undefined);
}
