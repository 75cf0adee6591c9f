import {
  createCities,
  createCountries,
  createHall,
  createPerformances,
  createShows,
} from "./fixtures/catalog";
import { createProfile } from "./fixtures/profile";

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
  };
}

export type ApiState = ReturnType<typeof createApiState>;
