import { addDays } from "date-fns";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import {
  createPerformance,
  createShow,
  createViewer,
  type TestViewer,
} from "../../../test/factories.ts";
import { createHold, getSeatStates } from "../../../test/purchases.ts";
import { performanceSeats } from "../../db/schema/seats.ts";
import { HOUR_MS, MINUTE_MS } from "../../lib/clock.ts";

function postHold(
  app: TestApp,
  viewer: TestViewer,
  performance: { id: string },
  seatIds: string[],
) {
  return app.request(viewer).post("/holds").send({ performanceId: performance.id, seatIds });
}

describe("POST /holds", () => {
  it("returns the seats, their total and an expiry 600 s later", async () => {
    const app = await createTestApp();
    const { hold } = await createHold(app, { seatIds: ["s1", "s2"] });
    expect(hold).toEqual({
      id: expect.any(String),
      seatIds: ["s1", "s2"],
      totalKzt: 10_000,
      expiresAt: "2027-03-01T10:10:00.000Z",
    });
  });

  it("gives one 201 and 49 409s when 50 viewers hold the same two seats at once", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    const viewers = await Promise.all(Array.from({ length: 50 }, () => createViewer(app)));

    const responses = await Promise.all(
      viewers.map((viewer, index) =>
        postHold(app, viewer, performance, index % 2 ? ["s1", "s2"] : ["s2", "s1"]),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
    const holdId = responses.find(({ status }) => status === 201)?.body.id;
    const heldSeats = await app.db
      .select()
      .from(performanceSeats)
      .where(eq(performanceSeats.state, "held"));
    expect(heldSeats.map((seat) => seat.holdId)).toEqual([holdId, holdId]);
  });

  it("names the taken seats in the 409", async () => {
    const app = await createTestApp();
    const { performance } = await createHold(app, { seatIds: ["s2"] });
    const response = await postHold(app, await createViewer(app), performance, ["s1", "s2"]);
    expect(response.status).toBe(409);
    expect(response.body).toEqual({
      code: "seat_unavailable",
      message: "Seat no longer available",
      seatIds: ["s2"],
    });
  });

  it("holds none of the seats when one is taken", async () => {
    const app = await createTestApp();
    const { performance } = await createHold(app, { seatIds: ["s2"] });
    await postHold(app, await createViewer(app), performance, ["s1", "s2"]);
    expect(await getSeatStates(app, performance)).toEqual({ s2: "held" });
  });

  it.each([
    ["no seats", []],
    ["seven seats", ["s1", "s2", "s3", "s4", "s5", "s6", "s7"]],
    ["a repeated seat", ["s1", "s1"]],
    ["a seat outside the hall", ["s1", "s999"]],
  ])("returns 400 naming seatIds for %s", async (_name, seatIds) => {
    const app = await createTestApp();
    const response = await postHold(
      app,
      await createViewer(app),
      await createPerformance(app),
      seatIds,
    );
    expect(response.status).toBe(400);
    expect(response.body.fields).toHaveProperty("seatIds");
  });

  it("keeps the seats held at 599.999 s", async () => {
    const app = await createTestApp();
    const { performance } = await createHold(app);
    app.clock.advance(10 * MINUTE_MS - 1);
    expect((await postHold(app, await createViewer(app), performance, ["s1"])).status).toBe(409);
  });

  it("lets another viewer hold the seats at 600 s, without a job", async () => {
    const app = await createTestApp();
    const { performance } = await createHold(app);
    app.clock.advance(10 * MINUTE_MS);
    expect(await getSeatStates(app, performance)).toEqual({});
    expect((await postHold(app, await createViewer(app), performance, ["s1"])).status).toBe(201);
  });

  it("returns the same hold, not extended, for a repeated request", async () => {
    const app = await createTestApp();
    const { viewer, performance, hold } = await createHold(app, { seatIds: ["s1", "s2"] });
    app.clock.advance(MINUTE_MS);
    expect((await postHold(app, viewer, performance, ["s2", "s1"])).body).toEqual(hold);
  });

  it("replaces the viewer's hold on the performance", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createHold(app, { seatIds: ["s1", "s2"] });
    await postHold(app, viewer, performance, ["s2", "s3"]).expect(201);
    expect(await getSeatStates(app, performance)).toEqual({ s2: "held", s3: "held" });
  });

  it("keeps the old hold when its replacement fails", async () => {
    const app = await createTestApp();
    const { viewer, performance, hold } = await createHold(app, { seatIds: ["s1", "s2"] });
    await createHold(app, { performance, seatIds: ["s3"] });
    await postHold(app, viewer, performance, ["s2", "s3"]).expect(409);
    expect(
      (await app.request(viewer).post("/orders").send({ holdId: hold.id })).body.seatIds,
    ).toEqual(["s1", "s2"]);
  });

  it("leaves one hold when a viewer sends different requests at once", async () => {
    const app = await createTestApp();
    const [viewer, performance] = [await createViewer(app), await createPerformance(app)];
    await Promise.all(
      ["s1", "s2", "s3", "s4", "s5"].map((seatId) => postHold(app, viewer, performance, [seatId])),
    );
    expect(Object.keys(await getSeatStates(app, performance))).toHaveLength(1);
  });

  it("refuses a 21st hold until the first is an hour old", async () => {
    const app = await createTestApp();
    const [viewer, performance] = [await createViewer(app), await createPerformance(app)];
    for (let number = 1; number <= 20; number++)
      await postHold(app, viewer, performance, [`s${number}`]).expect(201);

    const response = await postHold(app, viewer, performance, ["s1"]);
    expect([response.status, response.headers["retry-after"]]).toEqual([429, "3600"]);
    app.clock.advance(HOUR_MS);
    expect((await postHold(app, viewer, performance, ["s1"])).status).toBe(201);
  });

  it.each([
    ["before sales open", (now: Date) => ({ salesOpenAt: addDays(now, 1) }), "sales_not_open"],
    ["at the start", (now: Date) => ({ startsAt: now }), "sales_closed"],
    ["after cancellation", () => ({ status: "cancelled" as const }), "sales_closed"],
  ])("returns 409 %s", async (_name, getOverrides, expectedCode) => {
    const app = await createTestApp();
    const performance = await createPerformance(app, getOverrides(app.clock.now()));
    const response = await postHold(app, await createViewer(app), performance, ["s1"]);
    expect([response.status, response.body.code]).toEqual([409, expectedCode]);
  });

  it("returns 404 for an unpublished show", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app, {
      showId: (await createShow(app, { published: false })).id,
    });
    expect((await postHold(app, await createViewer(app), performance, ["s1"])).status).toBe(404);
  });
});

describe("DELETE /holds/:id", () => {
  it("frees the seats", async () => {
    const app = await createTestApp();
    const { viewer, performance, hold } = await createHold(app);
    await app.request(viewer).delete(`/holds/${hold.id}`).expect(204);
    expect(await getSeatStates(app, performance)).toEqual({});
  });

  it("does not free a seat that another viewer held after the expiry", async () => {
    const app = await createTestApp();
    const { viewer, performance, hold } = await createHold(app);
    app.clock.advance(10 * MINUTE_MS);
    await createHold(app, { performance });
    await app.request(viewer).delete(`/holds/${hold.id}`).expect(204);
    expect(await getSeatStates(app, performance)).toEqual({ s1: "held" });
  });

  it("returns 404 for another viewer's hold", async () => {
    const app = await createTestApp();
    const { hold } = await createHold(app);
    expect((await app.request(await createViewer(app)).delete(`/holds/${hold.id}`)).status).toBe(
      404,
    );
  });
});
