import type { FailureReason, Order } from "@/lib/api/generated/types.gen";

export type PaymentOutcome =
  | NonNullable<FailureReason>
  | "checking"
  /** Still pending when the poll ended; it may yet be paid. */
  | "unconfirmed"
  | "paid"
  | "expired"
  | "refunded";

export function getPaymentOutcome(
  order: Pick<Order, "status" | "failureReason"> | undefined,
  hasPollTimedOut: boolean,
): PaymentOutcome {
  switch (order?.status) {
    case undefined:
    case "pending":
      return hasPollTimedOut ? "unconfirmed" : "checking";
    case "paid":
      return "paid";
    case "refund_requested":
    case "refunded":
      return "refunded";
    case "failed":
      return order.failureReason ?? "declined";
    case "expired":
      return order.failureReason ?? "expired";
  }
}
