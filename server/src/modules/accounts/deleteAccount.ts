import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { type ProfileRow, profiles } from "../../db/schema/profiles.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { enqueueJob } from "../../jobs/defineJob.ts";
import { sendEmailJob } from "../../jobs/sendEmailJob.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { erasePostsOfViewer } from "../discussions/erasePosts.ts";
import { enqueueOrderEmail } from "../orders/emails/orderEmailJob.ts";
import { eraseRefundReasons } from "../orders/eraseRefundReasons.ts";
import { lockOrder } from "../orders/lockOrder.ts";
import { startRefund } from "../orders/requestRefund.ts";
import { lockOwnProfile, lockProfile } from "../profiles/profiles.ts";
import { endHoldsOfViewer } from "../seats/holds.ts";
import { deleteVotesOfViewer } from "../votes/viewerVotes.ts";
import { renderDeletionEmail } from "./deletionEmail.ts";
import { accountErrors } from "./errors.ts";
import { listOpenOrders } from "./openOrders.ts";

type DeletionRequest = { userId: string; shouldRefundOrders: boolean };

async function refundEligibleOrders(tx: Transaction, userId: string, now: Date): Promise<void> {
  for (const openOrder of await listOpenOrders(tx, userId, now)) {
    if (openOrder.refundState !== "available") continue;
    const { order } = await lockOrder(tx, openOrder.order.id);
    await startRefund(tx, order, { cause: "viewer", now });
  }
}

/** Sends the tickets that stay valid, then the confirmation. */
async function enqueueFinalEmails(tx: Transaction, profile: ProfileRow, now: Date): Promise<void> {
  const openOrders = await listOpenOrders(tx, profile.userId, now);
  for (const { order, validTicketCount } of openOrders) {
    if (validTicketCount === 0) continue;
    await enqueueOrderEmail(tx, { kind: "tickets", orderId: order.id, recipient: profile, now });
  }
  const refundingOrders = openOrders.filter(
    ({ order, refundState }) => refundState === "in_progress" && order.kind === "purchase",
  );
  await enqueueJob(tx, sendEmailJob, {
    payload: renderDeletionEmail(profile, refundingOrders),
    now,
  });
}

/** `profile` must be locked: payments, refunds and check-ins of its orders wait for that lock. */
async function eraseAccount(
  tx: Transaction,
  profile: ProfileRow,
  { shouldRefundOrders, now }: { shouldRefundOrders: boolean; now: Date },
): Promise<void> {
  const { userId } = profile;
  if (shouldRefundOrders) await refundEligibleOrders(tx, userId, now);
  await enqueueFinalEmails(tx, profile, now);
  await endHoldsOfViewer(tx, userId, now);
  await deleteVotesOfViewer(tx, userId);
  await erasePostsOfViewer(tx, userId);
  await eraseRefundReasons(tx, userId);
  // Foreign keys delete every row with an `ownerColumn` and set `orders.userId` to null.
  await tx.delete(profiles).where(eq(profiles.userId, userId));
}

export async function deleteAccount(
  { db, clock }: AppContext,
  { userId, shouldRefundOrders }: DeletionRequest,
): Promise<void> {
  await runTransaction(db, async (tx) => {
    const profile = await lockOwnProfile(tx, userId);
    await eraseAccount(tx, profile, { shouldRefundOrders, now: clock.now() });
  });
}

export async function deleteAccountAsStaff(
  { db, clock }: AppContext,
  staffId: string,
  { userId, shouldRefundOrders }: DeletionRequest,
): Promise<void> {
  await runTransaction(db, async (tx) => {
    const profile = await lockProfile(tx, userId);
    if (!profile) throw new ApiError(accountErrors.notFound);
    const now = clock.now();
    await eraseAccount(tx, profile, { shouldRefundOrders, now });
    await recordAudit(tx, { staffId, action: "viewer.delete", entityId: userId, now });
  });
}
