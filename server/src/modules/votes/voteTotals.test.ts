import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createCity, createPerformance, createShow } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { castVote, getVoteTotals, withdrawVote } from "../../../test/votes.ts";
import { shows } from "../../db/schema/catalog.ts";
import { DAY_MS } from "../../lib/clock.ts";

describe("GET /votes/totals", () => {
  it("sums the weights and reports the latest vote", async () => {
    const app = await createTestApp();
    const { performance } = await createPaidOrder(app);
    app.clock.advance(1500);
    const { vote } = await castVote(app, performance);

    expect(await getVoteTotals(app)).toEqual([
      {
        showId: performance.showId,
        cityId: performance.cityId,
        score: 3,
        wishCount: 0,
        lastVotedAt: vote.updatedAt,
      },
    ]);
  });

  it("reports the previous vote's time after the latest is withdrawn", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    const { vote } = await castVote(app, performance);
    app.clock.advance(1500);
    const { viewer } = await castVote(app, performance);

    await withdrawVote(app, viewer, performance.showId);

    expect(await getVoteTotals(app)).toMatchObject([{ lastVotedAt: vote.updatedAt }]);
  });

  it("counts a want vote as a wish in a city where the show does not play", async () => {
    const app = await createTestApp();
    const { showId } = await createPerformance(app);

    await castVote(app, { showId, cityId: (await createCity(app)).id });

    expect(await getVoteTotals(app)).toMatchObject([{ score: 1, wishCount: 1 }]);
  });

  it("counts a wish where the only performance is cancelled", async () => {
    const app = await createTestApp();

    await castVote(app, await createPerformance(app, { status: "cancelled" }));

    expect(await getVoteTotals(app)).toMatchObject([{ wishCount: 1 }]);
  });

  it("counts only want votes as wishes once the performance has started", async () => {
    const app = await createTestApp();
    const { performance } = await createPaidOrder(app);
    await castVote(app, performance);

    app.clock.advance(10 * DAY_MS);

    expect(await getVoteTotals(app)).toMatchObject([{ score: 3, wishCount: 1 }]);
  });

  it("omits an unpublished show", async () => {
    const app = await createTestApp();
    const show = await createShow(app);
    await castVote(app, { showId: show.id, cityId: (await createCity(app)).id });

    await app.db.update(shows).set({ published: false }).where(eq(shows.id, show.id));

    expect(await getVoteTotals(app)).toEqual([]);
  });

  it("reflects a vote at once while the read cache is on", async () => {
    const app = await createTestApp({ READ_CACHE_MS: "900" });
    const performance = await createPerformance(app);
    await getVoteTotals(app);

    await castVote(app, performance);

    expect(await getVoteTotals(app)).toMatchObject([{ score: 1 }]);
  });

  it("reflects a withdrawal at once while the read cache is on", async () => {
    const app = await createTestApp({ READ_CACHE_MS: "900" });
    const { viewer, vote } = await castVote(app, await createPerformance(app));
    await getVoteTotals(app);

    await withdrawVote(app, viewer, vote.showId);

    expect(await getVoteTotals(app)).toEqual([]);
  });
});
