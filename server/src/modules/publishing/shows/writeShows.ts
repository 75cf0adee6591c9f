import { eq } from "drizzle-orm";
import { awardSeasons } from "../../../db/schema/awards.ts";
import { posters, type ShowRow, shows } from "../../../db/schema/catalog.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { ApiError, requireFound, ValidationError } from "../../../http/errors.ts";
import { createId } from "../../../lib/ids.ts";
import { recordAudit } from "../../audit/recordAudit.ts";
import { publishingErrors, publishingFieldMessages, rethrowIfReferenced } from "../errors.ts";
import type { Author } from "../staffTransaction.ts";
import type { ShowInput } from "./schemas.ts";

export async function lockShow(tx: Transaction, showId: string): Promise<ShowRow> {
  const [show] = await tx.select().from(shows).where(eq(shows.id, showId)).for("update");
  return requireFound(show);
}

async function assertPosterExists(tx: Transaction, posterId: string | null): Promise<void> {
  if (posterId && (await tx.$count(posters, eq(posters.id, posterId))) === 0) {
    throw new ValidationError({ posterId: publishingFieldMessages.notFound });
  }
}

export async function createShow(
  tx: Transaction,
  author: Author,
  input: ShowInput,
): Promise<string> {
  await assertPosterExists(tx, input.posterId);
  const id = createId();
  await tx.insert(shows).values({ ...input, id, createdAt: author.now });
  await recordAudit(tx, { ...author, action: "show.create", entityId: id });
  return id;
}

export async function updateShow(
  tx: Transaction,
  author: Author,
  showId: string,
  input: ShowInput,
): Promise<void> {
  await lockShow(tx, showId);
  await assertPosterExists(tx, input.posterId);
  await tx.update(shows).set(input).where(eq(shows.id, showId));
  await recordAudit(tx, { ...author, action: "show.update", entityId: showId });
}

export async function deleteShow(tx: Transaction, author: Author, showId: string): Promise<void> {
  const show = await lockShow(tx, showId);
  // Finalists are a JSON list, which no foreign key protects.
  const seasons = await tx
    .select({ finalistShowIds: awardSeasons.finalistShowIds })
    .from(awardSeasons);
  const isFinalist = seasons.some(({ finalistShowIds }) => finalistShowIds.includes(showId));
  if (show.published || isFinalist) throw new ApiError(publishingErrors.showInUse);

  await tx
    .delete(shows)
    .where(eq(shows.id, showId))
    .catch(rethrowIfReferenced(publishingErrors.showInUse));
  await recordAudit(tx, { ...author, action: "show.delete", entityId: showId });
}
