import type { EmailMessage } from "../../adapters/mailer.ts";
import { renderEmail } from "../../emails/renderEmail.ts";
import type { Locale, Translations } from "../../lib/locale.ts";

const texts: Translations<Record<"subject" | "heading" | "instruction" | "note", string>> = {
  kk: {
    subject: "Sahna-ға кіру коды",
    heading: "Кіру коды",
    instruction: "Осы кодты Sahna-да енгізіңіз. Ол 10 минут жарамды.",
    note: "Кодты ешкімге айтпаңыз. Егер оны сіз сұрамаған болсаңыз, бұл хатты елемеңіз.",
  },
  ru: {
    subject: "Код для входа в Sahna",
    heading: "Код для входа",
    instruction: "Введите этот код в Sahna. Он действует 10 минут.",
    note: "Никому не сообщайте код. Если вы его не запрашивали, просто не обращайте внимания на это письмо.",
  },
  en: {
    subject: "Your Sahna sign-in code",
    heading: "Your sign-in code",
    instruction: "Enter this code in Sahna. It works for 10 minutes.",
    note: "Don't share the code with anyone. If you didn't ask for it, ignore this e-mail.",
  },
};

export function renderSignInCodeEmail({
  email,
  code,
  locale,
}: {
  email: string;
  code: string;
  locale: Locale;
}): EmailMessage {
  const text = texts[locale];
  return renderEmail({
    locale,
    to: email,
    subject: `${text.subject}: ${code}`,
    heading: text.heading,
    blocks: [
      { type: "paragraph", text: text.instruction },
      { type: "code", code },
      { type: "note", text: text.note },
    ],
  });
}
