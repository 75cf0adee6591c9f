import { and, eq, inArray, isNull, sql } from "drizzle-orm";
import { PaymentGatewayError, type PaymentStatus } from "../../adapters/paymentGateway.ts";
import type { AppContext } from "../../context.ts";
import {
  type OrderRow,
  type PaymentRow,
  type RefundRow,
  refunds,
  tickets,
} from "../../db/schema/orders.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { enqueueJob, type Job } from "../../jobs/defineJob.ts";
import { addPoints } from "../rewards/points.ts";
import { getSeatIds } from "../seats/seatStates.ts";
import { freeSoldSeats } from "../seats/seatStates.ts";
import { updateVoteLevels } from "../votes/voteLevel.ts";
import { createReceiptLines } from "./describeSeat.ts";
import { enqueueOrderEmail } from "./emails/orderEmailJob.ts";
import { lockOrder } from "./lockOrder.ts";
import { changeOrderStatus } from "./orderStatus.ts";
import { getOrderDetails, type OrderDetails } from "./readOrders.ts";
import { listTicketsOfOrder } from "./tickets.ts";

export type RefundCause = RefundRow["cause"];

async function voidTickets(tx: Transaction, order: OrderRow): Promise<void> {
  const ticketIds = (await listTicketsOfOrder(tx, order.id)).map((ticket) => ticket.id);
  await tx.update(tickets).set({ status: "refunded" }).where(inArray(tickets.id, ticketIds));
  await freeSoldSeats(tx, {
    performanceId: order.performanceId,
    seatIds: getSeatIds(order),
    orderId: order.id,
  });
}

async function completeRefund(
  { db, clock }: AppContext,
  details: OrderDetails,
  providerRefundId: string | null,
): Promise<void> {
  const { showId } = details.performance;
  await runTransaction(db, async (tx) => {
    const { order, profile } = await lockOrder(tx, details.order.id);
    const now = clock.now();
    const [completion] = await tx
      .update(refunds)
      .set({ completedAt: now, providerRefundId, lastErrorCode: null })
      .where(and(eq(refunds.orderId, order.id), isNull(refunds.completedAt)));
    // A payment that could not be honoured has no tickets, and its order keeps its status.
    if (completion.affectedRows === 0 || order.status !== "refund_requested") return;

    await changeOrderStatus(tx, [order], { status: "refunded", now });
    await voidTickets(tx, order);
    if (!profile) return;

    const { userId } = profile;
    const isPurchase = order.kind === "purchase";
    if (isPurchase)
      await addPoints(tx, {
        userId,
        reason: "ticket_refund",
        sourceId: order.id,
        showId,
        quantity: order.seats.length,
        now,
      });
    await enqueueOrderEmail(tx, {
      kind: isPurchase ? "refunded" : "invitation_withdrawn",
      orderId: order.id,
      recipient: profile,
      now,
    });
    await updateVoteLevels(tx, { userIds: [userId], showId, createIfMissing: false, now });
  });
}

/** Asks the provider to refund unless it has done so or is doing so, and returns the latest status. */
async function refundAtProvider(
  { db, paymentGateway }: AppContext,
  details: OrderDetails,
  payment: PaymentRow,
  refund: RefundRow,
): Promise<PaymentStatus> {
  const { providerPaymentId, amountKzt } = payment;
  const status = await paymentGateway.getPaymentStatus(providerPaymentId);
  if (
    status.refundedAmount >= amountKzt ||
    status.refunds.some((item) => item.status === "pending")
  )
    return status;

  // The key changes only after the provider reports a failure, so a lost reply cannot pay twice.
  const failedCount = status.refunds.filter((item) => item.status === "failed").length;
  const response = await paymentGateway.refundPayment({
    providerPaymentId,
    amountKzt,
    idempotencyKey: `refund-${refund.orderId}-${refund.declineCount}-${failedCount}`,
    receiptLines: createReceiptLines(details.order.seats, details),
  });
  if (response.status === "accepted") return paymentGateway.getPaymentStatus(providerPaymentId);

  await db
    .update(refunds)
    .set({ declineCount: sql`${refunds.declineCount} + 1`, lastErrorCode: response.errorCode })
    .where(eq(refunds.orderId, refund.orderId));
  return status;
}

export const processRefundJob: Job<{ orderId: string }> = {
  type: "processRefund",
  maxAttemptCount: Infinity,
  async run(context, { orderId }) {
    const details = await getOrderDetails(context.db, orderId);
    const { payment, refund } = details;
    if (!refund || refund.completedAt) return;
    if (!payment) return completeRefund(context, details, null);

    const status = await refundAtProvider(context, details, payment, refund).catch(
      async (error: unknown) => {
        if (error instanceof PaymentGatewayError) {
          await context.db
            .update(refunds)
            .set({ lastErrorCode: "unavailable" })
            .where(eq(refunds.orderId, orderId));
        }
        throw error;
      },
    );
    if (status.refundedAmount < payment.amountKzt) return "unfinished";
    const providerRefund = status.refunds.find((item) => item.status === "succeeded");
    return completeRefund(context, details, providerRefund?.providerRefundId ?? null);
  },
};

/** Records that the order's money goes back and queues the job that returns it. */
export async function createRefund(
  tx: Transaction,
  order: OrderRow,
  { cause, reason, now }: { cause: RefundCause; reason?: string; now: Date },
): Promise<void> {
  await tx
    .insert(refunds)
    .values({ orderId: order.id, amountKzt: order.totalKzt, cause, reason, requestedAt: now });
  await enqueueJob(tx, processRefundJob, { payload: { orderId: order.id }, now });
}
