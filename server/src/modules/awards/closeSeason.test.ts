import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createStaff, createViewer } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { createSeason, getCurrentSeason } from "../../../test/seasons.ts";
import { castVote, withdrawVote } from "../../../test/votes.ts";
import { shows } from "../../db/schema/catalog.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { notificationTopics, profiles } from "../../db/schema/profiles.ts";
import { DAY_MS } from "../../lib/clock.ts";
import { RECIPIENT_BATCH_SIZE } from "./announceWinnerJob.ts";
import { closeEndedSeasons } from "./closeSeason.ts";

/** A season that ends in a day. `viewer` cast its only vote, for `leader`. */
async function createSeasonWithLeader(app: TestApp) {
  const [runnerUp, leader] = [await createPerformance(app), await createPerformance(app)];
  const { viewer } = await castVote(app, leader);
  const season = await createSeason(app, { finalistShowIds: [runnerUp.showId, leader.showId] });
  return { season, leader, runnerUp, viewer };
}

describe("closing at endsAt", () => {
  it("leaves the season unclosed one millisecond earlier", async () => {
    const app = await createTestApp();
    await createSeasonWithLeader(app);

    await app.runBackgroundWork(DAY_MS - 1);

    expect(await getCurrentSeason(app)).toMatchObject({ state: "finalists", winnerShowId: null });
  });

  it("makes the highest-ranked finalist the winner, although another show has more", async () => {
    const app = await createTestApp();
    const { leader } = await createSeasonWithLeader(app);
    await createPaidOrder(app);

    await app.runBackgroundWork(DAY_MS);

    expect(await getCurrentSeason(app)).toMatchObject({
      state: "closed",
      winnerShowId: leader.showId,
    });
  });

  it("counts a vote cast before the season started", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    await castVote(app, performance);
    app.clock.advance(DAY_MS);
    await createSeason(app, { finalistShowIds: [performance.showId] });

    await app.runBackgroundWork(DAY_MS);

    expect((await getCurrentSeason(app))?.finalTotals).toMatchObject([{ score: 1 }]);
  });

  it("skips a finalist that was unpublished", async () => {
    const app = await createTestApp();
    const { leader, runnerUp } = await createSeasonWithLeader(app);
    await app.db.update(shows).set({ published: false }).where(eq(shows.id, leader.showId));

    await app.runBackgroundWork(DAY_MS);

    expect((await getCurrentSeason(app))?.winnerShowId).toBe(runnerUp.showId);
  });

  it("leaves a season without finalists open and reports it to staff as overdue", async () => {
    const app = await createTestApp();
    const season = await createSeason(app);

    await app.runBackgroundWork(DAY_MS);

    const response = await app.request(await createStaff(app)).get(`/staff/seasons/${season.id}`);
    expect(response.body).toMatchObject({ state: "open", isOverdue: true });
  });

  it("keeps the stored totals and winner when votes change later", async () => {
    const app = await createTestApp();
    const { leader, runnerUp, viewer } = await createSeasonWithLeader(app);
    await app.runBackgroundWork(DAY_MS);
    const closedSeason = await getCurrentSeason(app);

    await withdrawVote(app, viewer, leader.showId);
    await castVote(app, runnerUp);
    await app.runBackgroundWork(DAY_MS);

    expect(await getCurrentSeason(app)).toEqual(closedSeason);
  });
});

describe("award_results notifications", () => {
  it("notifies a viewer once when two instances close the season together", async () => {
    const app = await createTestApp();
    await createSeasonWithLeader(app);
    app.clock.advance(DAY_MS);

    await Promise.all([closeEndedSeasons(app.context), closeEndedSeasons(app.context)]);
    await app.runBackgroundWork();

    expect(await app.db.select().from(notifications)).toMatchObject([
      { title: { en: "Kyz Zhibek wins the Audience Award" }, target: { screen: "award" } },
    ]);
  });

  it("skips a viewer who turned the topic off", async () => {
    const app = await createTestApp();
    const { viewer } = await createSeasonWithLeader(app);
    await createViewer(app, { notifyTopics: ["new_shows"] });

    await app.runBackgroundWork(DAY_MS);

    expect(await app.db.select().from(notifications)).toMatchObject([{ userId: viewer.userId }]);
  });

  it("reaches viewers beyond the first batch", async () => {
    const app = await createTestApp();
    await createSeasonWithLeader(app);
    await app.db.insert(profiles).values(
      Array.from({ length: RECIPIENT_BATCH_SIZE }, (_, index) => ({
        userId: `user-${index}`,
        email: `user-${index}@example.kz`,
        displayName: "",
        locale: "en" as const,
        notifyTopics: [...notificationTopics],
        createdAt: app.clock.now(),
      })),
    );

    await app.runBackgroundWork(DAY_MS);
    await app.runBackgroundWork();

    expect(await app.db.$count(notifications)).toBe(RECIPIENT_BATCH_SIZE + 1);
  });
});

describe("GET /me/awards", () => {
  it("keeps the award when the vote is upgraded after closing", async () => {
    const app = await createTestApp();
    const { leader, viewer } = await createSeasonWithLeader(app);
    await app.runBackgroundWork(DAY_MS);
    app.clock.advance(1000);
    await createPaidOrder(app, { viewer, performance: leader });

    const response = await app.request(viewer).get("/me/awards").expect(200);

    expect(response.body.items).toMatchObject([
      { showId: leader.showId, showTitle: "Kyz Zhibek", seasonTitle: "Season 2027" },
    ]);
  });

  it("gives none for a vote first cast after closing", async () => {
    const app = await createTestApp();
    const { leader } = await createSeasonWithLeader(app);
    await app.runBackgroundWork(DAY_MS);
    app.clock.advance(1000);
    const { viewer } = await castVote(app, leader);

    await app.request(viewer).get("/me/awards").expect(200, { items: [] });
  });

  it("gives none for a vote for another finalist", async () => {
    const app = await createTestApp();
    const { leader, runnerUp } = await createSeasonWithLeader(app);
    await castVote(app, leader);
    const { viewer } = await castVote(app, runnerUp);
    await app.runBackgroundWork(DAY_MS);

    await app.request(viewer).get("/me/awards").expect(200, { items: [] });
  });
});
