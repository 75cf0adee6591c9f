import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import {
  createCity,
  createPerformance,
  createShow,
  createViewer,
} from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { castVote, getVotes, getVoteTotals, withdrawVote } from "../../../test/votes.ts";
import { runTransaction } from "../../db/transaction.ts";
import { deleteVotesOfViewer } from "./viewerVotes.ts";

describe("PUT /votes", () => {
  it("saves a want vote with weight 1 in the given city", async () => {
    const app = await createTestApp();
    const { showId, cityId } = await createPerformance(app);

    const { viewer, vote } = await castVote(app, { showId, cityId });

    expect(vote).toEqual({
      userId: viewer.userId,
      showId,
      cityId,
      level: "want",
      weight: 1,
      updatedAt: app.clock.now().toISOString(),
    });
    expect(await getVotes(app, viewer)).toEqual([vote]);
  });

  it("ignores a level and a weight sent by the client", async () => {
    const app = await createTestApp();
    const { showId, cityId } = await createPerformance(app);

    const response = await app
      .request(await createViewer(app))
      .put("/votes")
      .send({ showId, cityId, level: "attended", weight: 3 });

    expect(response.body).toMatchObject({ level: "want", weight: 1 });
  });

  it("keeps updatedAt when nothing changes", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    const { viewer, vote } = await castVote(app, performance);
    app.clock.advance(60_000);

    expect((await castVote(app, performance, viewer)).vote).toEqual(vote);
  });

  it("moves a want vote that is cast again in another city", async () => {
    const app = await createTestApp();
    const { showId, cityId } = await createPerformance(app);
    const otherCity = await createCity(app);
    const { viewer } = await castVote(app, { showId, cityId });

    await castVote(app, { showId, cityId: otherCity.id }, viewer);

    expect(await getVoteTotals(app)).toMatchObject([{ cityId: otherCity.id, score: 1 }]);
  });

  it("leaves a with_ticket vote in the performance's city", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createPaidOrder(app);
    const otherCity = await createCity(app);

    const { vote } = await castVote(app, { ...performance, cityId: otherCity.id }, viewer);

    expect(vote).toMatchObject({ level: "with_ticket", cityId: performance.cityId });
  });

  it("derives the level from the tickets after a withdrawal", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createPaidOrder(app);
    await withdrawVote(app, viewer, performance.showId);

    const { vote } = await castVote(app, performance, viewer);

    expect(vote).toMatchObject({ level: "with_ticket", weight: 2 });
  });

  it("counts ten parallel requests of one viewer once", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    const viewer = await createViewer(app);

    await Promise.all(Array.from({ length: 10 }, () => castVote(app, performance, viewer)));

    expect(await getVoteTotals(app)).toMatchObject([{ score: 1 }]);
  });

  it("returns 401 to a guest", async () => {
    const app = await createTestApp();
    const { showId, cityId } = await createPerformance(app);

    await app.request().put("/votes").send({ showId, cityId }).expect(401);
  });

  it("returns 404 for an unpublished show", async () => {
    const app = await createTestApp();
    const show = await createShow(app, { published: false });
    const body = { showId: show.id, cityId: (await createCity(app)).id };

    await app
      .request(await createViewer(app))
      .put("/votes")
      .send(body)
      .expect(404);
  });

  it("returns 400 naming cityId for an unknown city", async () => {
    const app = await createTestApp();
    const body = { showId: (await createShow(app)).id, cityId: "all" };

    const response = await app
      .request(await createViewer(app))
      .put("/votes")
      .send(body)
      .expect(400);

    expect(Object.keys(response.body.fields)).toEqual(["cityId"]);
  });
});

describe("DELETE /votes/:showId", () => {
  it("deletes the caller's vote and no other", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);
    const { viewer } = await castVote(app, performance);
    await castVote(app, performance);

    await withdrawVote(app, viewer, performance.showId);

    expect(await getVotes(app, viewer)).toEqual([]);
    expect(await getVoteTotals(app)).toMatchObject([{ score: 1 }]);
  });

  it("returns 204 when there is no vote", async () => {
    const app = await createTestApp();
    const show = await createShow(app);

    await app
      .request(await createViewer(app))
      .delete(`/votes/${show.id}`)
      .expect(204);
  });
});

describe("deleteVotesOfViewer", () => {
  it("subtracts each of the viewer's votes from the totals", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createPaidOrder(app);
    await castVote(app, await createPerformance(app), viewer);
    await castVote(app, performance);

    await runTransaction(app.db, (tx) => deleteVotesOfViewer(tx, viewer.userId));

    expect(await getVoteTotals(app)).toMatchObject([{ showId: performance.showId, score: 1 }]);
  });
});
