import { z } from "zod";
import { paymentPaths } from "../../adapters/paymentGateway.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { ApiError } from "../../http/errors.ts";
import { applyPaymentResult } from "./applyPaymentResult.ts";
import { orderErrors } from "./errors.ts";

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
];
