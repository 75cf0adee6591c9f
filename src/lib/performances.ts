import type { Performance } from "./api/generated/types.gen";

export type SalesState = "onSale" | "notOpen" | "soldOut" | "cancelled";

export function isUpcoming({ status, startsAt }: Performance, now: number): boolean {
  return status !== "cancelled" && Date.parse(startsAt) > now;
}

/** Compares instants, since the strings carry different offsets. */
export function sortByStart(performances: Performance[]): Performance[] {
  return [...performances].sort(
    (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
  );
}

export function getLowestPrice(performances: Performance[]): number | null {
  const prices = performances.flatMap(({ priceByZone }) => Object.values(priceByZone));
  return prices.length > 0 ? Math.min(...prices) : null;
}

export function getSalesState(performance: Performance, now: number): SalesState {
  if (performance.status === "cancelled") return "cancelled";
  if (now < Date.parse(performance.salesOpenAt)) return "notOpen";
  return performance.isSoldOut ? "soldOut" : "onSale";
}

/** `firstCityId` leads; the other cities follow by their nearest performance. */
export function groupPerformancesByCity(
  performances: Performance[],
  firstCityId: string | null,
): { cityId: string; performances: Performance[] }[] {
  const sortedPerformances = sortByStart(performances);
  return [...new Set(sortedPerformances.map(({ cityId }) => cityId))]
    .sort((left, right) => Number(right === firstCityId) - Number(left === firstCityId))
    .map((cityId) => ({
      cityId,
      performances: sortedPerformances.filter((performance) => performance.cityId === cityId),
    }));
}
