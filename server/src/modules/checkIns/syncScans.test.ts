import { describe, expect, it } from "vitest";
import { checkInTicket, createScan } from "../../../test/checkIns.ts";
import { createTestApp, TEST_START_TIME } from "../../../test/createTestApp.ts";
import { createStaff } from "../../../test/factories.ts";
import { createPaidOrder, getTickets } from "../../../test/purchases.ts";

const SCANNED_AT = "2027-03-01T09:55:00.000Z";

async function syncScans(app, scans) {
  const response = await app
    .request(await createStaff(app, "scanner"))
    .post("/staff/check-ins/sync")
    .send({ scans: scans.map((scan) => ({ scannedAt: SCANNED_AT, ...scan })) })
    .expect(200);
  return response.body.items;
}

describe("POST /staff/check-ins/sync", () => {
  it("admits a queued scan at the time it was made", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    expect(await syncScans(app, [createScan(ticket)])).toMatchObject([
      { result: "accepted", wasOffline: true, ticket: { scannedAt: SCANNED_AT } },
    ]);
  });

  it("reports tickets that were used, refunded or replaced meanwhile", async () => {
    const app = await createTestApp();
    const { viewer, performance, tickets } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
    const refunded = await createPaidOrder(app, { performance, seatIds: ["s3"] });
    await checkInTicket(app, tickets[0]);
    await app.request(viewer).post(`/tickets/${tickets[1].id}/replace-codes`);
    await app.request(refunded.viewer).post(`/orders/${refunded.order.id}/refund`).expect(200);

    const scans = [...tickets, ...refunded.tickets].map((ticket) => createScan(ticket));

    expect(await syncScans(app, scans)).toMatchObject([
      { result: "already_used" },
      { result: "replaced" },
      { result: "refund_requested" },
    ]);
  });

  it("returns the same results when the queue is sent again", async () => {
    const app = await createTestApp();
    const scans = (await createPaidOrder(app)).tickets.map((ticket) => createScan(ticket));
    const expectedResults = await syncScans(app, scans);
    expect(await syncScans(app, scans)).toEqual(expectedResults);
  });

  it("applies an offline undo before a later scan of the ticket", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    const scans = [{ ...createScan(ticket), isUndone: true }, createScan(ticket)];
    expect(await syncScans(app, scans)).toMatchObject([
      { result: "accepted", isUndone: true },
      { result: "accepted", isUndone: false },
    ]);
  });

  it("keeps another entrance's admission when an undone scan was its duplicate", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app);
    await checkInTicket(app, tickets[0]);
    await syncScans(app, [{ ...createScan(tickets[0]), isUndone: true }]);
    expect(await getTickets(app, viewer)).toMatchObject([{ status: "used" }]);
  });

  it("replaces a scan time in the future with the server's time", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    const scan = { ...createScan(ticket), scannedAt: "2030-01-01T00:00:00Z" };
    expect(await syncScans(app, [scan])).toMatchObject([
      { scannedAt: TEST_START_TIME.toISOString() },
    ]);
  });
});
