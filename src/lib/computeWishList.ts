import type { Performance, Show, VoteTotal } from "./api/generated/types.gen";
import { rankItems, type Ranked } from "./computeRankings";
import { isUpcoming } from "./performances";

type Catalog = { shows: Show[]; performances: Performance[]; totals: VoteTotal[] };

/** The shows with no upcoming performance in the city, scored by the wishes made there. */
export function computeWishList(
  { shows, performances, totals }: Catalog,
  cityId: string,
  nowMs: number,
): Ranked<Show>[] {
  const scheduledShowIds = new Set(
    performances
      .filter((performance) => performance.cityId === cityId && isUpcoming(performance, nowMs))
      .map(({ showId }) => showId),
  );
  return rankItems(
    shows.filter(({ id }) => !scheduledShowIds.has(id)),
    totals.filter((total) => total.cityId === cityId),
    { groupBy: "showId", sumOf: "wishCount" },
  );
}
