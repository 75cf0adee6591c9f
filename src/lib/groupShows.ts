import type { Performance, Show } from "./api/generated/types.gen";
import { getLowestPrice, isUpcoming, sortByStart } from "./performances";

export type ShowGroup = {
  show: Show;
  /** The earliest performance that passes the filter. */
  nearestPerformance: Performance;
  /** Counts the whole tour, whatever the filter. */
  cityCount: number;
  /** Null when every performance that passes the filter is sold out. */
  lowestPriceKzt: number | null;
};

export type PerformanceFilter = (performance: Performance, show: Show) => boolean;

/** One group per show that has an upcoming performance passing `filter`, nearest first. */
export function groupShows(
  shows: Show[],
  performances: Performance[],
  now: number,
  filter: PerformanceFilter = () => true,
): ShowGroup[] {
  const upcomingPerformances = sortByStart(
    performances.filter((performance) => isUpcoming(performance, now)),
  );

  return shows
    .flatMap((show) => {
      const tour = upcomingPerformances.filter(({ showId }) => showId === show.id);
      const matches = tour.filter((performance) => filter(performance, show));
      const [nearestPerformance] = matches;
      if (!nearestPerformance) return [];
      return {
        show,
        nearestPerformance,
        cityCount: new Set(tour.map(({ cityId }) => cityId)).size,
        lowestPriceKzt: getLowestPrice(matches.filter(({ isSoldOut }) => !isSoldOut)),
      };
    })
    .sort(
      (left, right) =>
        Date.parse(left.nearestPerformance.startsAt) -
        Date.parse(right.nearestPerformance.startsAt),
    );
}
