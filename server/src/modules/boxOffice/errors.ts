import type { ErrorDefinition } from "../../http/errors.ts";

export const boxOfficeErrors = {
  nothingToResend: {
    status: 409,
    code: "nothing_to_resend",
    messages: {
      kk: "Жіберу мүмкін емес: жарамды билет жоқ немесе аккаунт жойылған.",
      ru: "Отправить нельзя: в заказе нет действующих билетов или аккаунт удалён.",
      en: "Nothing to send: the order has no valid tickets, or the account has been deleted.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
