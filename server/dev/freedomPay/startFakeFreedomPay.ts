import express from "express";
import type { Clock } from "../../src/lib/clock.ts";
import { LOOPBACK_HOST, startHttpServer } from "../startHttpServer.ts";
import type { FaultPolicy, ProviderContext } from "./context.ts";
import { createLedger, getRefundedAmount, type FakePayment } from "./ledger.ts";
import { createMerchantApiRouter } from "./merchantApi.ts";
import {
  completePayment,
  isPayable,
  sendCallback,
  type CallbackResponse,
  type CompletionOptions,
} from "./paymentCompletion.ts";
import { createPaymentPageRouter } from "./paymentPage.ts";

export type FakeFreedomPayOptions = {
  /** Defaults to a free port. */
  port?: number;
  host?: string;
  /** The host in payment URLs, which the payer's device must reach. */
  publicHost?: string;
  merchantId: string;
  secretKey: string;
  clock: Clock;
};

export type LedgerEntry = FakePayment & {
  capturedAmount: number;
  refundedAmount: number;
  /** The number of completed refunds. */
  refundCount: number;
};

export type FakeFreedomPay = {
  url: string;
  /** Acts as the payer. Resolves with the merchant's response, or null for a lost callback. */
  completePayment(
    paymentUrlOrOrderId: string,
    options?: CompletionOptions,
  ): Promise<CallbackResponse | null>;
  /** Sends a correctly signed callback for the payment's current state. */
  sendCallback(orderId: string, fieldOverrides?: Record<string, string>): Promise<CallbackResponse>;
  getPayments(): LedgerEntry[];
  /** Adds a payment that was made before this process started. */
  addPayment(payment: FakePayment): void;
  /** Null restores normal operation. */
  setFaultPolicy(policy: FaultPolicy | null): void;
  finishPendingRefunds(outcome?: "success" | "error"): void;
  close(): Promise<void>;
};

function createLedgerEntry(payment: FakePayment): LedgerEntry {
  return {
    ...structuredClone(payment),
    capturedAmount: payment.status === "success" ? payment.amount : 0,
    refundedAmount: getRefundedAmount(payment),
    refundCount: payment.refunds.filter((refund) => refund.status === "success").length,
  };
}

/** Serves the Freedom Pay Merchant API and a hosted payment page from an in-memory ledger. */
export async function startFakeFreedomPay(options: FakeFreedomPayOptions): Promise<FakeFreedomPay> {
  const { host = LOOPBACK_HOST, publicHost = host, merchantId, secretKey, clock } = options;
  const { server, port, close } = await startHttpServer(options.port ?? 0, host);
  const url = `http://${publicHost}:${port}`;
  const ledger = createLedger(clock);
  const context: ProviderContext = {
    url,
    merchantId,
    secretKey,
    clock,
    ledger,
    faultPolicy: () => null,
  };
  const app = express()
    .disable("etag")
    .use(express.urlencoded(), createMerchantApiRouter(context), createPaymentPageRouter(context));
  server.on("request", app);

  function getPayment(paymentUrlOrOrderId: string): FakePayment {
    const payment = URL.canParse(paymentUrlOrOrderId)
      ? ledger.findByPaymentId(new URL(paymentUrlOrOrderId).searchParams.get("customer") ?? "")
      : ledger.findByOrderId(paymentUrlOrOrderId);
    if (!payment) throw new Error(`Payment not found: paymentUrlOrOrderId=${paymentUrlOrOrderId}`);
    return payment;
  }

  return {
    url,
    async completePayment(paymentUrlOrOrderId, completionOptions = {}) {
      const payment = getPayment(paymentUrlOrOrderId);
      if (!isPayable(context, payment)) {
        throw new Error(`Payment is paid or expired: orderId=${payment.orderId}`);
      }
      return completePayment(context, payment, completionOptions);
    },
    sendCallback: async (orderId, overrides) =>
      sendCallback(context, getPayment(orderId), overrides),
    getPayments: () => ledger.listPayments().map(createLedgerEntry),
    addPayment: ledger.addPayment,
    setFaultPolicy(policy) {
      context.faultPolicy = policy ?? (() => null);
    },
    finishPendingRefunds(outcome = "success") {
      for (const refund of ledger.listPayments().flatMap((payment) => payment.refunds)) {
        if (refund.status === "process") refund.status = outcome;
      }
    },
    close,
  };
}
