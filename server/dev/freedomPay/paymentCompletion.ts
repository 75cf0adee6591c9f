import { request } from "undici";
import { getText } from "../../src/adapters/freedomPay/message.ts";
import {
  createSalt,
  getScriptName,
  hasValidSignature,
  signForm,
} from "../../src/adapters/freedomPay/signature.ts";
import { parseResponseXml } from "../../src/adapters/freedomPay/xml.ts";
import { SECOND_MS } from "../../src/lib/clock.ts";
import type { ProviderContext } from "./context.ts";
import {
  createProviderId,
  INSUFFICIENT_FUNDS_CODE,
  LIFETIME_EXPIRED_CODE,
  type FakePayment,
} from "./ledger.ts";

const CALLBACK_TIMEOUT_MS = 30 * SECOND_MS;

export type CallbackResponse = { status: number; body: string };

export type CompletionOptions = { outcome?: "success" | "decline"; callback?: "deliver" | "lose" };

function createCallbackForm(
  context: ProviderContext,
  payment: FakePayment,
): Record<string, string> {
  const results = { error: "0", success: "1", new: "2" };
  return {
    pg_order_id: payment.orderId ?? "",
    pg_payment_id: payment.paymentId,
    pg_amount: String(payment.amount),
    pg_currency: payment.currency,
    pg_result: results[payment.status],
    pg_can_reject: "0",
    pg_payment_date: context.clock.now().toISOString().slice(0, 19).replace("T", " "),
    pg_description: payment.description,
    pg_testing_mode: payment.isTestingMode ? "1" : "0",
    pg_payment_method: "bankcard",
    pg_card_pan: "4716-04XX-XXXX-1981",
    pg_user_phone: "",
    pg_salt: createSalt(),
    ...(payment.failureCode && { pg_failure_code: payment.failureCode }),
  };
}

/** Posts a signed result callback, and reverses the payment if the merchant may and does reject it. */
export async function sendCallback(
  context: ProviderContext,
  payment: FakePayment,
  fieldOverrides: Record<string, string> = {},
): Promise<CallbackResponse> {
  if (!payment.resultUrl) throw new Error(`No pg_result_url: paymentId=${payment.paymentId}`);
  const scriptName = getScriptName(new URL(payment.resultUrl).pathname);
  const form = { ...createCallbackForm(context, payment), ...fieldOverrides };
  const response = await request(payment.resultUrl, {
    method: "POST",
    headers: { "content-type": "application/x-www-form-urlencoded" },
    body: signForm(scriptName, form, context.secretKey).toString(),
    headersTimeout: CALLBACK_TIMEOUT_MS,
  });
  const body = await response.body.text();

  const message = parseResponseXml(body) ?? [];
  const isRejected =
    getText(message, "pg_status") === "rejected" &&
    hasValidSignature(scriptName, message, context.secretKey);
  const isReversible = payment.status === "success" && payment.refunds.length === 0;
  if (isRejected && isReversible && form.pg_can_reject === "1") {
    const { amount } = payment;
    payment.refunds.push({
      refundId: createProviderId(),
      amount,
      status: "success",
      receiptLines: [],
    });
  }
  return { status: response.statusCode, body };
}

/** A declined payment can be tried again until its lifetime ends. */
export function isPayable(context: ProviderContext, payment: FakePayment): boolean {
  return payment.status !== "success" && context.clock.now() < payment.expiresAt;
}

/** Applies the payer's action. Returns null when no callback was delivered. */
export async function completePayment(
  context: ProviderContext,
  payment: FakePayment,
  { outcome = "success", callback = "deliver" }: CompletionOptions,
): Promise<CallbackResponse | null> {
  payment.status = outcome === "success" ? "success" : "error";
  payment.failureCode = outcome === "success" ? undefined : INSUFFICIENT_FUNDS_CODE;
  if (callback === "lose" || !payment.resultUrl) return null;
  // The payment stands when the merchant is unreachable.
  return sendCallback(context, payment).catch(() => null);
}

export function getReturnUrl(context: ProviderContext, payment: FakePayment): string | undefined {
  const isPaid = payment.status === "success";
  const returnUrl = isPaid ? payment.successUrl : payment.failureUrl;
  if (!returnUrl) return undefined;
  const url = new URL(returnUrl);
  const form = {
    pg_order_id: payment.orderId ?? "",
    pg_payment_id: payment.paymentId,
    pg_salt: createSalt(),
    ...(!isPaid && { pg_failure_code: payment.failureCode ?? LIFETIME_EXPIRED_CODE }),
  };
  url.search = signForm(getScriptName(url.pathname), form, context.secretKey).toString();
  return url.href;
}
