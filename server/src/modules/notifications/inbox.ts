import { and, desc, eq, inArray, isNull, type SQL } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { type CursorQuery, formatCursor, isOlderThanCursor } from "../../http/cursor.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import type { NotificationPage } from "./schemas.ts";

function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

export async function listNotifications(
  db: Queryable,
  { userId, locale, cursor, limit }: CursorQuery & { userId: string; locale: Locale },
): Promise<NotificationPage> {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        cursor ? isOlderThanCursor(notifications, cursor) : undefined,
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit + 1);
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);

  return {
    items: pageRows.map((row) => ({
      ...row,
      title: translateText(row.title, locale),
      body: translateText(row.body, locale),
      isRead: row.readAt !== null,
      createdAt: row.createdAt.toISOString(),
    })),
    unreadCount: await db.$count(notifications, isUnreadBy(userId)),
    nextCursor: lastRow && rows.length > limit ? formatCursor(lastRow) : null,
  };
}

/** Marks the whole inbox when `ids` is undefined. Another viewer's ids are ignored. */
export async function markNotificationsRead(
  db: Queryable,
  { userId, ids, now }: { userId: string; ids?: string[]; now: Date },
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: now })
    .where(and(isUnreadBy(userId), ids && inArray(notifications.id, ids)));
}
