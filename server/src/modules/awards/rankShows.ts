import type { VoteTotal } from "../votes/schemas.ts";

export type ShowScore = { showId: string; score: number; lastVotedAtMs: number };

/** By score, then the more recent vote, then id: the order that the app computes on the device. */
export function rankShows(showIds: string[], totals: VoteTotal[]): ShowScore[] {
  const scoreByShowId = new Map(
    showIds.map((showId) => [showId, { showId, score: 0, lastVotedAtMs: 0 }]),
  );
  for (const total of totals) {
    const entry = scoreByShowId.get(total.showId);
    if (!entry) continue;
    entry.score += total.score;
    entry.lastVotedAtMs = Math.max(entry.lastVotedAtMs, Date.parse(total.lastVotedAt));
  }
  return [...scoreByShowId.values()].sort(
    (left, right) =>
      right.score - left.score ||
      right.lastVotedAtMs - left.lastVotedAtMs ||
      (left.showId < right.showId ? -1 : 1),
  );
}
