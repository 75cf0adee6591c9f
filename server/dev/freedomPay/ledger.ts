import { randomInt } from "node:crypto";
import type { ReceiptLine } from "../../src/adapters/paymentGateway.ts";
import type { Clock } from "../../src/lib/clock.ts";

export const LIFETIME_EXPIRED_CODE = "10018";
export const INSUFFICIENT_FUNDS_CODE = "10009";

export type FakeRefund = {
  refundId: string;
  amount: number;
  status: "process" | "success" | "error";
  idempotencyKey?: string;
  receiptLines: ReceiptLine[];
};

export type FakePayment = {
  paymentId: string;
  orderId?: string;
  idempotencyKey?: string;
  amount: number;
  currency: string;
  description: string;
  language?: string;
  isTestingMode: boolean;
  resultUrl?: string;
  successUrl?: string;
  failureUrl?: string;
  expiresAt: Date;
  /** Stays `success` after a refund, as at the provider. */
  status: "new" | "success" | "error";
  failureCode?: string;
  receiptLines: ReceiptLine[];
  refunds: FakeRefund[];
};

export type Ledger = {
  addPayment(payment: FakePayment): void;
  findByPaymentId(paymentId: string | undefined): FakePayment | undefined;
  /** Returns the order's latest payment. */
  findByOrderId(orderId: string | undefined): FakePayment | undefined;
  findByIdempotencyKey(idempotencyKey: string | undefined): FakePayment | undefined;
  listPayments(): FakePayment[];
};

/** Random instead of sequential, so that ids stay unique across restarts. */
export function createProviderId(): string {
  return String(randomInt(1e12, 1e13));
}

export function getRefundedAmount(payment: FakePayment): number {
  return payment.refunds
    .filter((refund) => refund.status === "success")
    .reduce((sum, refund) => sum + refund.amount, 0);
}

export function createLedger(clock: Clock): Ledger {
  const paymentsById = new Map<string | undefined, FakePayment>();
  const paymentsByOrderId = new Map<string | undefined, FakePayment>();
  const paymentsByIdempotencyKey = new Map<string | undefined, FakePayment>();

  function applyLifetime<Payment extends FakePayment | undefined>(payment: Payment): Payment {
    if (payment?.status === "new" && clock.now() >= payment.expiresAt) {
      payment.status = "error";
      payment.failureCode = LIFETIME_EXPIRED_CODE;
    }
    return payment;
  }

  return {
    addPayment(payment) {
      paymentsById.set(payment.paymentId, payment);
      if (payment.orderId) paymentsByOrderId.set(payment.orderId, payment);
      if (payment.idempotencyKey) paymentsByIdempotencyKey.set(payment.idempotencyKey, payment);
    },
    findByPaymentId: (paymentId) => applyLifetime(paymentsById.get(paymentId)),
    findByOrderId: (orderId) => applyLifetime(paymentsByOrderId.get(orderId)),
    findByIdempotencyKey: (key) => applyLifetime(paymentsByIdempotencyKey.get(key)),
    listPayments: () => [...paymentsById.values()].map(applyLifetime),
  };
}
