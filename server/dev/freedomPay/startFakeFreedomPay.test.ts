import { describe, expect, it, onTestFinished } from "vitest";
import { createMessage } from "../../src/adapters/freedomPay/message.ts";
import { signMessage } from "../../src/adapters/freedomPay/signature.ts";
import { buildResponseXml } from "../../src/adapters/freedomPay/xml.ts";
import { MINUTE_MS } from "../../src/lib/clock.ts";
import { startHttpServer } from "../startHttpServer.ts";
import { publishedVectors, VECTOR_SECRET_KEY } from "./signatureVectors.ts";
import { paymentRequest, startTestMerchant } from "./startTestMerchant.ts";

const INVALID_SIGNATURE_ERROR = "<pg_error_code>9998</pg_error_code>";

async function postForm(url, form) {
  const response = await fetch(url, { method: "POST", body: new URLSearchParams(form) });
  return response.text();
}

async function startPayment(overrides = {}) {
  const merchant = await startTestMerchant();
  const { paymentUrl } = await merchant.gateway.createPayment({ ...paymentRequest, ...overrides });
  const readPage = async () => (await fetch(paymentUrl)).text();
  return { ...merchant, paymentUrl, readPage };
}

describe("merchant API", () => {
  it.each(publishedVectors)(
    "authenticates vector $name",
    async ({ scriptName, form, signature }) => {
      const { provider } = await startTestMerchant();

      const body = await postForm(`${provider.url}/${scriptName}`, { ...form, pg_sig: signature });

      expect(body).toContain("<pg_status>");
      expect(body).not.toContain(INVALID_SIGNATURE_ERROR);
    },
  );

  it("returns an unsigned error for an invalid signature", async () => {
    const { provider } = await startTestMerchant();
    const { scriptName, form } = publishedVectors[0];

    const body = await postForm(`${provider.url}/${scriptName}`, {
      ...form,
      pg_sig: "0".repeat(32),
    });

    expect(body).toContain(INVALID_SIGNATURE_ERROR);
    expect(body).not.toContain("pg_sig");
  });

  it("rejects receipt lines that do not sum to the amount", async () => {
    await expect(startPayment({ amountKzt: 100 })).rejects.toThrow("errorCode=94031");
  });
});

describe("callback", () => {
  it.each([
    ["1", 12_500],
    ["0", 0],
  ])("answered with rejected under pg_can_reject=%s returns %i", async (canReject, amount) => {
    const { server, port, close } = await startHttpServer(0, "127.0.0.1");
    onTestFinished(close);
    const rejection = createMessage({ pg_status: "rejected", pg_salt: "s1" });
    server.on("request", (_request, response) =>
      response.end(buildResponseXml(signMessage("result", rejection, VECTOR_SECRET_KEY))),
    );
    const { gateway, provider } = await startTestMerchant({
      publicUrl: `http://127.0.0.1:${port}`,
    });
    const { paymentUrl } = await gateway.createPayment(paymentRequest);
    await provider.completePayment(paymentUrl, { callback: "lose" });

    await provider.sendCallback(paymentRequest.orderId, { pg_can_reject: canReject });

    expect(provider.getPayments()[0].refundedAmount).toBe(amount);
  });
});

describe("hosted page", () => {
  it.each([
    ["kk", "Төлеу"],
    ["ru", "Оплатить"],
    ["en", "Pay"],
  ])("is shown in %s", async (locale, label) => {
    const { readPage } = await startPayment({ locale });

    expect(await readPage()).toContain(`>${label}</button>`);
  });

  it("escapes the description", async () => {
    const { readPage } = await startPayment({ description: "<b>Abai</b>" });

    expect(await readPage()).toContain("&lt;b&gt;Abai&lt;/b&gt;");
  });

  it.each([
    ["success", "/payments/freedompay/success?", "captured"],
    ["decline", "/payments/freedompay/failure?", "declined"],
  ])("reports a %s and returns to %s", async (outcome, returnPath, expectedOutcome) => {
    const { paymentUrl, callbacks } = await startPayment();

    expect(await postForm(paymentUrl, { outcome })).toContain(returnPath);
    expect(callbacks).toMatchObject([{ outcome: expectedOutcome }]);
  });

  it("takes no payment after pg_lifetime", async () => {
    const { paymentUrl, provider, clock } = await startPayment();
    clock.advance(30 * MINUTE_MS);

    await postForm(paymentUrl, { outcome: "success" });

    expect(provider.getPayments()[0].capturedAmount).toBe(0);
  });
});
