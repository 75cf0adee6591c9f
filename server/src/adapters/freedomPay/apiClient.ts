import { Agent, request } from "undici";
import { SECOND_MS } from "../../lib/clock.ts";
import { PaymentGatewayError } from "../paymentGateway.ts";
import { getText, type Message } from "./message.ts";
import { createSalt, hasValidSignature, signForm } from "./signature.ts";
import { parseResponseXml } from "./xml.ts";

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RESPONSE_BYTES = 1_000_000;

export type ApiSettings = {
  url: string;
  merchantId: string;
  secretKey: string;
  timeoutMs?: number;
};

/** Only a success has a verified signature: the provider does not sign errors. */
export type ApiResponse = { isOk: true; message: Message } | { isOk: false; errorCode: string };

export type ApiClient = {
  sendRequest(scriptName: string, form: Record<string, string>): Promise<ApiResponse>;
};

export function createGatewayError(scriptName: string, reason: string): PaymentGatewayError {
  return new PaymentGatewayError(`Freedom Pay request failed: script=${scriptName}, ${reason}`);
}

export function createApiClient(settings: ApiSettings): ApiClient {
  const { merchantId, secretKey, timeoutMs = DEFAULT_TIMEOUT_MS } = settings;
  const baseUrl = settings.url.replace(/\/+$/, "");
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });

  async function postForm(scriptName: string, form: URLSearchParams): Promise<string> {
    const signal = AbortSignal.timeout(timeoutMs);
    let statusCode: number;
    let body: string;
    try {
      const response = await request(`${baseUrl}/${scriptName}`, {
        method: "POST",
        headers: { "content-type": "application/x-www-form-urlencoded" },
        body: form.toString(),
        dispatcher,
        signal,
      });
      statusCode = response.statusCode;
      body = await response.body.text();
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      const reason = signal.aborted ? `timeoutMs=${timeoutMs}` : `networkError=${code}`;
      throw createGatewayError(scriptName, reason);
    }
    if (statusCode !== 200) throw createGatewayError(scriptName, `httpStatus=${statusCode}`);
    return body;
  }

  return {
    async sendRequest(scriptName, form) {
      // Empty fields are never sent, because it is unknown whether the provider signs them.
      const fields = Object.fromEntries(Object.entries(form).filter(([, value]) => value !== ""));
      const signedForm = signForm(
        scriptName,
        { ...fields, pg_merchant_id: merchantId, pg_salt: createSalt() },
        secretKey,
      );
      const message = parseResponseXml(await postForm(scriptName, signedForm));
      if (!message) throw createGatewayError(scriptName, "the body is not a <response> document");

      if (getText(message, "pg_status") !== "ok") {
        // The description is dropped because it can quote the payer's data.
        const errorCode = getText(message, "pg_error_code") ?? getText(message, "pg_failure_code");
        return { isOk: false, errorCode: errorCode ?? "unknown" };
      }
      if (!hasValidSignature(scriptName, message, secretKey)) {
        throw createGatewayError(scriptName, "the response has an invalid pg_sig");
      }
      return { isOk: true, message };
    },
  };
}
