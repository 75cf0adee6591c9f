import { describe, expect, it } from "vitest";
import { createInvitation } from "../../../test/boxOffice.ts";
import { checkInTicket, undoCheckIn } from "../../../test/checkIns.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createStaff } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { castVote, getVoteTotals, withdrawVote } from "../../../test/votes.ts";
import { auditEntries } from "../../db/schema/audit.ts";
import { notifications } from "../../db/schema/notifications.ts";

async function getCabinet(app, viewer) {
  const getBody = async (path) => (await app.request(viewer).get(path).expect(200)).body;
  return {
    points: (await getBody("/me")).points,
    level: (await getBody("/me/votes")).items[0]?.level,
    promptCount: (await getBody("/me/prompts")).items.length,
  };
}

describe("attendance", () => {
  it("gives 115 points, the attended level and two prompts after four seats are scanned", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app, { seatIds: ["s1", "s2", "s3", "s4"] });

    await Promise.all(tickets.map((ticket) => checkInTicket(app, ticket)));

    expect(await getCabinet(app, viewer)).toEqual({
      points: 115,
      level: "attended",
      promptCount: 2,
    });
  });

  it("counts the check-in of an invitation", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createInvitation(app);
    await checkInTicket(app, tickets[0]);
    expect(await getCabinet(app, viewer)).toEqual({
      points: 35,
      level: "attended",
      promptCount: 2,
    });
  });

  it("notifies the viewer once per show", async () => {
    const app = await createTestApp();
    const { tickets } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
    for (const ticket of tickets) await checkInTicket(app, ticket);
    expect(await app.db.select().from(notifications)).toMatchObject([
      { topic: "post_show_prompts" },
    ]);
  });
});

describe("POST /staff/check-ins/:id/undo", () => {
  it("restores the vote level, points and prompts", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app);
    const expectedCabinet = await getCabinet(app, viewer);

    await undoCheckIn(app, await checkInTicket(app, tickets[0]));

    expect(await getCabinet(app, viewer)).toEqual(expectedCabinet);
  });

  it("removes the vote and the points that a guest's check-in created", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createInvitation(app);
    await undoCheckIn(app, await checkInTicket(app, tickets[0]));
    expect(await getCabinet(app, viewer)).toEqual({ points: 0, level: undefined, promptCount: 0 });
  });

  it("takes a guest's removed vote out of the totals", async () => {
    const app = await createTestApp();
    const { tickets } = await createInvitation(app);
    await undoCheckIn(app, await checkInTicket(app, tickets[0]));
    expect(await getVoteTotals(app)).toEqual([]);
  });

  it("keeps a vote that the guest cast before the check-in", async () => {
    const app = await createTestApp();
    const { viewer, performance, tickets } = await createInvitation(app);
    await castVote(app, performance, viewer);
    await undoCheckIn(app, await checkInTicket(app, tickets[0]));
    expect(await getCabinet(app, viewer)).toMatchObject({ points: 5, level: "want" });
  });

  it("keeps the points of a vote that the guest withdrew before the check-in", async () => {
    const app = await createTestApp();
    const { viewer, performance, tickets } = await createInvitation(app);
    await castVote(app, performance, viewer);
    await withdrawVote(app, viewer, performance.showId);
    app.clock.advance(1000);

    await undoCheckIn(app, await checkInTicket(app, tickets[0]));

    expect(await getCabinet(app, viewer)).toMatchObject({ points: 5, level: undefined });
  });

  it("lets the ticket be admitted again", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    await undoCheckIn(app, await checkInTicket(app, ticket));
    expect(await checkInTicket(app, ticket)).toMatchObject({ result: "accepted" });
  });

  it("keeps attendance while another ticket for the performance is used", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
    await checkInTicket(app, tickets[0]);

    await undoCheckIn(app, await checkInTicket(app, tickets[1]));

    expect(await getCabinet(app, viewer)).toEqual({
      points: 75,
      level: "attended",
      promptCount: 2,
    });
  });

  it("keeps prompts but not the points when the show was attended on another date", async () => {
    const app = await createTestApp();
    const { viewer, performance, tickets } = await createPaidOrder(app);
    await checkInTicket(app, tickets[0]);
    const second = await createPaidOrder(app, {
      viewer,
      performance: await createPerformance(app, { showId: performance.showId }),
    });

    await undoCheckIn(app, await checkInTicket(app, second.tickets[0]));

    expect(await getCabinet(app, viewer)).toEqual({
      points: 75,
      level: "attended",
      promptCount: 2,
    });
  });

  it("does not undo a later admission when repeated", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    const firstCheckIn = await undoCheckIn(app, await checkInTicket(app, ticket));
    await checkInTicket(app, ticket);

    await undoCheckIn(app, firstCheckIn);

    expect(await checkInTicket(app, ticket)).toMatchObject({ result: "already_used" });
  });

  it("returns 409 for a refused scan", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    await checkInTicket(app, ticket);
    const { id } = await checkInTicket(app, ticket);
    await app
      .request(await createStaff(app))
      .post(`/staff/check-ins/${id}/undo`)
      .expect(409);
  });

  it("returns 409 once staff have refunded the ticket", async () => {
    const app = await createTestApp();
    const { order, tickets } = await createPaidOrder(app);
    const { id } = await checkInTicket(app, tickets[0]);
    const request = app.request(await createStaff(app));
    await request.post(`/staff/orders/${order.id}/refund`).send({ reason: "Ill" }).expect(200);
    await app.runBackgroundWork();

    await request.post(`/staff/check-ins/${id}/undo`).expect(409);
  });

  it("is audited", async () => {
    const app = await createTestApp();
    const [ticket] = (await createPaidOrder(app)).tickets;
    await undoCheckIn(app, await checkInTicket(app, ticket));
    expect(await app.db.select().from(auditEntries)).toContainEqual(
      expect.objectContaining({ action: "ticket.undo_check_in", entityId: ticket.id }),
    );
  });
});
