import type { ErrorDefinition } from "../../http/errors.ts";

export const seatAlertErrors = {
  notSoldOut: {
    status: 409,
    code: "not_sold_out",
    messages: {
      kk: "Орындар қайта сатылымға шықты. Билетті қазір алуға болады.",
      ru: "Места снова в продаже. Билет можно купить прямо сейчас.",
      en: "Seats are on sale again. You can buy a ticket now.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
