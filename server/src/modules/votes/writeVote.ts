import { randomInt } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { type VoteLevel, votes, voteTotals } from "../../db/schema/votes.ts";
import { bindParameter, defineStatement, matchAnyOf } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import { addPoints } from "../rewards/points.ts";

// The only writer of `votes` and `vote_totals`. Callers hold the viewer's profile lock.

export const WEIGHT_BY_LEVEL: Record<VoteLevel, number> = { want: 1, with_ticket: 2, attended: 3 };

const SHARD_COUNT = 8;

export type VoteRow = typeof votes.$inferSelect;

export type VoteChange = { vote: VoteRow; previousVote: VoteRow | undefined };

const selectVotes = defineStatement((db) =>
  db
    .select()
    .from(votes)
    .where(and(matchAnyOf(votes.userId, "userIds"), eq(votes.showId, sql.placeholder("showId"))))
    .prepare(),
);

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

function sumVotes(rows: VoteRow[], cityId: string): { score: number; wantCount: number } {
  const cityVotes = rows.filter((vote) => vote.cityId === cityId);
  return {
    score: cityVotes.reduce((score, vote) => score + WEIGHT_BY_LEVEL[vote.level], 0),
    wantCount: cityVotes.filter((vote) => vote.level === "want").length,
  };
}

async function updateTotals(
  tx: Transaction,
  showId: string,
  { removedVotes, addedVotes }: { removedVotes: VoteRow[]; addedVotes: VoteRow[] },
): Promise<void> {
  const shard = randomInt(SHARD_COUNT);
  // One lock order, so that votes moving between two cities do not deadlock.
  const cityIds = new Set([...removedVotes, ...addedVotes].map((vote) => vote.cityId).sort());
  for (const cityId of cityIds) {
    const [removed, added] = [sumVotes(removedVotes, cityId), sumVotes(addedVotes, cityId)];
    await upsertTotal(tx).execute({
      showId,
      cityId,
      shard,
      score: added.score - removed.score,
      wantCount: added.wantCount - removed.wantCount,
    });
  }
}

export function listVotesForShow(
  db: Queryable,
  voters: { userIds: string[]; showId: string },
): Promise<VoteRow[]> {
  return selectVotes(db).execute(voters);
}

export async function findVote(
  db: Queryable,
  { userId, showId }: { userId: string; showId: string },
): Promise<VoteRow | undefined> {
  const [vote] = await listVotesForShow(db, { userIds: [userId], showId });
  return vote;
}

/** Stores votes of different viewers for the show `showId`. */
export async function saveVotes(
  tx: Transaction,
  showId: string,
  changes: VoteChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const firstVotes = changes.filter((change) => !change.previousVote).map(({ vote }) => vote);
  await addPoints(
    tx,
    ...firstVotes.map(({ userId, updatedAt: now }) => ({
      userId,
      reason: "vote" as const,
      sourceId: showId,
      showId,
      now,
    })),
  );

  const addedVotes = changes.map((change) => change.vote);
  await tx
    .insert(votes)
    .values(addedVotes)
    .onDuplicateKeyUpdate({
      set: {
        cityId: sql`values(${votes.cityId})`,
        level: sql`values(${votes.level})`,
        isFromCheckIn: sql`values(${votes.isFromCheckIn})`,
        updatedAt: sql`values(${votes.updatedAt})`,
      },
    });
  const removedVotes = changes.flatMap((change) => change.previousVote ?? []);
  await updateTotals(tx, showId, { removedVotes, addedVotes });
}

export async function deleteVote(tx: Transaction, vote: VoteRow): Promise<void> {
  await tx.delete(votes).where(and(eq(votes.userId, vote.userId), eq(votes.showId, vote.showId)));
  await updateTotals(tx, vote.showId, { removedVotes: [vote], addedVotes: [] });
}
