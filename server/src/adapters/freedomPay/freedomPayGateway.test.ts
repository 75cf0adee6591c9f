import { describe, expect, it, onTestFinished } from "vitest";
import { VECTOR_SECRET_KEY } from "../../../dev/freedomPay/signatureVectors.ts";
import { paymentRequest, startTestMerchant } from "../../../dev/freedomPay/startTestMerchant.ts";
import { startHttpServer } from "../../../dev/startHttpServer.ts";
import { MINUTE_MS } from "../../lib/clock.ts";
import { PaymentGatewayError } from "../paymentGateway.ts";
import { getText } from "./message.ts";
import { hasValidSignature } from "./signature.ts";
import { parseResponseXml } from "./xml.ts";

const { orderId, amountKzt, receiptLines } = paymentRequest;

async function startPayment(settings?) {
  const merchant = await startTestMerchant(settings);
  const { providerPaymentId } = await merchant.gateway.createPayment(paymentRequest);
  const getStatus = () => merchant.gateway.getPaymentStatus(providerPaymentId);
  const requestRefund = (idempotencyKey = "refund-1") =>
    merchant.gateway.refundPayment({ providerPaymentId, amountKzt, receiptLines, idempotencyKey });
  return { ...merchant, providerPaymentId, getStatus, requestRefund };
}

async function startCapturedPayment() {
  const payment = await startPayment();
  await payment.provider.completePayment(orderId);
  return payment;
}

async function startStubProvider(handleRequest) {
  const { server, port, close } = await startHttpServer(0, "127.0.0.1");
  onTestFinished(close);
  server.on("request", handleRequest);
  return `http://127.0.0.1:${port}`;
}

describe("createPayment", () => {
  it("sends the order, its amount and its receipt lines", async () => {
    const { provider } = await startPayment();

    expect(provider.getPayments()).toMatchObject([
      { orderId, amount: 12_500, currency: "KZT", description: "Қыз Жібек", receiptLines },
    ]);
  });

  it("sends no receipt lines when receiptTaxType is null", async () => {
    const { provider } = await startPayment({ receiptTaxType: null });

    expect(provider.getPayments()[0].receiptLines).toEqual([]);
  });

  it.each([
    [{ locale: "kk" }, { language: "kz" }],
    [{ description: "Abai; act 1" }, { description: "Abai, act 1" }],
    [{ lifetimeSeconds: 20 }, { expiresAt: new Date("2027-03-01T10:05:00Z") }],
  ])("adapts %j to the protocol", async (overrides, expectedPayment) => {
    const { gateway, provider } = await startTestMerchant();

    await gateway.createPayment({ ...paymentRequest, ...overrides });

    expect(provider.getPayments()).toMatchObject([expectedPayment]);
  });

  it("returns the existing payment when retried after a lost response", async () => {
    const { gateway, provider } = await startTestMerchant();
    provider.setFaultPolicy(() => "lose_reply");
    await expect(gateway.createPayment(paymentRequest)).rejects.toThrow(PaymentGatewayError);
    provider.setFaultPolicy(null);

    const { providerPaymentId } = await gateway.createPayment(paymentRequest);

    expect(provider.getPayments()).toMatchObject([{ paymentId: providerPaymentId }]);
  });

  it.each([
    ["unavailable", "httpStatus=503"],
    ["invalid_signature", "invalid pg_sig"],
  ])("throws on the %s fault", async (fault, reason) => {
    const { gateway, provider } = await startTestMerchant();
    provider.setFaultPolicy(() => fault);

    await expect(gateway.createPayment(paymentRequest)).rejects.toThrow(reason);
  });

  it("throws with the provider's code when the secret key is wrong", async () => {
    await expect(startPayment({ secretKey: "wrong" })).rejects.toThrow("errorCode=9998");
  });

  it("throws when no response arrives within timeoutMs", async () => {
    const url = await startStubProvider(() => {});

    await expect(startPayment({ url, timeoutMs: 20 })).rejects.toThrow("timeoutMs=20");
  });

  it("throws on an unsigned success", async () => {
    const url = await startStubProvider((_request, response) =>
      response.end("<response><pg_status>ok</pg_status></response>"),
    );

    await expect(startPayment({ url })).rejects.toThrow("invalid pg_sig");
  });
});

describe("getPaymentStatus", () => {
  it("reports an unpaid payment as pending", async () => {
    const { getStatus, providerPaymentId } = await startPayment();

    expect(await getStatus()).toEqual({
      providerPaymentId,
      outcome: "pending",
      amount: 12_500,
      currency: "KZT",
      refundedAmount: 0,
      refunds: [],
    });
  });

  it.each([
    ["success", "captured"],
    ["decline", "declined"],
  ])("reports a %s whose callback was lost as %s", async (outcome, expectedOutcome) => {
    const { provider, getStatus, callbacks } = await startPayment();

    await provider.completePayment(orderId, { outcome, callback: "lose" });

    expect(callbacks).toEqual([]);
    expect(await getStatus()).toMatchObject({ outcome: expectedOutcome });
  });

  it("reports a payment past its lifetime as expired", async () => {
    const { clock, getStatus } = await startPayment();

    clock.advance(30 * MINUTE_MS);

    expect(await getStatus()).toMatchObject({ outcome: "expired" });
  });

  it("throws for a test payment outside testing mode", async () => {
    const { provider, getStatus } = await startPayment({ isTestingMode: false });

    provider.addPayment({ ...provider.getPayments()[0], isTestingMode: true });

    await expect(getStatus()).rejects.toThrow("pg_testing_mode=1");
  });
});

describe("verifyCallback", () => {
  it("reads a decline followed by a success", async () => {
    const { provider, callbacks, providerPaymentId } = await startPayment();

    await provider.completePayment(orderId, { outcome: "decline" });
    await provider.completePayment(orderId, { outcome: "success" });

    const payment = { orderId, providerPaymentId, amount: 12_500, currency: "KZT" };
    expect(callbacks).toMatchObject([
      { ...payment, outcome: "declined" },
      { ...payment, outcome: "captured" },
    ]);
  });

  it("acknowledges a duplicate with a signed ok that echoes the salt", async () => {
    const { provider } = await startCapturedPayment();

    const response = await provider.sendCallback(orderId, { pg_salt: "s1" });

    const message = parseResponseXml(response.body);
    expect([getText(message, "pg_status"), getText(message, "pg_salt")]).toEqual(["ok", "s1"]);
    expect(hasValidSignature("result", message, VECTOR_SECRET_KEY)).toBe(true);
  });

  it("accepts unknown and nested fields", async () => {
    const { provider } = await startCapturedPayment();

    const response = await provider.sendCallback(orderId, { extra: "1", "pg_items[0][id]": "7" });

    expect(response.status).toBe(200);
  });

  it.each([
    { pg_amount: "many" },
    { pg_result: "7" },
    { pg_order_id: "" },
    { pg_testing_mode: "1" },
  ])("rejects a signed callback with %j outside testing mode", async (fieldOverrides) => {
    const { provider, callbacks } = await startPayment({ isTestingMode: false });

    await provider.sendCallback(orderId, fieldOverrides);

    expect(callbacks).toEqual([null]);
  });

  it("rejects a forged signature", async () => {
    const { gateway } = await startTestMerchant();
    const fields = { pg_order_id: "1", pg_payment_id: "2", pg_amount: "3", pg_currency: "KZT" };

    expect(
      gateway.verifyCallback({ ...fields, pg_result: "1", pg_sig: "0".repeat(32) }),
    ).toBeNull();
  });
});

describe("refundPayment", () => {
  it("returns the money and leaves the outcome captured", async () => {
    const { requestRefund, getStatus } = await startCapturedPayment();

    expect(await requestRefund()).toEqual({ status: "accepted" });
    expect(await getStatus()).toMatchObject({ outcome: "captured", refundedAmount: 12_500 });
  });

  it.each(["refund-1", "refund-2"])("refunds once when repeated with key %s", async (key) => {
    const { provider, requestRefund } = await startCapturedPayment();
    await requestRefund("refund-1");

    expect(await requestRefund(key)).toEqual({ status: "accepted" });
    expect(provider.getPayments()).toMatchObject([{ refundCount: 1, refunds: [{ receiptLines }] }]);
  });

  it("accepts a request while another refund is pending", async () => {
    const { provider, requestRefund, getStatus } = await startCapturedPayment();
    provider.setFaultPolicy(() => "pending_refund");
    await requestRefund("refund-1");

    expect(await requestRefund("refund-2")).toEqual({ status: "accepted" });
    expect(await getStatus()).toMatchObject({
      refundedAmount: 0,
      refunds: [{ status: "pending" }],
    });
  });

  it.each([
    ["success", { refundedAmount: 12_500, refunds: [{ status: "succeeded" }] }],
    ["error", { refundedAmount: 0, refunds: [{ status: "failed" }] }],
  ])("reports a pending refund that ends in %s", async (outcome, expectedStatus) => {
    const { provider, requestRefund, getStatus } = await startCapturedPayment();
    provider.setFaultPolicy(() => "pending_refund");
    await requestRefund();

    provider.finishPendingRefunds(outcome);

    expect(await getStatus()).toMatchObject(expectedStatus);
  });

  it("returns the code of a declined refund", async () => {
    const { provider, requestRefund } = await startCapturedPayment();
    provider.setFaultPolicy(() => "decline_refund");

    expect(await requestRefund()).toEqual({ status: "declined", errorCode: "10001" });
  });
});
