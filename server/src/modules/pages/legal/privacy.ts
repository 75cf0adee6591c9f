import type { Translations } from "../../../lib/locale.ts";
import type { LegalDocument } from "./legalDocument.ts";

const kk: LegalDocument = {
  title: "Құпиялылық саясаты",
  summary:
    "Sahna қандай деректерді не үшін сақтайды және оларды қалай басқаруға болады. Деректерге беттің соңында көрсетілген ұйымдастырушы жауап береді.",
  sections: [
    {
      id: "data",
      heading: "Нені сақтаймыз",
      items: [
        "Аккаунт: e-mail, тіл, қала, баптаулар және өзіңіз көрсетсеңіз, атыңыз. Афишаны аккаунтсыз қарауға болады.",
        "Тапсырыстар: орындар, сомалар, билеттер, төлем мен қайтарым нөмірлері, билет сканерленген уақыт пен кіреберіс.",
        "Қатысуыңыз: дауыстар, ұпайлар, пікірлер, шағымдар, бұғатталған авторлар және босаған орын туралы хабарлау сұраулары.",
        "Қолдау қызметіне өтініштер және сізге жіберілген хабарландырулар.",
        "Техникалық деректер: сеанстар және телефон түрі (iOS немесе Android). Кіру әрекеттерін шектеу үшін IP мекенжай тек хеш түрінде уақытша сақталады.",
      ],
    },
    {
      id: "purpose",
      heading: "Не үшін",
      paragraphs: [
        "Аккаунтқа кіргізу, билет сату мен ақша қайтару, залға өткізу, өзгерістер туралы хабарлау, дауыс санау, гастроль жоспарлау және есеп жүргізу үшін.",
        "Деректерді сатпаймыз. Қосымшада жарнама жоқ, ол орналасқан жеріңізді және контактілеріңізді сұрамайды.",
      ],
    },
    {
      id: "recipients",
      heading: "Кім көреді",
      items: [
        "Фестиваль қызметкерлері — өз рөліне қажет көлемде. Билет тексерушілер e-mail мекенжайыңызды көрмейді.",
        "Freedom Pay тапсырыс мәліметтері мен e-mail мекенжайыңызды алады. Карта деректерін соның бетінде енгізесіз, олар бізге түспейді.",
        "Пошта қызметі кіру кодтарын, билеттерді және хабарламаларды жеткізеді.",
        "Firebase Crashlytics (Google) ақау туралы есептерді алады: қате, телефон үлгісі, жүйе нұсқасы және орнату идентификаторы. Олар Қазақстаннан тыс өңделуі мүмкін. Оларға атыңыз бен e-mail мекенжайыңызды қоспаймыз.",
        "Пікірлеріңізді бәрі көреді. Атыңыз өзіңіз рұқсат еткенде ғана көрсетіледі. Дауыстар тек жиынтық түрде жарияланады.",
      ],
    },
    {
      id: "retention",
      heading: "Қанша уақыт сақтаймыз",
      items: [
        "Аккаунт деректерін — аккаунтты жойғанша.",
        "Тапсырыстарды, төлемдер мен қайтарымдарды — одан кейін де, бухгалтерлік есеп үшін, атыңызсыз және мекенжайыңызсыз.",
        "Кіру коды 10 минут, сеанс 90 күн жарамды.",
        "Билеттер интернетсіз ашылуы үшін телефонда сақталады. Аккаунттан шыққанда олар телефоннан өшеді.",
      ],
    },
    {
      id: "rights",
      heading: "Сіздің құқықтарыңыз",
      paragraphs: [
        "«Көрермен баптаулары» бөлімінде деректеріңізді түзетуге, көшірмесін 24 сағат ішінде e-mail арқылы алуға және аккаунтты жоюға болады. Басқа сұрақтар бойынша немесе келісіміңізді қайтарып алу үшін ұйымдастырушыға жазыңыз.",
      ],
    },
  ],
};

const ru: LegalDocument = {
  title: "Политика конфиденциальности",
  summary:
    "Какие данные хранит Sahna, зачем и как ими управлять. За данные отвечает организатор, указанный в конце страницы.",
  sections: [
    {
      id: "data",
      heading: "Что мы храним",
      items: [
        "Аккаунт: e-mail, язык, город, настройки и имя, если вы его указали. Афишу можно смотреть без аккаунта.",
        "Заказы: места, суммы, билеты, номера платежей и возвратов, время сканирования билета и вход.",
        "Ваше участие: голоса, баллы, сообщения, жалобы, заблокированных авторов и подписки на освободившиеся места.",
        "Обращения в поддержку и отправленные вам уведомления.",
        "Технические данные: сеансы и тип телефона (iOS или Android). IP-адрес хранится временно и только в виде хеша, чтобы ограничивать попытки входа.",
      ],
    },
    {
      id: "purpose",
      heading: "Зачем",
      paragraphs: [
        "Чтобы вы могли войти, купить и вернуть билеты, пройти в зал и узнать об изменениях, а мы — подсчитать голоса, спланировать гастроли и вести учёт.",
        "Мы не продаём данные. В приложении нет рекламы, оно не запрашивает геолокацию и контакты.",
      ],
    },
    {
      id: "recipients",
      heading: "Кто их видит",
      items: [
        "Сотрудники фестиваля — в объёме, нужном для их роли. Контролёры не видят ваш e-mail.",
        "Freedom Pay получает сведения о заказе и ваш e-mail. Данные карты вы вводите на его странице, к нам они не попадают.",
        "Почтовый сервис доставляет коды входа, билеты и извещения.",
        "Firebase Crashlytics (Google) получает отчёты о сбоях: ошибку, модель телефона, версию системы и идентификатор установки. Они могут обрабатываться за пределами Казахстана. Ваше имя и e-mail мы в них не добавляем.",
        "Ваши сообщения в обсуждениях видны всем. Имя показывается, только если вы это разрешили. Голоса публикуются только в сумме.",
      ],
    },
    {
      id: "retention",
      heading: "Как долго",
      items: [
        "Данные аккаунта — пока вы его не удалите.",
        "Заказы, платежи и возвраты — и после этого, для бухгалтерии, без вашего имени и адреса.",
        "Код входа действует 10 минут, сеанс — 90 дней.",
        "Билеты хранятся на телефоне, чтобы открываться без интернета. При выходе из аккаунта они с него стираются.",
      ],
    },
    {
      id: "rights",
      heading: "Ваши права",
      paragraphs: [
        "В «Настройках зрителя» можно исправить данные, получить их копию на e-mail в течение 24 часов и удалить аккаунт. С другими вопросами или чтобы отозвать согласие, напишите организатору.",
      ],
    },
  ],
};

const en: LegalDocument = {
  title: "Privacy policy",
  summary:
    "What Sahna stores about you, why, and how you control it. The organiser named at the end of this page is responsible for your data.",
  sections: [
    {
      id: "data",
      heading: "What we store",
      items: [
        "Your account: e-mail address, language, city, settings and a display name if you give one. You can browse the playbill without an account.",
        "Your orders: seats, amounts, tickets, payment and refund references, and when and at which entrance a ticket was scanned.",
        "Your activity: votes, points, posts, reports, blocked authors and requests to hear about free seats.",
        "Your support requests and the notifications we send you.",
        "Technical data: sessions and the type of phone (iOS or Android). An IP address is kept briefly, only as a hash, to limit sign-in attempts.",
      ],
    },
    {
      id: "purpose",
      heading: "Why",
      paragraphs: [
        "To sign you in, sell and refund tickets, admit you to the hall, tell you about changes, count votes, plan tours and keep our accounts.",
        "We don't sell your data. The app has no advertising and doesn't ask for your location or contacts.",
      ],
    },
    {
      id: "recipients",
      heading: "Who sees it",
      items: [
        "Festival staff, as far as their role needs. Door staff don't see your e-mail address.",
        "Freedom Pay receives the order's details and your e-mail address. You enter card details on its page, and they never reach us.",
        "Our e-mail provider delivers sign-in codes, tickets and notices.",
        "Firebase Crashlytics (Google) receives crash reports: the error, phone model, system version and an installation identifier. They may be processed outside Kazakhstan. We don't add your name or e-mail address to them.",
        "Everyone can read your posts. Your name appears only if you allow it. Votes are published only as totals.",
      ],
    },
    {
      id: "retention",
      heading: "How long we keep it",
      items: [
        "Account data: until you delete the account.",
        "Orders, payments and refunds: after that too, for accounting, without your name or address.",
        "A sign-in code lasts 10 minutes and a session 90 days.",
        "Tickets are stored on your phone so that they open offline. Signing out erases them from it.",
      ],
    },
    {
      id: "rights",
      heading: "Your rights",
      paragraphs: [
        "In Viewer settings you can correct your details, get a copy of your data by e-mail within 24 hours, and delete your account. For anything else, or to withdraw your consent, write to the organiser.",
      ],
    },
  ],
};

export const privacy: Translations<LegalDocument> = { kk, ru, en };
