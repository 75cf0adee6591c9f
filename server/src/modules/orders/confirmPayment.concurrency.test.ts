import { describe, expect, it } from "vitest";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createPerformance } from "../../../test/factories.ts";
import { runOnInstances } from "../../../test/instances.ts";
import { createPendingOrder, getOrder, getTickets } from "../../../test/purchases.ts";
import { castVote, getPoints, getVoteTotals } from "../../../test/votes.ts";
import type { AppContext } from "../../context.ts";
import { refunds, tickets } from "../../db/schema/orders.ts";
import { performanceSeats } from "../../db/schema/seats.ts";
import { MINUTE_MS } from "../../lib/clock.ts";
import { confirmPayment } from "./confirmPayment.ts";

type PendingPurchase = Awaited<ReturnType<typeof createPendingOrder>>;

/** Pending orders of different viewers for one performance, `intervalMs` apart. */
async function createPurchases(app: TestApp, seatIdsByOrder: string[][], intervalMs = 0) {
  const performance = await createPerformance(app);
  const purchases: PendingPurchase[] = [];
  for (const seatIds of seatIdsByOrder) {
    purchases.push(await createPendingOrder(app, { performance, seatIds }));
    app.clock.advance(intervalMs);
  }
  return purchases as [PendingPurchase, PendingPurchase];
}

function confirmPurchase(context: AppContext, { order, viewer, performance }: PendingPurchase) {
  return confirmPayment(context, {
    orderId: order.id,
    userId: viewer.userId,
    performanceId: performance.id,
  });
}

function confirmBatch(app: TestApp, purchases: PendingPurchase[]) {
  return Promise.all(purchases.map((purchase) => confirmPurchase(app.context, purchase)));
}

describe("payments in one batch", () => {
  it("gives each viewer the tickets of their own order", async () => {
    const app = await createTestApp();
    const purchases = await createPurchases(app, [["s3", "s1"], ["s2"]]);
    await confirmBatch(app, purchases);
    expect(await Promise.all(purchases.map(({ viewer }) => getTickets(app, viewer)))).toMatchObject(
      [[{ seatId: "s3" }, { seatId: "s1" }], [{ seatId: "s2" }]],
    );
  });

  it("marks each seat with its own order", async () => {
    const app = await createTestApp();
    const [first, second] = await createPurchases(app, [["s3", "s1"], ["s2"]]);

    await confirmBatch(app, [first, second]);

    const seats = await app.db.select().from(performanceSeats).orderBy(performanceSeats.seatId);
    expect(seats.flatMap((seat) => seat.orderId ?? [])).toEqual(
      [first, second, first].map(({ order }) => order.id),
    );
  });

  it("gives each viewer the points of their own seats", async () => {
    const app = await createTestApp();
    const purchases = await createPurchases(app, [["s1", "s2"], ["s3"]]);
    await confirmBatch(app, purchases);
    expect(await Promise.all(purchases.map(({ viewer }) => getPoints(app, viewer)))).toEqual([
      45, 25,
    ]);
  });

  it("adds a new vote and an upgraded vote to the totals", async () => {
    const app = await createTestApp();
    const purchases = await createPurchases(app, [["s1"], ["s2"]]);
    await castVote(app, purchases[0].performance, purchases[0].viewer);
    await confirmBatch(app, purchases);
    expect(await getVoteTotals(app)).toMatchObject([{ score: 4 }]);
  });

  it("returns the second of two late payments for one seat", async () => {
    const app = await createTestApp();
    const purchases = await createPurchases(app, [["s1"], ["s1"]], 11 * MINUTE_MS);

    await confirmBatch(app, purchases);

    expect(
      await Promise.all(purchases.map(({ viewer, order }) => getOrder(app, viewer, order.id))),
    ).toMatchObject([
      { status: "paid" },
      { failureReason: "seats_unavailable", refundStatus: "pending" },
    ]);
  });

  it("skips a repeated payment beside a new one", async () => {
    const app = await createTestApp();
    const purchases = await createPurchases(app, [["s1"], ["s2"]]);
    await confirmPurchase(app.context, purchases[0]);
    await confirmBatch(app, purchases);
    expect([await app.db.$count(tickets), await app.db.$count(refunds)]).toEqual([2, 0]);
  });
});

describe("payments on several instances", () => {
  it("acknowledges each repetition of a payment and issues its ticket once", async () => {
    const app = await createTestApp();
    const purchase = await createPendingOrder(app);

    const results = await runOnInstances(app, (context) => confirmPurchase(context, purchase));

    expect(results.map((result) => result.status)).toEqual(Array(4).fill("fulfilled"));
    expect(await app.db.$count(tickets)).toBe(1);
  });

  it("sells a seat once to two late payments", async () => {
    const app = await createTestApp();
    const purchases = await createPurchases(app, [["s1"], ["s1"]], 11 * MINUTE_MS);
    await runOnInstances(app, (context, index) => confirmPurchase(context, purchases[index % 2]!));
    expect(await app.db.$count(tickets)).toBe(1);
  });
});
