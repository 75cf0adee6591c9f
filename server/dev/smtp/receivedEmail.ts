import { randomUUID } from "node:crypto";
import type { Readable } from "node:stream";
import { simpleParser } from "mailparser";
import type { EmailAttachment, EmailMessage } from "../../src/adapters/mailer.ts";

/** In `html`, inline images are data URLs instead of `cid:` references. */
export type ReceivedEmail = EmailMessage & {
  id: string;
  receivedAt: Date;
  attachments: EmailAttachment[];
};

export async function parseEmail(stream: Readable, to: string): Promise<ReceivedEmail> {
  const email = await simpleParser(stream, { skipTextToHtml: true });
  return {
    id: randomUUID(),
    receivedAt: new Date(),
    to,
    subject: email.subject ?? "",
    text: email.text ?? "",
    html: email.html || "",
    attachments: email.attachments.map(
      ({ filename = "attachment", contentType, content, cid }) => ({
        filename,
        contentType,
        content,
        cid,
      }),
    ),
  };
}
