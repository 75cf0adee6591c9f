import type { Translations } from "../../../lib/locale.ts";

const en = {
  labels: {
    show: "Show",
    venue: "Venue",
    time: "Date",
    newTime: "New date",
    previousTime: "Previous date",
    orders: "Order",
  },
  localTimeNote: "Times are local to the venue.",
  rescheduled: {
    title: (showTitle: string): string => `${showTitle} has been rescheduled`,
    summary: (time: string): string => `New date: ${time}. Your tickets are still valid.`,
    introduction:
      "We're sorry for the change of plans. Your seats and QR codes stay the same, so there is nothing you need to do.",
    refundUntil: (deadline: string): string =>
      `If the new date doesn't suit you, request a full refund in My tickets until ${deadline}.`,
    contactSupport: "If the new date doesn't suit you, write to Support in the app.",
  },
  cancelled: {
    title: (showTitle: string): string => `${showTitle} has been cancelled`,
    summary: (time: string): string => `The performance on ${time} will not take place.`,
    introduction:
      "We're very sorry: this performance will not take place, and its tickets are no longer valid for entry.",
    automaticRefund: (amount: string): string =>
      `We are returning ${amount} to the card you paid with. You don't need to do anything.`,
    refundOnRequest: (amount: string): string =>
      `You can get the full ${amount} back at any time: request a refund in My tickets.`,
  },
};

const ru: typeof en = {
  labels: {
    show: "Спектакль",
    venue: "Площадка",
    time: "Дата",
    newTime: "Новая дата",
    previousTime: "Прежняя дата",
    orders: "Заказ",
  },
  localTimeNote: "Указано местное время площадки.",
  rescheduled: {
    title: (showTitle) => `Спектакль «${showTitle}» перенесён`,
    summary: (time) => `Новая дата: ${time}. Ваши билеты действительны.`,
    introduction:
      "Извините, что меняем ваши планы. Места и QR-коды остаются прежними, ничего делать не нужно.",
    refundUntil: (deadline) =>
      `Если новая дата не подходит, оформите полный возврат в разделе «Мои билеты». Крайний срок: ${deadline}.`,
    contactSupport: "Если новая дата не подходит, напишите в поддержку в приложении.",
  },
  cancelled: {
    title: (showTitle) => `Спектакль «${showTitle}» отменён`,
    summary: (time) => `Показ не состоится: ${time}.`,
    introduction: "Нам очень жаль: этот показ не состоится, и билеты на него больше не действуют.",
    automaticRefund: (amount) =>
      `Мы вернём ${amount} на карту, с которой вы платили. Ничего делать не нужно.`,
    refundOnRequest: (amount) =>
      `Всю сумму, ${amount}, можно вернуть в любое время: оформите возврат в разделе «Мои билеты».`,
  },
};

const kk: typeof en = {
  labels: {
    show: "Қойылым",
    venue: "Өтетін орны",
    time: "Күні",
    newTime: "Жаңа уақыты",
    previousTime: "Бұрынғы уақыты",
    orders: "Тапсырыс",
  },
  localTimeNote: "Жергілікті уақыт көрсетілген.",
  rescheduled: {
    title: (showTitle) => `«${showTitle}» қойылымының уақыты ауысты`,
    summary: (time) => `Жаңа уақыты: ${time}. Билеттеріңіз жарамды.`,
    introduction:
      "Жоспарыңызды өзгерткеніміз үшін кешірім сұраймыз. Орындарыңыз бен QR-кодтарыңыз сақталады, ештеңе істеудің қажеті жоқ.",
    refundUntil: (deadline) =>
      `Жаңа уақыт қолайсыз болса, «Билеттерім» бөлімінде ақшаны толық қайтара аласыз. Соңғы мерзімі: ${deadline}.`,
    contactSupport: "Жаңа уақыт қолайсыз болса, қосымшадағы қолдау қызметіне жазыңыз.",
  },
  cancelled: {
    title: (showTitle) => `«${showTitle}» қойылымы болмайды`,
    summary: (time) => `Көрсетілім өтпейді: ${time}.`,
    introduction: "Өкінішке қарай, бұл көрсетілім өтпейді, оның билеттері енді жарамсыз.",
    automaticRefund: (amount) =>
      `Төлем жасаған картаңызға ${amount} қайтарамыз. Ештеңе істеудің қажеті жоқ.`,
    refundOnRequest: (amount) =>
      `Толық соманы (${amount}) кез келген уақытта «Билеттерім» бөлімінде қайтара аласыз.`,
  },
};

export const noticeTexts: Translations<typeof en> = { kk, ru, en };
