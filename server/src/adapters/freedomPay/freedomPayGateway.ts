import type { Logger } from "pino";
import { paymentPaths, type PaymentGateway, type ReceiptLine } from "../paymentGateway.ts";
import { createApiClient, createGatewayError, type ApiSettings } from "./apiClient.ts";
import { createMessage, getText, type Message } from "./message.ts";
import {
  outcomesByCallbackResult,
  outcomesByPaymentStatus,
  parsePaymentResult,
  parseRefunds,
} from "./paymentResults.ts";
import { createSalt, getScriptName, hasValidSignature, signMessage } from "./signature.ts";
import { buildResponseXml } from "./xml.ts";

export type FreedomPaySettings = ApiSettings & {
  publicUrl: string;
  isTestingMode: boolean;
  /** The provider's documentation gives both `kz` and `kk`. */
  kazakhLanguageCode: string;
  /** Null sends no fiscal receipt lines. */
  receiptTaxType: string | null;
  /** Receives a warning for an undocumented payment status. */
  logger?: Pick<Logger, "warn">;
};

const CREATE_SCRIPT = "init_payment.php";
const STATUS_SCRIPT = "get_status3.php";
const REFUND_SCRIPT = "revoke";
const CALLBACK_SCRIPT = getScriptName(paymentPaths.result);

const MIN_LIFETIME_SECONDS = 300;
const MAX_DESCRIPTION_LENGTH = 1024;

/** "Refund in progress" and "already refunded": the status query gives the result. */
const EXISTING_REFUND_CODES = ["91021", "11018"];
/** Authentication and internal errors, which say nothing about the refund itself. */
const REQUEST_FAILURE_CODES = ["101", "1100", "9998", "9999", "10000", "unknown"];

/** `;` separates the values of a signature. */
function sanitizeText(text: string): string {
  return [...text.replaceAll(";", ",").trim()].slice(0, MAX_DESCRIPTION_LENGTH).join("");
}

function createReceiptFields(lines: ReceiptLine[], taxType: string | null): Record<string, string> {
  if (taxType === null) return {};
  return Object.fromEntries(
    lines.flatMap((line, index) => [
      [`pg_receipt_positions[${index}][count]`, "1"],
      [`pg_receipt_positions[${index}][name]`, sanitizeText(line.name)],
      [`pg_receipt_positions[${index}][price]`, String(line.priceKzt)],
      [`pg_receipt_positions[${index}][tax_type]`, taxType],
    ]),
  );
}

export function createFreedomPayGateway(settings: FreedomPaySettings): PaymentGateway {
  const { secretKey, isTestingMode, receiptTaxType } = settings;
  const publicUrl = settings.publicUrl.replace(/\/+$/, "");
  const { sendRequest } = createApiClient(settings);

  async function requestMessage(
    scriptName: string,
    form: Record<string, string>,
  ): Promise<Message> {
    const response = await sendRequest(scriptName, form);
    if (!response.isOk) throw createGatewayError(scriptName, `errorCode=${response.errorCode}`);
    return response.message;
  }

  function isUnexpectedTestPayment(message: Message): boolean {
    return !isTestingMode && getText(message, "pg_testing_mode") === "1";
  }

  return {
    async createPayment(request) {
      const message = await requestMessage(CREATE_SCRIPT, {
        pg_order_id: request.orderId,
        pg_idempotency_key: request.orderId,
        pg_amount: String(request.amountKzt),
        pg_currency: "KZT",
        pg_description: sanitizeText(request.description),
        pg_lifetime: String(Math.max(Math.ceil(request.lifetimeSeconds), MIN_LIFETIME_SECONDS)),
        pg_auto_clearing: "1",
        pg_result_url: publicUrl + paymentPaths.result,
        pg_request_method: "POST",
        pg_success_url: publicUrl + paymentPaths.success,
        pg_success_url_method: "GET",
        pg_failure_url: publicUrl + paymentPaths.failure,
        pg_failure_url_method: "GET",
        pg_timeout_after_payment: "1",
        pg_language: request.locale === "kk" ? settings.kazakhLanguageCode : request.locale,
        pg_testing_mode: isTestingMode ? "1" : "0",
        pg_user_contact_email: request.email,
        ...createReceiptFields(request.receiptLines, receiptTaxType),
      });
      const providerPaymentId = getText(message, "pg_payment_id");
      const paymentUrl = getText(message, "pg_redirect_url");
      if (!providerPaymentId || !paymentUrl) {
        throw createGatewayError(CREATE_SCRIPT, "pg_payment_id or pg_redirect_url is missing");
      }
      return { providerPaymentId, paymentUrl };
    },

    async getPaymentStatus(providerPaymentId) {
      const message = await requestMessage(STATUS_SCRIPT, { pg_payment_id: providerPaymentId });
      if (isUnexpectedTestPayment(message)) {
        throw createGatewayError(STATUS_SCRIPT, "pg_testing_mode=1 while isTestingMode=false");
      }
      const paymentStatus = getText(message, "pg_payment_status");
      const outcome = outcomesByPaymentStatus.get(paymentStatus);
      if (!outcome) {
        settings.logger?.warn({ providerPaymentId, paymentStatus }, "Unknown pg_payment_status");
      }
      const result = parsePaymentResult(message, outcome ?? "pending");
      if (result?.providerPaymentId !== providerPaymentId) {
        throw createGatewayError(STATUS_SCRIPT, `no result for paymentId=${providerPaymentId}`);
      }
      return { ...result, ...parseRefunds(message, result.amount) };
    },

    async refundPayment(request) {
      const response = await sendRequest(REFUND_SCRIPT, {
        pg_payment_id: request.providerPaymentId,
        pg_refund_amount: String(request.amountKzt),
        pg_idempotency_key: request.idempotencyKey,
        ...createReceiptFields(request.receiptLines, receiptTaxType),
      });
      if (response.isOk || EXISTING_REFUND_CODES.includes(response.errorCode)) {
        return { status: "accepted" };
      }
      if (REQUEST_FAILURE_CODES.includes(response.errorCode)) {
        throw createGatewayError(REFUND_SCRIPT, `errorCode=${response.errorCode}`);
      }
      return { status: "declined", errorCode: response.errorCode };
    },

    verifyCallback(fields) {
      const message = createMessage(fields);
      if (!hasValidSignature(CALLBACK_SCRIPT, message, secretKey)) return null;
      if (isUnexpectedTestPayment(message)) return null;

      const orderId = getText(message, "pg_order_id");
      const outcome = outcomesByCallbackResult.get(getText(message, "pg_result"));
      const result = outcome && parsePaymentResult(message, outcome);
      if (!orderId || !result) return null;

      function createAcknowledgement(): string {
        const acknowledgement = createMessage({
          pg_status: "ok",
          pg_description: "Accepted",
          pg_salt: getText(message, "pg_salt") ?? createSalt(),
        });
        return buildResponseXml(signMessage(CALLBACK_SCRIPT, acknowledgement, secretKey));
      }
      return { ...result, orderId, createAcknowledgement };
    },
  };
}
