import { expect, it } from "vitest";
import { createInvitation } from "../../../test/boxOffice.ts";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import {
  createPerformance,
  createShow,
  createViewer,
  type TestViewer,
} from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { refundOrder } from "../../../test/votes.ts";
import { posts } from "../../db/schema/discussions.ts";
import { createId } from "../../lib/ids.ts";
import type { BadgeId, BadgeProgress } from "./badges.ts";

async function getBadge(app: TestApp, viewer: TestViewer, badgeId: BadgeId) {
  const response = await app.request(viewer).get("/me/badges").expect(200);
  return response.body.items.find(({ id }: BadgeProgress) => id === badgeId);
}

async function createAuthor(app: TestApp, { postCount = 0, hiddenCount = 0 }) {
  const viewer = await createViewer(app);
  const show = await createShow(app);
  await app.db.insert(posts).values(
    Array.from({ length: postCount }, (_, index) => ({
      id: createId(),
      showId: show.id,
      userId: viewer.userId,
      text: "Bravo",
      hidden: index < hiddenCount,
      createdAt: app.clock.now(),
    })),
  );
  return viewer;
}

it("awards First ticket for one paid order", async () => {
  const app = await createTestApp();
  const { viewer } = await createPaidOrder(app);

  expect(await getBadge(app, viewer, "first_ticket")).toMatchObject({ isEarned: true });
});

it("revokes First ticket after a refund", async () => {
  const app = await createTestApp();
  const { viewer, order } = await createPaidOrder(app);

  await refundOrder(app, viewer, order);

  expect(await getBadge(app, viewer, "first_ticket")).toMatchObject({ isEarned: false });
});

it("does not award First ticket for an invitation", async () => {
  const app = await createTestApp();
  const { viewer } = await createInvitation(app);

  expect(await getBadge(app, viewer, "first_ticket")).toMatchObject({ isEarned: false });
});

it("awards Globetrotter for tickets in three cities", async () => {
  const app = await createTestApp();
  const { viewer } = await createPaidOrder(app);
  await createPaidOrder(app, { viewer });
  await createPaidOrder(app, { viewer });

  expect(await getBadge(app, viewer, "globetrotter")).toMatchObject({ isEarned: true });
});

it("counts two orders in one city once towards Globetrotter", async () => {
  const app = await createTestApp();
  const { viewer, performance } = await createPaidOrder(app);
  const secondPerformance = await createPerformance(app, { cityId: performance.cityId });
  await createPaidOrder(app, { viewer, performance: secondPerformance });

  expect(await getBadge(app, viewer, "globetrotter")).toMatchObject({ progress: 1, goal: 3 });
});

it("awards Critic for ten posts", async () => {
  const app = await createTestApp();
  const viewer = await createAuthor(app, { postCount: 10 });

  expect(await getBadge(app, viewer, "critic")).toMatchObject({ isEarned: true });
});

it("does not count a hidden post towards Critic", async () => {
  const app = await createTestApp();
  const viewer = await createAuthor(app, { postCount: 10, hiddenCount: 1 });

  expect(await getBadge(app, viewer, "critic")).toMatchObject({ progress: 9, isEarned: false });
});
