import express from "express";
import { onTestFinished } from "vitest";
import {
  createFreedomPayGateway,
  type FreedomPaySettings,
} from "../../src/adapters/freedomPay/freedomPayGateway.ts";
import {
  paymentPaths,
  type CreatePaymentRequest,
  type PaymentCallback,
  type PaymentGateway,
} from "../../src/adapters/paymentGateway.ts";
import { createFakeClock, type FakeClock } from "../fakeClock.ts";
import { LOOPBACK_HOST, startHttpServer } from "../startHttpServer.ts";
import { VECTOR_MERCHANT_ID, VECTOR_SECRET_KEY } from "./signatureVectors.ts";
import { startFakeFreedomPay, type FakeFreedomPay } from "./startFakeFreedomPay.ts";

const credentials = { merchantId: VECTOR_MERCHANT_ID, secretKey: VECTOR_SECRET_KEY };

export const paymentRequest: CreatePaymentRequest = {
  orderId: "order-1",
  amountKzt: 12_500,
  description: "Қыз Жібек",
  email: "aida@example.kz",
  locale: "en",
  lifetimeSeconds: 1800,
  receiptLines: [
    { name: "Партер, 6-қатар, 12-орын", priceKzt: 8000 },
    { name: "Балкон, 1-қатар, 3-орын", priceKzt: 4500 },
  ],
};

export type TestMerchant = {
  gateway: PaymentGateway;
  provider: FakeFreedomPay;
  clock: FakeClock;
  /** The verification result of each callback received. */
  callbacks: (PaymentCallback | null)[];
};

/** Connects the adapter to the stand-in, with a callback endpoint, for the current test. */
export async function startTestMerchant(
  settings: Partial<FreedomPaySettings> = {},
): Promise<TestMerchant> {
  const clock = createFakeClock({ frozenAt: new Date("2027-03-01T10:00:00Z") });
  const provider = await startFakeFreedomPay({ ...credentials, clock });
  const { server, port, close } = await startHttpServer(0, LOOPBACK_HOST);
  onTestFinished(provider.close);
  onTestFinished(close);

  const gateway = createFreedomPayGateway({
    ...credentials,
    url: provider.url,
    publicUrl: `http://${LOOPBACK_HOST}:${port}`,
    isTestingMode: true,
    kazakhLanguageCode: "kz",
    receiptTaxType: "0",
    ...settings,
  });
  const callbacks: TestMerchant["callbacks"] = [];
  const app = express().post(paymentPaths.result, express.urlencoded(), (request, response) => {
    const callback = gateway.verifyCallback(request.body);
    callbacks.push(callback);
    response.status(callback ? 200 : 400).send(callback?.createAcknowledgement());
  });
  server.on("request", app);
  return { gateway, provider, clock, callbacks };
}
