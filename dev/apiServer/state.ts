import type { Award, PointsEntry, ViewerAward, Vote } from "@/lib/api/generated/types.gen";
import {
  createCities,
  createCountries,
  createHall,
  createPerformances,
  createShows,
} from "./fixtures/catalog";
import { createProfile } from "./fixtures/profile";
import { createBadges } from "./fixtures/rewards";
import { createSeason, createVoteTotals } from "./fixtures/votes";

export function createApiState() {
  return {
    /** Added to the Date header, from which the app takes the server's time. */
    clockOffsetMs: 0,
    profile: createProfile(),
    countries: createCountries(),
    cities: createCities(),
    shows: createShows(),
    performances: createPerformances(),
    halls: [createHall()],
    votes: [] as Vote[],
    voteTotals: createVoteTotals(),
    award: { season: createSeason() } as Award,
    viewerAwards: [] as ViewerAward[],
    badges: createBadges(),
    pointsEntries: [] as PointsEntry[],
  };
}

export type ApiState = ReturnType<typeof createApiState>;
