import { describe, expect, it } from "vitest";
import { checkInTicket, undoCheckIn } from "../../../test/checkIns.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createStaff, createViewer } from "../../../test/factories.ts";
import { createPaidOrder, createPendingOrder, getOrder } from "../../../test/purchases.ts";
import { HOUR_MS } from "../../lib/clock.ts";

async function createClient(app) {
  return app.request(await createStaff(app, "box_office"));
}

async function searchOrders(app, query) {
  const request = await createClient(app);
  return (await request.get("/staff/orders").query(query).expect(200)).body;
}

describe("GET /staff/orders", () => {
  it.each([
    ["its number", ({ order }) => order.number],
    ["its number without dashes", ({ order }) => `№ ${order.number.replaceAll("-", "")}`],
    ["the start of its number", ({ order }) => order.number.slice(0, 11)],
    ["a ticket code in lower case", ({ tickets }) => tickets[0].code.toLowerCase()],
    ["a QR payload", ({ tickets }) => tickets[0].qrPayload],
    ["the e-mail address in another case", () => " Aida@Example.kz "],
    ["the start of the e-mail address", () => "aid"],
  ])("finds an order by %s", async (_, getSearchText) => {
    const app = await createTestApp();
    const viewer = await createViewer(app, { email: "aida@example.kz" });
    const purchase = await createPaidOrder(app, { viewer });
    await createPaidOrder(app);

    expect(await searchOrders(app, { q: getSearchText(purchase) })).toMatchObject({
      items: [{ id: purchase.order.id, email: "aida@example.kz" }],
      total: 1,
    });
  });

  it("treats a wildcard as text", async () => {
    const app = await createTestApp();
    await createPaidOrder(app);
    expect(await searchOrders(app, { q: "%" })).toEqual({
      items: [],
      total: 0,
      isTotalCapped: false,
    });
  });

  it("flags and filters refunds that have been pending for over a day", async () => {
    const app = await createTestApp();
    const overdue = await createPaidOrder(app);
    const recent = await createPaidOrder(app);
    await app.request(overdue.viewer).post(`/orders/${overdue.order.id}/refund`).expect(200);
    app.clock.advance(1);
    await app.request(recent.viewer).post(`/orders/${recent.order.id}/refund`).expect(200);
    app.clock.advance(24 * HOUR_MS);

    expect((await searchOrders(app, { status: "refund_overdue" })).items).toMatchObject([
      { id: overdue.order.id, isRefundOverdue: true },
    ]);
  });
});

describe("GET /staff/orders/:id", () => {
  it("lists the order's events in time order", async () => {
    const app = await createTestApp();
    const { order, tickets } = await createPaidOrder(app);
    const request = await createClient(app);
    await undoCheckIn(app, await checkInTicket(app, tickets[0]));
    app.clock.advance(1000);
    await request.post(`/staff/orders/${order.id}/resend-tickets`).expect(202);
    await request.post(`/staff/orders/${order.id}/refund`).send({ reason: "Ill" }).expect(200);
    await app.runBackgroundWork();

    expect((await request.get(`/staff/orders/${order.id}`)).body.history).toMatchObject([
      { type: "created" },
      { type: "payment_captured" },
      { type: "scanned", scanResult: "accepted", entrance: "Main" },
      { type: "check_in_undone", staffName: "Staff" },
      { type: "tickets_resent", staffName: "Staff" },
      { type: "refund_requested", staffName: "Staff" },
      { type: "refunded" },
    ]);
  });

  it("describes an unpaid order, which has no tickets", async () => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app);
    const response = await (await createClient(app)).get(`/staff/orders/${order.id}`);
    expect(response.body).toMatchObject({ tickets: [], payment: { capturedAt: null } });
  });
});

describe("POST /staff/orders/:id/resend-tickets", () => {
  it("e-mails the tickets again", async () => {
    const app = await createTestApp();
    const { order, viewer } = await createPaidOrder(app);
    await (await createClient(app)).post(`/staff/orders/${order.id}/resend-tickets`).expect(202);
    await app.runBackgroundWork();
    expect(app.emails.map((email) => email.to)).toEqual([viewer.email, viewer.email]);
  });

  it("returns 409 when no ticket is valid", async () => {
    const app = await createTestApp();
    const { order, tickets } = await createPaidOrder(app);
    await checkInTicket(app, tickets[0]);
    await (await createClient(app)).post(`/staff/orders/${order.id}/resend-tickets`).expect(409);
  });
});

describe("POST /staff/orders/:id/refund", () => {
  it("refunds an order with a used ticket after the viewer's deadline", async () => {
    const app = await createTestApp();
    const { order, viewer, tickets } = await createPaidOrder(app);
    app.clock.advance(9 * 24 * HOUR_MS);
    await checkInTicket(app, tickets[0]);
    const request = await createClient(app);

    await request.post(`/staff/orders/${order.id}/refund`).send({ reason: "Ill" }).expect(200);
    await app.runBackgroundWork();

    expect((await getOrder(app, viewer, order.id)).status).toBe("refunded");
    expect((await request.get(`/staff/orders/${order.id}`)).body.refund).toMatchObject({
      cause: "staff",
      reason: "Ill",
      providerRefundId: expect.any(String),
    });
  });

  it("requires a reason", async () => {
    const app = await createTestApp();
    const { order } = await createPaidOrder(app);
    const request = await createClient(app);
    await request.post(`/staff/orders/${order.id}/refund`).send({ reason: " " }).expect(400);
  });

  it("returns 409 for an unpaid order", async () => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app);
    const request = await createClient(app);
    await request.post(`/staff/orders/${order.id}/refund`).send({ reason: "Ill" }).expect(409);
  });
});
