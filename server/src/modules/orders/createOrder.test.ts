import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createViewer } from "../../../test/factories.ts";
import { createHold, createPendingOrder, getOrder } from "../../../test/purchases.ts";
import { performances } from "../../db/schema/catalog.ts";
import { orders } from "../../db/schema/orders.ts";
import { MINUTE_MS } from "../../lib/clock.ts";

describe("POST /orders", () => {
  it("returns a pending order with the provider's payment page", async () => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app, { seatIds: ["s1", "s2"] });
    expect(order).toMatchObject({
      status: "pending",
      seatIds: ["s1", "s2"],
      totalKzt: 10_000,
      paymentUrl: expect.stringContaining(app.provider.url),
    });
  });

  it("charges the price recorded by the hold", async () => {
    const app = await createTestApp();
    const { viewer, hold } = await createHold(app);
    await app.db.update(performances).set({ priceByZone: { A: 7000 } });
    await app.request(viewer).post("/orders").send({ holdId: hold.id }).expect(201);
    expect(app.provider.getPayments()).toMatchObject([{ amount: 5000 }]);
  });

  it("returns one order and one payment for parallel requests", async () => {
    const app = await createTestApp();
    const { viewer, hold } = await createHold(app);
    const responses = await Promise.all(
      Array.from({ length: 5 }, () =>
        app.request(viewer).post("/orders").send({ holdId: hold.id }).expect(201),
      ),
    );
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(app.provider.getPayments()).toHaveLength(1);
  });

  it("creates a new order on the same hold after a decline", async () => {
    const app = await createTestApp();
    const { viewer, hold, order } = await createPendingOrder(app);
    await app.provider.completePayment(order.id, { outcome: "decline" });
    const response = await app.request(viewer).post("/orders").send({ holdId: hold.id });
    expect(response.body.status).toBe("pending");
    expect(response.body.id).not.toBe(order.id);
  });

  it("returns 409 once the hold has ended", async () => {
    const app = await createTestApp();
    const { viewer, hold } = await createHold(app);
    app.clock.advance(10 * MINUTE_MS);
    const response = await app.request(viewer).post("/orders").send({ holdId: hold.id });
    expect([response.status, response.body.code]).toEqual([409, "hold_ended"]);
  });

  it("returns 404 for another viewer's hold", async () => {
    const app = await createTestApp();
    const { hold } = await createHold(app);
    expect(
      (
        await app
          .request(await createViewer(app))
          .post("/orders")
          .send({ holdId: hold.id })
      ).status,
    ).toBe(404);
  });

  it.each(["unavailable", "lose_reply", "invalid_signature"] as const)(
    "returns 503 for the provider fault %s, and a retry gives one payment",
    async (fault) => {
      const app = await createTestApp();
      const { viewer, hold } = await createHold(app);
      app.provider.setFaultPolicy(() => fault);
      const response = await app.request(viewer).post("/orders").send({ holdId: hold.id });
      expect([response.status, response.body.code]).toEqual([503, "payment_unavailable"]);

      app.provider.setFaultPolicy(null);
      await app.request(viewer).post("/orders").send({ holdId: hold.id }).expect(201);
      expect(app.provider.getPayments()).toHaveLength(1);
    },
  );

  it("sends a receipt line per seat when receipts are configured", async () => {
    const app = await createTestApp({ FREEDOM_PAY_RECEIPT_TAX_TYPE: "0" });
    await createPendingOrder(app, { seatIds: ["s1", "s2"] });
    expect(app.provider.getPayments()[0]?.receiptLines).toMatchObject([
      { name: "Билет: Кыз Жибек, Партер, ряд 1, место 1" },
      { name: "Билет: Кыз Жибек, Партер, ряд 1, место 2" },
    ]);
  });
});

describe("order expiry", () => {
  it("keeps the order pending at 1,799 s", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    await app.runBackgroundWork(1_799_000);
    expect((await getOrder(app, viewer, order.id)).status).toBe("pending");
  });

  it("expires the order at 1,800 s without a request", async () => {
    const app = await createTestApp();
    await createPendingOrder(app);
    await app.runBackgroundWork(1_800_000);
    expect(await app.db.select().from(orders)).toMatchObject([
      { status: "expired", failureReason: null },
    ]);
  });

  it("expires the order while the provider is down", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    app.provider.setFaultPolicy(() => "unavailable");
    app.clock.advance(30 * MINUTE_MS);
    expect((await getOrder(app, viewer, order.id)).status).toBe("expired");
  });
});

describe("GET /orders/:id", () => {
  it("returns 404 for another viewer's order", async () => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app);
    expect((await app.request(await createViewer(app)).get(`/orders/${order.id}`)).status).toBe(
      404,
    );
  });
});
