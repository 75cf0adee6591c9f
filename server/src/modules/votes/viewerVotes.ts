import { and, desc, eq } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { cities, shows } from "../../db/schema/catalog.ts";
import { votes } from "../../db/schema/votes.ts";
import type { Transaction } from "../../db/transaction.ts";
import { ValidationError } from "../../http/errors.ts";
import { fieldMessages } from "../../http/validation.ts";
import { getPublishedShow } from "../catalog/shows.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import type { Vote, VoteInput } from "./schemas.ts";
import { deriveVote } from "./voteLevel.ts";
import { deleteVote, findVote, saveVotes, type VoteRow, WEIGHT_BY_LEVEL } from "./writeVote.ts";

function serializeVote(vote: VoteRow): Vote {
  return { ...vote, weight: WEIGHT_BY_LEVEL[vote.level], updatedAt: vote.updatedAt.toISOString() };
}

/** `cityId` applies only to a `want` vote: a higher level belongs to its performance's city. */
export async function castVote(
  tx: Transaction,
  { userId, showId, cityId, now }: VoteInput & { userId: string; now: Date },
): Promise<Vote> {
  await lockOwnProfile(tx, userId);
  await getPublishedShow(tx, showId);
  if ((await tx.$count(cities, eq(cities.id, cityId))) === 0) {
    throw new ValidationError({ cityId: fieldMessages.invalid });
  }

  const previousVote = await findVote(tx, { userId, showId });
  if (previousVote && (previousVote.level !== "want" || previousVote.cityId === cityId)) {
    return serializeVote(previousVote);
  }

  const derived = await deriveVote(tx, { userId, showId });
  const vote = {
    userId,
    showId,
    cityId: derived.cityId ?? cityId,
    level: derived.level,
    isFromCheckIn: false,
    updatedAt: now,
  };
  await saveVotes(tx, showId, [{ vote, previousVote }]);
  return serializeVote(vote);
}

/** Succeeds when there is no vote, so that a retry is safe. */
export async function withdrawVote(
  tx: Transaction,
  key: { userId: string; showId: string },
): Promise<void> {
  await lockOwnProfile(tx, key.userId);
  await getPublishedShow(tx, key.showId);
  const vote = await findVote(tx, key);
  if (vote) await deleteVote(tx, vote);
}

export async function listVotesOfViewer(db: Queryable, userId: string): Promise<Vote[]> {
  const rows = await db
    .select({ vote: votes })
    .from(votes)
    .innerJoin(shows, eq(shows.id, votes.showId))
    .where(and(eq(votes.userId, userId), eq(shows.published, true)))
    .orderBy(desc(votes.updatedAt), votes.showId);
  return rows.map(({ vote }) => serializeVote(vote));
}

/**
 * Call it with the profile locked and before deleting it: the foreign key's cascade would remove
 * the votes without subtracting them from the totals.
 */
export async function deleteVotesOfViewer(tx: Transaction, userId: string): Promise<void> {
  const rows = await tx.select().from(votes).where(eq(votes.userId, userId)).orderBy(votes.showId);
  for (const vote of rows) await deleteVote(tx, vote);
}
