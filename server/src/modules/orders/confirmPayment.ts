import { and, isNull, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { type PerformanceRow, performances, shows } from "../../db/schema/catalog.ts";
import { type OrderRow, payments } from "../../db/schema/orders.ts";
import type { ProfileRow } from "../../db/schema/profiles.ts";
import { bindParameter, defineStatement, matchAnyOf } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { requireFound } from "../../http/errors.ts";
import { type Batch, defineBatch } from "../../lib/batch.ts";
import type { Clock } from "../../lib/clock.ts";
import { addPoints } from "../rewards/points.ts";
import { markHoldsEnded } from "../seats/holds.ts";
import {
  claimSeats,
  getSeatIds,
  type LockedSeats,
  lockSeats,
  markSeatsSold,
} from "../seats/seatStates.ts";
import { updateVoteLevels } from "../votes/voteLevel.ts";
import { enqueueOrderEmail, enqueueOrderEmails } from "./emails/orderEmailJob.ts";
import { type LockedOrder, lockOrders } from "./lockOrder.ts";
import { changeOrderStatus } from "./orderStatus.ts";
import { createRefund } from "./processRefund.ts";
import { issueTickets } from "./tickets.ts";

type CapturedPayment = { orderId: string; userId: string | null; performanceId: string };
type Sale = Pick<PerformanceRow, "id" | "showId" | "status"> & { published: 0 | 1 };
type Purchase = { order: OrderRow; profile: ProfileRow };
type ReturnReason = Exclude<OrderRow["failureReason"], "declined" | null>;

const selectUncaptured = defineStatement((db) =>
  db
    .select({ orderId: payments.orderId })
    .from(payments)
    .where(and(matchAnyOf(payments.orderId, "orderIds"), isNull(payments.capturedAt)))
    .prepare(),
);

const updateToCaptured = defineStatement((db) =>
  db
    .update(payments)
    .set({ capturedAt: bindParameter("now"), nextCheckAt: null })
    .where(matchAnyOf(payments.orderId, "orderIds"))
    .prepare(),
);

/** Returns the orders whose capture was not recorded before. An order's lock guards its payment. */
async function recordCaptures(
  tx: Transaction,
  lockedOrders: LockedOrder[],
  now: Date,
): Promise<LockedOrder[]> {
  const rows = await selectUncaptured(tx).execute({
    orderIds: lockedOrders.map(({ order }) => order.id),
  });
  const orderIds = rows.map((row) => row.orderId);
  if (orderIds.length > 0) await updateToCaptured(tx).execute({ orderIds, now });
  return lockedOrders.filter(({ order }) => orderIds.includes(order.id));
}

/**
 * Takes a shared lock: payments do not wait for each other, but a cancellation, a reschedule or an
 * unpublishing waits for them and so sees their tickets. MariaDB lacks Drizzle's `for share`.
 */
async function lockSale(tx: Transaction, performanceId: string): Promise<Sale> {
  const [rows] = await tx.execute(sql`
    select ${performances.id}, ${performances.showId} as showId, ${performances.status}, ${shows.published}
    from ${performances} join ${shows} on ${shows.id} = ${performances.showId}
    where ${performances.id} = ${performanceId} lock in share mode`);
  return requireFound((rows as unknown as Sale[])[0]);
}

/** Claims the order's seats, or returns why the order cannot be honoured. */
function claimPurchase(
  { order, profile }: LockedOrder,
  sale: Sale,
  lockedSeats: LockedSeats,
  now: Date,
): Purchase | ReturnReason {
  if (!profile) return "account_deleted";
  if (order.status === "expired" || now >= order.expiresAt) return "paid_too_late";
  if (sale.status === "cancelled" || !sale.published) return "performance_cancelled";
  const claim = { seatIds: getSeatIds(order), userId: profile.userId, now };
  const { unavailableSeatIds } = claimSeats(lockedSeats, claim);
  return unavailableSeatIds.length > 0 ? "seats_unavailable" : { order, profile };
}

async function fulfilPurchases(
  tx: Transaction,
  purchases: Purchase[],
  { id: performanceId, showId }: Sale,
  now: Date,
): Promise<void> {
  const orders = purchases.map((purchase) => purchase.order);
  await markSeatsSold(tx, performanceId, orders);
  await markHoldsEnded(
    tx,
    orders.map((order) => order.holdId),
    now,
  );
  await changeOrderStatus(tx, orders, { status: "paid", now });
  await issueTickets(tx, orders);
  await addPoints(
    tx,
    ...purchases.map(({ order, profile }) => ({
      userId: profile.userId,
      reason: "ticket" as const,
      sourceId: order.id,
      showId,
      quantity: order.seats.length,
      now,
    })),
  );
  await enqueueOrderEmails(
    tx,
    purchases.map(({ order, profile }) => ({
      kind: "tickets",
      orderId: order.id,
      recipient: profile,
    })),
    now,
  );
  // Last, because buyers of one show share the rows of its vote totals.
  const userIds = purchases.map((purchase) => purchase.profile.userId);
  await updateVoteLevels(tx, { userIds, showId, createIfMissing: true, now });
}

async function returnPayment(
  tx: Transaction,
  { order, profile }: LockedOrder,
  failureReason: ReturnReason,
  now: Date,
): Promise<void> {
  const isExpired =
    order.status === "expired" || (order.status === "pending" && now >= order.expiresAt);
  await changeOrderStatus(tx, [order], {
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

async function confirmPayments(
  tx: Transaction,
  clock: Clock,
  capturedPayments: Batch<CapturedPayment>,
): Promise<void> {
  const { performanceId } = capturedPayments[0];
  const lockedOrders = await lockOrders(tx, capturedPayments);
  const now = clock.now();
  const capturedOrders = await recordCaptures(tx, lockedOrders, now);
  if (capturedOrders.length === 0) return;

  const sale = await lockSale(tx, performanceId);
  const seatIds = capturedOrders.flatMap(({ order }) => getSeatIds(order));
  const lockedSeats = await lockSeats(tx, { performanceId, seatIds });
  const purchases: Purchase[] = [];
  for (const capturedOrder of capturedOrders) {
    const claim = claimPurchase(capturedOrder, sale, lockedSeats, now);
    if (typeof claim === "string") await returnPayment(tx, capturedOrder, claim, now);
    else purchases.push(claim);
  }
  if (purchases.length > 0) await fulfilPurchases(tx, purchases, sale, now);
}

/** Issues the tickets of a captured payment, or sends the money back. Only the first call acts. */
export const confirmPayment = defineBatch<AppContext, CapturedPayment, void>({
  getGroupKey: (payment) => payment.performanceId,
  getExclusiveKey: (payment) => payment.userId ?? payment.orderId,
  async run({ db, clock }, capturedPayments) {
    await runTransaction(db, (tx) => confirmPayments(tx, clock, capturedPayments));
    return capturedPayments.map(() => undefined);
  },
});
