import type { ErrorDefinition } from "../../http/errors.ts";

export const authErrors = {
  wrongCode: {
    status: 400,
    code: "wrong_code",
    messages: {
      kk: "Код қате. Тексеріп, қайта енгізіңіз.",
      ru: "Неверный код. Проверьте его и попробуйте снова.",
      en: "That code is wrong. Check it and try again.",
    },
  },
  expiredCode: {
    status: 400,
    code: "expired_code",
    messages: {
      kk: "Кодтың мерзімі өтті. Жаңа код сұраңыз.",
      ru: "Срок действия кода истёк. Запросите новый.",
      en: "That code has expired. Ask for a new one.",
    },
  },
  emailUnavailable: {
    status: 503,
    code: "email_unavailable",
    messages: {
      kk: "Хат жіберілмеді. Мекенжайды тексеріп, қайталап көріңіз.",
      ru: "Не удалось отправить письмо. Проверьте адрес и попробуйте снова.",
      en: "We couldn't send the e-mail. Check the address and try again.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
