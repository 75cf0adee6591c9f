import { addHours } from "date-fns";
import { eq, isNotNull, sum } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createInvitation } from "../../../test/boxOffice.ts";
import { checkInTicket } from "../../../test/checkIns.ts";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createStaff, type TestViewer } from "../../../test/factories.ts";
import { createPaidOrder, createPendingOrder, getSeatStates } from "../../../test/purchases.ts";
import { orders, payments } from "../../db/schema/orders.ts";
import { DAY_MS } from "../../lib/clock.ts";

async function getPreview(app: TestApp, viewer: TestViewer) {
  return (await app.request(viewer).get("/me/deletion-preview").expect(200)).body.items;
}

async function readOrder(app: TestApp, { id }: { id: string }) {
  return (await app.db.select().from(orders).where(eq(orders.id, id)))[0];
}

/** Returns the e-mails that the deletion causes. */
async function deleteAccount(app: TestApp, viewer: TestViewer, query = {}) {
  await app.runBackgroundWork();
  const earlierEmailCount = app.emails.length;
  await app.request(viewer).delete("/me").query(query).expect(204);
  await app.runBackgroundWork();
  return app.emails.slice(earlierEmailCount);
}

async function createOrderStartingIn(app: TestApp, hourCount: number, viewer?: TestViewer) {
  const performance = await createPerformance(app, {
    startsAt: addHours(app.clock.now(), hourCount),
  });
  return createPaidOrder(app, { viewer, performance });
}

describe("GET /me/deletion-preview", () => {
  it("lists future orders soonest first, and offers a refund only outside 72 hours", async () => {
    const app = await createTestApp();
    const { viewer, order: laterOrder } = await createOrderStartingIn(app, 80);
    const { order: soonerOrder } = await createOrderStartingIn(app, 70, viewer);

    expect(await getPreview(app, viewer)).toMatchObject([
      { id: soonerOrder.id, refundState: "unavailable" },
      { id: laterOrder.id, refundState: "available", ticketCount: 1, totalKzt: 5000 },
    ]);
  });

  it("offers no refund for an invitation", async () => {
    const app = await createTestApp();
    const { viewer } = await createInvitation(app);

    expect(await getPreview(app, viewer)).toMatchObject([{ refundState: "unavailable" }]);
  });

  it("omits past and unpaid orders", async () => {
    const app = await createTestApp();
    const { viewer } = await createOrderStartingIn(app, 5);
    app.clock.advance(DAY_MS);
    await createPendingOrder(app, { viewer });

    expect(await getPreview(app, viewer)).toEqual([]);
  });

  it("offers the refund of a cancelled performance after its date", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createOrderStartingIn(app, 5);
    await app
      .request(await createStaff(app))
      .post(`/staff/performances/${performance.id}/cancel`)
      .send({ refundAllOrders: false });
    app.clock.advance(DAY_MS);

    expect(await getPreview(app, viewer)).toMatchObject([{ refundState: "available" }]);
  });
});

describe("orders after DELETE /me", () => {
  it("keep the sales totals and lose their viewer", async () => {
    const app = await createTestApp();
    const { viewer, order, performance } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });

    await deleteAccount(app, viewer);

    const [captured] = await app.db
      .select({ amountKzt: sum(payments.amountKzt) })
      .from(payments)
      .where(isNotNull(payments.capturedAt));
    expect(Number(captured?.amountKzt)).toBe(10_000);
    expect(await readOrder(app, order)).toMatchObject({
      userId: null,
      status: "paid",
      totalKzt: 10_000,
    });
    expect(await getSeatStates(app, performance)).toEqual({ s1: "sold", s2: "sold" });
  });

  it("have their valid tickets e-mailed", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app);

    const emails = await deleteAccount(app, viewer);

    expect(emails).toContainEqual(
      expect.objectContaining({
        to: viewer.email,
        text: expect.stringContaining(tickets[0]!.code),
      }),
    );
  });

  it("still admit at the door", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app);

    await deleteAccount(app, viewer);

    expect((await checkInTicket(app, tickets[0]!)).result).toBe("accepted");
  });

  it("are refunded on request, where the viewer may refund them", async () => {
    const app = await createTestApp();
    const { viewer, order: eligibleOrder } = await createOrderStartingIn(app, 80);
    const { order: lateOrder } = await createOrderStartingIn(app, 70, viewer);

    await deleteAccount(app, viewer, { refundOrders: true });

    expect((await readOrder(app, eligibleOrder))?.status).toBe("refunded");
    expect((await readOrder(app, lateOrder))?.status).toBe("paid");
  });

  it("are named in the confirmation, with no tickets, when refunded", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPaidOrder(app);

    const emails = await deleteAccount(app, viewer, { refundOrders: true });

    expect(emails).toMatchObject([
      { subject: "Your Sahna account is deleted", text: expect.stringContaining(order.number) },
    ]);
  });

  it("complete a refund that was in progress", async () => {
    const app = await createTestApp();
    const { viewer, order, performance } = await createPaidOrder(app);
    await app.request(viewer).post(`/orders/${order.id}/refund`).expect(200);
    expect(await getPreview(app, viewer)).toMatchObject([{ refundState: "in_progress" }]);

    await app.request(viewer).delete("/me").expect(204);
    await app.runBackgroundWork();

    expect((await readOrder(app, order))?.status).toBe("refunded");
    expect(await getSeatStates(app, performance)).toEqual({});
  });

  it("return a payment that arrives later", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPendingOrder(app);
    await deleteAccount(app, viewer);

    await app.provider.completePayment(order.id);

    expect(await readOrder(app, order)).toMatchObject({
      status: "failed",
      failureReason: "account_deleted",
    });
  });

  it("are either checked in or refunded when a check-in races the deletion", async () => {
    const app = await createTestApp();
    const { viewer, order, tickets } = await createPaidOrder(app);

    const [checkIn] = await Promise.all([
      checkInTicket(app, tickets[0]!),
      app.request(viewer).delete("/me?refundOrders=true").expect(204),
    ]);

    const expectedStatus = checkIn.result === "accepted" ? "paid" : "refund_requested";
    expect((await readOrder(app, order))?.status).toBe(expectedStatus);
  });
});
