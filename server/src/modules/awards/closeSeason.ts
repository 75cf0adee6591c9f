import { and, eq, lte } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { awardSeasons, type SeasonRow } from "../../db/schema/awards.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { enqueueJob } from "../../jobs/defineJob.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { listVoteTotals } from "../votes/voteTotals.ts";
import { announceWinnerJob } from "./announceWinnerJob.ts";
import { awardErrors } from "./errors.ts";
import { rankShows } from "./rankShows.ts";
import { filterPublishedShowIds, lockUnclosedSeason, type SeasonAuthor } from "./writeSeasons.ts";

/** Closes a locked season. Returns false, changing nothing, when it has no published finalist. */
async function storeResult(
  tx: Transaction,
  author: SeasonAuthor,
  season: SeasonRow,
): Promise<boolean> {
  const { now } = author;
  const finalistShowIds = await filterPublishedShowIds(tx, season.finalistShowIds);
  const finalTotals = await listVoteTotals(tx, now);
  const [winner] = rankShows(finalistShowIds, finalTotals);
  if (!winner) return false;

  await tx
    .update(awardSeasons)
    .set({
      state: "closed",
      finalistShowIds,
      winnerShowId: winner.showId,
      finalTotals,
      closedAt: now,
    })
    .where(eq(awardSeasons.id, season.id));
  await recordAudit(tx, { ...author, action: "season.close", entityId: season.id });
  await enqueueJob(tx, announceWinnerJob, {
    payload: { seasonId: season.id, afterUserId: "" },
    now,
  });
  return true;
}

export async function closeSeason(
  tx: Transaction,
  author: SeasonAuthor,
  seasonId: string,
): Promise<void> {
  const season = await lockUnclosedSeason(tx, seasonId);
  if (season.startsAt > author.now) throw new ApiError(awardErrors.seasonNotStarted);
  if (!(await storeResult(tx, author, season))) throw new ApiError(awardErrors.noFinalists);
}

export function closeEndedSeasons({ db, clock }: AppContext): Promise<void> {
  return runTransaction(db, async (tx) => {
    const now = clock.now();
    const seasons = await tx
      .select()
      .from(awardSeasons)
      .where(and(eq(awardSeasons.state, "finalists"), lte(awardSeasons.endsAt, now)))
      .for("update", { skipLocked: true });
    for (const season of seasons) await storeResult(tx, { staffId: null, now }, season);
  });
}
