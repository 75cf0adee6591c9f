import { describe, expect, it } from "vitest";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import {
  createHold,
  createPaidOrder,
  createPendingOrder,
  getOrder,
  getSeatStates,
  getTickets,
} from "../../../test/purchases.ts";
import { performances } from "../../db/schema/catalog.ts";
import { orders, tickets } from "../../db/schema/orders.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { MINUTE_MS } from "../../lib/clock.ts";

function getProviderPayment(app: TestApp, orderId: string) {
  return app.provider.getPayments().find((payment) => payment.orderId === orderId);
}

describe("a successful payment", () => {
  it("issues a ticket with its own codes for each seat", async () => {
    const app = await createTestApp();
    const purchase = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
    const codes = {
      qrPayload: expect.stringMatching(/^[0-9A-F]{32}$/),
      code: expect.stringMatching(/^\w{4}-\w{4}$/),
    };
    expect(purchase.tickets).toMatchObject([
      { seatId: "s1", status: "valid", ...codes },
      { seatId: "s2", status: "valid", ...codes },
    ]);
  });

  it("keeps the seats sold after the hold's expiry", async () => {
    const app = await createTestApp();
    const { performance } = await createPaidOrder(app);
    await app.runBackgroundWork(60 * MINUTE_MS);
    expect(await getSeatStates(app, performance)).toEqual({ s1: "sold" });
  });

  it("gives one set of tickets, one e-mail and one points entry for ten callbacks racing a status query", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app, { seatIds: ["s1", "s2"] });
    await app.provider.completePayment(order.id, { callback: "lose" });

    const [, ...callbacks] = await Promise.all([
      getOrder(app, viewer, order.id),
      ...Array.from({ length: 10 }, () => app.provider.sendCallback(order.id)),
    ]);
    await app.runBackgroundWork();

    expect(callbacks.map(({ status }) => status)).toEqual(Array(10).fill(200));
    expect(await getTickets(app, viewer)).toHaveLength(2);
    expect(app.emails).toHaveLength(1);
    expect((await app.request(viewer).get("/me")).body.points).toBe(45);
  });

  it("issues tickets after an earlier decline of the same order", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    await app.provider.completePayment(order.id, { outcome: "decline" });
    await app.provider.completePayment(order.id);
    expect(await getOrder(app, viewer, order.id)).toMatchObject({
      status: "paid",
      failureReason: null,
    });
  });

  it("is not undone by a later failure", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPaidOrder(app);
    await app.provider.sendCallback(order.id, { pg_result: "0" });
    expect((await getOrder(app, viewer, order.id)).status).toBe("paid");
  });
});

describe("a declined payment", () => {
  it("fails the order and keeps the hold", async () => {
    const app = await createTestApp();
    const { viewer, performance, order } = await createPendingOrder(app);
    await app.provider.completePayment(order.id, { outcome: "decline" });
    expect(await getOrder(app, viewer, order.id)).toMatchObject({
      status: "failed",
      failureReason: "declined",
    });
    expect(await getSeatStates(app, performance)).toEqual({ s1: "held" });
  });
});

describe("a late payment", () => {
  it("gets the seats at minute 12 when they are free", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    app.clock.advance(12 * MINUTE_MS);
    await app.provider.completePayment(order.id);
    expect(await getTickets(app, viewer)).toHaveLength(1);
  });

  it("goes back at minute 12 when a seat was resold, and the other buyer keeps it", async () => {
    const app = await createTestApp();
    const { viewer, performance, order } = await createPendingOrder(app, { seatIds: ["s1", "s2"] });
    app.clock.advance(12 * MINUTE_MS);
    const otherPurchase = await createPaidOrder(app, { performance, seatIds: ["s2"] });

    await app.provider.completePayment(order.id);
    await app.runBackgroundWork();

    expect(await getOrder(app, viewer, order.id)).toMatchObject({
      status: "failed",
      failureReason: "seats_unavailable",
      refundStatus: "completed",
    });
    expect(getProviderPayment(app, order.id)).toMatchObject({
      refundedAmount: 10_000,
      refundCount: 1,
    });
    expect(await getTickets(app, otherPurchase.viewer)).toMatchObject([{ status: "valid" }]);
    expect(await getSeatStates(app, performance)).toEqual({ s2: "sold" });
  });

  it("does not take a seat that another viewer holds", async () => {
    const app = await createTestApp();
    const { performance, order } = await createPendingOrder(app);
    app.clock.advance(12 * MINUTE_MS);
    await createHold(app, { performance });
    await app.provider.completePayment(order.id);
    expect(await getSeatStates(app, performance)).toEqual({ s1: "held" });
  });

  it("goes back at minute 31, and the viewer is told why", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    await app.provider.completePayment(order.id, { callback: "lose" });
    app.clock.advance(31 * MINUTE_MS);

    await app.provider.sendCallback(order.id);
    await app.runBackgroundWork();

    expect(await getOrder(app, viewer, order.id)).toMatchObject({
      status: "expired",
      failureReason: "paid_too_late",
    });
    expect(getProviderPayment(app, order.id)).toMatchObject({
      refundedAmount: 5000,
      refundCount: 1,
    });
    expect(app.emails).toMatchObject([
      { to: viewer.email, text: expect.stringContaining("after the order had expired") },
    ]);
  });

  it("goes back when the performance was cancelled", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    await app.db.update(performances).set({ status: "cancelled" });
    await app.provider.completePayment(order.id);
    expect(await getOrder(app, viewer, order.id)).toMatchObject({
      status: "failed",
      failureReason: "performance_cancelled",
      refundStatus: "pending",
    });
  });

  it("goes back when the account was deleted", async () => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app);
    await app.db.delete(profiles);
    await app.provider.completePayment(order.id);
    await app.runBackgroundWork();
    expect(getProviderPayment(app, order.id)?.refundedAmount).toBe(5000);
  });

  it("goes back when the viewer already paid a second order for the same seats", async () => {
    const app = await createTestApp();
    const { viewer, performance, order } = await createPendingOrder(app);
    await app.provider.completePayment(order.id, { outcome: "decline" });
    await createPaidOrder(app, { viewer, performance });
    await app.provider.completePayment(order.id);
    await app.runBackgroundWork();
    expect(await getTickets(app, viewer)).toHaveLength(1);
    expect(getProviderPayment(app, order.id)?.refundedAmount).toBe(5000);
  });

  it("sells a seat once when two late payments arrive together", async () => {
    const app = await createTestApp();
    const first = await createPendingOrder(app);
    app.clock.advance(11 * MINUTE_MS);
    const second = await createPendingOrder(app, { performance: first.performance });
    app.clock.advance(11 * MINUTE_MS);
    await Promise.all([first, second].map(({ order }) => app.provider.completePayment(order.id)));
    expect(await app.db.$count(tickets)).toBe(1);
  });
});

describe("a lost callback", () => {
  it("is covered by the app's poll", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    await app.provider.completePayment(order.id, { callback: "lose" });
    expect((await getOrder(app, viewer, order.id)).status).toBe("paid");
  });

  it("is covered by the timer", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    await app.provider.completePayment(order.id, { callback: "lose" });
    await app.runBackgroundWork(MINUTE_MS);
    expect(await getTickets(app, viewer)).toHaveLength(1);
  });

  it("is covered by a query just before expiry", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    await app.runBackgroundWork(29.25 * MINUTE_MS);
    await app.provider.completePayment(order.id, { callback: "lose" });
    await app.runBackgroundWork(0.5 * MINUTE_MS);
    expect(await getTickets(app, viewer)).toHaveLength(1);
  });

  it("ends in a refund when the provider is down until after expiry", async () => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app);
    await app.provider.completePayment(order.id, { callback: "lose" });
    app.provider.setFaultPolicy(() => "unavailable");
    await app.runBackgroundWork(120 * MINUTE_MS);
    app.provider.setFaultPolicy(null);
    await app.runBackgroundWork(10 * MINUTE_MS);
    expect(getProviderPayment(app, order.id)?.refundedAmount).toBe(5000);
  });
});

describe("an invalid callback", () => {
  it("changes nothing when it is forged", async () => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app);
    const fields = {
      pg_order_id: order.id,
      pg_payment_id: getProviderPayment(app, order.id)?.paymentId,
      pg_amount: 5000,
      pg_currency: "KZT",
      pg_result: 1,
      pg_salt: "salt",
      pg_sig: "0".repeat(32),
    };
    await app.request().post("/payments/freedompay/result").type("form").send(fields).expect(400);
    expect(await app.db.select().from(orders)).toMatchObject([{ status: "pending" }]);
  });

  it.each([
    ["amount", { pg_amount: "50" }],
    ["currency", { pg_currency: "RUB" }],
    ["payment id", { pg_payment_id: "1" }],
  ])("changes nothing and is logged when its %s is wrong", async (_name, fields) => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app);
    await app.provider.sendCallback(order.id, { pg_result: "1", ...fields });
    expect(await app.db.select().from(orders)).toMatchObject([{ status: "pending" }]);
    expect(app.logLines.join()).toContain("does not match the stored payment");
  });

  it("changes nothing when it carries another order's payment", async () => {
    const app = await createTestApp();
    const paid = await createPaidOrder(app);
    const pending = await createPendingOrder(app);
    await app.provider.sendCallback(paid.order.id, { pg_order_id: pending.order.id });
    expect(await getTickets(app, pending.viewer)).toEqual([]);
  });

  it("changes nothing when it is a visit to the return URL", async () => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app);
    await app.request().get(`/payments/freedompay/success?pg_order_id=${order.id}`).expect(200);
    expect(await app.db.select().from(orders)).toMatchObject([{ status: "pending" }]);
  });
});
