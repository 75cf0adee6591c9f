import type { Translations } from "../../../lib/locale.ts";
import type { LegalDocument } from "./legalDocument.ts";

const kk: LegalDocument = {
  title: "Аккаунтты жою",
  summary:
    "Sahna аккаунтын кез келген уақытта жоюға болады. Оны қалпына келтіру мүмкін емес: сол e-mail арқылы қайта кірсеңіз, бос кабинет ашылады.",
  sections: [
    {
      id: "in-app",
      heading: "Қосымшада",
      steps: [
        "«Кабинет» бөлімінен «Көрермен баптаулары» бетін ашыңыз.",
        "«Аккаунтты жою» түймесін басыңыз.",
        "Алдағы билеттеріңізді тексеріп, растаңыз. Аккаунт бірден жойылады.",
      ],
    },
    {
      id: "by-email",
      heading: "Қосымшасыз",
      paragraphs: [
        "Аккаунтыңыздың мекенжайынан беттің соңындағы e-mail мекенжайына хат жазып, аккаунтты жоюды сұраңыз. Алдымен аккаунттың сіздікі екенін растауды сұраймыз.",
      ],
    },
    {
      id: "erased",
      heading: "Не өшеді",
      items: [
        "Профиль, e-mail, баптаулар және барлық сеанс.",
        "Дауыстар, ұпайлар, белгілер, хабарландырулар және қолдау қызметіне өтініштер.",
        "Пікірлеріңіздің мәтіні. Талқылауда тек автордың жойылғаны туралы белгі қалады.",
      ],
    },
    {
      id: "kept",
      heading: "Не қалады",
      items: [
        "Тапсырыстар, билеттер, төлемдер мен қайтарымдар бухгалтерлік есеп үшін атыңызсыз және мекенжайыңызсыз сақталады.",
        "Алдағы билеттер жарамды болып қалады: оларды e-mail арқылы жібереміз. Мерзімі өтпесе, жою кезінде ақшасын қайтаруды таңдай аласыз.",
        "Басталған қайтарым соңына дейін орындалады.",
      ],
    },
  ],
};

const ru: LegalDocument = {
  title: "Удаление аккаунта",
  summary:
    "Аккаунт Sahna можно удалить в любой момент. Восстановить его нельзя: при новом входе с тем же e-mail откроется пустой кабинет.",
  sections: [
    {
      id: "in-app",
      heading: "В приложении",
      steps: [
        "Откройте «Кабинет», затем «Настройки зрителя».",
        "Выберите удаление аккаунта.",
        "Проверьте предстоящие билеты и подтвердите. Аккаунт удаляется сразу.",
      ],
    },
    {
      id: "by-email",
      heading: "Без приложения",
      paragraphs: [
        "Напишите с адреса своего аккаунта на e-mail в конце страницы и попросите удалить аккаунт. Сначала мы попросим подтвердить, что он ваш.",
      ],
    },
    {
      id: "erased",
      heading: "Что будет стёрто",
      items: [
        "Профиль, e-mail, настройки и все сеансы.",
        "Голоса, баллы, значки, уведомления и обращения в поддержку.",
        "Текст ваших сообщений. В обсуждении останется только отметка об удалённом зрителе.",
      ],
    },
    {
      id: "kept",
      heading: "Что останется",
      items: [
        "Заказы, билеты, платежи и возвраты хранятся для бухгалтерии без вашего имени и адреса.",
        "Предстоящие билеты остаются в силе: мы пришлём их на e-mail. Если срок возврата не прошёл, при удалении можно выбрать возврат денег.",
        "Начатый возврат будет доведён до конца.",
      ],
    },
  ],
};

const en: LegalDocument = {
  title: "Account deletion",
  summary:
    "You can delete your Sahna account at any time. It can't be restored: signing in again with the same e-mail address starts an empty cabinet.",
  sections: [
    {
      id: "in-app",
      heading: "In the app",
      steps: [
        "Open Cabinet, then Viewer settings.",
        "Tap Delete account.",
        "Check your future tickets and confirm. The account is deleted at once.",
      ],
    },
    {
      id: "by-email",
      heading: "Without the app",
      paragraphs: [
        "Write from your account's address to the e-mail address at the end of this page and ask us to delete the account. We'll first ask you to confirm that it is yours.",
      ],
    },
    {
      id: "erased",
      heading: "What is erased",
      items: [
        "Your profile, e-mail address, settings and every session.",
        "Your votes, points, badges, notifications and support requests.",
        "The text of your posts. Only “deleted viewer” stays in the discussion.",
      ],
    },
    {
      id: "kept",
      heading: "What stays",
      items: [
        "Orders, tickets, payments and refunds are kept for accounting, without your name or address.",
        "Future tickets stay valid, and we e-mail them to you. Where a refund is still allowed, you can choose it while deleting.",
        "A refund in progress still completes.",
      ],
    },
  ],
};

export const accountDeletion: Translations<LegalDocument> = { kk, ru, en };
