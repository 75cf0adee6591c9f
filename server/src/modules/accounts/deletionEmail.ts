import type { EmailMessage } from "../../adapters/mailer.ts";
import type { EmailBlock } from "../../emails/emailBlocks.ts";
import { renderEmail } from "../../emails/renderEmail.ts";
import type { Translations } from "../../lib/locale.ts";
import type { Recipient } from "../orders/emails/orderEmailJob.ts";
import { createOrderSummaryBlock } from "../orders/emails/orderSummary.ts";
import type { OrderDetails } from "../orders/readOrders.ts";

const texts: Translations<Record<"heading" | "body" | "refunds", string>> = {
  kk: {
    heading: "Sahna аккаунтыңыз жойылды",
    body: "Профиліңізді, дауыстарыңызды, ұпайларыңызды, пікірлеріңізді және өтініштеріңізді өшірдік. Тапсырыстар бухгалтерлік есеп үшін атыңызсыз және мекенжайыңызсыз сақталады.",
    refunds:
      "Мына тапсырыстардың ақшасы төлем жасалған картаға қайтарылады. Бұдан кейін хат жібере алмаймыз, сондықтан тапсырыс нөмірлерін сақтап қойыңыз.",
  },
  ru: {
    heading: "Ваш аккаунт Sahna удалён",
    body: "Мы стёрли ваш профиль, голоса, баллы, сообщения и обращения. Заказы хранятся для бухгалтерии без вашего имени и адреса.",
    refunds:
      "Деньги за эти заказы вернутся на карту, с которой вы платили. Больше мы не сможем вам написать, поэтому сохраните номера заказов.",
  },
  en: {
    heading: "Your Sahna account is deleted",
    body: "We've erased your profile, votes, points, posts and support requests. Orders are kept for accounting, without your name or address.",
    refunds:
      "The money for these orders is going back to the card you paid with. We can't write to you again, so keep the order numbers.",
  },
};

/** Lists the refunds in progress, because their completion has no address to be sent to. */
export function renderDeletionEmail(
  { email, locale }: Recipient,
  refundingOrders: OrderDetails[],
): EmailMessage {
  const { heading, body, refunds } = texts[locale];
  const blocks: EmailBlock[] = [{ type: "paragraph", text: body }];
  if (refundingOrders.length > 0) {
    blocks.push(
      { type: "paragraph", text: refunds },
      ...refundingOrders.map((details) => createOrderSummaryBlock(details, locale)),
    );
  }
  return renderEmail({ locale, to: email, subject: heading, heading, blocks });
}
