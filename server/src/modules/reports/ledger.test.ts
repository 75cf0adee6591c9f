import { describe, expect, it } from "vitest";
import { createInvitation } from "../../../test/boxOffice.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPaidOrder, createPendingOrder } from "../../../test/purchases.ts";
import { getReport, requestReport, requestStaffRefund } from "../../../test/reports.ts";
import { refundOrder } from "../../../test/votes.ts";
import { HOUR_MS, MINUTE_MS } from "../../lib/clock.ts";

describe("the ledger", () => {
  it("lists a payment and its refund with the provider's references", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPaidOrder(app);
    await refundOrder(app, viewer, order);
    const [payment] = app.provider.getPayments();

    const { items } = await getReport(app, "ledger", { order: "asc" });

    const shared = {
      orderNumber: order.number,
      providerPaymentId: payment?.paymentId,
      occurredAt: "2027-03-01T15:00:00+05:00",
    };
    expect(items).toMatchObject([
      { ...shared, type: "payment", amountKzt: 5000, providerRefundId: null, refundCause: null },
      {
        ...shared,
        type: "refund",
        amountKzt: -5000,
        providerRefundId: payment?.refunds[0]?.refundId,
        refundCause: "viewer",
      },
    ]);
  });

  it("lists a payment that came too late together with its return", async () => {
    const app = await createTestApp();
    const { order } = await createPendingOrder(app);
    await app.provider.completePayment(order.id, { callback: "lose" });
    app.clock.advance(31 * MINUTE_MS);
    await app.provider.sendCallback(order.id);
    await app.runBackgroundWork();

    expect((await getReport(app, "ledger")).items).toMatchObject([
      { amountKzt: -5000, refundCause: "unfulfilled" },
      { amountKzt: 5000 },
    ]);
  });

  it("leaves out a refund until it completes", async () => {
    const app = await createTestApp();
    await requestStaffRefund(app, (await createPaidOrder(app)).order);

    expect((await getReport(app, "ledger")).items).toMatchObject([{ type: "payment" }]);
  });

  it("leaves out an invitation and its withdrawal", async () => {
    const app = await createTestApp();
    await requestStaffRefund(app, (await createInvitation(app)).order);
    await app.runBackgroundWork();

    expect(await getReport(app, "ledger")).toEqual({ items: [], total: 0, isTotalCapped: false });
  });

  it("filters by performance", async () => {
    const app = await createTestApp();
    await createPaidOrder(app);
    const { order, performance } = await createPaidOrder(app);

    expect(await getReport(app, "ledger", { performanceId: performance.id })).toMatchObject({
      items: [{ orderId: order.id }],
      total: 1,
    });
  });

  it("filters by type", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPaidOrder(app);
    await refundOrder(app, viewer, order);

    expect(await getReport(app, "ledger", { type: "refund" })).toMatchObject({
      items: [{ type: "refund" }],
      total: 1,
    });
  });

  it("pages through entries of the same instant without gaps or repeats", async () => {
    const app = await createTestApp();
    await createPaidOrder(app);
    const { viewer, order } = await createPaidOrder(app);
    await refundOrder(app, viewer, order);

    const pages = await Promise.all(
      [1, 2, 3].map((page) => getReport(app, "ledger", { page, perPage: 1 })),
    );

    expect(pages.flatMap((page) => page.items)).toEqual((await getReport(app, "ledger")).items);
  });

  it.each([
    ["ends before it starts", "2027-02-28"],
    ["is longer than 366 days", "2028-03-01"],
    ["ends on a day that does not exist", "2027-04-31"],
  ])("refuses a period that %s", async (_, to) => {
    const response = await requestReport(await createTestApp(), "ledger", { to });

    expect([response.status, Object.keys(response.body.fields)]).toEqual([400, ["to"]]);
  });
});

describe("the sales report", () => {
  it("starts a day at midnight in UTC+5", async () => {
    const app = await createTestApp();
    app.clock.advance(9 * HOUR_MS - 1);
    await createPaidOrder(app);
    app.clock.advance(1);
    await createPaidOrder(app, { seatIds: ["s1", "s2"] });

    expect((await getReport(app, "sales", { to: "2027-03-03" })).days).toMatchObject([
      { date: "2027-03-01", totals: { paymentKzt: 5000 } },
      { date: "2027-03-02", totals: { paymentKzt: 10_000 } },
      { date: "2027-03-03", totals: { paymentKzt: 0 } },
    ]);
  });

  it("counts a refund in the period in which it completed", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPaidOrder(app);
    app.clock.advance(9 * HOUR_MS);
    await refundOrder(app, viewer, order);

    expect(await getReport(app, "sales", { from: "2027-03-02", to: "2027-03-02" })).toMatchObject({
      totals: { netKzt: -5000 },
      previousTotals: { netKzt: 5000 },
    });
  });
});
