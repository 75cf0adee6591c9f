import { subDays } from "date-fns";
import { describe, expect, it } from "vitest";
import { changeSeats, createInvitation } from "../../../test/boxOffice.ts";
import { createTestApp, TEST_START_TIME } from "../../../test/createTestApp.ts";
import { createHall, createPerformance, createStaff } from "../../../test/factories.ts";
import { createPaidOrder, getSeatStates } from "../../../test/purchases.ts";

async function sendInvitation(app, performance, body = {}) {
  return app
    .request(await createStaff(app, "box_office"))
    .post(`/staff/performances/${performance.id}/invitations`)
    .send({ email: "guest@example.kz", seatIds: ["s1"], ...body });
}

describe("an invitation", () => {
  it.each([
    [30, 201],
    [31, 400],
  ])("for %i seats returns %i", async (seatCount, expectedStatus) => {
    const app = await createTestApp();
    const hall = await createHall(app, { seatCount });
    const performance = await createPerformance(app, { hallId: hall.id });
    const seatIds = Array.from({ length: seatCount }, (_, index) => `s${index + 1}`);
    expect((await sendInvitation(app, performance, { seatIds })).status).toBe(expectedStatus);
  });

  it("is a paid order of 0 ₸ with a ticket for each seat", async () => {
    const app = await createTestApp();
    const { order, tickets } = await createInvitation(app, { seatIds: ["s1", "s2", "s2"] });
    expect(order).toMatchObject({ kind: "invitation", status: "paid", totalKzt: 0 });
    expect(tickets.map((ticket) => ticket.seatId)).toEqual(["s1", "s2"]);
  });

  it("is e-mailed in the chosen language to an address without an account", async () => {
    const app = await createTestApp();
    const body = { email: " Guest@Example.kz ", locale: "en" };
    await sendInvitation(app, await createPerformance(app), body);
    await app.runBackgroundWork();
    expect(app.emails).toMatchObject([
      { to: "guest@example.kz", subject: "Your invitation: Kyz Zhibek" },
    ]);
  });

  it("gives no points, badge or vote", async () => {
    const app = await createTestApp();
    const request = app.request((await createInvitation(app)).viewer);
    expect((await request.get("/me")).body).toMatchObject({ points: 0, badges: [] });
    expect((await request.get("/me/votes")).body.items).toEqual([]);
  });

  it("can take a blocked seat", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    await changeSeats(app, "block", { performance, seatIds: ["s1"] });
    expect((await sendInvitation(app, performance)).status).toBe(201);
  });

  it("cannot take a sold seat", async () => {
    const app = await createTestApp();
    const { performance } = await createPaidOrder(app);
    expect((await sendInvitation(app, performance)).body.code).toBe("seat_unavailable");
  });

  it.each([
    ["cancelled", { status: "cancelled" as const }],
    ["past", { startsAt: subDays(TEST_START_TIME, 1) }],
  ])("is refused for a %s performance", async (_, overrides) => {
    const app = await createTestApp();
    const performance = await createPerformance(app, overrides);
    expect((await sendInvitation(app, performance)).body.code).toBe("invitations_closed");
  });

  it("frees its seats when it is withdrawn", async () => {
    const app = await createTestApp();
    const { order, performance } = await createInvitation(app);
    const request = app.request(await createStaff(app, "box_office"));
    await request.post(`/staff/orders/${order.id}/refund`).send({ reason: "Declined" }).expect(200);
    await app.runBackgroundWork();
    expect(await getSeatStates(app, performance)).toEqual({});
  });
});
