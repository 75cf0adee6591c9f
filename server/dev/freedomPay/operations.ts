import {
  createMessage,
  getAmount,
  getListItems,
  getText,
  type Message,
} from "../../src/adapters/freedomPay/message.ts";
import type { ReceiptLine } from "../../src/adapters/paymentGateway.ts";
import { SECOND_MS } from "../../src/lib/clock.ts";
import type { Fault, Operation, ProviderContext } from "./context.ts";
import {
  createProviderId,
  getRefundedAmount,
  type FakePayment,
  type FakeRefund,
} from "./ledger.ts";

export const PAYMENT_PAGE_PATH = "/pay.html";

const DEFAULT_LIFETIME_SECONDS = 86_400;

type Handler = (context: ProviderContext, request: Message, fault: Fault | null) => Message;

export function createErrorResponse(code: string, description: string): Message {
  return createMessage({
    pg_status: "error",
    pg_error_code: code,
    pg_error_description: description,
  });
}

function createDeclineResponse(code: string, description: string): Message {
  return createMessage({
    pg_status: "error",
    pg_failure_code: code,
    pg_failure_description: description,
  });
}

function getPaymentUrl(context: ProviderContext, payment: FakePayment): string {
  return `${context.url}${PAYMENT_PAGE_PATH}?customer=${payment.paymentId}`;
}

function parseReceiptLines(request: Message): ReceiptLine[] {
  return getListItems(request, "pg_receipt_positions").map((position) => ({
    name: getText(position, "name") ?? "",
    priceKzt: (getAmount(position, "price") ?? 0) * (getAmount(position, "count") ?? 0),
  }));
}

function isReceiptValid(lines: ReceiptLine[], amount: number): boolean {
  return lines.length === 0 || lines.reduce((sum, line) => sum + line.priceKzt, 0) === amount;
}

const createPayment: Handler = (context, request) => {
  const amount = getAmount(request, "pg_amount") ?? 0;
  const description = getText(request, "pg_description");
  const receiptLines = parseReceiptLines(request);
  if (amount <= 0 || !description || !isReceiptValid(receiptLines, amount)) {
    return createErrorResponse(
      "94031",
      "Invalid pg_amount, pg_description or pg_receipt_positions",
    );
  }
  const idempotencyKey = getText(request, "pg_idempotency_key");
  const lifetimeSeconds = getAmount(request, "pg_lifetime") ?? DEFAULT_LIFETIME_SECONDS;
  const payment = context.ledger.findByIdempotencyKey(idempotencyKey) ?? {
    paymentId: createProviderId(),
    orderId: getText(request, "pg_order_id"),
    idempotencyKey,
    amount,
    currency: getText(request, "pg_currency") ?? "KZT",
    description,
    language: getText(request, "pg_language"),
    isTestingMode: getText(request, "pg_testing_mode") === "1",
    resultUrl: getText(request, "pg_result_url"),
    successUrl: getText(request, "pg_success_url"),
    failureUrl: getText(request, "pg_failure_url"),
    expiresAt: new Date(context.clock.now().getTime() + lifetimeSeconds * SECOND_MS),
    status: "new",
    receiptLines,
    refunds: [],
  };
  context.ledger.addPayment(payment);
  return createMessage({
    pg_status: "ok",
    pg_payment_id: payment.paymentId,
    pg_redirect_url: getPaymentUrl(context, payment),
    pg_redirect_url_type: "need data",
  });
};

function createRefundFields(payment: FakePayment): Message {
  if (payment.refunds.length === 0) return [];
  const items = payment.refunds.map((refund) => ({
    name: "pg_refund_payment",
    value: createMessage({
      pg_payment_id: refund.refundId,
      pg_payment_status: refund.status,
      pg_amount: String(-refund.amount),
    }),
  }));
  return [
    { name: "pg_refund_amount", value: (-getRefundedAmount(payment)).toFixed(2) },
    { name: "pg_refund_payments", value: items },
  ];
}

const getStatus: Handler = ({ ledger }, request) => {
  const paymentId = getText(request, "pg_payment_id");
  const orderId = getText(request, "pg_order_id");
  if (!paymentId && !orderId) return createErrorResponse("1200", "No payment or order id");
  const payment = paymentId ? ledger.findByPaymentId(paymentId) : ledger.findByOrderId(orderId);
  if (!payment) return createErrorResponse("11068", "Payment not found");
  const fields = createMessage({
    pg_status: "ok",
    pg_payment_id: payment.paymentId,
    pg_payment_status: payment.status,
    pg_amount: payment.amount.toFixed(2),
    pg_currency: payment.currency,
    pg_captured: payment.status === "success" ? "1" : "0",
    pg_testing_mode: payment.isTestingMode ? "1" : "0",
    pg_payment_method: "bankcard",
    pg_failure_code: payment.failureCode,
    // Clients must verify responses that contain empty fields.
    pg_reference: "",
  });
  return [...fields, ...createRefundFields(payment)];
};

function createRefundHandler(refundIdFieldName: string): Handler {
  const createResponse = (refund: FakeRefund): Message =>
    createMessage({ pg_status: "ok", [refundIdFieldName]: refund.refundId });

  return ({ ledger }, request, fault) => {
    const payment = ledger.findByPaymentId(getText(request, "pg_payment_id"));
    if (!payment) return createErrorResponse("94031", "Payment not found");
    if (payment.status !== "success")
      return createErrorResponse("110691", "Payment not successful");

    const idempotencyKey = getText(request, "pg_idempotency_key");
    const previousRefund = payment.refunds.find(
      (refund) => refund.idempotencyKey === idempotencyKey,
    );
    if (idempotencyKey && previousRefund) return createResponse(previousRefund);
    if (payment.refunds.some((refund) => refund.status === "process")) {
      return createErrorResponse("91021", "Refund in progress");
    }

    const remainingAmount = payment.amount - getRefundedAmount(payment);
    const amount = getAmount(request, "pg_refund_amount") ?? remainingAmount;
    const receiptLines = parseReceiptLines(request);
    if (remainingAmount === 0) return createErrorResponse("11018", "Already refunded");
    if (amount <= 0 || !isReceiptValid(receiptLines, amount)) {
      return createErrorResponse("94031", "Invalid pg_refund_amount or pg_receipt_positions");
    }
    if (amount > remainingAmount)
      return createDeclineResponse("900811", "Amount exceeds remainder");
    if (fault === "decline_refund") return createDeclineResponse("10001", "Refused by the issuer");

    const status = fault === "pending_refund" ? "process" : "success";
    const refund: FakeRefund = {
      refundId: createProviderId(),
      amount,
      status,
      idempotencyKey,
      receiptLines,
    };
    payment.refunds.push(refund);
    return createResponse(refund);
  };
}

export const operationHandlers: Record<Operation, Handler> = {
  create: createPayment,
  status: getStatus,
  refund: createRefundHandler("pg_revoke_payment_id"),
  cancel: createRefundHandler("pg_cancel_payment_id"),
  capture: () => createErrorResponse("9994", "Two-step payments are disabled"),
};
