import { formatVenueTime } from "../../lib/format.ts";
import { type Locale, translateText, type Translations } from "../../lib/locale.ts";
import type { PerformanceDetails } from "../catalog/performanceDetails.ts";

type SeatAlertText = Record<"title" | "body" | "buttonLabel" | "note", string>;

const texts: Translations<SeatAlertText> = {
  kk: {
    title: "Бос орындар шықты",
    body: "Орындар брондалмаған, сондықтан тез сатылып кетуі мүмкін.",
    buttonLabel: "Орын таңдау",
    note: "Бұл хабарлама бір рет жіберіледі. Үлгермесеңіз, оны Sahna қосымшасында қайта қосыңыз.",
  },
  ru: {
    title: "Появились места",
    body: "Места не забронированы, поэтому их могут быстро разобрать.",
    buttonLabel: "Выбрать места",
    note: "Мы сообщаем об этом один раз. Если не успеете, включите уведомление снова в приложении Sahna.",
  },
  en: {
    title: "Seats are available",
    body: "The seats aren't reserved, so they may go quickly.",
    buttonLabel: "Choose seats",
    note: "This alert is sent once. If you miss the seats, turn it on again in the Sahna app.",
  },
};

export function describeSeatAlert(
  { performance, show, city }: PerformanceDetails,
  locale: Locale,
): SeatAlertText {
  const text = texts[locale];
  const time = formatVenueTime(performance.startsAt, city.timeZone, locale);
  return {
    ...text,
    title: `${text.title}: ${translateText(show.title, locale)}`,
    body: `${translateText(city.name, locale)}, ${time}. ${text.body}`,
  };
}
