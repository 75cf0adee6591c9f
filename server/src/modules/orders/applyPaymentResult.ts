import { eq } from "drizzle-orm";
import type { PaymentResult } from "../../adapters/paymentGateway.ts";
import type { AppContext } from "../../context.ts";
import { defineLookup } from "../../db/lookup.ts";
import { orders, payments } from "../../db/schema/orders.ts";
import { matchAnyOf } from "../../db/statement.ts";
import { runTransaction } from "../../db/transaction.ts";
import { confirmPayment } from "./confirmPayment.ts";
import { lockOrder } from "./lockOrder.ts";
import { changeOrderStatus } from "./orderStatus.ts";

const lookUpPayment = defineLookup(
  (db) =>
    db
      .select({
        orderId: payments.orderId,
        providerPaymentId: payments.providerPaymentId,
        amountKzt: payments.amountKzt,
        userId: orders.userId,
        performanceId: orders.performanceId,
      })
      .from(payments)
      .innerJoin(orders, eq(orders.id, payments.orderId))
      .where(matchAnyOf(payments.orderId, "keys"))
      .prepare(),
  (row) => row.orderId,
);

/** Closes the order if it is still pending, so a failure after a success changes nothing. */
export async function closePendingOrder(
  { db, clock }: AppContext,
  orderId: string,
  cause: "declined" | "expired",
): Promise<void> {
  await runTransaction(db, async (tx) => {
    const { order } = await lockOrder(tx, orderId);
    if (order.status !== "pending") return;
    const now = clock.now();
    if (cause === "declined")
      await changeOrderStatus(tx, [order], { status: "failed", failureReason: "declined", now });
    else await changeOrderStatus(tx, [order], { status: "expired", now });
  });
}

/**
 * The one path from a callback or a status query to an order.
 * Returns false, changing nothing, when the result does not match the stored payment.
 */
export async function applyPaymentResult(
  context: AppContext,
  orderId: string,
  result: PaymentResult,
): Promise<boolean> {
  const { providerPaymentId, amount, currency, outcome } = result;
  const [payment] = await lookUpPayment(context.db, orderId);
  if (
    payment?.providerPaymentId !== providerPaymentId ||
    payment.amountKzt !== amount ||
    currency !== "KZT"
  ) {
    context.logger.error(
      { orderId, providerPaymentId, amount, currency },
      "Payment result does not match the stored payment",
    );
    return false;
  }
  if (outcome === "captured") await confirmPayment(context, payment);
  else if (outcome !== "pending") await closePendingOrder(context, orderId, outcome);
  return true;
}
