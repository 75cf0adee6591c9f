import { addMilliseconds, differenceInSeconds } from "date-fns";
import { and, eq, gt, sql } from "drizzle-orm";
import { PaymentGatewayError } from "../../adapters/paymentGateway.ts";
import type { AppContext } from "../../context.ts";
import { type OrderRow, orders, type PaymentRow, payments } from "../../db/schema/orders.ts";
import type { HoldRow } from "../../db/schema/seats.ts";
import { bindParameter, defineStatement } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, commonErrors } from "../../http/errors.ts";
import { MINUTE_MS } from "../../lib/clock.ts";
import { createId } from "../../lib/ids.ts";
import type { Locale, Translations } from "../../lib/locale.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import { seatErrors } from "../seats/errors.ts";
import { assertSalesOpen, getOwnHold, getSeatIds, isHoldActive } from "../seats/holds.ts";
import { listSeatsOutsideHold } from "../seats/seatStates.ts";
import { getNextCheckAt } from "./checkPayments.ts";
import { createOrderNumber } from "./codes.ts";
import { createReceiptLines } from "./describeSeat.ts";
import { orderErrors } from "./errors.ts";
import { getOrderDetails, type OrderDetails } from "./readOrders.ts";

const ORDER_LIFETIME_MS = 30 * MINUTE_MS;

const paymentDescriptions: Translations = {
  kk: "Sahna билеттері, тапсырыс",
  ru: "Билеты Sahna, заказ",
  en: "Sahna tickets, order",
};

const selectPendingOrderId = defineStatement((db) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.userId, sql.placeholder("userId")),
        gt(orders.createdAt, sql.placeholder("since")),
        eq(orders.holdId, sql.placeholder("holdId")),
        eq(orders.status, "pending"),
      ),
    )
    .prepare(),
);

const insertOrder = defineStatement((db) =>
  db
    .insert(orders)
    .values({
      id: bindParameter("id"),
      number: bindParameter("number"),
      userId: bindParameter("userId"),
      performanceId: bindParameter("performanceId"),
      holdId: bindParameter("holdId"),
      kind: "purchase",
      seats: sql.placeholder("seats"),
      totalKzt: bindParameter("totalKzt"),
      status: "pending",
      createdAt: bindParameter("createdAt"),
      expiresAt: bindParameter("expiresAt"),
    })
    .prepare(),
);

// Concurrent requests for one order get the same payment from the provider.
const insertPayment = defineStatement((db) =>
  db
    .insert(payments)
    .values({
      orderId: bindParameter("orderId"),
      providerPaymentId: bindParameter("providerPaymentId"),
      paymentUrl: bindParameter("paymentUrl"),
      amountKzt: bindParameter("amountKzt"),
      createdAt: bindParameter("createdAt"),
      nextCheckAt: bindParameter("nextCheckAt"),
    })
    .onDuplicateKeyUpdate({ set: { orderId: sql`order_id` } })
    .prepare(),
);

async function findOrInsertPendingOrder(
  tx: Transaction,
  hold: HoldRow,
  now: Date,
): Promise<string> {
  const { userId, performanceId, seats, totalKzt } = hold;
  const [pendingOrder] = await selectPendingOrderId(tx).execute({
    userId,
    holdId: hold.id,
    since: addMilliseconds(now, -ORDER_LIFETIME_MS),
  });
  if (pendingOrder) return pendingOrder.id;

  const order: Partial<OrderRow> & { id: string } = {
    id: createId(),
    number: createOrderNumber(),
    userId,
    performanceId,
    holdId: hold.id,
    seats,
    totalKzt,
    createdAt: now,
    expiresAt: addMilliseconds(now, ORDER_LIFETIME_MS),
  };
  await insertOrder(tx).execute(order);
  return order.id;
}

async function createPayment(
  context: AppContext,
  details: OrderDetails,
  email: string,
  locale: Locale,
): Promise<PaymentRow> {
  const { order } = details;
  const now = context.clock.now();
  const payment = await context.paymentGateway
    .createPayment({
      orderId: order.id,
      amountKzt: order.totalKzt,
      description: `${paymentDescriptions[locale]} ${order.number}`,
      email,
      locale,
      lifetimeSeconds: differenceInSeconds(order.expiresAt, now),
      receiptLines: createReceiptLines(order.seats, details),
    })
    .catch((error: unknown) => {
      if (!(error instanceof PaymentGatewayError)) throw error;
      context.logger.error({ error, orderId: order.id }, "Payment not created");
      throw new ApiError(orderErrors.paymentUnavailable);
    });
  const row = {
    ...payment,
    orderId: order.id,
    amountKzt: order.totalKzt,
    createdAt: now,
    capturedAt: null,
    lastCheckedAt: null,
    nextCheckAt: getNextCheckAt(order.expiresAt, now),
  };
  await insertPayment(context.db).execute(row);
  return row;
}

/** Returns the hold's pending order, creating it and its payment page as needed. */
export async function createOrder(
  context: AppContext,
  key: { userId: string; holdId: string },
  locale: Locale,
): Promise<OrderDetails> {
  const { details, email } = await runTransaction(context.db, async (tx) => {
    const profile = await lockOwnProfile(tx, key.userId);
    const now = context.clock.now();
    const hold = await getOwnHold(tx, key);
    const selection = {
      performanceId: hold.performanceId,
      seatIds: getSeatIds(hold),
      holdId: hold.id,
    };
    if (!isHoldActive(hold, now) || (await listSeatsOutsideHold(tx, selection)).length > 0) {
      throw new ApiError(seatErrors.holdEnded);
    }
    const details = await getOrderDetails(tx, await findOrInsertPendingOrder(tx, hold, now));
    if (!details.show.published) throw new ApiError(commonErrors.notFound);
    assertSalesOpen(details.performance, now);
    return { details, email: profile.email };
  });
  return {
    ...details,
    payment: details.payment ?? (await createPayment(context, details, email, locale)),
  };
}
