import type { EmailAttachment, EmailMessage } from "../adapters/mailer.ts";
import type { Locale, Translations } from "../lib/locale.ts";
import { formatBlockAsText, type EmailBlock } from "./emailBlocks.ts";
import { renderHtml } from "./htmlTemplates.ts";

export type EmailContent = {
  locale: Locale;
  to: string;
  subject: string;
  heading: string;
  blocks: EmailBlock[];
  attachments?: EmailAttachment[];
};

const footers: Translations = {
  kk: "Sahna — гастрольдік театр фестивалі",
  ru: "Sahna — гастрольный театральный фестиваль",
  en: "Sahna, the touring theatre festival",
};

/** Renders the HTML and the plain text of an e-mail from the same blocks. */
export function renderEmail(content: EmailContent): EmailMessage {
  const { locale, to, subject, heading, blocks, attachments } = content;
  const footer = footers[locale];
  return {
    to,
    subject,
    text: [heading, ...blocks.map(formatBlockAsText), footer].join("\n\n"),
    html: renderHtml({ locale, subject, heading, blocks, footer }),
    attachments,
  };
}
