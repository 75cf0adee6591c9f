import { createTestApp, type TestApp } from "./createTestApp.ts";
import { createCity, createHall, createShow, createStaff } from "./factories.ts";

/** Starts an app and returns it with a client that is signed in as an admin. */
export async function createAdminClient() {
  const app = await createTestApp();
  return { app, admin: app.request(await createStaff(app)) };
}

/** A valid body for `POST /staff/performances`. Creates the show, city and hall that it is not given. */
export async function createPerformanceInput(
  app: TestApp,
  overrides: Record<string, unknown> = {},
) {
  return {
    showId: overrides.showId ?? (await createShow(app)).id,
    cityId: overrides.cityId ?? (await createCity(app)).id,
    hallId: overrides.hallId ?? (await createHall(app)).id,
    venueName: { kk: "", ru: "", en: "Festival Stage" },
    venueAddress: { kk: "", ru: "", en: "" },
    localStartsAt: "2027-03-20T19:00",
    priceByZone: { A: 5000 },
    ...overrides,
  };
}
