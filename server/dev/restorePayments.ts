import { eq } from "drizzle-orm";
import { paymentPaths } from "../src/adapters/paymentGateway.ts";
import type { AppContext } from "../src/context.ts";
import { orders, payments, refunds } from "../src/db/schema/orders.ts";
import { createProviderId } from "./freedomPay/ledger.ts";
import type { FakeFreedomPay } from "./freedomPay/startFakeFreedomPay.ts";

/** Rebuilds the stand-in's in-memory ledger, so that seeded and earlier orders can be paid and refunded. */
export async function restorePayments(
  { db, config }: AppContext,
  provider: FakeFreedomPay,
): Promise<void> {
  const rows = await db
    .select({
      payment: payments,
      number: orders.number,
      expiresAt: orders.expiresAt,
      refundedAt: refunds.completedAt,
    })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .leftJoin(refunds, eq(refunds.orderId, payments.orderId));

  for (const { payment, number, expiresAt, refundedAt } of rows) {
    const amount = payment.amountKzt;
    provider.addPayment({
      paymentId: payment.providerPaymentId,
      orderId: payment.orderId,
      idempotencyKey: payment.orderId,
      amount,
      currency: "KZT",
      description: number,
      isTestingMode: true,
      resultUrl: config.PUBLIC_URL + paymentPaths.result,
      successUrl: config.PUBLIC_URL + paymentPaths.success,
      failureUrl: config.PUBLIC_URL + paymentPaths.failure,
      expiresAt,
      status: payment.capturedAt ? "success" : "new",
      receiptLines: [],
      refunds: refundedAt
        ? [{ refundId: createProviderId(), amount, status: "success", receiptLines: [] }]
        : [],
    });
  }
}
