import type { ShowRow } from "../../db/schema/catalog.ts";
import type { Translations } from "../../lib/locale.ts";

type ShowTexts = {
  datesTitle: string;
  localTimeNote: string;
  noDates: string;
  soldOut: string;
  salesNotOpen: string;
  hourUnit: string;
  minuteUnit: string;
  languages: Record<ShowRow["language"], string>;
  formatLowestPrice(price: string): string;
};

export const showTexts: Translations<ShowTexts> = {
  kk: {
    datesTitle: "Алдағы көрсетілімдер",
    localTimeNote: "Жергілікті уақытпен көрсетілген.",
    noDates: "Әзірге күні белгіленбеген. Өз қалаңызда көргіңіз келсе, қосымшада дауыс беріңіз.",
    soldOut: "Билеттер сатылып кетті",
    salesNotOpen: "Сатылым жақында ашылады",
    hourUnit: "сағ",
    minuteUnit: "мин",
    languages: {
      kk: "Қазақ тілінде",
      ru: "Орыс тілінде",
      ky: "Қырғыз тілінде",
      en: "Ағылшын тілінде",
      wordless: "Сөзсіз",
    },
    formatLowestPrice: (price) => `${price} бастап`,
  },
  ru: {
    datesTitle: "Ближайшие показы",
    localTimeNote: "Время местное.",
    noDates: "Дат пока нет. Хотите увидеть спектакль в своём городе — проголосуйте в приложении.",
    soldOut: "Билеты распроданы",
    salesNotOpen: "Продажи скоро откроются",
    hourUnit: "ч",
    minuteUnit: "мин",
    languages: {
      kk: "На казахском",
      ru: "На русском",
      ky: "На кыргызском",
      en: "На английском",
      wordless: "Без слов",
    },
    formatLowestPrice: (price) => `от ${price}`,
  },
  en: {
    datesTitle: "Upcoming dates",
    localTimeNote: "Times are local to the venue.",
    noDates: "No dates yet. Vote in the app to bring this show to your city.",
    soldOut: "Sold out",
    salesNotOpen: "On sale soon",
    hourUnit: "h",
    minuteUnit: "min",
    languages: {
      kk: "In Kazakh",
      ru: "In Russian",
      ky: "In Kyrgyz",
      en: "In English",
      wordless: "Without words",
    },
    formatLowestPrice: (price) => `from ${price}`,
  },
};
