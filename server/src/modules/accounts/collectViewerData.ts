import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { cities, shows } from "../../db/schema/catalog.ts";
import { posts } from "../../db/schema/discussions.ts";
import { votes } from "../../db/schema/votes.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import { getPerformanceDetails } from "../catalog/performanceDetails.ts";
import {
  listOrderDetails,
  serializeOrder,
  serializeOrderPerformance,
} from "../orders/readOrders.ts";
import { orderSchema, ticketSchema } from "../orders/schemas.ts";
import { listTickets } from "../orders/tickets.ts";
import { getProfile } from "../profiles/profiles.ts";
import { profileSchema } from "../profiles/schemas.ts";
import { listPointsEntries } from "../rewards/pointsHistory.ts";
import { listSeatAlerts } from "../seatAlerts/subscriptions.ts";
import { listOwnThreads } from "../support/readThreads.ts";
import { threadSchema } from "../support/schemas.ts";
import { WEIGHT_BY_LEVEL } from "../votes/writeVote.ts";

const exportedOrderSchema = orderSchema.omit({ paymentUrl: true, paymentReturnUrls: true });
const exportedTicketSchema = ticketSchema.omit({ order: true, performance: true });

/** Unlike the API's list, this includes votes for unpublished shows. */
async function collectVotes(db: Queryable, userId: string, locale: Locale): Promise<object[]> {
  const rows = await db
    .select({ vote: votes, showTitle: shows.title, cityName: cities.name })
    .from(votes)
    .innerJoin(shows, eq(shows.id, votes.showId))
    .innerJoin(cities, eq(cities.id, votes.cityId))
    .where(eq(votes.userId, userId))
    .orderBy(votes.updatedAt);
  return rows.map(({ vote, showTitle, cityName }) => ({
    ...vote,
    weight: WEIGHT_BY_LEVEL[vote.level],
    showTitle: translateText(showTitle, locale),
    cityName: translateText(cityName, locale),
  }));
}

/** Includes hidden posts. */
async function collectPosts(db: Queryable, userId: string, locale: Locale): Promise<object[]> {
  const rows = await db
    .select({ post: posts, showTitle: shows.title })
    .from(posts)
    .innerJoin(shows, eq(shows.id, posts.showId))
    .where(eq(posts.userId, userId))
    .orderBy(posts.createdAt);
  return rows.map(({ post, showTitle }) => ({
    ...post,
    showTitle: translateText(showTitle, locale),
  }));
}

async function collectSeatAlerts(
  { db, config }: AppContext,
  userId: string,
  locale: Locale,
): Promise<object[]> {
  const alerts = await listSeatAlerts(db, userId);
  return Promise.all(
    alerts.map(async (alert) => {
      const details = await getPerformanceDetails(db, alert.performanceId);
      const { showTitle, cityName, startsAt } = serializeOrderPerformance(
        details,
        locale,
        config.PUBLIC_URL,
      );
      return { ...alert, showTitle, cityName, startsAt };
    }),
  );
}

/** The content of the export file. Parsing with the API's schemas drops internal and staff fields. */
export async function collectViewerData(
  context: AppContext,
  userId: string,
  locale: Locale,
): Promise<object> {
  const { db, clock, config } = context;
  const orders = await listOrderDetails(db, userId);
  return {
    exportedAt: clock.now(),
    profile: profileSchema.parse(await getProfile(db, userId)),
    orders: orders.map((details) =>
      exportedOrderSchema.parse(serializeOrder(details, locale, config.PUBLIC_URL)),
    ),
    tickets: exportedTicketSchema.array().parse(await listTickets(context, userId, locale)),
    votes: await collectVotes(db, userId, locale),
    posts: await collectPosts(db, userId, locale),
    threads: threadSchema.array().parse(await listOwnThreads(db, userId, locale)),
    seatAlerts: await collectSeatAlerts(context, userId, locale),
    pointsEntries: await listPointsEntries(db, userId, locale),
  };
}
