import { Router } from "express";
import { formatKzt } from "../../src/lib/format.ts";
import type { Locale } from "../../src/lib/locale.ts";
import type { ProviderContext } from "./context.ts";
import type { FakePayment } from "./ledger.ts";
import { PAYMENT_PAGE_PATH } from "./operations.ts";
import { completePayment, getReturnUrl, isPayable } from "./paymentCompletion.ts";
import {
  paymentPageTranslations,
  renderPaymentPage,
  renderReturnPage,
} from "./paymentPageTemplates.ts";

function getPageLocale({ language }: FakePayment): Locale {
  if (language === "kz" || language === "kk") return "kk";
  return language === "en" ? "en" : "ru";
}

/**
 * The hosted page. Any client can pay by posting the form fields `outcome` (`success` or
 * `decline`) and, optionally, `callback=lose` to the payment URL.
 */
export function createPaymentPageRouter(context: ProviderContext): Router {
  const router = Router();
  router.all(PAYMENT_PAGE_PATH, async (request, response) => {
    const payment = context.ledger.findByPaymentId(String(request.query.customer));
    if (!payment) {
      response.sendStatus(404);
      return;
    }
    const locale = getPageLocale(payment);
    const text = paymentPageTranslations[locale];

    if (request.method === "POST") {
      if (isPayable(context, payment)) {
        await completePayment(context, payment, {
          outcome: request.body?.outcome === "decline" ? "decline" : "success",
          callback: request.body?.callback === "lose" ? "lose" : "deliver",
        });
      }
      response.send(renderReturnPage({ locale, text, returnUrl: getReturnUrl(context, payment) }));
      return;
    }

    const closedMessage = payment.status === "success" ? text.alreadyPaid : text.expired;
    response.send(
      renderPaymentPage({
        locale,
        text,
        amount: formatKzt(payment.amount),
        description: payment.description,
        closedMessage: isPayable(context, payment) ? null : closedMessage,
      }),
    );
  });
  return router;
}
