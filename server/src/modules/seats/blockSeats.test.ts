import { describe, expect, it } from "vitest";
import { changeSeats, createInvitation } from "../../../test/boxOffice.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createStaff, createViewer } from "../../../test/factories.ts";
import { createHold, createPaidOrder, getSeatStates } from "../../../test/purchases.ts";
import { auditEntries } from "../../db/schema/audit.ts";

describe("blocking seats", () => {
  it("shows them to viewers as sold", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    await changeSeats(app, "block", { performance, seatIds: ["s1", "s2"] });
    expect(await getSeatStates(app, performance)).toEqual({ s1: "sold", s2: "sold" });
  });

  it("blocks none and names the seat when one is held", async () => {
    const app = await createTestApp();
    const { performance } = await createHold(app, { seatIds: ["s2"] });

    const response = await changeSeats(app, "block", { performance, seatIds: ["s1", "s2"] });

    expect(response.body).toMatchObject({ code: "seat_unavailable", seatIds: ["s2"] });
    expect(await getSeatStates(app, performance)).toEqual({ s2: "held" });
  });

  it("takes a seat whose hold has expired", async () => {
    const app = await createTestApp();
    const { performance } = await createHold(app);
    app.clock.advance(600_000);
    expect((await changeSeats(app, "block", { performance, seatIds: ["s1"] })).status).toBe(204);
  });

  it("has one winner against a simultaneous hold", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    const request = app.request(await createViewer(app));

    const responses = await Promise.all([
      changeSeats(app, "block", { performance, seatIds: ["s1"] }),
      request.post("/holds").send({ performanceId: performance.id, seatIds: ["s1"] }),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it("releases only blocked seats", async () => {
    const app = await createTestApp();
    const { performance } = await createPaidOrder(app, { seatIds: ["s1"] });
    await changeSeats(app, "block", { performance, seatIds: ["s2"] });

    await changeSeats(app, "release", { performance, seatIds: ["s1", "s2"] });

    expect(await getSeatStates(app, performance)).toEqual({ s1: "sold" });
  });

  it("audits blocking and releasing", async () => {
    const app = await createTestApp();
    const selection = { performance: await createPerformance(app), seatIds: ["s1"] };
    await changeSeats(app, "block", selection);
    await changeSeats(app, "release", selection);
    expect(await app.db.select().from(auditEntries).orderBy(auditEntries.id)).toMatchObject([
      { action: "performance.block_seats" },
      { action: "performance.release_seats" },
    ]);
  });

  it("lets the box office tell blocked seats from sold, invited and held ones", async () => {
    const app = await createTestApp();
    const { performance, order } = await createPaidOrder(app, { seatIds: ["s1"] });
    await createInvitation(app, { performance, seatIds: ["s2"] });
    await createHold(app, { performance, seatIds: ["s3"] });
    await changeSeats(app, "block", { performance, seatIds: ["s4"] });

    const request = app.request(await createStaff(app, "box_office"));
    const response = await request.get(`/staff/performances/${performance.id}/seats`);

    expect(response.body.items).toMatchObject([
      { state: "sold", orderId: order.id },
      { state: "invited" },
      { state: "held" },
      { state: "blocked" },
    ]);
  });
});
