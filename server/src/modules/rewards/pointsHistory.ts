import { desc, eq } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { shows } from "../../db/schema/catalog.ts";
import { pointsEntries } from "../../db/schema/rewards.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import type { PointsEntry } from "./schemas.ts";

export async function listPointsEntries(
  db: Queryable,
  userId: string,
  locale: Locale,
): Promise<PointsEntry[]> {
  const rows = await db
    .select({ entry: pointsEntries, showTitle: shows.title })
    .from(pointsEntries)
    .leftJoin(shows, eq(shows.id, pointsEntries.showId))
    .where(eq(pointsEntries.userId, userId))
    .orderBy(desc(pointsEntries.createdAt), desc(pointsEntries.reason), pointsEntries.sourceId);
  return rows.map(({ entry, showTitle }) => ({
    id: `${entry.reason}:${entry.sourceId}`,
    reason: entry.reason,
    points: entry.points,
    showId: entry.showId,
    showTitle: showTitle && translateText(showTitle, locale),
    createdAt: entry.createdAt.toISOString(),
  }));
}
