import { addDays, subDays } from "date-fns";
import { expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createSeason, getCurrentSeason } from "../../../test/seasons.ts";

it("returns no season before the first one starts", async () => {
  const app = await createTestApp();
  await createSeason(app, { startsAt: new Date(app.clock.now().getTime() + 1) });

  expect(await getCurrentSeason(app)).toBeNull();
});

it("returns the latest season that has started, in the requested language", async () => {
  const app = await createTestApp();
  const now = app.clock.now();
  await createSeason(app, { startsAt: subDays(now, 30) });
  const season = await createSeason(app);
  await createSeason(app, { startsAt: addDays(now, 30), endsAt: addDays(now, 60) });

  expect(await getCurrentSeason(app)).toMatchObject({ id: season.id, title: "Season 2027" });
});
