import nodemailer from "nodemailer";
import { SECOND_MS } from "../lib/clock.ts";
import type { Mailer } from "./mailer.ts";

export type SmtpMailer = Mailer & { close(): void };

type SmtpFailure = { code?: string; responseCode?: number };

/** Safe to log: nodemailer's own errors quote the recipient's address. */
class MailerError extends Error {
  override name = "MailerError";
  readonly code: string | undefined;
  readonly responseCode: number | undefined;

  constructor({ code, responseCode }: SmtpFailure) {
    super(
      `SMTP delivery failed: code=${code ?? "unknown"}, responseCode=${responseCode ?? "none"}`,
    );
    this.code = code;
    this.responseCode = responseCode;
  }
}

export function createSmtpMailer(settings: { smtpUrl: string; from: string }): SmtpMailer {
  const transport = nodemailer.createTransport({
    url: settings.smtpUrl,
    pool: true,
    dnsTimeout: 5 * SECOND_MS,
    connectionTimeout: 5 * SECOND_MS,
    greetingTimeout: 5 * SECOND_MS,
    socketTimeout: 20 * SECOND_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async sendEmail(message) {
      try {
        // An address object is never split into several recipients.
        const to = { name: "", address: message.to };
        await transport.sendMail({ ...message, to, from: settings.from });
      } catch (error) {
        throw new MailerError(error as SmtpFailure);
      }
    },
    close: () => transport.close(),
  };
}
