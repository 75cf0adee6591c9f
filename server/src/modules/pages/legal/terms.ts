import type { Translations } from "../../../lib/locale.ts";
import type { LegalDocument } from "./legalDocument.ts";

const kk: LegalDocument = {
  title: "Пайдалану шарттары",
  summary:
    "Билеттерді беттің соңында көрсетілген ұйымдастырушы сатады. Аккаунтқа кіру немесе билет сатып алу арқылы осы шарттарды қабылдайсыз.",
  sections: [
    {
      id: "purchase",
      heading: "Билет сатып алу",
      items: [
        "Бір тапсырыста 6 орынға дейін алуға болады. Орындар 10 минутқа сол сәттегі бағамен брондалады.",
        "Баға теңгемен көрсетіледі. Төлем Freedom Pay бетінде жасалады. 30 минут ішінде төленбеген тапсырыстың мерзімі өтеді.",
        "Ақша алынып, бірақ билет беру мүмкін болмаса, бүкіл соманы автоматты түрде қайтарамыз.",
      ],
    },
    {
      id: "admission",
      heading: "Залға кіру",
      items: [
        "Әр орынның бір рет кіргізетін өз QR-коды бар. Оны ешкімге көрсетпеңіз: бірінші сканерленген адам кіреді.",
        "Уақыт қойылым өтетін қаланың уақытымен көрсетіледі. Жас шектеуі қойылым бетінде жазылған.",
      ],
    },
    {
      id: "refunds",
      heading: "Ақшаны қайтару",
      items: [
        "Басталуына кемінде 72 сағат қалғанда сұрасаңыз, ақша толық қайтарылады: «Билеттерім» бөлімінен билетті ашыңыз. Одан кеш болса, қолдау қызметіне жазыңыз.",
        "Тапсырыс түгел қайтарылады. Бір билеті пайдаланылған тапсырысты қосымша арқылы қайтаруға болмайды.",
        "Сұрау жіберілген сәттен билеттер жарамсыз болады. Ақша төлем жасалған картаға түседі, мерзімі банкіңізге байланысты.",
        "Көрсетілім болмайтын болса, 72 сағат шектеуі қолданылмайды.",
        "Көрсетілім ауыстырылса, орындар мен QR-кодтар сақталады, ал 72 сағат жаңа уақыттан есептеледі. Екі жағдайда да сізге хат жібереміз.",
      ],
    },
    {
      id: "posting",
      heading: "Талқылау ережелері",
      items: [
        "Осы қойылым туралы жазыңыз, спойлер болса ескертіңіз. Пікір 500 таңбадан аспайды, 30 секундта бір рет жіберіледі.",
        "Қорлауға, өшпенділікке, қорқытуға, әдепсіз және заңсыз мазмұнға жол жоқ.",
        "Сілтеме, жарнама, билет сату және жеке дерек жариялауға болмайды.",
        "Пікірге шағымдануға, авторын бұғаттауға және өз пікіріңізді жоюға болады.",
        "Ережені бұзған пікірді жасырамыз, авторының жазуын тоқтата аламыз. Бұл билеттерге әсер етпейді.",
      ],
    },
    {
      id: "votes",
      heading: "Дауыстар мен ұпайлар",
      paragraphs: [
        "Әр қойылымға бір дауыс бересіз. Оның салмағы — 1, билетпен — 2, қойылымға барған соң — 3. Ұпайлар мен белгілер ақшаға айырбасталмайды. Ақша қайтарылғанда сол билеттердің ұпайы алынады.",
      ],
    },
    {
      id: "rights",
      heading: "Сіздің құқықтарыңыз",
      paragraphs: [
        "Бұл шарттар тұтынушылардың құқықтарын қорғау туралы заң берген құқықтарыңызды шектемейді. Сұрақ не шағым болса, қолдау қызметіне немесе ұйымдастырушыға жазыңыз.",
      ],
    },
  ],
};

const ru: LegalDocument = {
  title: "Условия использования",
  summary:
    "Билеты продаёт организатор, указанный в конце страницы. Входя в аккаунт или покупая билет, вы принимаете эти условия.",
  sections: [
    {
      id: "purchase",
      heading: "Покупка билетов",
      items: [
        "В одном заказе — до 6 мест. Места бронируются на 10 минут по цене на момент брони.",
        "Цены указаны в тенге. Оплата проходит на странице Freedom Pay. Заказ, не оплаченный за 30 минут, истекает.",
        "Если деньги списаны, а выдать билеты невозможно, мы автоматически вернём всю сумму.",
      ],
    },
    {
      id: "admission",
      heading: "Вход в зал",
      items: [
        "У каждого места свой QR-код на один проход. Не делитесь им: войдёт тот, кто предъявит его первым.",
        "Время указано по городу показа. Возрастное ограничение — на странице спектакля.",
      ],
    },
    {
      id: "refunds",
      heading: "Возврат",
      items: [
        "Мы вернём полную стоимость, если запросить возврат не позднее чем за 72 часа до начала: откройте билет в разделе «Мои билеты». Если времени осталось меньше, напишите в поддержку.",
        "Заказ возвращается целиком. Заказ с использованным билетом вернуть в приложении нельзя.",
        "С момента запроса билеты недействительны. Деньги придут на карту, с которой вы платили; срок зависит от банка.",
        "Если показ отменён, ограничение в 72 часа не действует.",
        "Если показ перенесён, места и QR-коды сохраняются, а 72 часа считаются от нового времени. В обоих случаях мы пришлём письмо.",
      ],
    },
    {
      id: "posting",
      heading: "Правила обсуждений",
      items: [
        "Пишите об этом спектакле и предупреждайте о спойлерах. Сообщение — до 500 символов, не чаще раза в 30 секунд.",
        "Оскорбления, вражда, угрозы, непристойные и незаконные материалы недопустимы.",
        "Без ссылок, рекламы, перепродажи билетов и личных данных.",
        "Вы можете пожаловаться на сообщение, заблокировать его автора и удалить своё.",
        "Мы скрываем сообщения с нарушениями и можем запретить автору писать. На билеты это не влияет.",
      ],
    },
    {
      id: "votes",
      heading: "Голоса и баллы",
      paragraphs: [
        "У вас один голос за каждый спектакль. Его вес — 1, с билетом — 2, после посещения — 3. Баллы и значки не обмениваются на деньги. При возврате баллы за эти билеты списываются.",
      ],
    },
    {
      id: "rights",
      heading: "Ваши права",
      paragraphs: [
        "Эти условия не ограничивают прав, которые даёт вам закон о защите прав потребителей. С вопросом или претензией напишите в поддержку или организатору.",
      ],
    },
  ],
};

const en: LegalDocument = {
  title: "Terms of use",
  summary:
    "Tickets are sold by the organiser named at the end of this page. By signing in or buying a ticket, you accept these terms.",
  sections: [
    {
      id: "purchase",
      heading: "Buying tickets",
      items: [
        "An order has up to 6 seats. They are held for 10 minutes, at the price shown when you held them.",
        "Prices are in tenge. You pay on Freedom Pay's page. An order that isn't paid within 30 minutes expires.",
        "If your money is taken but we can't issue the tickets, we return the whole amount automatically.",
      ],
    },
    {
      id: "admission",
      heading: "Admission",
      items: [
        "Each seat has its own QR code, good for one entry. Keep it private: whoever presents it first gets in.",
        "Times are local to the venue. The age rating is on the show's page.",
      ],
    },
    {
      id: "refunds",
      heading: "Refunds",
      items: [
        "You get a full refund if you request it at least 72 hours before the start: open the ticket in My tickets. After that, contact support.",
        "A refund covers the whole order. An order with a used ticket can't be refunded in the app.",
        "The tickets stop working as soon as you request the refund. The money goes back to the card you paid with; your bank decides how soon it appears.",
        "If a performance is cancelled, the 72-hour limit doesn't apply.",
        "If it is rescheduled, your seats and QR codes stay valid, and the 72 hours count from the new time. We e-mail you in both cases.",
      ],
    },
    {
      id: "posting",
      heading: "Posting rules",
      items: [
        "Talk about the production, and warn others about spoilers. A post has up to 500 characters, and you can send one every 30 seconds.",
        "Insults, hate, threats and obscene or illegal content aren't tolerated.",
        "No links, adverts, ticket resale or personal details.",
        "You can report a post, block its author and delete your own posts.",
        "We hide posts that break the rules and may suspend their authors from posting. That doesn't affect their tickets.",
      ],
    },
    {
      id: "votes",
      heading: "Votes and points",
      paragraphs: [
        "You have one vote per show. It counts as 1, as 2 with a ticket, and as 3 once you have attended. Points and badges have no cash value. A refund takes back the points for those tickets.",
      ],
    },
    {
      id: "rights",
      heading: "Your rights",
      paragraphs: [
        "These terms don't limit your rights under consumer protection law. With a question or a complaint, write to support or to the organiser.",
      ],
    },
  ],
};

export const terms: Translations<LegalDocument> = { kk, ru, en };
