import { z } from "zod";
import { paymentPaths } from "../../adapters/paymentGateway.ts";
import { defineRoute, type Route } from "../../http/defineRoute.ts";
import { ApiError } from "../../http/errors.ts";
import type { Translations } from "../../lib/locale.ts";
import { applyPaymentResult } from "./applyPaymentResult.ts";
import { orderErrors } from "./errors.ts";

const returnMessages: Translations = {
  kk: "Төлем нәтижесін көру үшін Sahna қосымшасына оралыңыз.",
  ru: "Вернитесь в приложение Sahna, чтобы увидеть результат оплаты.",
  en: "Return to the Sahna app to see the result of your payment.",
};

/** The app closes its web view at this URL, so the page shows only in another browser. */
function defineReturnRoute(operationId: string, path: string): Route {
  return defineRoute({
    operationId,
    summary: "Where the payment page sends the payer; it never changes an order",
    method: "get",
    path,
    access: "public",
    response: { status: 200, contentType: "text/html" },
    handle: async ({ locale }) => ({
      body: `<!doctype html><html lang="${locale}"><meta name="viewport" content="width=device-width"><title>Sahna</title><p style="font:18px system-ui;margin:40vh 24px;text-align:center">${returnMessages[locale]}</p></html>`,
    }),
  });
}

export const paymentRoutes = [
  defineRoute({
    operationId: "receivePaymentResult",
    summary: "Freedom Pay's signed result callback",
    method: "post",
    path: paymentPaths.result,
    access: "public",
    bodyFormat: { type: "form" },
    body: z.record(z.string(), z.unknown()),
    response: { status: 200, contentType: "application/xml" },
    async handle({ context, body }) {
      const callback = context.paymentGateway.verifyCallback(body);
      if (!callback) context.logger.warn("Payment callback has an invalid signature or fields");
      if (!callback || !(await applyPaymentResult(context, callback.orderId, callback))) {
        throw new ApiError(orderErrors.invalidCallback);
      }
      return { body: callback.createAcknowledgement() };
    },
  }),
  defineReturnRoute("getPaymentSuccessPage", paymentPaths.success),
  defineReturnRoute("getPaymentFailurePage", paymentPaths.failure),
];
