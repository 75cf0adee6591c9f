import type { EmailMessage } from "../adapters/mailer.ts";
import type { Job } from "./defineJob.ts";

/** Sends a rendered e-mail. One with attachments needs a job of its own that builds them. */
export const sendEmailJob: Job<Omit<EmailMessage, "attachments">> = {
  type: "sendEmail",
  run: ({ mailer }, message) => mailer.sendEmail(message),
};
