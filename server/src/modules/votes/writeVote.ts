import { randomInt } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { type VoteLevel, votes, voteTotals } from "../../db/schema/votes.ts";
import { bindParameter, defineStatement } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import { addPoints } from "../rewards/points.ts";

// The only writer of `votes` and `vote_totals`. Callers hold the viewer's profile lock.

export const WEIGHT_BY_LEVEL: Record<VoteLevel, number> = { want: 1, with_ticket: 2, attended: 3 };

const SHARD_COUNT = 8;

export type VoteRow = typeof votes.$inferSelect;

const selectVote = defineStatement((db) =>
  db
    .select()
    .from(votes)
    .where(
      and(eq(votes.userId, sql.placeholder("userId")), eq(votes.showId, sql.placeholder("showId"))),
    )
    .prepare(),
);

const upsertVote = defineStatement((db) => {
  const changes = {
    cityId: bindParameter("cityId"),
    level: bindParameter("level"),
    updatedAt: bindParameter("updatedAt"),
  };
  return db
    .insert(votes)
    .values({ userId: bindParameter("userId"), showId: bindParameter("showId"), ...changes })
    .onDuplicateKeyUpdate({ set: changes })
    .prepare();
});

const upsertTotal = defineStatement((db) =>
  db
    .insert(voteTotals)
    .values({
      showId: bindParameter("showId"),
      cityId: bindParameter("cityId"),
      shard: bindParameter("shard"),
      score: bindParameter("score"),
      wantCount: bindParameter("wantCount"),
    })
    .onDuplicateKeyUpdate({
      set: {
        score: sql`${voteTotals.score} + ${bindParameter("score")}`,
        wantCount: sql`${voteTotals.wantCount} + ${bindParameter("wantCount")}`,
      },
    })
    .prepare(),
);

function getContribution(
  vote: VoteRow | undefined,
  cityId: string,
): { score: number; wantCount: number } {
  if (vote?.cityId !== cityId) return { score: 0, wantCount: 0 };
  return { score: WEIGHT_BY_LEVEL[vote.level], wantCount: vote.level === "want" ? 1 : 0 };
}

async function updateTotals(
  tx: Transaction,
  removedVote: VoteRow | undefined,
  addedVote: VoteRow | undefined,
): Promise<void> {
  const shard = randomInt(SHARD_COUNT);
  const changedVotes = [removedVote, addedVote].filter((vote) => vote !== undefined);
  // One lock order, so that votes moving between two cities do not deadlock.
  for (const cityId of new Set(changedVotes.map((vote) => vote.cityId).sort())) {
    const [before, after] = [
      getContribution(removedVote, cityId),
      getContribution(addedVote, cityId),
    ];
    await upsertTotal(tx).execute({
      showId: changedVotes[0]?.showId,
      cityId,
      shard,
      score: after.score - before.score,
      wantCount: after.wantCount - before.wantCount,
    });
  }
}

export async function findVote(
  db: Queryable,
  key: { userId: string; showId: string },
): Promise<VoteRow | undefined> {
  const [vote] = await selectVote(db).execute(key);
  return vote;
}

export async function saveVote(
  tx: Transaction,
  vote: VoteRow,
  previousVote: VoteRow | undefined,
): Promise<void> {
  const { userId, showId, updatedAt } = vote;
  if (!previousVote)
    await addPoints(tx, { userId, reason: "vote", sourceId: showId, showId, now: updatedAt });
  await upsertVote(tx).execute(vote);
  await updateTotals(tx, previousVote, vote);
}

export async function deleteVote(tx: Transaction, vote: VoteRow): Promise<void> {
  await tx.delete(votes).where(and(eq(votes.userId, vote.userId), eq(votes.showId, vote.showId)));
  await updateTotals(tx, vote, undefined);
}
