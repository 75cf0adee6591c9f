import { min, subDays, subYears } from "date-fns";
import { insertInBatches } from "../../src/db/insertInBatches.ts";
import { votes, voteTotals } from "../../src/db/schema/votes.ts";
import { type VoteRow, WEIGHT_BY_LEVEL } from "../../src/modules/votes/writeVote.ts";
import { testViewer } from "../testLogins.ts";
import type { ShowId } from "./data/shows.ts";
import type { Purchase } from "./planPurchases.ts";
import type { SeededViewer } from "./seedAccounts.ts";
import { pastWinnerShowId } from "./seedAwards.ts";
import type { SeedContext } from "./seedContext.ts";

export type SeededVote = Omit<VoteRow, "isFromCheckIn"> & { createdAt: Date };

/** The fraction of viewers who vote Want for a show, whether or not it plays in their city. */
const wantShares: Partial<Record<ShowId, number>> = {
  "kyz-zhibek": 0.4,
  "the-seagull": 0.2,
  "the-cherry-orchard": 0.12,
  "kozy-korpesh": 0.14,
  abai: 0.1,
  "aldar-kose": 0.08,
  hamlet: 0.12,
  "the-government-inspector": 0.06,
  "night-train": 0.07,
};

export async function seedVotes(
  context: SeedContext,
  viewers: SeededViewer[],
  purchases: Purchase[],
): Promise<SeededVote[]> {
  const candidates = [
    buildPastSeasonVote(context),
    ...buildWantVotes(context, viewers),
    ...purchases.map(buildPurchaseVote),
  ];
  const rows = mergeVotes(candidates);
  await insertInBatches(context.db, votes, rows);
  await insertInBatches(context.db, voteTotals, sumVotes(rows));
  return rows;
}

/** The test viewer's vote for the past season's winner, which gives an award. */
function buildPastSeasonVote({ now }: SeedContext): SeededVote {
  const createdAt = subYears(now, 1);
  const vote = { userId: testViewer.userId, showId: pastWinnerShowId, cityId: "almaty" };
  return { ...vote, level: "want", createdAt, updatedAt: createdAt };
}

function buildWantVotes({ now, random }: SeedContext, viewers: SeededViewer[]): SeededVote[] {
  const wishes = Object.entries(wantShares).flatMap(([showId, share]) =>
    viewers
      .filter(() => random.getFraction() < share)
      .map(({ userId, cityId }) => ({ userId, showId, cityId })),
  );
  wishes.push({ userId: testViewer.userId, showId: "kozy-korpesh", cityId: "almaty" });
  return wishes.map((wish) => {
    const createdAt = random.pickInstant(subDays(now, 45), now);
    return { ...wish, level: "want", createdAt, updatedAt: createdAt };
  });
}

function buildPurchaseVote({
  userId,
  performance,
  paidAt,
  scannedAt,
  refund,
}: Purchase): SeededVote {
  const vote = {
    userId,
    showId: performance.showId,
    cityId: performance.cityId,
    createdAt: paidAt,
  };
  if (refund) return { ...vote, level: "want", updatedAt: refund.at };
  if (scannedAt) return { ...vote, level: "attended", updatedAt: scannedAt };
  return { ...vote, level: "with_ticket", updatedAt: paidAt };
}

/** Keeps one vote per viewer and show: the highest level, with the earliest `createdAt`. */
function mergeVotes(candidates: SeededVote[]): SeededVote[] {
  const ascending = candidates.toSorted(
    (first, second) => WEIGHT_BY_LEVEL[first.level] - WEIGHT_BY_LEVEL[second.level],
  );
  const votesByKey = new Map<string, SeededVote>();
  for (const vote of ascending) {
    const key = `${vote.userId}/${vote.showId}`;
    const lowerVote = votesByKey.get(key) ?? vote;
    votesByKey.set(key, { ...vote, createdAt: min([lowerVote.createdAt, vote.createdAt]) });
  }
  return [...votesByKey.values()];
}

function sumVotes(rows: SeededVote[]): (typeof voteTotals.$inferSelect)[] {
  const totals = new Map<string, typeof voteTotals.$inferSelect>();
  for (const { showId, cityId, level } of rows) {
    const key = `${showId}/${cityId}`;
    const total = totals.get(key) ?? { showId, cityId, shard: 0, score: 0, wantCount: 0 };
    total.score += WEIGHT_BY_LEVEL[level];
    if (level === "want") total.wantCount += 1;
    totals.set(key, total);
  }
  return [...totals.values()];
}
