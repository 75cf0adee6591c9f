import { expect, it } from "vitest";
import { createCity, createPerformance } from "../../../../test/factories.ts";
import { createAdminClient } from "../../../../test/publishing.ts";
import { createPaidOrder } from "../../../../test/purchases.ts";

const bishkek = {
  name: { kk: "", ru: "Бишкек", en: "Bishkek" },
  countryCode: "KG",
  timeZone: "Asia/Bishkek",
};

it("shows a new city to viewers", async () => {
  const { app, admin } = await createAdminClient();

  await admin.post("/staff/cities").send(bishkek).expect(201);

  expect((await app.request().get("/cities")).body.items).toMatchObject([{ name: "Bishkek" }]);
});

it.each([
  ["timeZone", { timeZone: "Asia/Astana" }],
  ["name", { name: { kk: " ", ru: "", en: "" } }],
])("rejects an invalid %s", async (field, changes) => {
  const { admin } = await createAdminClient();

  const response = await admin
    .post("/staff/cities")
    .send({ ...bishkek, ...changes })
    .expect(400);

  expect(Object.keys(response.body.fields)).toEqual([field]);
});

it("sorts cities by their name in the caller's language", async () => {
  const { app, admin } = await createAdminClient();
  await createCity(app, { name: { kk: "Ақтау", ru: "Актау", en: "Zhanaozen" } });
  await createCity(app, { name: { kk: "Шымкент", ru: "Шымкент", en: "Shymkent" } });

  const response = await admin.get("/staff/cities").query({ sort: "name", order: "asc" });

  expect(response.body.items.map((city) => city.name.en)).toEqual(["Shymkent", "Zhanaozen"]);
});

it("does not match the language keys of a stored name in a search", async () => {
  const { app, admin } = await createAdminClient();
  await createCity(app);

  expect((await admin.get("/staff/cities").query({ q: "ru" })).body.total).toBe(0);
});

it("counts only a city's own upcoming performances", async () => {
  const { app, admin } = await createAdminClient();
  const { cityId } = await createPerformance(app);
  await createPerformance(app, { cityId, status: "cancelled" });
  await createPerformance(app);

  expect((await admin.get(`/staff/cities/${cityId}`)).body.upcomingPerformanceCount).toBe(1);
});

it("keeps the wall time of unsold performances when the time zone changes", async () => {
  const { app, admin } = await createAdminClient();
  const performance = await createPerformance(app, {
    startsAt: new Date("2027-03-20T19:00:00+05:00"),
  });

  await admin.put(`/staff/cities/${performance.cityId}`).send(bishkek).expect(200);

  expect((await admin.get(`/staff/performances/${performance.id}`)).body.startsAt).toBe(
    "2027-03-20T19:00:00+06:00",
  );
});

it("refuses a time zone change after a sale", async () => {
  const { app, admin } = await createAdminClient();
  const { performance } = await createPaidOrder(app);

  const response = await admin.put(`/staff/cities/${performance.cityId}`).send(bishkek).expect(409);

  expect(response.body.code).toBe("time_zone_locked");
});

it("allows renaming after a sale", async () => {
  const { app, admin } = await createAdminClient();
  const { performance } = await createPaidOrder(app);

  const response = await admin
    .put(`/staff/cities/${performance.cityId}`)
    .send({ ...bishkek, timeZone: "Asia/Almaty" });

  expect(response.body.name).toEqual(bishkek.name);
});

it("deletes an unused city", async () => {
  const { app, admin } = await createAdminClient();
  const city = await createCity(app);

  await admin.delete(`/staff/cities/${city.id}`).expect(204);

  await admin.get(`/staff/cities/${city.id}`).expect(404);
});

it("refuses to delete a city with a performance", async () => {
  const { app, admin } = await createAdminClient();
  const { cityId } = await createPerformance(app);

  expect((await admin.delete(`/staff/cities/${cityId}`).expect(409)).body.code).toBe("city_in_use");
});
