import { and, eq, isNull, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { type PerformanceRow, performances, shows } from "../../db/schema/catalog.ts";
import { type OrderRow, payments } from "../../db/schema/orders.ts";
import type { ProfileRow } from "../../db/schema/profiles.ts";
import { bindParameter, defineStatement } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { requireFound } from "../../http/errors.ts";
import { addPoints } from "../rewards/points.ts";
import { getSeatIds, markHoldEnded } from "../seats/holds.ts";
import { lockAvailableSeats, markSeatsSold } from "../seats/seatStates.ts";
import { updateVoteLevel } from "../votes/voteLevel.ts";
import { enqueueOrderEmail } from "./emails/orderEmailJob.ts";
import { type LockedOrder, lockOrder } from "./lockOrder.ts";
import { changeOrderStatus } from "./orderStatus.ts";
import { createRefund } from "./processRefund.ts";
import { issueTickets } from "./tickets.ts";

type SaleState = Pick<PerformanceRow, "showId" | "status"> & { published: 0 | 1 };
type ReturnReason = Exclude<OrderRow["failureReason"], "declined" | null>;

const updateToCaptured = defineStatement((db) =>
  db
    .update(payments)
    .set({ capturedAt: bindParameter("now"), nextCheckAt: null })
    .where(and(eq(payments.orderId, sql.placeholder("orderId")), isNull(payments.capturedAt)))
    .prepare(),
);

/**
 * Takes a shared lock: payments do not wait for each other, but a cancellation, a reschedule or an
 * unpublishing waits for them and so sees their tickets. MariaDB lacks Drizzle's `for share`.
 */
async function lockSaleState(tx: Transaction, performanceId: string): Promise<SaleState> {
  const [rows] = await tx.execute(sql`
    select ${performances.showId} as showId, ${performances.status}, ${shows.published}
    from ${performances} join ${shows} on ${shows.id} = ${performances.showId}
    where ${performances.id} = ${performanceId} lock in share mode`);
  return requireFound((rows as unknown as SaleState[])[0]);
}

/** Returns why the order cannot be honoured, or null with its seats locked. */
async function findReturnReason(
  tx: Transaction,
  order: OrderRow,
  sale: SaleState,
  now: Date,
): Promise<ReturnReason | null> {
  if (order.status === "expired" || now >= order.expiresAt) return "paid_too_late";
  if (sale.status === "cancelled" || !sale.published) return "performance_cancelled";
  const { performanceId, userId } = order;
  const { unavailableSeatIds } = await lockAvailableSeats(tx, {
    performanceId,
    seatIds: getSeatIds(order),
    userId,
    now,
  });
  return unavailableSeatIds.length > 0 ? "seats_unavailable" : null;
}

async function fulfilOrder(
  tx: Transaction,
  order: OrderRow,
  profile: ProfileRow,
  showId: string,
  now: Date,
): Promise<void> {
  const { userId } = profile;
  await markSeatsSold(tx, {
    performanceId: order.performanceId,
    seatIds: getSeatIds(order),
    orderId: order.id,
  });
  if (order.holdId) await markHoldEnded(tx, order.holdId, now);
  await changeOrderStatus(tx, order, { status: "paid", now });
  await issueTickets(tx, order);
  await addPoints(tx, {
    userId,
    reason: "ticket",
    sourceId: order.id,
    showId,
    quantity: order.seats.length,
    now,
  });
  await enqueueOrderEmail(tx, { kind: "tickets", orderId: order.id, recipient: profile, now });
  // Last, because buyers of one show share the rows of its vote totals.
  await updateVoteLevel(tx, { userId, showId, createIfMissing: true, now });
}

async function returnPayment(
  tx: Transaction,
  { order, profile }: LockedOrder,
  failureReason: ReturnReason,
  now: Date,
): Promise<void> {
  const isExpired =
    order.status === "expired" || (order.status === "pending" && now >= order.expiresAt);
  await changeOrderStatus(tx, order, {
    status: isExpired ? "expired" : "failed",
    failureReason,
    now,
  });
  await createRefund(tx, order, { cause: "unfulfilled", now });
  await enqueueOrderEmail(tx, {
    kind: "payment_returned",
    orderId: order.id,
    recipient: profile,
    now,
  });
}

/** Issues the tickets of a captured payment, or sends the money back. Only the first call acts. */
export async function confirmPayment({ db, clock }: AppContext, orderId: string): Promise<void> {
  await runTransaction(db, async (tx) => {
    const { order, profile } = await lockOrder(tx, orderId);
    const now = clock.now();
    const [capture] = await updateToCaptured(tx).execute({ orderId, now });
    if (capture.affectedRows === 0) return;
    if (!profile) return returnPayment(tx, { order, profile }, "account_deleted", now);

    const sale = await lockSaleState(tx, order.performanceId);
    const returnReason = await findReturnReason(tx, order, sale, now);
    if (returnReason) await returnPayment(tx, { order, profile }, returnReason, now);
    else await fulfilOrder(tx, order, profile, sale.showId, now);
  });
}
