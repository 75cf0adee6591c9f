import { and, eq, sql, sum } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { pointsEntries, type PointsReason } from "../../db/schema/rewards.ts";
import { bindParameter, defineStatement } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";

export const POINTS_BY_REASON: Record<PointsReason, number> = {
  vote: 5,
  ticket: 20,
  ticket_refund: -20,
  attendance: 30,
  first_post: 10,
};

type PointsKey = { userId: string; reason: PointsReason; sourceId: string };

const insertPointsEntry = defineStatement((db) =>
  db
    .insert(pointsEntries)
    .values({
      userId: bindParameter("userId"),
      reason: bindParameter("reason"),
      sourceId: bindParameter("sourceId"),
      showId: bindParameter("showId"),
      points: bindParameter("points"),
      createdAt: bindParameter("now"),
    })
    .onDuplicateKeyUpdate({ set: { points: sql`points` } })
    .prepare(),
);

/** Does nothing when the viewer already has an entry for this reason and source. */
export async function addPoints(
  tx: Transaction,
  { quantity = 1, ...entry }: PointsKey & { showId: string; quantity?: number; now: Date },
): Promise<void> {
  await insertPointsEntry(tx).execute({
    ...entry,
    points: POINTS_BY_REASON[entry.reason] * quantity,
  });
}

export async function removePoints(
  tx: Transaction,
  { userId, reason, sourceId }: PointsKey,
): Promise<void> {
  await tx
    .delete(pointsEntries)
    .where(
      and(
        eq(pointsEntries.userId, userId),
        eq(pointsEntries.reason, reason),
        eq(pointsEntries.sourceId, sourceId),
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
