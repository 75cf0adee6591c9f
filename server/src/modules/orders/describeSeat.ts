import type { ReceiptLine } from "../../adapters/paymentGateway.ts";
import type { PricedSeat } from "../../db/schema/seats.ts";
import { type Locale, translateText, type Translations } from "../../lib/locale.ts";
import { translateSection } from "../catalog/halls.ts";
import type { PerformanceDetails } from "../catalog/performanceDetails.ts";

const RECEIPT_LOCALE: Locale = "ru";

const seatFormats: Translations<(section: string, row: string, label: string) => string> = {
  kk: (section, row, label) => `${section}, ${row}-қатар, ${label}-орын`,
  ru: (section, row, label) => `${section}, ряд ${row}, место ${label}`,
  en: (section, row, label) => `${section}, row ${row}, seat ${label}`,
};

/** `Stalls, row 6, seat 12`. */
export function describeSeat(
  seat: PricedSeat,
  { hall }: PerformanceDetails,
  locale: Locale,
): string {
  return seatFormats[locale](
    translateSection(hall.sectionNames, seat.section, locale),
    seat.row,
    seat.label,
  );
}

/** One language for every viewer, so that a refund's lines repeat those of its payment. */
export function createReceiptLines(
  seats: PricedSeat[],
  details: PerformanceDetails,
): ReceiptLine[] {
  const title = translateText(details.show.title, RECEIPT_LOCALE);
  return seats.map((seat) => ({
    name: `Билет: ${title}, ${describeSeat(seat, details, RECEIPT_LOCALE)}`,
    priceKzt: seat.priceKzt,
  }));
}
