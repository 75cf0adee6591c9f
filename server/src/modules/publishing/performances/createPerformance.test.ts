import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { createCity, createHall, createStaff, createViewer } from "../../../../test/factories.ts";
import { createAdminClient, createPerformanceInput } from "../../../../test/publishing.ts";
import { createHold, createPaidOrder } from "../../../../test/purchases.ts";
import { hallSeats } from "../../../db/schema/catalog.ts";

it.each([
  ["Asia/Almaty", "2027-03-20T19:00:00+05:00"],
  ["Asia/Bishkek", "2027-03-20T19:00:00+06:00"],
  ["Europe/Moscow", "2027-03-20T19:00:00+03:00"],
])("reads the typed time in the zone %s", async (timeZone, expectedStartsAt) => {
  const { app, admin } = await createAdminClient();
  const city = await createCity(app, { timeZone });

  await admin
    .post("/staff/performances")
    .send(await createPerformanceInput(app, { cityId: city.id }))
    .expect(201);

  expect((await app.request().get("/performances")).body.items).toMatchObject([
    { startsAt: expectedStartsAt },
  ]);
});

it("puts the seats on sale at once without a sales opening time", async () => {
  const { app, admin } = await createAdminClient();
  const { body: performance } = await admin
    .post("/staff/performances")
    .send(await createPerformanceInput(app));

  const { hold } = await createHold(app, { performance, seatIds: ["s1", "s20"] });

  expect(hold.totalKzt).toBe(10_000);
});

it("refuses holds before the sales opening time", async () => {
  const { app, admin } = await createAdminClient();
  const input = await createPerformanceInput(app, { localSalesOpenAt: "2027-03-01T15:01" });
  const { body: performance } = await admin.post("/staff/performances").send(input);

  await app
    .request(await createViewer(app))
    .post("/holds")
    .send({ performanceId: performance.id, seatIds: ["s1"] })
    .expect(409);
});

it("names the zones that have no price", async () => {
  const { app, admin } = await createAdminClient();
  const hall = await createHall(app);
  await app.db.update(hallSeats).set({ zone: "Ложа" }).where(eq(hallSeats.seatId, "s1"));

  const response = await admin
    .post("/staff/performances")
    .send(await createPerformanceInput(app, { hallId: hall.id }));

  expect(response.body.fields).toEqual({ priceByZone: "Enter a price in whole tenge for: Ложа." });
});

it("drops the price of a zone that the hall lacks", async () => {
  const { app, admin } = await createAdminClient();

  const response = await admin
    .post("/staff/performances")
    .send(await createPerformanceInput(app, { priceByZone: { A: 5000, B: 100 } }));

  expect(response.body.priceByZone).toEqual({ A: 5000 });
});

it.each([
  { priceByZone: { A: 0 } },
  { priceByZone: { A: 99.5 } },
  { priceByZone: { A: null } },
  { localStartsAt: "2027-03-01T15:00" },
  { localStartsAt: "2027-02-30T19:00" },
  { localStartsAt: "2027-03-20T19:00Z" },
  { localSalesOpenAt: "2027-03-20T19:00" },
  { showId: "missing" },
  { cityId: "missing" },
  { hallId: "missing" },
])("rejects %o", async (overrides) => {
  const { app, admin } = await createAdminClient();

  const response = await admin
    .post("/staff/performances")
    .send(await createPerformanceInput(app, overrides))
    .expect(400);

  expect(Object.keys(response.body.fields)).toEqual(Object.keys(overrides));
});

it("creates one performance when the same request arrives twice in parallel", async () => {
  const { app, admin } = await createAdminClient();
  const input = await createPerformanceInput(app);

  const responses = await Promise.all(
    [1, 2].map(() => admin.post("/staff/performances").send(input)),
  );

  expect(responses.map((response) => response.status).toSorted()).toEqual([201, 400]);
});

it("duplicates a performance to another date with every seat free", async () => {
  const { app, admin } = await createAdminClient();
  const { performance } = await createPaidOrder(app);
  const { showId, cityId, hallId, venueName, priceByZone } = performance;

  const response = await admin
    .post(`/staff/performances/${performance.id}/duplicate`)
    .send({ localStartsAt: "2027-03-21T18:00" })
    .expect(201);

  expect(response.body).toMatchObject({
    showId,
    cityId,
    hallId,
    venueName,
    priceByZone,
    startsAt: "2027-03-21T18:00:00+05:00",
    seatCount: 20,
    soldSeatCount: 0,
  });
});

it.each(["box_office", "support"])(
  "lists performances with their sales for the role %s",
  async (role) => {
    const { app } = await createAdminClient();
    await createPaidOrder(app, { seatIds: ["s1", "s2"] });

    const response = await app
      .request(await createStaff(app, role))
      .get("/staff/performances")
      .expect(200);

    expect(response.body).toMatchObject({
      total: 1,
      items: [{ showTitle: "Kyz Zhibek", soldSeatCount: 2, hasSales: true }],
    });
  },
);
