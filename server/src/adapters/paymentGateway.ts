import type { Locale } from "../lib/locale.ts";

/** One line of a fiscal receipt. The lines of a request sum to its amount. */
export type ReceiptLine = { name: string; priceKzt: number };

export type CreatePaymentRequest = {
  /** Also the idempotency key: a repeated request returns the existing payment. */
  orderId: string;
  amountKzt: number;
  description: string;
  email: string;
  locale: Locale;
  lifetimeSeconds: number;
  receiptLines: ReceiptLine[];
};

export type CreatedPayment = { providerPaymentId: string; paymentUrl: string };

/** `captured` remains the outcome after the payment is refunded or reversed. */
export type PaymentOutcome = "pending" | "captured" | "declined" | "expired";

export type PaymentResult = {
  providerPaymentId: string;
  outcome: PaymentOutcome;
  /** In units of `currency`; the provider may report a fraction. */
  amount: number;
  currency: string;
};

export type ProviderRefund = {
  /** Null when the provider reports only a returned total. */
  providerRefundId: string | null;
  status: "pending" | "succeeded" | "failed";
};

export type PaymentStatus = PaymentResult & {
  /** The sum of completed refunds and reversals, as a positive number. */
  refundedAmount: number;
  refunds: ProviderRefund[];
};

export type RefundRequest = {
  providerPaymentId: string;
  amountKzt: number;
  idempotencyKey: string;
  receiptLines: ReceiptLine[];
};

/** `accepted` is not final: only `getPaymentStatus` confirms that the money went back. */
export type RefundResponse = { status: "accepted" } | { status: "declined"; errorCode: string };

export type PaymentCallback = PaymentResult & {
  orderId: string;
  /** Returns the signed XML body that acknowledges this callback. */
  createAcknowledgement(): string;
};

export type PaymentGateway = {
  createPayment(request: CreatePaymentRequest): Promise<CreatedPayment>;
  getPaymentStatus(providerPaymentId: string): Promise<PaymentStatus>;
  refundPayment(request: RefundRequest): Promise<RefundResponse>;
  /** Returns null when the signature or the fields are invalid. */
  verifyCallback(fields: Record<string, unknown>): PaymentCallback | null;
};

/** The provider refused the request or its outcome is unknown. Safe to log and to retry. */
export class PaymentGatewayError extends Error {
  override name = "PaymentGatewayError";
}

/** Paths under `PUBLIC_URL` that the provider calls or redirects the payer to. */
export const paymentPaths = {
  result: "/payments/freedompay/result",
  success: "/payments/freedompay/success",
  failure: "/payments/freedompay/failure",
} as const;
