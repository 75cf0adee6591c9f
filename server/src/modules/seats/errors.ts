import type { ErrorDefinition } from "../../http/errors.ts";

export const seatErrors = {
  seatUnavailable: {
    status: 409,
    code: "seat_unavailable",
    messages: {
      kk: "Бұл орын енді бос емес",
      ru: "Место уже занято",
      en: "Seat no longer available",
    },
  },
  salesNotOpen: {
    status: 409,
    code: "sales_not_open",
    messages: {
      kk: "Билет сату әлі басталған жоқ.",
      ru: "Продажа билетов ещё не началась.",
      en: "Tickets aren't on sale yet.",
    },
  },
  salesClosed: {
    status: 409,
    code: "sales_closed",
    messages: {
      kk: "Бұл қойылымға билет сату аяқталды.",
      ru: "Продажа билетов на этот показ закрыта.",
      en: "Tickets for this performance are no longer on sale.",
    },
  },
  holdEnded: {
    status: 409,
    code: "hold_ended",
    messages: {
      kk: "Бронь уақыты аяқталды. Орындарды қайта таңдаңыз.",
      ru: "Время брони истекло. Выберите места заново.",
      en: "Your seats are no longer held. Choose seats again.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
