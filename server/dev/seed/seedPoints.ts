import { insertInBatches } from "../../src/db/insertInBatches.ts";
import { pointsEntries } from "../../src/db/schema/rewards.ts";
import { POINTS_BY_REASON } from "../../src/modules/rewards/points.ts";
import type { Purchase } from "./planPurchases.ts";
import type { SeedContext } from "./seedContext.ts";
import type { SeededPost } from "./seedDiscussions.ts";
import type { SeededVote } from "./seedVotes.ts";

type PointsEntry = typeof pointsEntries.$inferSelect;
type Activity = { purchases: Purchase[]; votes: SeededVote[]; posts: SeededPost[] };

export async function seedPoints(
  { db }: SeedContext,
  { purchases, votes, posts }: Activity,
): Promise<void> {
  const entries = [
    ...votes.map(buildVoteEntry),
    ...purchases.flatMap(buildPurchaseEntries),
    ...posts.flatMap(buildPostEntries),
  ];
  await insertInBatches(db, pointsEntries, keepEarliestEntries(entries));
}

function buildVoteEntry({ userId, showId, createdAt }: SeededVote): PointsEntry {
  return {
    userId,
    showId,
    reason: "vote",
    sourceId: showId,
    points: POINTS_BY_REASON.vote,
    createdAt,
  };
}

function buildPurchaseEntries(purchase: Purchase): PointsEntry[] {
  const { userId, orderId, performance, seats, paidAt, refund, scannedAt } = purchase;
  const owner = { userId, showId: performance.showId };
  const points = POINTS_BY_REASON.ticket * seats.length;
  const entries: PointsEntry[] = [
    { ...owner, reason: "ticket", sourceId: orderId, points, createdAt: paidAt },
  ];
  if (refund) {
    entries.push({
      ...owner,
      reason: "ticket_refund",
      sourceId: orderId,
      points: -points,
      createdAt: refund.at,
    });
  }
  if (scannedAt) {
    entries.push({
      ...owner,
      reason: "attendance",
      sourceId: performance.id,
      points: POINTS_BY_REASON.attendance,
      createdAt: scannedAt,
    });
  }
  return entries;
}

function buildPostEntries({ userId, showId, createdAt }: SeededPost): PointsEntry[] {
  if (!userId) return [];
  return [
    {
      userId,
      showId,
      reason: "first_post",
      sourceId: userId,
      points: POINTS_BY_REASON.first_post,
      createdAt,
    },
  ];
}

/** The ledger holds one entry per viewer, reason and source. */
function keepEarliestEntries(entries: PointsEntry[]): PointsEntry[] {
  const latestFirst = entries.toSorted(
    (first, second) => second.createdAt.getTime() - first.createdAt.getTime(),
  );
  return [
    ...new Map(
      latestFirst.map((entry) => [`${entry.userId}/${entry.reason}/${entry.sourceId}`, entry]),
    ).values(),
  ];
}
