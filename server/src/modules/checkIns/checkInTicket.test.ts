import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { checkInTicket, createScan } from "../../../test/checkIns.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createStaff } from "../../../test/factories.ts";
import { createPaidOrder, getTickets } from "../../../test/purchases.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { performances } from "../../db/schema/catalog.ts";
import { profiles } from "../../db/schema/profiles.ts";

describe("POST /staff/check-ins", () => {
  it("accepts a valid ticket and marks it as used", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app, { seatIds: ["s12"] });

    const checkIn = await checkInTicket(app, tickets[0]);

    expect(checkIn).toMatchObject({
      result: "accepted",
      ticket: { section: "Stalls", row: "2", label: "2" },
    });
    expect(await getTickets(app, viewer)).toMatchObject([{ status: "used" }]);
  });

  it("accepts a short code typed in lower case without its dash", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    const input = ticket.code.toLowerCase().replace("-", " ");
    expect(await checkInTicket(app, ticket, { input })).toMatchObject({ result: "accepted" });
  });

  it("reports when and where a used ticket was admitted", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    const { scannedAt } = await checkInTicket(app, ticket, { entrance: "North" });
    app.clock.advance(60_000);

    expect(await checkInTicket(app, ticket, { entrance: "South" })).toMatchObject({
      result: "already_used",
      ticket: { scannedAt, entrance: "North" },
    });
  });

  it("admits a ticket once when several entrances scan it at once", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;

    const checkIns = await Promise.all(
      ["A", "B", "C", "D"].map((entrance) => checkInTicket(app, ticket, { entrance })),
    );

    expect(checkIns.map((checkIn) => checkIn.result).sort()).toEqual([
      "accepted",
      ...Array(3).fill("already_used"),
    ]);
  });

  it("admits a deleted account's ticket once, without a profile to lock", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app);
    await app.db.delete(profiles).where(eq(profiles.userId, viewer.userId));

    const checkIns = await Promise.all([1, 2, 3].map(() => checkInTicket(app, tickets[0])));

    expect(checkIns.filter((checkIn) => checkIn.result === "accepted")).toHaveLength(1);
  });

  it("returns the first result to parallel retries with one id", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    const id = randomUUID();

    const checkIns = await Promise.all([1, 2, 3, 4].map(() => checkInTicket(app, ticket, { id })));

    expect(checkIns[0].result).toBe("accepted");
    expect(checkIns).toEqual(Array(4).fill(checkIns[0]));
  });

  it("names the performance of a ticket for another one, and leaves the ticket valid", async () => {
    const app = await createTestApp();
    const { viewer, performance, tickets } = await createPaidOrder(app);
    const door = await createPerformance(app);

    expect(await checkInTicket(app, tickets[0], { performanceId: door.id })).toMatchObject({
      result: "other_performance",
      otherPerformance: { id: performance.id, showTitle: "Kyz Zhibek" },
    });
    expect(await getTickets(app, viewer)).toMatchObject([{ status: "valid" }]);
  });

  it("refuses a ticket from the moment its refund is requested", async () => {
    const app = await createTestApp();
    const { viewer, order, tickets } = await createPaidOrder(app);
    await app.request(viewer).post(`/orders/${order.id}/refund`).expect(200);
    expect(await checkInTicket(app, tickets[0])).toMatchObject({ result: "refund_requested" });
  });

  it("refuses a refunded ticket", async () => {
    const app = await createTestApp();
    const { viewer, order, tickets } = await createPaidOrder(app);
    await app.request(viewer).post(`/orders/${order.id}/refund`).expect(200);
    await app.runBackgroundWork();
    expect(await checkInTicket(app, tickets[0])).toMatchObject({ result: "refunded" });
  });

  it("lets exactly one of a racing check-in and refund succeed", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    const scanner = await createStaff(app, "scanner");
    for (const seatId of ["s1", "s2", "s3", "s4", "s5", "s6"]) {
      const purchase = await createPaidOrder(app, { performance, seatIds: [seatId] });

      const [checkIn, refund] = await Promise.all([
        app.request(scanner).post("/staff/check-ins").send(createScan(purchase.tickets[0])),
        app.request(purchase.viewer).post(`/orders/${purchase.order.id}/refund`),
      ]);

      expect([
        ["accepted", 409],
        ["refund_requested", 200],
      ]).toContainEqual([checkIn.body.result, refund.status]);
    }
  });

  it("refuses a ticket of a cancelled performance", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    await app.db.update(performances).set({ status: "cancelled" });
    expect(await checkInTicket(app, ticket)).toMatchObject({ result: "cancelled" });
  });

  it.each(["qrPayload", "code"])("reports a former %s as replaced", async (field) => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app);
    await app.request(viewer).post(`/tickets/${tickets[0].id}/replace-codes`);

    const checkIn = await checkInTicket(app, tickets[0], { input: tickets[0][field] });

    expect(checkIn.result).toBe("replaced");
    expect(await getTickets(app, viewer)).toMatchObject([{ status: "valid" }]);
  });

  it.each(["", "ZZZZ-ZZZZ", "<img src=x>"])("reports %j as unknown", async (input) => {
    const app = await createTestApp();
    const ticket = { qrPayload: input, performance: await createPerformance(app) };
    expect(await checkInTicket(app, ticket)).toMatchObject({ result: "unknown", ticket: null });
  });

  it("returns no e-mail address", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    expect(JSON.stringify(await checkInTicket(app, ticket))).not.toContain("@");
  });

  it("audits an admission", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    await checkInTicket(app, ticket);
    expect(await app.db.select().from(auditEntries)).toMatchObject([
      { action: "ticket.check_in", entityId: ticket.id },
    ]);
  });
});
