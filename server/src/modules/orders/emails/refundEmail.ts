import type { EmailMessage } from "../../../adapters/mailer.ts";
import type { OrderRow } from "../../../db/schema/orders.ts";
import { renderEmail } from "../../../emails/renderEmail.ts";
import { translateText, type Translations } from "../../../lib/locale.ts";
import type { OrderDetails } from "../readOrders.ts";
import type { Recipient } from "./orderEmailJob.ts";
import { createOrderSummaryBlock } from "./orderSummary.ts";

export type RefundEmailKind = "refunded" | "payment_returned" | "invitation_withdrawn";

const texts: Record<RefundEmailKind, Translations<{ heading: string; body: string }>> = {
  refunded: {
    kk: {
      heading: "Ақша қайтарылды",
      body: "Толық соманы төлем жасалған картаға қайтардық. Оның түсуі банкке байланысты бірнеше күн алуы мүмкін. Бұл тапсырыстың билеттері енді жарамсыз.",
    },
    ru: {
      heading: "Деньги возвращены",
      body: "Мы вернули всю сумму на карту, с которой вы платили. Банк может зачислять её несколько дней. Билеты этого заказа больше не действуют.",
    },
    en: {
      heading: "Your refund is complete",
      body: "We've returned the full amount to the card you paid with. Your bank may take a few days to show it. This order's tickets are no longer valid.",
    },
  },
  payment_returned: {
    kk: {
      heading: "Төлемді қайтарып жатырмыз",
      body: "Билет берілмеді, сондықтан толық сома картаңызға қайтарылады. Ештеңе істеудің қажеті жоқ.",
    },
    ru: {
      heading: "Возвращаем ваш платёж",
      body: "Билеты не выданы, поэтому вся сумма вернётся на вашу карту. Ничего делать не нужно.",
    },
    en: {
      heading: "We're returning your payment",
      body: "No tickets were issued, so the full amount is going back to your card. You don't need to do anything.",
    },
  },
  invitation_withdrawn: {
    kk: {
      heading: "Шақырудың күші жойылды",
      body: "Бұл шақыру билеттері енді жарамсыз. Сұрағыңыз болса, Sahna қосымшасында қолдау қызметіне жазыңыз.",
    },
    ru: {
      heading: "Приглашение отменено",
      body: "Билеты по этому приглашению больше не действуют. Если есть вопросы, напишите в поддержку в приложении Sahna.",
    },
    en: {
      heading: "Your invitation was withdrawn",
      body: "This invitation's tickets are no longer valid. If you have questions, write to support in the Sahna app.",
    },
  },
};

const returnReasons: Partial<Record<NonNullable<OrderRow["failureReason"]>, Translations>> = {
  seats_unavailable: {
    kk: "Төлем түскенде бронь аяқталып, бұл орындар бос болмай қалды.",
    ru: "Когда пришёл платёж, бронь уже закончилась и эти места были заняты.",
    en: "By the time your payment arrived, the hold had ended and these seats were taken.",
  },
  paid_too_late: {
    kk: "Төлем тапсырыстың мерзімі өткеннен кейін расталды.",
    ru: "Платёж подтвердился, когда срок заказа уже истёк.",
    en: "Your payment was confirmed after the order had expired.",
  },
  performance_cancelled: {
    kk: "Сіз төлеп жатқанда бұл қойылым сатылымнан алынды.",
    ru: "Пока вы платили, этот показ сняли с продажи.",
    en: "This performance was taken off sale while you were paying.",
  },
};

export function renderRefundEmail(
  kind: RefundEmailKind,
  details: OrderDetails,
  { email, locale }: Recipient,
): EmailMessage {
  const { heading, body } = texts[kind][locale];
  const { failureReason } = details.order;
  const reason = failureReason && returnReasons[failureReason]?.[locale];
  return renderEmail({
    locale,
    to: email,
    subject: `${heading}: ${translateText(details.show.title, locale)}`,
    heading,
    blocks: [
      { type: "paragraph", text: reason ? `${reason} ${body}` : body },
      createOrderSummaryBlock(details, locale),
    ],
  });
}
