import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createPerformance } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { castVote, getVoteTotals, withdrawVote } from "../../../test/votes.ts";
import { voteTotals } from "../../db/schema/votes.ts";
import { runTransaction } from "../../db/transaction.ts";
import { MINUTE_MS } from "../../lib/clock.ts";
import { mergeVoteShards } from "./mergeVoteShards.ts";

/** Eight shards with a score of 2 and one want vote each, in each of `cityCount` cities. */
async function createShards(app: TestApp, cityCount: number) {
  const rows = Array.from({ length: cityCount * 8 }, (_, index) => ({
    showId: "show",
    cityId: `city${Math.floor(index / 8)}`,
    shard: index % 8,
    score: 2,
    wantCount: 1,
  }));
  await app.db.insert(voteTotals).values(rows);
}

function createMergedRows(cityCount: number) {
  return Array.from({ length: cityCount }, () => ({ score: 16, wantCount: 8 }));
}

it("leaves one row per show and city", async () => {
  const app = await createTestApp();
  await createShards(app, 5);

  await app.runBackgroundWork();

  expect(await app.db.select().from(voteTotals)).toMatchObject(createMergedRows(5));
});

it("counts each shard once when two instances merge together", async () => {
  const app = await createTestApp();
  await createShards(app, 5);

  await Promise.all([mergeVoteShards(app.context), mergeVoteShards(app.context)]);

  expect(await app.db.select().from(voteTotals)).toMatchObject(createMergedRows(5));
});

it("merges the other shards without waiting for one that a vote has locked", async () => {
  const app = await createTestApp();
  await createShards(app, 1);

  await runTransaction(app.db, async (tx) => {
    const row = { showId: "show", cityId: "city0", shard: 4, score: 1, wantCount: 1 };
    await tx
      .insert(voteTotals)
      .values(row)
      .onDuplicateKeyUpdate({ set: { score: sql`score + 1` } });
    await mergeVoteShards(app.context);
  });

  expect(await app.db.select().from(voteTotals)).toMatchObject([{ score: 14 }, { score: 3 }]);
});

it("does not merge a total with a vote in the last minute", async () => {
  const app = await createTestApp();
  await castVote(app, await createPerformance(app));
  const shards = await app.db.select().from(voteTotals);

  await app.runBackgroundWork(MINUTE_MS - 1);

  expect(await app.db.select().from(voteTotals)).toEqual(shards);
});

it("subtracts a withdrawn vote from the merged total", async () => {
  const app = await createTestApp();
  const performance = await createPerformance(app);
  await castVote(app, performance);
  const { viewer } = await castVote(app, performance);
  await app.runBackgroundWork(MINUTE_MS);
  await withdrawVote(app, viewer, performance.showId);

  await app.runBackgroundWork();

  expect(await app.db.select().from(voteTotals)).toMatchObject([{ score: 1, wantCount: 1 }]);
});

it("changes no published total", async () => {
  const app = await createTestApp();
  await castVote(app, (await createPaidOrder(app)).performance);
  const totals = await getVoteTotals(app);

  await app.runBackgroundWork(MINUTE_MS);

  expect(await getVoteTotals(app)).toEqual(totals);
});
