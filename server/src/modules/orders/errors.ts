import type { ErrorDefinition } from "../../http/errors.ts";

export const orderErrors = {
  paymentUnavailable: {
    status: 503,
    code: "payment_unavailable",
    messages: {
      kk: "Төлем қызметі жауап бермей тұр. Орындар сізде сақталған, қайталап көріңіз.",
      ru: "Платёжный сервис не отвечает. Места остаются за вами, попробуйте ещё раз.",
      en: "The payment service isn't responding. Your seats are still held, so try again.",
    },
  },
  invalidCallback: {
    status: 400,
    code: "invalid_callback",
    messages: {
      kk: "Сұраныс расталмады.",
      ru: "Запрос не подтверждён.",
      en: "The request could not be verified.",
    },
  },
  refundWindowClosed: {
    status: 409,
    code: "refund_window_closed",
    messages: {
      kk: "Қойылымға 72 сағаттан аз қалды. Қолдау қызметіне жазыңыз.",
      ru: "До начала меньше 72 часов. Напишите в поддержку.",
      en: "The start is less than 72 hours away. Contact support.",
    },
  },
  ticketUsed: {
    status: 409,
    code: "ticket_used",
    messages: {
      kk: "Бұл тапсырыстың билеті пайдаланылған. Қолдау қызметіне жазыңыз.",
      ru: "Билет из этого заказа уже использован. Напишите в поддержку.",
      en: "A ticket from this order has been used. Contact support.",
    },
  },
  notRefundable: {
    status: 409,
    code: "not_refundable",
    messages: {
      kk: "Бұл тапсырыс бойынша қайтаратын төлем жоқ.",
      ru: "По этому заказу нечего возвращать.",
      en: "This order has nothing to refund.",
    },
  },
  ticketNotValid: {
    status: 409,
    code: "ticket_not_valid",
    messages: {
      kk: "Бұл билет енді жарамсыз.",
      ru: "Этот билет больше не действует.",
      en: "This ticket is no longer valid.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
