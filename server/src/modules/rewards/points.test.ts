import { describe, expect, it } from "vitest";
import { checkInTicket } from "../../../test/checkIns.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPerformance } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { castVote, getPoints, refundOrder, withdrawVote } from "../../../test/votes.ts";

const fourSeats = { seatIds: ["s1", "s2", "s3", "s4"] };

describe("points", () => {
  it("gives 5 for each show voted for", async () => {
    const app = await createTestApp();
    const { viewer } = await castVote(app, await createPerformance(app));

    await castVote(app, await createPerformance(app), viewer);

    expect(await getPoints(app, viewer)).toBe(10);
  });

  it("gives nothing for withdrawing and voting again", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    const { viewer } = await castVote(app, performance);

    for (let roundIndex = 0; roundIndex < 3; roundIndex++) {
      await withdrawVote(app, viewer, performance.showId);
      await castVote(app, performance, viewer);
    }

    expect(await getPoints(app, viewer)).toBe(5);
  });

  it("gives a new viewer 85 for four seats", async () => {
    const app = await createTestApp();

    const { viewer } = await createPaidOrder(app, fourSeats);

    expect(await getPoints(app, viewer)).toBe(85);
  });

  it("reaches 115 after all four tickets are scanned", async () => {
    const app = await createTestApp();
    const { viewer, tickets } = await createPaidOrder(app, fourSeats);

    for (const ticket of tickets) await checkInTicket(app, ticket);

    expect(await getPoints(app, viewer)).toBe(115);
  });

  it("leaves 5 after four seats are refunded", async () => {
    const app = await createTestApp();
    const { viewer, order } = await createPaidOrder(app, fourSeats);

    await refundOrder(app, viewer, order);

    expect(await getPoints(app, viewer)).toBe(5);
  });
});

describe("GET /me/points", () => {
  it("lists the caller's entries with their show, the latest first", async () => {
    const app = await createTestApp();
    const { viewer, performance, order } = await createPaidOrder(app, fourSeats);
    await castVote(app, performance);
    app.clock.advance(1000);
    await refundOrder(app, viewer, order);

    const response = await app.request(viewer).get("/me/points").expect(200);

    expect(response.body.items).toMatchObject([
      { reason: "ticket_refund", points: -80, showTitle: "Kyz Zhibek" },
      { reason: "ticket", points: 80 },
      { reason: "vote", points: 5 },
    ]);
  });
});
