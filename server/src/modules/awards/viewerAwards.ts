import { and, desc, eq, lte } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { awardSeasons } from "../../db/schema/awards.ts";
import { shows } from "../../db/schema/catalog.ts";
import { pointsEntries } from "../../db/schema/rewards.ts";
import { votes } from "../../db/schema/votes.ts";
import { requireFound } from "../../http/errors.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import type { ViewerAward } from "./schemas.ts";

/** The winners that hold the viewer's vote, first cast before their season closed. */
export async function listViewerAwards(
  db: Queryable,
  userId: string,
  locale: Locale,
): Promise<ViewerAward[]> {
  const rows = await db
    .select({
      seasonId: awardSeasons.id,
      seasonTitle: awardSeasons.title,
      showId: shows.id,
      showTitle: shows.title,
      closedAt: awardSeasons.closedAt,
    })
    .from(awardSeasons)
    .innerJoin(shows, eq(shows.id, awardSeasons.winnerShowId))
    .innerJoin(votes, and(eq(votes.userId, userId), eq(votes.showId, shows.id)))
    // The points entry dates the first vote; `votes.updatedAt` changes with every upgrade.
    .innerJoin(
      pointsEntries,
      and(
        eq(pointsEntries.userId, userId),
        eq(pointsEntries.reason, "vote"),
        eq(pointsEntries.sourceId, shows.id),
      ),
    )
    .where(lte(pointsEntries.createdAt, awardSeasons.closedAt))
    .orderBy(desc(awardSeasons.closedAt));
  return rows.map((row) => ({
    ...row,
    seasonTitle: translateText(row.seasonTitle, locale),
    showTitle: translateText(row.showTitle, locale),
    closedAt: requireFound(row.closedAt).toISOString(),
  }));
}
