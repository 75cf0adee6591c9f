import { addDays, format, nextSaturday, nextSunday, subDays } from "date-fns";
import { fromZonedTime, toZonedTime } from "date-fns-tz";
import { type PerformanceRow, performances } from "../../src/db/schema/catalog.ts";
import { createPerformanceSeats } from "../../src/modules/seats/seatRows.ts";
import { cityData } from "./data/cities.ts";
import { hallData } from "./data/halls.ts";
import { type PerformanceData, performanceData } from "./data/performances.ts";
import { venueData } from "./data/venues.ts";
import type { SeedContext } from "./seedContext.ts";

export type SeededPerformance = PerformanceRow & Pick<PerformanceData, "soldShare">;

const SALES_OPENED_DAYS_AGO = 45;
const PRICE_STEP_KZT = 500;

export async function seedPerformances({ db, now }: SeedContext): Promise<SeededPerformance[]> {
  const rows = performanceData.map((data) => buildPerformance(data, now));
  await db.insert(performances).values(rows);
  await Promise.all(rows.map((performance) => createPerformanceSeats(db, performance)));
  return rows;
}

function buildPerformance(data: PerformanceData, now: Date): SeededPerformance {
  const { id, showId, cityId, hallId, day, time, soldShare, postponedByDays } = data;
  const { timeZone } = cityData[cityId];
  const startsAt = getVenueInstant(now, timeZone, day, time);
  return {
    id,
    showId,
    cityId,
    hallId,
    soldShare,
    ...venueData[cityId],
    startsAt,
    previousStartsAt: postponedByDays
      ? getVenueInstant(startsAt, timeZone, -postponedByDays, time)
      : null,
    salesOpenAt: getVenueInstant(
      now,
      timeZone,
      data.salesOpenInDays ?? -SALES_OPENED_DAYS_AGO,
      "10:00",
    ),
    status: getStatus(data),
    priceByZone: getPriceByZone(data),
    refundAllRequestedAt: null,
    createdAt: subDays(now, SALES_OPENED_DAYS_AGO + 5),
  };
}

/** Returns the instant of the wall-clock `time` on `day`, counted from the venue's date at `from`. */
function getVenueInstant(
  from: Date,
  timeZone: string,
  day: PerformanceData["day"],
  time: string,
): Date {
  const date = resolveDay(toZonedTime(from, timeZone), day);
  return fromZonedTime(`${format(date, "yyyy-MM-dd")}T${time}:00`, timeZone);
}

function resolveDay(today: Date, day: PerformanceData["day"]): Date {
  if (day === "saturday") return nextSaturday(today);
  if (day === "sunday") return nextSunday(today);
  return addDays(today, day);
}

function getStatus({ isCancelled, postponedByDays }: PerformanceData): PerformanceRow["status"] {
  if (isCancelled) return "cancelled";
  return postponedByDays ? "rescheduled" : "scheduled";
}

function getPriceByZone(data: PerformanceData): Record<string, number> {
  const factor = getPriceFactor(data);
  return Object.fromEntries(
    Object.entries(hallData[data.hallId].priceByZone).map(([zone, priceKzt]) => [
      zone,
      Math.round((priceKzt * factor) / PRICE_STEP_KZT) * PRICE_STEP_KZT,
    ]),
  );
}

/** The children's show and stops outside the two largest cities cost less. */
function getPriceFactor({ showId, cityId }: PerformanceData): number {
  if (showId === "aldar-kose") return 0.5;
  return cityId === "almaty" || cityId === "astana" ? 1 : 0.8;
}
