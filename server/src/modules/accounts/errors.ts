import type { ErrorDefinition } from "../../http/errors.ts";

export const accountErrors = {
  notFound: {
    status: 404,
    code: "account_not_found",
    messages: {
      kk: "Бұл мекенжаймен аккаунт жоқ. Ол әлдеқашан жойылған болуы мүмкін.",
      ru: "Аккаунта с таким адресом нет. Возможно, он уже удалён.",
      en: "No account has this address. It may already be deleted.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
