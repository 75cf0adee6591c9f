import { addHours } from "date-fns";
import { eq } from "drizzle-orm";
import { performances } from "../../../db/schema/catalog.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { ApiError, ValidationError } from "../../../http/errors.ts";
import { enqueueJobs } from "../../../jobs/defineJob.ts";
import { formatVenueIso } from "../../../lib/format.ts";
import { createId } from "../../../lib/ids.ts";
import { recordAudit } from "../../audit/recordAudit.ts";
import { getPerformanceDetails } from "../../catalog/performanceDetails.ts";
import { ACTIVE_HOURS_AFTER_START } from "../../catalog/performances.ts";
import { publishingErrors, publishingFieldMessages } from "../errors.ts";
import { parseLocalTime } from "../localTime.ts";
import {
  assertHallAvailable,
  assertSalesOpenBeforeStart,
  assertStartInFuture,
} from "../performances/validatePerformance.ts";
import { lockPerformance } from "../performances/writePerformances.ts";
import type { Author } from "../staffTransaction.ts";
import { listPaidOrders } from "./affectedOrders.ts";
import type { ScheduleChange } from "./describeNotice.ts";
import { notifyTicketHolderJob } from "./notifyTicketHolderJob.ts";

/** Reads the holders now: by the time a job runs, "refund all" may have refunded their orders. */
async function enqueueNotices(
  tx: Transaction,
  performanceId: string,
  change: ScheduleChange,
  now: Date,
): Promise<void> {
  const orderIdsByUserId = new Map<string, string[]>();
  for (const { id, userId } of await listPaidOrders(tx, performanceId)) {
    if (userId) orderIdsByUserId.set(userId, [...(orderIdsByUserId.get(userId) ?? []), id]);
  }
  const changeId = createId();
  const payloads = [...orderIdsByUserId].map(([userId, orderIds]) => ({
    changeId,
    change,
    performanceId,
    userId,
    orderIds,
  }));
  await enqueueJobs(tx, notifyTicketHolderJob, { payloads, now });
}

export async function reschedulePerformance(
  tx: Transaction,
  author: Author,
  id: string,
  localStartsAt: string,
): Promise<void> {
  const performance = await lockPerformance(tx, id);
  if (performance.status === "cancelled") throw new ApiError(publishingErrors.performanceCancelled);
  // From then on, hall edits no longer protect its sold seats.
  if (author.now >= addHours(performance.startsAt, ACTIVE_HOURS_AFTER_START))
    throw new ApiError(publishingErrors.performanceOver);
  // Otherwise an unpublished show would have valid future tickets.
  const { show } = await getPerformanceDetails(tx, id);
  if (!show.published && (await listPaidOrders(tx, id)).length > 0)
    throw new ApiError(publishingErrors.showNotPublished);

  const { timeZone, startsAt: previousStartsAt } = performance;
  const startsAt = parseLocalTime(localStartsAt, timeZone);
  if (startsAt.getTime() === previousStartsAt.getTime()) {
    throw new ValidationError({ localStartsAt: publishingFieldMessages.startUnchanged });
  }
  assertStartInFuture(startsAt, author.now);
  assertSalesOpenBeforeStart({ ...performance, startsAt });
  await assertHallAvailable(tx, { ...performance, startsAt });

  await tx
    .update(performances)
    .set({ status: "rescheduled", startsAt, previousStartsAt })
    .where(eq(performances.id, id));
  const times = {
    previousStartsAt: formatVenueIso(previousStartsAt, timeZone),
    startsAt: formatVenueIso(startsAt, timeZone),
  };
  await enqueueNotices(tx, id, { type: "rescheduled", ...times }, author.now);
  await recordAudit(tx, {
    ...author,
    action: "performance.reschedule",
    entityId: id,
    details: times,
  });
}

/** The orders module's periodic task refunds each paid order while the mark is set. */
export async function requestRefundAll(tx: Transaction, author: Author, id: string): Promise<void> {
  const performance = await lockPerformance(tx, id);
  if (performance.status !== "cancelled")
    throw new ApiError(publishingErrors.performanceNotCancelled);
  if (performance.refundAllRequestedAt) return;

  await tx
    .update(performances)
    .set({ refundAllRequestedAt: author.now })
    .where(eq(performances.id, id));
  await recordAudit(tx, { ...author, action: "performance.refund_all", entityId: id });
}

export async function cancelPerformance(
  tx: Transaction,
  author: Author,
  id: string,
  { refundAllOrders }: { refundAllOrders: boolean },
): Promise<void> {
  const performance = await lockPerformance(tx, id);
  if (performance.status === "cancelled") throw new ApiError(publishingErrors.performanceCancelled);

  await tx.update(performances).set({ status: "cancelled" }).where(eq(performances.id, id));
  await enqueueNotices(tx, id, { type: "cancelled" }, author.now);
  await recordAudit(tx, { ...author, action: "performance.cancel", entityId: id });
  if (refundAllOrders) await requestRefundAll(tx, author, id);
}
