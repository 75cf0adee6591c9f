import { addMilliseconds, subMilliseconds } from "date-fns";
import { and, eq, gt, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { type OrderRow, orders, type PaymentRow, payments } from "../../db/schema/orders.ts";
import type { HoldRow } from "../../db/schema/seats.ts";
import { defineStatement, matchAnyOf } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import { defineBatch, excludeErrors, mapCatching } from "../../lib/batch.ts";
import { type Clock, MINUTE_MS } from "../../lib/clock.ts";
import { createId } from "../../lib/ids.ts";
import { listPerformanceDetails, type PerformanceDetails } from "../catalog/performanceDetails.ts";
import { getOwnProfile, lockProfiles, type ProfilesByUserId } from "../profiles/profiles.ts";
import { seatErrors } from "../seats/errors.ts";
import {
  assertSalesOpen,
  getOwnHold,
  type HoldKey,
  isHoldActive,
  listHolds,
} from "../seats/holds.ts";
import { filterIntactHolds } from "../seats/seatStates.ts";
import { createOrderNumber } from "./codes.ts";
import type { OrderDetails } from "./readOrders.ts";

const ORDER_LIFETIME_MS = 30 * MINUTE_MS;

type PendingOrder = { details: OrderDetails; email: string; isNew: boolean };

/** What the requests of one batch are decided on. */
type CheckoutState = {
  now: Date;
  profiles: ProfilesByUserId;
  holds: HoldRow[];
  intactHolds: HoldRow[];
  performances: PerformanceDetails[];
  pendingOrders: { order: OrderRow; payment: PaymentRow | null }[];
};

const selectPendingOrders = defineStatement((db) =>
  db
    .select({ order: orders, payment: payments })
    .from(orders, { forceIndex: "orders_user" })
    .leftJoin(payments, eq(payments.orderId, orders.id))
    .where(
      and(
        matchAnyOf(orders.userId, "userIds"),
        gt(orders.createdAt, sql.placeholder("since")),
        eq(orders.status, "pending"),
      ),
    )
    .prepare(),
);

async function lockCheckoutState(
  tx: Transaction,
  clock: Clock,
  keys: HoldKey[],
): Promise<CheckoutState> {
  const userIds = keys.map((key) => key.userId);
  const profiles = await lockProfiles(tx, userIds);
  const now = clock.now();
  const holds = await listHolds(
    tx,
    keys.map((key) => key.holdId),
  );
  const since = subMilliseconds(now, ORDER_LIFETIME_MS);
  return {
    now,
    profiles,
    holds,
    intactHolds: await filterIntactHolds(tx, holds),
    performances: await listPerformanceDetails(
      tx,
      holds.map((hold) => hold.performanceId),
    ),
    pendingOrders: await selectPendingOrders(tx).execute({ userIds, since }),
  };
}

function createOrderRow(hold: HoldRow, now: Date): OrderRow {
  const { userId, performanceId, seats, totalKzt } = hold;
  return {
    id: createId(),
    number: createOrderNumber(),
    userId,
    performanceId,
    holdId: hold.id,
    kind: "purchase",
    seats,
    totalKzt,
    status: "pending",
    failureReason: null,
    createdAt: now,
    expiresAt: addMilliseconds(now, ORDER_LIFETIME_MS),
    paidAt: null,
    closedAt: null,
  };
}

function decideOrder(state: CheckoutState, key: HoldKey): PendingOrder {
  const { now } = state;
  const { email } = getOwnProfile(state.profiles, key.userId);
  const hold = getOwnHold(state.holds, key);
  if (!isHoldActive(hold, now) || !state.intactHolds.includes(hold))
    throw new ApiError(seatErrors.holdEnded);
  const performanceDetails = requireFound(
    state.performances.find(
      ({ performance, show }) => performance.id === hold.performanceId && show.published,
    ),
  );
  assertSalesOpen(performanceDetails.performance, now);

  const stored = state.pendingOrders.find(({ order }) => order.holdId === hold.id);
  const { order, payment } = stored ?? { order: createOrderRow(hold, now), payment: null };
  return {
    details: { ...performanceDetails, order, payment, refund: null },
    email,
    isNew: !stored,
  };
}

/** Returns the hold's pending order and the viewer's address, creating the order as needed. */
export const findOrCreatePendingOrder = defineBatch<AppContext, HoldKey, PendingOrder>({
  getExclusiveKey: (key) => key.userId,
  run: ({ db, clock }, keys) =>
    runTransaction(db, async (tx) => {
      const state = await lockCheckoutState(tx, clock, keys);
      const results = mapCatching(keys, (key) => decideOrder(state, key));
      const newOrders = excludeErrors(results)
        .filter((result) => result.isNew)
        .map((result) => result.details.order);
      if (newOrders.length > 0) await tx.insert(orders).values(newOrders);
      return results;
    }),
});
