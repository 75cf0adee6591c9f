import { and, desc, eq, inArray, or, type SQL } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { cities, performances, shows } from "../../db/schema/catalog.ts";
import { orders } from "../../db/schema/orders.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { staffMembers } from "../../db/schema/staff.ts";
import { supportMessages, supportThreads } from "../../db/schema/support.ts";
import { requireFound } from "../../http/errors.ts";
import { containsText, getPageOffset, getPageOrder } from "../../http/pagination.ts";
import { type CappedPage, countCappedTotal, deriveTotal } from "../../lib/cappedTotal.ts";
import { formatVenueIso } from "../../lib/format.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import type { InboxQuery, StaffThread } from "./schemas.ts";

// These functions return the staff's view. A viewer route's response schema drops the staff fields.

function selectThreads(db: Queryable) {
  return db
    .select({
      thread: supportThreads,
      viewer: { email: profiles.email, displayName: profiles.displayName, locale: profiles.locale },
      order: orders,
      performance: { startsAt: performances.startsAt },
      show: { title: shows.title },
      city: { name: cities.name, timeZone: cities.timeZone },
    })
    .from(supportThreads)
    .innerJoin(profiles, eq(profiles.userId, supportThreads.userId))
    .leftJoin(orders, eq(orders.id, supportThreads.orderId))
    .leftJoin(performances, eq(performances.id, orders.performanceId))
    .leftJoin(shows, eq(shows.id, performances.showId))
    .leftJoin(cities, eq(cities.id, performances.cityId));
}

type ThreadDetails = Awaited<ReturnType<typeof selectThreads>>[number];

function serializeLinkedOrder(details: ThreadDetails, locale: Locale): StaffThread["order"] {
  const { order, performance, show, city } = details;
  if (!order || !performance || !show || !city) return null;
  return {
    ...order,
    seatCount: order.seats.length,
    showTitle: translateText(show.title, locale),
    cityName: translateText(city.name, locale),
    startsAt: formatVenueIso(performance.startsAt, city.timeZone),
  };
}

async function loadMessages(
  db: Queryable,
  rows: ThreadDetails[],
  locale: Locale,
): Promise<StaffThread[]> {
  const threadIds = rows.map(({ thread }) => thread.id);
  const messages = await db
    .select({ message: supportMessages, staffName: staffMembers.name })
    .from(supportMessages)
    .leftJoin(staffMembers, eq(staffMembers.id, supportMessages.staffId))
    .where(inArray(supportMessages.threadId, threadIds))
    .orderBy(supportMessages.createdAt);
  return rows.map((details) => ({
    ...details.thread,
    viewer: details.viewer,
    order: serializeLinkedOrder(details, locale),
    messages: messages
      .filter(({ message }) => message.threadId === details.thread.id)
      .map(({ message, staffName }) => ({
        id: message.id,
        from: message.staffId ? "staff" : "user",
        text: message.text,
        at: message.createdAt.toISOString(),
        staffName,
      })),
    createdAt: details.thread.createdAt.toISOString(),
    updatedAt: details.thread.updatedAt.toISOString(),
  }));
}

/** Throws 404 for an unknown thread, and for another viewer's when `userId` is given. */
export async function getThread(
  db: Queryable,
  { threadId, userId, locale }: { threadId: string; userId?: string; locale: Locale },
): Promise<StaffThread> {
  const rows = await selectThreads(db).where(
    and(eq(supportThreads.id, threadId), userId ? eq(supportThreads.userId, userId) : undefined),
  );
  const [thread] = await loadMessages(db, rows, locale);
  return requireFound(thread);
}

/** The viewer's threads, the most recently active first. */
export async function listOwnThreads(
  db: Queryable,
  userId: string,
  locale: Locale,
): Promise<StaffThread[]> {
  const rows = await selectThreads(db)
    .where(eq(supportThreads.userId, userId))
    .orderBy(desc(supportThreads.updatedAt), supportThreads.id);
  return loadMessages(db, rows, locale);
}

function matchesSearch(db: Queryable, text: string): SQL | undefined {
  const userIds = db
    .select({ id: profiles.userId })
    .from(profiles)
    .where(
      or(
        containsText(profiles.email, text.toLowerCase()),
        containsText(profiles.displayName, text),
      ),
    );
  const orderIds = db
    .select({ id: orders.id })
    .from(orders)
    .where(containsText(orders.number, text));
  const threadIds = db
    .select({ id: supportMessages.threadId })
    .from(supportMessages)
    .where(containsText(supportMessages.text, text));
  return or(
    inArray(supportThreads.userId, userIds),
    inArray(supportThreads.orderId, orderIds),
    inArray(supportThreads.id, threadIds),
  );
}

export async function listInboxThreads(
  db: Queryable,
  query: InboxQuery,
  locale: Locale,
): Promise<CappedPage<StaffThread>> {
  const { id, status, topic, updatedAt } = supportThreads;
  const condition = and(
    query.status && eq(status, query.status),
    query.topic && eq(topic, query.topic),
    query.q ? matchesSearch(db, query.q) : undefined,
  );
  const order = [
    getPageOrder(query, { updatedAt, status, topic }),
    desc(updatedAt),
    getPageOrder(query, { id }),
  ];
  // The page is chosen before the joins, which then read only its rows.
  const page = await db
    .select({ id })
    .from(supportThreads)
    .where(condition)
    .orderBy(...order)
    .limit(query.perPage)
    .offset(getPageOffset(query));
  const threadIds = page.map((thread) => thread.id);
  const rows = await selectThreads(db)
    .where(inArray(id, threadIds))
    .orderBy(...order);
  const total =
    deriveTotal(query, page.length) ??
    (await countCappedTotal(db, query, { table: supportThreads, condition }));
  return { items: await loadMessages(db, rows, locale), ...total };
}
