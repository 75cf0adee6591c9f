import type { AwardSeason } from "@/lib/api/generated/types.gen";

const DAY_MS = 24 * 60 * 60 * 1000;

export type SeasonStatus =
  | { kind: "daysLeft"; dayCount: number }
  | { kind: "lastDay" | "awaitingResults" | "closed"; dayCount?: undefined };

export function getSeasonStatus(season: AwardSeason, nowMs: number): SeasonStatus {
  if (season.state === "closed") return { kind: "closed" };
  const remainingMs = Date.parse(season.endsAt) - nowMs;
  if (remainingMs <= 0) return { kind: "awaitingResults" };
  const dayCount = Math.floor(remainingMs / DAY_MS);
  return dayCount > 0 ? { kind: "daysLeft", dayCount } : { kind: "lastDay" };
}
