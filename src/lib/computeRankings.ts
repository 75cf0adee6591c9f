import type { VoteTotal } from "./api/generated/types.gen";

export type Ranked<Item> = { item: Item; score: number };

type RankingRule = { groupBy: "showId" | "cityId"; sumOf: "score" | "wishCount" };

/** Sorts `items` by their summed totals, then by the more recent vote, then by id. */
export function rankItems<Item extends { id: string }>(
  items: Item[],
  totals: VoteTotal[],
  { groupBy, sumOf }: RankingRule,
): Ranked<Item>[] {
  const entryById = new Map(items.map((item) => [item.id, { item, score: 0, lastVotedAtMs: 0 }]));
  for (const total of totals) {
    const entry = entryById.get(total[groupBy]);
    if (!entry) continue;
    entry.score += total[sumOf];
    entry.lastVotedAtMs = Math.max(entry.lastVotedAtMs, Date.parse(total.lastVotedAt));
  }
  return [...entryById.values()]
    .sort(
      (left, right) =>
        right.score - left.score ||
        right.lastVotedAtMs - left.lastVotedAtMs ||
        (left.item.id < right.item.id ? -1 : 1),
    )
    .map(({ item, score }) => ({ item, score }));
}

/** The shows that have votes, best first. With `cityId`, only that city's votes count. */
export function rankShows<Show extends { id: string }>(
  shows: Show[],
  totals: VoteTotal[],
  cityId?: string,
): Ranked<Show>[] {
  const countedTotals = cityId ? totals.filter((total) => total.cityId === cityId) : totals;
  return rankItems(shows, countedTotals, { groupBy: "showId", sumOf: "score" }).filter(hasVotes);
}

/** The cities in which votes were cast, best first. */
export function rankCities<City extends { id: string }>(
  cities: City[],
  totals: VoteTotal[],
): Ranked<City>[] {
  return rankItems(cities, totals, { groupBy: "cityId", sumOf: "score" }).filter(hasVotes);
}

function hasVotes({ score }: { score: number }): boolean {
  return score > 0;
}
