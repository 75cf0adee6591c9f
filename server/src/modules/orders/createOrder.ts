import { differenceInSeconds } from "date-fns";
import { sql } from "drizzle-orm";
import { PaymentGatewayError } from "../../adapters/paymentGateway.ts";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { type PaymentRow, payments } from "../../db/schema/orders.ts";
import { ApiError } from "../../http/errors.ts";
import { defineBatch } from "../../lib/batch.ts";
import type { Locale, Translations } from "../../lib/locale.ts";
import type { HoldKey } from "../seats/holds.ts";
import { getNextCheckAt } from "./checkPayments.ts";
import { createReceiptLines } from "./describeSeat.ts";
import { orderErrors } from "./errors.ts";
import { findOrCreatePendingOrder } from "./pendingOrder.ts";
import type { OrderDetails } from "./readOrders.ts";

const paymentDescriptions: Translations = {
  kk: "Sahna билеттері, тапсырыс",
  ru: "Билеты Sahna, заказ",
  en: "Sahna tickets, order",
};

const savePayment = defineBatch<Queryable, PaymentRow, PaymentRow>({
  async run(db, rows) {
    // Concurrent requests for one order get the same payment from the provider.
    await db
      .insert(payments)
      .values(rows)
      .onDuplicateKeyUpdate({ set: { orderId: sql`order_id` } });
    return rows;
  },
});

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
  return savePayment(context.db, {
    ...payment,
    orderId: order.id,
    amountKzt: order.totalKzt,
    createdAt: now,
    capturedAt: null,
    lastCheckedAt: null,
    nextCheckAt: getNextCheckAt(order.expiresAt, now),
  });
}

/** Returns the hold's pending order, creating it and its payment page as needed. */
export async function createOrder(
  context: AppContext,
  key: HoldKey,
  locale: Locale,
): Promise<OrderDetails> {
  const { details, email } = await findOrCreatePendingOrder(context, key);
  return {
    ...details,
    payment: details.payment ?? (await createPayment(context, details, email, locale)),
  };
}
