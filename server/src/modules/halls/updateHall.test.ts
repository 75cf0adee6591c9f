import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createStaff, createViewer } from "../../../test/factories.ts";
import {
  createHold,
  createPaidOrder,
  createPendingOrder,
  getOrder,
  getSeatStates,
} from "../../../test/purchases.ts";
import { runTransaction } from "../../db/transaction.ts";
import { HOUR_MS, MINUTE_MS } from "../../lib/clock.ts";

/** A performance in a hall of two rows of ten seats, `s1` to `s20`. */
async function createHallInUse() {
  const app = await createTestApp();
  const performance = await createPerformance(app);
  const path = `/staff/halls/${performance.hallId}`;

  async function updateSeats(transform, priceByNewZone?) {
    const client = app.request(await createStaff(app));
    const { body: hall } = await client.get(path).expect(200);
    return client.put(path).send({ ...hall, seats: transform(hall.seats), priceByNewZone });
  }
  return { app, performance, updateSeats };
}

const removeFirstSeat = (seats) => seats.slice(1);
const changeFirstSeat =
  (changes) =>
  ([first, ...others]) => [{ ...first, ...changes }, ...others];
const addSeat = (seats) => [...seats, { ...seats[0], row: "3", y: 72 }];

describe("PUT /staff/halls/:id", () => {
  it("keeps seat ids when the same seats arrive in another order", async () => {
    const { updateSeats } = await createHallInUse();

    const response = await updateSeats((seats) => seats.toReversed());

    expect(response.body.seats[0]).toMatchObject({ seatId: "s1", row: "1", label: "1" });
  });

  it("never reuses the id of a removed seat", async () => {
    const { updateSeats } = await createHallInUse();
    await updateSeats((seats) => seats.slice(0, -1));

    const response = await updateSeats(addSeat);

    expect(response.body.seats.at(-1).seatId).toBe("s21");
  });

  it("puts an added seat on sale for an upcoming performance", async () => {
    const { app, performance, updateSeats } = await createHallInUse();

    await updateSeats(addSeat);

    await createHold(app, { performance, seatIds: ["s21"] });
    expect(await getSeatStates(app, performance)).toEqual({ s21: "held" });
  });

  it.each([
    ["removes", removeFirstSeat],
    ["relabels", changeFirstSeat({ label: "1a" })],
    ["moves", changeFirstSeat({ x: -30 })],
    ["mirrors the row of", (seats) => seats.map((seat) => ({ ...seat, x: 270 - seat.x }))],
    ["renames the section of", (seats) => seats.map((seat) => ({ ...seat, section: "Pit" }))],
  ])("rejects a plan that %s a sold seat, and names the seat", async (_name, transform) => {
    const { app, performance, updateSeats } = await createHallInUse();
    await createPaidOrder(app, { performance });

    const response = await updateSeats(transform);

    expect(response.body).toMatchObject({
      code: "hall_seats_taken",
      seats: [{ section: "Stalls", row: "1", label: "1" }],
    });
  });

  it.each([
    ["moves its whole section", (seats) => seats.map((seat) => ({ ...seat, x: seat.x - 300 }))],
    ["marks it as a wheelchair space", changeFirstSeat({ isWheelchairSpace: true })],
    ["removes the seat beside it", (seats) => seats.toSpliced(1, 1)],
  ])("keeps a seat sold through an edit that %s", async (_name, transform) => {
    const { app, performance, updateSeats } = await createHallInUse();
    await createPaidOrder(app, { performance });

    const response = await updateSeats(transform);

    expect(response.status).toBe(200);
    expect(await getSeatStates(app, performance)).toEqual({ s1: "sold" });
  });

  it.each([
    [10 * MINUTE_MS - 1, 409],
    [10 * MINUTE_MS, 200],
  ])(
    "responds to the removal of a seat held %i ms ago with %i",
    async (elapsedMs, expectedStatus) => {
      const { app, performance, updateSeats } = await createHallInUse();
      await createHold(app, { performance });
      app.clock.advance(elapsedMs);

      expect((await updateSeats(removeFirstSeat)).status).toBe(expectedStatus);
    },
  );

  it.each([
    [1, 409],
    [12, 200],
  ])(
    "responds to the removal of a sold seat %i h after the start with %i",
    async (hours, expectedStatus) => {
      const { app, performance, updateSeats } = await createHallInUse();
      await createPaidOrder(app, { performance });
      app.clock.advance(performance.startsAt - app.clock.now() + hours * HOUR_MS);

      expect((await updateSeats(removeFirstSeat)).status).toBe(expectedStatus);
    },
  );

  it("names a zone that an upcoming performance has no price for", async () => {
    const { updateSeats } = await createHallInUse();

    const response = await updateSeats(changeFirstSeat({ zone: "VIP" }));

    expect(response.body).toMatchObject({ code: "hall_zones_not_priced", zones: ["VIP"] });
  });

  it("sells a seat of a new zone at the price sent with the plan", async () => {
    const { app, performance, updateSeats } = await createHallInUse();

    await updateSeats(changeFirstSeat({ zone: "VIP" }), { VIP: 30_000 });

    const { hold } = await createHold(app, { performance, seatIds: ["s1"] });
    expect(hold.totalKzt).toBe(30_000);
  });

  it("keeps a performance's own price when priceByNewZone names its zone", async () => {
    const { app, performance, updateSeats } = await createHallInUse();

    await updateSeats(addSeat, { A: 1 });

    const response = await app.request().get(`/performances/${performance.id}`);
    expect(response.body.priceByZone).toEqual(performance.priceByZone);
  });

  it("removes the price of a zone that no seat has any more", async () => {
    const { app, performance, updateSeats } = await createHallInUse();

    await updateSeats((seats) => seats.map((seat) => ({ ...seat, zone: "VIP" })), { VIP: 30_000 });

    const response = await app.request().get(`/performances/${performance.id}`);
    expect(response.body.priceByZone).toEqual({ VIP: 30_000 });
  });

  it.each([0, -1, 99.5, 10_000_001])("returns 400 for a new zone priced at %d", async (price) => {
    const { updateSeats } = await createHallInUse();

    const response = await updateSeats(changeFirstSeat({ zone: "VIP" }), { VIP: price });

    expect(response.status).toBe(400);
  });

  it("fails a late payment for a seat that was removed after its hold", async () => {
    const { app, performance, updateSeats } = await createHallInUse();
    const { viewer, order } = await createPendingOrder(app, { performance });
    app.clock.advance(12 * MINUTE_MS);
    await updateSeats(removeFirstSeat);

    await app.provider.completePayment(order.id);

    expect(await getOrder(app, viewer, order.id)).toMatchObject({
      status: "failed",
      failureReason: "seats_unavailable",
    });
  });

  it("waits for an uncommitted sale of a seat and then rejects its removal", async () => {
    const { app, updateSeats } = await createHallInUse();

    const { update } = await runTransaction(app.db, async (tx) => {
      await tx.execute(sql`update performance_seats set state = 'sold' where seat_id = 's1'`);
      const update = updateSeats(removeFirstSeat);
      await vi.waitFor(async () => {
        const [queries] = await tx.execute(
          sql`select id from information_schema.processlist where db = database() and id <> connection_id() and info like '%performance_seats%'`,
        );
        expect(queries).toHaveLength(1);
      }, 20_000);
      return { update };
    });

    expect((await update).body.code).toBe("hall_seats_taken");
  });

  it("lets exactly one of a hold and a removal of the same seat succeed", async () => {
    const { app, performance, updateSeats } = await createHallInUse();
    const client = app.request(await createViewer(app));

    const responses = await Promise.all([
      updateSeats(removeFirstSeat),
      client.post("/holds").send({ performanceId: performance.id, seatIds: ["s1"] }),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });
});
