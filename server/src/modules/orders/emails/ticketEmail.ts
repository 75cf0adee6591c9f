import { correction, generate as generateQrCode } from "lean-qr";
import { toPngBuffer } from "lean-qr/extras/node_export";
import type { EmailAttachment, EmailMessage } from "../../../adapters/mailer.ts";
import type { TicketRow } from "../../../db/schema/orders.ts";
import type { EmailBlock } from "../../../emails/emailBlocks.ts";
import { renderEmail } from "../../../emails/renderEmail.ts";
import { formatVenueTime } from "../../../lib/format.ts";
import { translateText, type Translations } from "../../../lib/locale.ts";
import { getRefundDeadline } from "../../catalog/performances.ts";
import { describeSeat } from "../describeSeat.ts";
import type { OrderDetails } from "../readOrders.ts";
import type { Recipient } from "./orderEmailJob.ts";
import { createOrderSummaryBlock } from "./orderSummary.ts";

const texts: Translations<Record<"purchase" | "invitation" | "instruction" | "refund", string>> = {
  kk: {
    purchase: "Сіздің билеттеріңіз",
    invitation: "Сізге шақыру билеті",
    instruction:
      "Кіреберісте әр орынның QR-кодын көрсетіңіз. Билеттер Sahna қосымшасында да бар және интернетсіз ашылады.",
    refund: "Ақшаны толық қайтарудың соңғы мерзімі:",
  },
  ru: {
    purchase: "Ваши билеты",
    invitation: "Ваше приглашение",
    instruction:
      "На входе покажите QR-код каждого места. Билеты есть и в приложении Sahna, там они открываются без интернета.",
    refund: "Крайний срок полного возврата:",
  },
  en: {
    purchase: "Your tickets",
    invitation: "Your invitation",
    instruction:
      "Show each seat's QR code at the door. The tickets are also in the Sahna app, where they open without internet.",
    refund: "Full refund until",
  },
};

function createQrAttachment(ticket: TicketRow): EmailAttachment {
  const qrCode = generateQrCode(ticket.qrPayload, { minCorrectionLevel: correction.M });
  const content = Buffer.from(toPngBuffer(qrCode, { scale: 6, off: [255, 255, 255] }));
  return { filename: `${ticket.code}.png`, contentType: "image/png", content, cid: ticket.id };
}

export function renderTicketEmail(
  details: OrderDetails,
  tickets: TicketRow[],
  { email, locale }: Recipient,
): EmailMessage {
  const { order, performance, show, city } = details;
  const text = texts[locale];
  const blocks: EmailBlock[] = [
    { type: "paragraph", text: text.instruction },
    createOrderSummaryBlock(details, locale),
    ...tickets.map((ticket): EmailBlock => ({
      type: "ticket",
      qrCid: ticket.id,
      seatLine: describeSeat(ticket, details, locale),
      shortCode: ticket.code,
    })),
  ];
  const refundDeadline = getRefundDeadline(performance.startsAt);
  if (order.kind === "purchase" && order.createdAt < refundDeadline) {
    blocks.push({
      type: "note",
      text: `${text.refund} ${formatVenueTime(refundDeadline, city.timeZone, locale)}.`,
    });
  }
  return renderEmail({
    locale,
    to: email,
    subject: `${text[order.kind]}: ${translateText(show.title, locale)}`,
    heading: text[order.kind],
    blocks,
    attachments: tickets.map(createQrAttachment),
  });
}
