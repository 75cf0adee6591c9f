import { subMinutes } from "date-fns";
import { and, eq, gt, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { votes, voteTotals } from "../../db/schema/votes.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";

/** Votes are written to shards from 0 up, so none of them waits for this row. */
const MERGED_SHARD = -1;
const MIN_IDLE_MINUTES = 1;

type TotalKey = { showId: string; cityId: string };

const isUnmerged = gt(voteTotals.shard, MERGED_SHARD);

/** Skips the shards that a vote or another instance has locked. The next run takes them. */
async function mergeTotal(tx: Transaction, key: TotalKey): Promise<void> {
  const isOwnShard = and(eq(voteTotals.showId, key.showId), eq(voteTotals.cityId, key.cityId));
  const rows = await tx
    .select()
    .from(voteTotals)
    .where(and(isOwnShard, isUnmerged))
    .for("update", { skipLocked: true });
  if (rows.length === 0) return;

  const sums = { score: 0, wantCount: 0 };
  for (const { shard, score, wantCount } of rows) {
    // By primary key: a delete of several rows may scan, and wait for a skipped shard.
    await tx.delete(voteTotals).where(and(isOwnShard, eq(voteTotals.shard, shard)));
    sums.score += score;
    sums.wantCount += wantCount;
  }
  await tx
    .insert(voteTotals)
    .values({ ...key, ...sums, shard: MERGED_SHARD })
    .onDuplicateKeyUpdate({
      set: {
        score: sql`${voteTotals.score} + ${sums.score}`,
        wantCount: sql`${voteTotals.wantCount} + ${sums.wantCount}`,
      },
    });
}

async function hasRecentVote(db: Queryable, key: TotalKey, now: Date): Promise<boolean> {
  const condition = and(
    eq(votes.showId, key.showId),
    eq(votes.cityId, key.cityId),
    gt(votes.updatedAt, subMinutes(now, MIN_IDLE_MINUTES)),
  );
  return (await db.$count(votes, condition)) > 0;
}

/** Moves the shards of each show and city into one row. No total changes. */
export async function mergeVoteShards({ db, clock }: AppContext): Promise<void> {
  const keys = await db
    .selectDistinct({ showId: voteTotals.showId, cityId: voteTotals.cityId })
    .from(voteTotals, { forceIndex: "vote_totals_shard" })
    .where(isUnmerged);
  for (const key of keys) {
    // Not during a sale: buyers who insert deleted shards again can deadlock on the gap.
    if (await hasRecentVote(db, key, clock.now())) continue;
    await runTransaction(db, (tx) => mergeTotal(tx, key));
  }
}
