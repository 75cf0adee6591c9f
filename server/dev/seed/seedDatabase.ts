import type { Database } from "../../src/db/client.ts";
import type { Clock } from "../../src/lib/clock.ts";
import { planPurchases, type Purchase } from "./planPurchases.ts";
import { createRandom } from "./random.ts";
import { seedAccounts, type SeededViewer } from "./seedAccounts.ts";
import { seedAwards } from "./seedAwards.ts";
import { seedCities } from "./seedCities.ts";
import type { SeedContext } from "./seedContext.ts";
import { seedDiscussions } from "./seedDiscussions.ts";
import { seedHalls } from "./seedHalls.ts";
import { seedNotifications } from "./seedNotifications.ts";
import { seedOrders } from "./seedOrders.ts";
import { seedPerformances } from "./seedPerformances.ts";
import { seedPoints } from "./seedPoints.ts";
import { assignPosters, seedPosters } from "./seedPosters.ts";
import { seedPrompts } from "./seedPrompts.ts";
import { seedShows } from "./seedShows.ts";
import { seedSupport } from "./seedSupport.ts";
import { seedVotes } from "./seedVotes.ts";

/** Steps that run concurrently have separate generators, so their order does not matter. */
const randomSeeds = { catalog: 20_240_301, orders: 19_260_113, activity: 18_450_810 };

/** Fills an empty, migrated database with a demo festival. The same time gives the same data, but for poster ids. */
export async function seedDatabase({ db, clock }: { db: Database; clock: Clock }): Promise<void> {
  const context = { db, now: clock.now(), random: createRandom(randomSeeds.catalog) };
  const [posters] = await Promise.all([seedPosters(context), seedFestival(context)]);
  await assignPosters(context, posters);
}

async function seedFestival(context: SeedContext): Promise<void> {
  await seedCities(context);
  // Of these, only `seedAccounts` draws random numbers, so running them together is deterministic.
  const [viewers, seats] = await Promise.all([
    seedAccounts(context),
    seedHalls(context),
    seedShows(context),
  ]);
  const performances = await seedPerformances(context);

  const purchases = performances.flatMap((performance) =>
    planPurchases(context, performance, seats, viewers),
  );
  await Promise.all([
    seedOrders({ ...context, random: createRandom(randomSeeds.orders) }, purchases),
    seedActivity({ ...context, random: createRandom(randomSeeds.activity) }, viewers, purchases),
  ]);
  await seedSupport(context, purchases);
}

async function seedActivity(
  context: SeedContext,
  viewers: SeededViewer[],
  purchases: Purchase[],
): Promise<void> {
  const votes = await seedVotes(context, viewers, purchases);
  const posts = await seedDiscussions(context, viewers);
  await seedPoints(context, { purchases, votes, posts });
  await seedPrompts(context, votes);
  await seedNotifications(context);
  await seedAwards(context);
}
