import { addDays } from "date-fns";
import { awardSeasons } from "../src/db/schema/awards.ts";
import { createId } from "../src/lib/ids.ts";
import type { AwardSeason } from "../src/modules/awards/schemas.ts";
import type { TestApp } from "./createTestApp.ts";

/** Started now and ending in a day. Its state is `finalists` when it is given some. */
export async function createSeason(
  app: TestApp,
  overrides: Partial<typeof awardSeasons.$inferInsert> = {},
) {
  const season = {
    id: createId(),
    title: { kk: "2027 маусымы", ru: "Сезон 2027", en: "Season 2027" },
    startsAt: app.clock.now(),
    endsAt: addDays(app.clock.now(), 1),
    state: overrides.finalistShowIds ? ("finalists" as const) : ("open" as const),
    finalistShowIds: [],
    ...overrides,
  };
  await app.db.insert(awardSeasons).values(season);
  return season;
}

export async function getCurrentSeason(app: TestApp): Promise<AwardSeason | null> {
  return (await app.request().get("/award").expect(200)).body.season;
}
