import { expect, it } from "vitest";
import { createInvitation } from "../../../test/boxOffice.ts";
import { checkInTicket } from "../../../test/checkIns.ts";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createCity, createPerformance } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { castVote, getVotes, refundOrder, withdrawVote } from "../../../test/votes.ts";

it("creates a with_ticket vote of weight 2 on payment", async () => {
  const app = await createTestApp();

  const { viewer } = await createPaidOrder(app);

  expect(await getVotes(app, viewer)).toMatchObject([{ level: "with_ticket", weight: 2 }]);
});

it("moves an upgraded vote to the performance's city", async () => {
  const app = await createTestApp();
  const performance = await createPerformance(app);
  const { viewer } = await castVote(app, { ...performance, cityId: (await createCity(app)).id });

  await createPaidOrder(app, { viewer, performance });

  expect(await getVotes(app, viewer)).toMatchObject([{ cityId: performance.cityId }]);
});

it("recreates a withdrawn vote as attended with weight 3 on check-in", async () => {
  const app = await createTestApp();
  const { viewer, performance, tickets } = await createPaidOrder(app);
  await withdrawVote(app, viewer, performance.showId);

  for (const ticket of tickets) await checkInTicket(app, ticket);

  expect(await getVotes(app, viewer)).toMatchObject([{ level: "attended", weight: 3 }]);
});

it("lowers the vote to want after a refund", async () => {
  const app = await createTestApp();
  const { viewer, order } = await createPaidOrder(app);

  await refundOrder(app, viewer, order);

  expect(await getVotes(app, viewer)).toMatchObject([{ level: "want", weight: 1 }]);
});

it("keeps with_ticket after a refund while a second order is paid", async () => {
  const app = await createTestApp();
  const { viewer, performance, order } = await createPaidOrder(app);
  await createPaidOrder(app, { viewer, performance, seatIds: ["s2"] });

  await refundOrder(app, viewer, order);

  expect(await getVotes(app, viewer)).toMatchObject([{ level: "with_ticket" }]);
});

it("does not recreate a withdrawn vote on a refund", async () => {
  const app = await createTestApp();
  const { viewer, performance, order } = await createPaidOrder(app);
  await createPaidOrder(app, { viewer, performance, seatIds: ["s2"] });
  await withdrawVote(app, viewer, performance.showId);

  await refundOrder(app, viewer, order);

  expect(await getVotes(app, viewer)).toEqual([]);
});

it("does not raise a vote for an unused invitation", async () => {
  const app = await createTestApp();
  const { viewer, performance } = await createInvitation(app);

  expect((await castVote(app, performance, viewer)).vote.level).toBe("want");
});
