import type { EmailBlock } from "../../../emails/emailBlocks.ts";
import { formatKzt, formatVenueTime } from "../../../lib/format.ts";
import { type Locale, translateText, type Translations } from "../../../lib/locale.ts";
import type { OrderDetails } from "../readOrders.ts";

const labels: Translations<
  Record<"show" | "time" | "venue" | "address" | "order" | "total", string>
> = {
  kk: {
    show: "Қойылым",
    time: "Жергілікті уақыт",
    venue: "Өтетін орны",
    address: "Мекенжай",
    order: "Тапсырыс",
    total: "Сомасы",
  },
  ru: {
    show: "Спектакль",
    time: "Местное время",
    venue: "Площадка",
    address: "Адрес",
    order: "Заказ",
    total: "Сумма",
  },
  en: {
    show: "Show",
    time: "Local time",
    venue: "Venue",
    address: "Address",
    order: "Order",
    total: "Total",
  },
};

export function createOrderSummaryBlock(
  { order, performance, show, city, hall }: OrderDetails,
  locale: Locale,
): EmailBlock {
  const label = labels[locale];
  const joinTexts = (...texts: Translations[]): string =>
    texts
      .map((text) => translateText(text, locale))
      .filter(Boolean)
      .join(", ");
  return {
    type: "details",
    rows: [
      { label: label.show, value: `${translateText(show.title, locale)} (${show.ageRating})` },
      { label: label.time, value: formatVenueTime(performance.startsAt, city.timeZone, locale) },
      { label: label.venue, value: joinTexts(performance.venueName, hall.name) },
      { label: label.address, value: joinTexts(city.name, performance.venueAddress) },
      { label: label.order, value: order.number },
      ...(order.kind === "purchase"
        ? [{ label: label.total, value: formatKzt(order.totalKzt) }]
        : []),
    ],
  };
}
