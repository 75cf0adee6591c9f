import { and, eq, inArray, isNotNull } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { type PerformanceRow, performances } from "../../db/schema/catalog.ts";
import { type OrderRow, orders, type TicketRow, tickets } from "../../db/schema/orders.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, commonErrors, type ErrorDefinition } from "../../http/errors.ts";
import { getPerformanceDetails } from "../catalog/performanceDetails.ts";
import { getRefundDeadline } from "../catalog/performances.ts";
import { orderErrors } from "./errors.ts";
import { lockOrder } from "./lockOrder.ts";
import { changeOrderStatus } from "./orderStatus.ts";
import { createRefund, type RefundCause } from "./processRefund.ts";
import { getOrderDetails, type OrderDetails } from "./readOrders.ts";
import { listTicketsOfOrder } from "./tickets.ts";

const REFUND_ALL_BATCH_SIZE = 1000;

type RefundCandidate = {
  order: Pick<OrderRow, "status" | "kind">;
  performance: Pick<PerformanceRow, "status" | "startsAt">;
  tickets: Pick<TicketRow, "status">[];
};

/** Returns why the viewer cannot refund the order, or null when they can. */
export function findViewerRefundError(
  { order, performance, tickets }: RefundCandidate,
  now: Date,
): ErrorDefinition | null {
  if (order.status !== "paid" || order.kind !== "purchase") return orderErrors.notRefundable;
  if (tickets.some((ticket) => ticket.status === "used")) return orderErrors.ticketUsed;
  const isInTime =
    performance.status === "cancelled" || now <= getRefundDeadline(performance.startsAt);
  return isInTime ? null : orderErrors.refundWindowClosed;
}

/** Starts the refund of a locked, paid order. From here on, check-in refuses its tickets. */
export async function startRefund(
  tx: Transaction,
  order: OrderRow,
  request: { cause: RefundCause; reason?: string; now: Date },
): Promise<void> {
  const { now } = request;
  await changeOrderStatus(tx, [order], { status: "refund_requested", now });
  const ticketIds = (await listTicketsOfOrder(tx, order.id)).map((ticket) => ticket.id);
  await tx.update(tickets).set({ refundRequestedAt: now }).where(inArray(tickets.id, ticketIds));
  await createRefund(tx, order, request);
}

/** Repeating the request while the refund is in progress changes nothing. */
export async function requestRefund(
  { db, clock }: AppContext,
  userId: string,
  orderId: string,
): Promise<OrderDetails> {
  return runTransaction(db, async (tx) => {
    const { order } = await lockOrder(tx, orderId);
    if (order.userId !== userId) throw new ApiError(commonErrors.notFound);
    if (order.status === "refund_requested") return getOrderDetails(tx, orderId);

    const now = clock.now();
    const { performance } = await getPerformanceDetails(tx, order.performanceId);
    // Locked, so that a check-in comes either before this read or after the refund request.
    const orderTickets = await tx
      .select({ status: tickets.status })
      .from(tickets)
      .where(eq(tickets.orderId, orderId))
      .for("update");
    const error = findViewerRefundError({ order, performance, tickets: orderTickets }, now);
    if (error) throw new ApiError(error);
    await startRefund(tx, order, { cause: "viewer", now });
    return getOrderDetails(tx, orderId);
  });
}

/** Driven by the stored state alone, so it resumes after a restart and catches a last-moment payment. */
export async function refundCancelledPerformances({ db, clock }: AppContext): Promise<void> {
  const paidOrders = await db
    .select({ id: orders.id })
    .from(performances)
    .innerJoin(orders, and(eq(orders.performanceId, performances.id), eq(orders.status, "paid")))
    .where(isNotNull(performances.refundAllRequestedAt))
    .limit(REFUND_ALL_BATCH_SIZE);
  for (const { id } of paidOrders) {
    await runTransaction(db, async (tx) => {
      const { order } = await lockOrder(tx, id);
      if (order.status === "paid")
        await startRefund(tx, order, { cause: "cancellation", now: clock.now() });
    });
  }
}
