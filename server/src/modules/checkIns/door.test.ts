import { subHours } from "date-fns";
import { describe, expect, it } from "vitest";
import { checkInTicket } from "../../../test/checkIns.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createStaff } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { hashTicketKey } from "./scannerProtocol.ts";

async function getAsScanner(app, path) {
  const request = app.request(await createStaff(app, "scanner"));
  return (await request.get(`/staff/door/performances${path}`).expect(200)).body;
}

describe("the door's performances", () => {
  it("are those running or upcoming, nearest first", async () => {
    const app = await createTestApp();
    const upcoming = await createPerformance(app);
    const running = await createPerformance(app, { startsAt: subHours(app.clock.now(), 1) });
    await createPerformance(app, { startsAt: subHours(app.clock.now(), 24) });
    await createPerformance(app, { status: "cancelled" });

    expect((await getAsScanner(app, "")).items).toMatchObject([
      { id: running.id },
      { id: upcoming.id },
    ]);
  });
});

describe("the offline manifest", () => {
  it("lists each ticket's seat and the result that a scan would have", async () => {
    const app = await createTestApp();
    const { performance, tickets } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
    await checkInTicket(app, tickets[0]);

    const manifest = await getAsScanner(app, `/${performance.id}/manifest`);

    expect(manifest.tickets.map(({ label, result }) => [label, result]).sort()).toEqual([
      ["1", "already_used"],
      ["2", "accepted"],
    ]);
  });

  it("carries hashes in place of the payload and the code", async () => {
    const app = await createTestApp();
    const { performance, tickets } = await createPaidOrder(app);
    const keys = [tickets[0].qrPayload, tickets[0].code];

    const manifest = await getAsScanner(app, `/${performance.id}/manifest`);

    expect(manifest.tickets[0].hashes).toEqual(
      keys.map((key) => hashTicketKey(performance.id, key)),
    );
    expect(JSON.stringify(manifest)).not.toMatch(new RegExp(keys.join("|")));
  });

  it("lists the hashes of replaced codes", async () => {
    const app = await createTestApp();
    const { viewer, performance, tickets } = await createPaidOrder(app);
    await app.request(viewer).post(`/tickets/${tickets[0].id}/replace-codes`);

    const manifest = await getAsScanner(app, `/${performance.id}/manifest`);

    expect(manifest.tickets[0].replacedHashes).toContain(
      hashTicketKey(performance.id, tickets[0].qrPayload),
    );
  });
});

describe("the door's activity", () => {
  it("counts admitted tickets and lists scans newest first", async () => {
    const app = await createTestApp();
    const { performance, tickets } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
    await checkInTicket(app, tickets[0]);
    app.clock.advance(1000);
    await checkInTicket(app, tickets[0], { input: "unreadable" });

    expect(await getAsScanner(app, `/${performance.id}/activity`)).toMatchObject({
      admittedCount: 1,
      ticketCount: 2,
      items: [{ result: "unknown" }, { result: "accepted" }],
    });
  });
});
