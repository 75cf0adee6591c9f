import type { ErrorDefinition } from "../../http/errors.ts";

export const supportErrors = {
  idConflict: {
    status: 409,
    code: "message_id_conflict",
    messages: {
      kk: "Хабарлама жіберілмеді. Мәтінді өзгертіп, қайталап көріңіз.",
      ru: "Сообщение не отправлено. Измените текст и повторите.",
      en: "Your message wasn't sent. Edit it and try again.",
    },
  },
  rateLimited: {
    status: 429,
    code: "support_rate_limited",
    messages: {
      kk: "Соңғы сағатта тым көп хабарлама жібердіңіз. Бәрін оқимыз, кейінірек жазыңыз.",
      ru: "За последний час вы отправили много сообщений. Мы прочитаем все, напишите позже.",
      en: "You've sent a lot of messages in the last hour. We'll read them all; write again later.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
