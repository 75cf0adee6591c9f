import { and, eq, gt, inArray } from "drizzle-orm";
import { performances, shows } from "../../../db/schema/catalog.ts";
import { tickets } from "../../../db/schema/orders.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { ApiError } from "../../../http/errors.ts";
import { enqueueJobs } from "../../../jobs/defineJob.ts";
import { recordAudit } from "../../audit/recordAudit.ts";
import { isUpcoming } from "../conditions.ts";
import { publishingErrors } from "../errors.ts";
import type { Author } from "../staffTransaction.ts";
import { announceShowJob } from "./announceShowJob.ts";
import { lockShow } from "./writeShows.ts";

export async function publishShow(tx: Transaction, author: Author, showId: string): Promise<void> {
  const show = await lockShow(tx, showId);
  if (show.published) return;

  await tx.update(shows).set({ published: true }).where(eq(shows.id, showId));
  const tourStops = await tx
    .selectDistinct({ showId: performances.showId, cityId: performances.cityId })
    .from(performances)
    .where(and(eq(performances.showId, showId), isUpcoming(author.now)));
  await enqueueJobs(tx, announceShowJob, { payloads: tourStops, now: author.now });
  await recordAudit(tx, { ...author, action: "show.publish", entityId: showId });
}

export async function unpublishShow(
  tx: Transaction,
  author: Author,
  showId: string,
): Promise<void> {
  const show = await lockShow(tx, showId);
  if (!show.published) return;

  const futurePerformanceIds = tx
    .select({ id: performances.id })
    .from(performances)
    .where(and(eq(performances.showId, showId), gt(performances.startsAt, author.now)));
  const validTicketCount = await tx.$count(
    tickets,
    and(inArray(tickets.performanceId, futurePerformanceIds), eq(tickets.status, "valid")),
  );
  if (validTicketCount > 0) throw new ApiError(publishingErrors.showHasTickets);

  await tx.update(shows).set({ published: false }).where(eq(shows.id, showId));
  await recordAudit(tx, { ...author, action: "show.unpublish", entityId: showId });
}
