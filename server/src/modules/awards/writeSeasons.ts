import { and, eq, inArray } from "drizzle-orm";
import { awardSeasons, type SeasonRow } from "../../db/schema/awards.ts";
import { shows } from "../../db/schema/catalog.ts";
import type { Transaction } from "../../db/transaction.ts";
import { ApiError, requireFound, ValidationError } from "../../http/errors.ts";
import { createId } from "../../lib/ids.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { awardErrors, seasonFieldMessages } from "./errors.ts";
import type { SeasonInput } from "./schemas.ts";

/** `staffId` is null when the periodic task acts. */
export type SeasonAuthor = { staffId: string | null; now: Date };

/** Throws 404 for an unknown season and 409 for a closed one, which never changes. */
export async function lockUnclosedSeason(tx: Transaction, seasonId: string): Promise<SeasonRow> {
  const [row] = await tx
    .select()
    .from(awardSeasons)
    .where(eq(awardSeasons.id, seasonId))
    .for("update");
  const season = requireFound(row);
  if (season.state === "closed") throw new ApiError(awardErrors.seasonClosed);
  return season;
}

export async function filterPublishedShowIds(
  tx: Transaction,
  showIds: string[],
): Promise<string[]> {
  const rows = await tx
    .select({ id: shows.id })
    .from(shows)
    .where(and(inArray(shows.id, showIds), eq(shows.published, true)));
  return showIds.filter((showId) => rows.some(({ id }) => id === showId));
}

// A mistyped end in the past would close the season within seconds, which cannot be undone.
function assertEndInFuture(endsAt: Date, now: Date): void {
  if (endsAt <= now) throw new ValidationError({ endsAt: seasonFieldMessages.endInPast });
}

export async function createSeason(
  tx: Transaction,
  author: SeasonAuthor,
  input: SeasonInput,
): Promise<string> {
  assertEndInFuture(input.endsAt, author.now);
  const id = createId();
  await tx.insert(awardSeasons).values({ ...input, id, finalistShowIds: [] });
  await recordAudit(tx, { ...author, action: "season.create", entityId: id });
  return id;
}

export async function updateSeason(
  tx: Transaction,
  author: SeasonAuthor,
  seasonId: string,
  input: SeasonInput,
): Promise<void> {
  const season = await lockUnclosedSeason(tx, seasonId);
  if (input.endsAt.getTime() !== season.endsAt.getTime()) {
    assertEndInFuture(input.endsAt, author.now);
  }
  await tx.update(awardSeasons).set(input).where(eq(awardSeasons.id, seasonId));
  await recordAudit(tx, { ...author, action: "season.update", entityId: seasonId });
}

/** An empty `showIds` returns the season to `open`. */
export async function setFinalists(
  tx: Transaction,
  author: SeasonAuthor,
  seasonId: string,
  showIds: string[],
): Promise<void> {
  await lockUnclosedSeason(tx, seasonId);
  const finalistShowIds = [...new Set(showIds)];
  const finalistCount = finalistShowIds.length;
  if ((await filterPublishedShowIds(tx, finalistShowIds)).length < finalistCount) {
    throw new ValidationError({ showIds: seasonFieldMessages.finalistNotPublished });
  }
  await tx
    .update(awardSeasons)
    .set({ finalistShowIds, state: finalistCount > 0 ? "finalists" : "open" })
    .where(eq(awardSeasons.id, seasonId));
  await recordAudit(tx, {
    ...author,
    action: "season.update",
    entityId: seasonId,
    details: { finalistCount },
  });
}

export async function deleteSeason(
  tx: Transaction,
  author: SeasonAuthor,
  seasonId: string,
): Promise<void> {
  await lockUnclosedSeason(tx, seasonId);
  await tx.delete(awardSeasons).where(eq(awardSeasons.id, seasonId));
  await recordAudit(tx, { ...author, action: "season.delete", entityId: seasonId });
}
