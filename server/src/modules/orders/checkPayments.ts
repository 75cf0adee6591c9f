import { addMilliseconds, min, subMilliseconds } from "date-fns";
import { and, eq, isNull, lte, or } from "drizzle-orm";
import pLimit from "p-limit";
import { PaymentGatewayError, type PaymentOutcome } from "../../adapters/paymentGateway.ts";
import type { AppContext } from "../../context.ts";
import { orders, type PaymentRow, payments } from "../../db/schema/orders.ts";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../../lib/clock.ts";
import { applyPaymentResult, closePendingOrder } from "./applyPaymentResult.ts";
import type { OrderDetails } from "./readOrders.ts";

// Status queries cover a callback that is late or lost.

const POLL_CHECK_INTERVAL_MS = 2 * SECOND_MS;
const OPEN_ORDER_CHECK_INTERVAL_MS = MINUTE_MS;
const LAST_CHECK_LEAD_MS = 20 * SECOND_MS;
const EXPIRED_ORDER_CHECK_INTERVAL_MS = 10 * MINUTE_MS;
/** A payer who started 3-D Secure in time may finish it after the page has expired. */
const LATE_CAPTURE_WINDOW_MS = 10 * MINUTE_MS;
const UNRESOLVED_PAYMENT_WINDOW_MS = DAY_MS;
const BATCH_SIZE = 500;
const CONCURRENT_CHECK_COUNT = 8;

type PaymentKey = Pick<PaymentRow, "orderId" | "providerPaymentId">;

export function getNextCheckAt(orderExpiresAt: Date, now: Date): Date {
  if (now >= orderExpiresAt) return addMilliseconds(now, EXPIRED_ORDER_CHECK_INTERVAL_MS);
  const lastCheckAt = subMilliseconds(orderExpiresAt, LAST_CHECK_LEAD_MS);
  const regularCheckAt = addMilliseconds(now, OPEN_ORDER_CHECK_INTERVAL_MS);
  return now < lastCheckAt ? min([regularCheckAt, lastCheckAt]) : regularCheckAt;
}

/** Asks the provider and applies its answer. Returns null when the provider is unavailable. */
async function checkPayment(
  context: AppContext,
  { orderId, providerPaymentId }: PaymentKey,
): Promise<PaymentOutcome | null> {
  try {
    const status = await context.paymentGateway.getPaymentStatus(providerPaymentId);
    await applyPaymentResult(context, orderId, status);
    return status.outcome;
  } catch (error) {
    if (!(error instanceof PaymentGatewayError)) throw error;
    context.logger.warn({ error, orderId }, "Payment status not available");
    return null;
  }
}

async function expireOrder(
  context: AppContext,
  orderId: string,
  payment: PaymentKey | null,
): Promise<void> {
  if (payment) await checkPayment(context, payment);
  await closePendingOrder(context, orderId, "expired");
}

/** Brings an order up to date for the app's poll. Returns whether it may have changed. */
export async function refreshOrder(
  context: AppContext,
  { order, payment }: OrderDetails,
): Promise<boolean> {
  const now = context.clock.now();
  if (order.status === "pending" && now >= order.expiresAt) {
    await expireOrder(context, order.id, payment);
    return true;
  }
  if (!payment?.nextCheckAt) return false;

  const isCheckDue = or(
    isNull(payments.lastCheckedAt),
    lte(payments.lastCheckedAt, subMilliseconds(now, POLL_CHECK_INTERVAL_MS)),
  );
  const [claim] = await context.db
    .update(payments)
    .set({ lastCheckedAt: now })
    .where(and(eq(payments.orderId, order.id), isCheckDue));
  if (claim.affectedRows === 0) return false;
  await checkPayment(context, payment);
  return true;
}

async function runScheduledCheck(
  context: AppContext,
  payment: PaymentKey & { expiresAt: Date },
): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const isPayment = eq(payments.orderId, payment.orderId);
  const [claim] = await db
    .update(payments)
    .set({ nextCheckAt: getNextCheckAt(payment.expiresAt, now) })
    .where(and(isPayment, lte(payments.nextCheckAt, now)));
  if (claim.affectedRows === 0) return;

  const outcome = await checkPayment(context, payment);
  const windowMs = outcome === "pending" ? UNRESOLVED_PAYMENT_WINDOW_MS : LATE_CAPTURE_WINDOW_MS;
  if (outcome !== null && now >= addMilliseconds(payment.expiresAt, windowMs)) {
    await db.update(payments).set({ nextCheckAt: null }).where(isPayment);
  }
}

export async function checkDuePayments(context: AppContext): Promise<void> {
  const duePayments = await context.db
    .select({
      orderId: payments.orderId,
      providerPaymentId: payments.providerPaymentId,
      expiresAt: orders.expiresAt,
    })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(lte(payments.nextCheckAt, context.clock.now()))
    .orderBy(payments.nextCheckAt)
    .limit(BATCH_SIZE);
  await pLimit(CONCURRENT_CHECK_COUNT).map(duePayments, (payment) =>
    runScheduledCheck(context, payment),
  );
}

export async function expireOrders(context: AppContext): Promise<void> {
  const overdueOrders = await context.db
    .select({
      orderId: orders.id,
      payment: { orderId: payments.orderId, providerPaymentId: payments.providerPaymentId },
    })
    .from(orders)
    .leftJoin(payments, eq(payments.orderId, orders.id))
    .where(and(eq(orders.status, "pending"), lte(orders.expiresAt, context.clock.now())))
    .limit(BATCH_SIZE);
  await pLimit(CONCURRENT_CHECK_COUNT).map(overdueOrders, ({ orderId, payment }) =>
    expireOrder(context, orderId, payment),
  );
}
