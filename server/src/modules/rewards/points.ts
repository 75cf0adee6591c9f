import { and, eq, gte, sql, sum } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { pointsEntries, type PointsReason } from "../../db/schema/rewards.ts";
import type { Transaction } from "../../db/transaction.ts";

export const POINTS_BY_REASON: Record<PointsReason, number> = {
  vote: 5,
  ticket: 20,
  ticket_refund: -20,
  attendance: 30,
  first_post: 10,
};

type PointsKey = { userId: string; reason: PointsReason; sourceId: string };

type PointsAward = PointsKey & { showId: string; quantity?: number; now: Date };

/** Skips an award when the viewer already has an entry for its reason and source. */
export async function addPoints(tx: Transaction, ...awards: PointsAward[]): Promise<void> {
  if (awards.length === 0) return;
  const rows = awards.map(({ quantity = 1, now, ...award }) => ({
    ...award,
    points: POINTS_BY_REASON[award.reason] * quantity,
    createdAt: now,
  }));
  await tx
    .insert(pointsEntries)
    .values(rows)
    .onDuplicateKeyUpdate({ set: { points: sql`points` } });
}

/** With `since`, keeps an entry that was created before it. */
export async function removePoints(
  tx: Transaction,
  { userId, reason, sourceId, since }: PointsKey & { since?: Date },
): Promise<void> {
  await tx
    .delete(pointsEntries)
    .where(
      and(
        eq(pointsEntries.userId, userId),
        eq(pointsEntries.reason, reason),
        eq(pointsEntries.sourceId, sourceId),
        since && gte(pointsEntries.createdAt, since),
      ),
    );
}

export async function getPointsTotal(db: Queryable, userId: string): Promise<number> {
  const [row] = await db
    .select({ total: sum(pointsEntries.points) })
    .from(pointsEntries)
    .where(eq(pointsEntries.userId, userId));
  return Number(row?.total ?? 0);
}
