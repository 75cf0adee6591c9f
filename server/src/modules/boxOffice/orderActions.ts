import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { enqueueOrderEmail } from "../orders/emails/orderEmailJob.ts";
import { orderErrors } from "../orders/errors.ts";
import { lockOrder } from "../orders/lockOrder.ts";
import { startRefund } from "../orders/requestRefund.ts";
import { isTicketAdmissible, listTicketsOfOrder } from "../orders/tickets.ts";
import { boxOfficeErrors } from "./errors.ts";

type OrderAction = { staffId: string; orderId: string };

export function resendTickets(
  { db, clock }: AppContext,
  { staffId, orderId }: OrderAction,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const { profile } = await lockOrder(tx, orderId);
    const tickets = await listTicketsOfOrder(tx, orderId);
    if (!profile || !tickets.some(isTicketAdmissible)) {
      throw new ApiError(boxOfficeErrors.nothingToResend);
    }
    const now = clock.now();
    await enqueueOrderEmail(tx, { kind: "tickets", orderId, recipient: profile, now });
    await recordAudit(tx, { staffId, action: "order.resend_tickets", entityId: orderId, now });
  });
}

/** Refunds any paid order. Repeating the call while the refund is in progress changes nothing. */
export function refundOrder(
  { db, clock }: AppContext,
  { staffId, orderId, reason }: OrderAction & { reason: string },
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const { order } = await lockOrder(tx, orderId);
    if (order.status === "refund_requested") return;
    if (order.status !== "paid") throw new ApiError(orderErrors.notRefundable);

    const now = clock.now();
    await startRefund(tx, order, { cause: "staff", reason, now });
    const details = { amountKzt: order.totalKzt };
    await recordAudit(tx, { staffId, action: "order.refund", entityId: orderId, details, now });
  });
}
