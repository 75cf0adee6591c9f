import { subHours } from "date-fns";
import { expect, it } from "vitest";
import { createCity, createPerformance, createShow } from "../../../../test/factories.ts";
import { createAdminClient } from "../../../../test/publishing.ts";

it.each([
  [-1, { upcoming: 1, past: 0 }],
  [2, { upcoming: 1, past: 0 }],
  [3, { upcoming: 0, past: 1 }],
  [13, { upcoming: 0, past: 1 }],
])("lists a 140-minute performance %i hours after its start as %o", async (hourCount, expected) => {
  const { app, admin } = await createAdminClient();
  await createPerformance(app, { startsAt: subHours(app.clock.now(), hourCount) });
  const getTotal = async (period: string) =>
    (await admin.get("/staff/performances").query({ period })).body.total;

  expect({ upcoming: await getTotal("upcoming"), past: await getTotal("past") }).toEqual(expected);
});

it.each(["АҒАЛ", "ымкен", 'тр "Жас', "50%"])("finds a performance by the text %s", async (q) => {
  const { app, admin } = await createAdminClient();
  await createPerformance(app);
  const { id } = await createPerformance(app, {
    showId: (await createShow(app, { title: { kk: "Шағала", ru: "", en: "" } })).id,
    cityId: (await createCity(app, { name: { kk: "", ru: "Шымкент", en: "" } })).id,
    venueName: { kk: "", ru: 'Театр "Жастар"', en: "Stage 50%" },
  });

  const response = await admin.get("/staff/performances").query({ q });

  expect(response.body).toMatchObject({ items: [{ id }], total: 1 });
});

it.each([1, 2, 3])("reports the same total on page %i", async (page) => {
  const { app, admin } = await createAdminClient();
  for (let index = 0; index < 3; index++) await createPerformance(app);

  const response = await admin.get("/staff/performances").query({ q: "stage", page, perPage: 2 });

  expect(response.body.total).toBe(3);
});
