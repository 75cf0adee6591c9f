import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createScan } from "../../../test/checkIns.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createStaff } from "../../../test/factories.ts";
import { runOnInstances } from "../../../test/instances.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { getPoints, getVoteTotals } from "../../../test/votes.ts";
import { checkIns } from "../../db/schema/checkIns.ts";
import { tickets } from "../../db/schema/orders.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { checkInTicket } from "./checkInTicket.ts";

/** One viewer has the first two tickets and another the third. */
async function createAudience() {
  const app = await createTestApp();
  const first = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
  const second = await createPaidOrder(app, { performance: first.performance, seatIds: ["s3"] });
  const { id: staffId } = await createStaff(app, "scanner");
  const scans = [...first.tickets, ...second.tickets].map((ticket) => ({
    ...createScan(ticket, { entrance: `Door of ${ticket.seatId}` }),
    staffId,
  }));
  const sendBatch = (batch = scans) =>
    Promise.all(batch.map((scan) => checkInTicket(app.context, scan)));
  return {
    app,
    viewers: [first.viewer, second.viewer],
    secondOrder: second.order,
    scans,
    sendBatch,
  };
}

describe("scans in one batch", () => {
  it("stores each ticket's own entrance", async () => {
    const { app, sendBatch } = await createAudience();
    await sendBatch();
    expect(await app.db.select().from(tickets).orderBy(tickets.seatId)).toMatchObject(
      ["s1", "s2", "s3"].map((seatId) => ({ status: "used", entrance: `Door of ${seatId}` })),
    );
  });

  it("gives each viewer the points for attendance once", async () => {
    const { app, viewers, sendBatch } = await createAudience();
    await sendBatch();
    expect(await Promise.all(viewers.map((viewer) => getPoints(app, viewer)))).toEqual([75, 55]);
  });

  it("upgrades each viewer's vote once", async () => {
    const { app, sendBatch } = await createAudience();
    await sendBatch();
    expect(await getVoteTotals(app)).toMatchObject([{ score: 6 }]);
  });

  it("gives no attendance to a viewer whose scan is refused", async () => {
    const { app, viewers, secondOrder, sendBatch } = await createAudience();
    await app.request(viewers[1]).post(`/orders/${secondOrder.id}/refund`).expect(200);
    await sendBatch();
    expect(await getPoints(app, viewers[1]!)).toBe(25);
  });

  it("admits a ticket once when two entrances scan it", async () => {
    const { scans, sendBatch } = await createAudience();
    expect(await sendBatch([scans[0]!, { ...scans[0]!, id: randomUUID() }])).toMatchObject([
      { checkIn: { result: "accepted" } },
      { checkIn: { result: "already_used" } },
    ]);
  });

  it("admits the other tickets beside a repeated scan", async () => {
    const { scans, sendBatch } = await createAudience();
    await sendBatch(scans.slice(0, 1));
    expect(await sendBatch()).toMatchObject(Array(3).fill({ checkIn: { result: "accepted" } }));
  });
});

describe("scans on several instances", () => {
  it("admits a ticket once when there is no profile to lock", async () => {
    const { app, scans } = await createAudience();
    await app.db.delete(profiles);

    await runOnInstances(app, (context) =>
      checkInTicket(context, { ...scans[0]!, id: randomUUID() }),
    );

    const rows = await app.db.select().from(checkIns);
    expect(rows.map((row) => row.result).sort()).toEqual([
      "accepted",
      ...Array(3).fill("already_used"),
    ]);
  });
});
