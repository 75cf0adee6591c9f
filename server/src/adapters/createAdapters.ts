import type { Config } from "../config.ts";
import type { Logger } from "../lib/logger.ts";
import { createFreedomPayGateway } from "./freedomPay/freedomPayGateway.ts";
import type { PaymentGateway } from "./paymentGateway.ts";
import { createSmtpMailer, type SmtpMailer } from "./smtpMailer.ts";

/** The SMTP and Freedom Pay clients for the addresses in `config`. Neither connects until it is used. */
export function createAdapters(
  config: Config,
  logger: Logger,
): { mailer: SmtpMailer; paymentGateway: PaymentGateway } {
  return {
    mailer: createSmtpMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
    paymentGateway: createFreedomPayGateway({
      url: config.FREEDOM_PAY_URL,
      merchantId: config.FREEDOM_PAY_MERCHANT_ID,
      secretKey: config.FREEDOM_PAY_SECRET_KEY,
      publicUrl: config.PUBLIC_URL,
      isTestingMode: config.FREEDOM_PAY_TESTING_MODE,
      kazakhLanguageCode: config.FREEDOM_PAY_KAZAKH_LANGUAGE_CODE,
      receiptTaxType: config.FREEDOM_PAY_RECEIPT_TAX_TYPE ?? null,
      logger,
    }),
  };
}
