import type {
  PaymentOutcome,
  PaymentResult,
  PaymentStatus,
  ProviderRefund,
} from "../paymentGateway.ts";
import { getAmount, getListItems, getText, type Message } from "./message.ts";

const LIFETIME_EXPIRED_CODE = "10018";

export const outcomesByPaymentStatus = new Map<string | undefined, PaymentOutcome>([
  ["new", "pending"],
  ["waiting", "pending"],
  ["process", "pending"],
  ["success", "captured"],
  ["revoked", "captured"],
  ["error", "declined"],
  ["failed", "declined"],
]);

export const outcomesByCallbackResult = new Map<string | undefined, PaymentOutcome>([
  ["0", "declined"],
  ["1", "captured"],
  ["2", "pending"],
]);

/** Reads the fields that callbacks and status responses share. Returns null if one is missing. */
export function parsePaymentResult(
  message: Message,
  outcome: PaymentOutcome,
): PaymentResult | null {
  const providerPaymentId = getText(message, "pg_payment_id");
  const amount = getAmount(message, "pg_amount");
  const currency = getText(message, "pg_currency");
  if (!providerPaymentId || amount === undefined || !currency) return null;
  const isExpired =
    outcome === "declined" && getText(message, "pg_failure_code") === LIFETIME_EXPIRED_CODE;
  return { providerPaymentId, amount, currency, outcome: isExpired ? "expired" : outcome };
}

type RefundSummary = Pick<PaymentStatus, "refundedAmount" | "refunds">;

function getRefundStatus(item: Message): ProviderRefund["status"] {
  const outcome = outcomesByPaymentStatus.get(getText(item, "pg_payment_status"));
  if (outcome === "captured") return "succeeded";
  return outcome === "declined" ? "failed" : "pending";
}

function parseRefundList(message: Message, listName: string, totalName: string): RefundSummary {
  const total = Math.abs(getAmount(message, totalName) ?? 0);
  const items = getListItems(message, listName);
  if (items.length === 0) {
    const refunds: ProviderRefund[] = [{ providerRefundId: null, status: "succeeded" }];
    return { refundedAmount: total, refunds: total > 0 ? refunds : [] };
  }
  // The total may include unfinished refunds, so it is used only for an item with no amount.
  const refundedAmount = items
    .filter((item) => getRefundStatus(item) === "succeeded")
    .reduce((sum, item) => sum + Math.abs(getAmount(item, "pg_amount") ?? total), 0);
  const refunds = items.map((item) => ({
    providerRefundId: getText(item, "pg_payment_id") ?? null,
    status: getRefundStatus(item),
  }));
  return { refundedAmount, refunds };
}

/** Sources disagree on whether a refund is reported as "refund" or "revoked", so both are read. */
export function parseRefunds(message: Message, paymentAmount: number): RefundSummary {
  const refunded = parseRefundList(message, "pg_refund_payments", "pg_refund_amount");
  const revoked = parseRefundList(message, "pg_revoked_payments", "pg_revoked_amount");
  const isReversed = getText(message, "pg_payment_status") === "revoked";
  const reportedAmount = Math.min(refunded.refundedAmount + revoked.refundedAmount, paymentAmount);
  return {
    refundedAmount: isReversed ? paymentAmount : reportedAmount,
    refunds: [...refunded.refunds, ...revoked.refunds],
  };
}
