import { afterAll, beforeAll, expect, it } from "vitest";
import { DAY_MS } from "../src/lib/clock.ts";
import { createTemporaryDatabaseUrl, dropDatabase } from "./devDatabase.ts";
import { startDevStack } from "./startDevStack.ts";

const databaseUrl = createTemporaryDatabaseUrl();
let stack;

beforeAll(async () => {
  stack = await startDevStack({
    databaseUrl,
    shouldSeed: true,
    port: 0,
    publicHost: "127.0.0.1",
    environment: {},
  });
});

afterAll(async () => {
  await stack?.close();
  await dropDatabase(databaseUrl);
});

function postJson(path, body) {
  const headers = { "Content-Type": "application/json" };
  return fetch(stack.apiUrl + path, { method: "POST", headers, body: JSON.stringify(body) });
}

it("lets the browser preview read responses from another origin", async () => {
  const { headers } = await fetch(`${stack.apiUrl}/health`);

  expect(Object.fromEntries(headers)).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-expose-headers": expect.stringContaining("Date,Retry-After"),
    "cross-origin-resource-policy": "cross-origin",
  });
});

it("reports the advanced clock in the Date header", async () => {
  const response = await postJson("/dev/clock", { advanceMs: 2 * DAY_MS });

  expect(Date.parse(response.headers.get("Date"))).toBeGreaterThan(Date.now() + DAY_MS);
});

it("refuses to move the clock backwards", async () => {
  expect((await postJson("/dev/clock", { advanceMs: -1 })).status).toBe(400);
});

it("delivers sign-in codes to the inbox", async () => {
  await postJson("/auth/code", { email: "aida@example.kz" });

  expect(stack.smtpServer.getMessages()).toContainEqual(
    expect.objectContaining({ to: "aida@example.kz", subject: expect.stringMatching(/\d{6}/) }),
  );
});

it("can refund a payment made before it started", async () => {
  const payment = stack.freedomPay
    .getPayments()
    .find((entry) => entry.capturedAmount > entry.refundedAmount);
  const { paymentGateway } = stack.context;

  await paymentGateway.refundPayment({
    providerPaymentId: payment.paymentId,
    amountKzt: payment.amount,
    idempotencyKey: "refund-1",
    receiptLines: [],
  });

  expect((await paymentGateway.getPaymentStatus(payment.paymentId)).refundedAmount).toBe(
    payment.amount,
  );
});
