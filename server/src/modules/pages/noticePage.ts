import Handlebars from "handlebars";
import type { Config } from "../../config.ts";
import type { Locale, Translations } from "../../lib/locale.ts";
import { renderAppLinks } from "./appLinks.ts";
import type { Page } from "./layout.ts";

type Notice = { iconPath: string; texts: Translations<Pick<Page, "title" | "description">> };

const notices = {
  showNotFound: {
    iconPath: "M11 4a7 7 0 1 0 0 14a7 7 0 0 0 0-14M21 21l-5-5M8 11h6",
    texts: {
      kk: {
        title: "Бұл қойылым афишада жоқ",
        description:
          "Ол афишадан алынған немесе сілтеме толық емес. Қазір жүріп жатқан қойылымдарды қосымшадан қараңыз.",
      },
      ru: {
        title: "Этого спектакля нет в афише",
        description:
          "Возможно, его сняли с афиши или ссылка неполная. Посмотрите в приложении, что идёт сейчас.",
      },
      en: {
        title: "This show isn't in the playbill",
        description:
          "It may have been taken off, or the link is incomplete. See what's on now in the app.",
      },
    },
  },
  // The same for success and failure, because the return URL proves nothing about the payment.
  paymentReturn: {
    iconPath: "M8 2h8a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2M11 18h2",
    texts: {
      kk: {
        title: "Sahna қосымшасына оралыңыз",
        description: "Төлем нәтижесі мен билеттеріңіз сонда көрінеді. Бұл бетті жабуға болады.",
      },
      ru: {
        title: "Вернитесь в приложение Sahna",
        description: "Результат оплаты и билеты появятся там. Эту страницу можно закрыть.",
      },
      en: {
        title: "Return to the Sahna app",
        description: "The result of your payment appears there. You can close this page.",
      },
    },
  },
} satisfies Record<string, Notice>;

const renderNotice = Handlebars.compile(`
<div class="stack notice">
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{iconPath}}"/></svg>
  <h1>{{title}}</h1>
  <p class="secondary">{{description}}</p>
  {{appLinks}}
</div>`);

export function createNoticePage(name: keyof typeof notices, locale: Locale, config: Config): Page {
  const { iconPath, texts } = notices[name];
  const appLinks = renderAppLinks("", locale, config);
  return { ...texts[locale], contentHtml: renderNotice({ ...texts[locale], iconPath, appLinks }) };
}
