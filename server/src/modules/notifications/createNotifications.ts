import { inArray, sql } from "drizzle-orm";
import { notifications, type NotificationTarget } from "../../db/schema/notifications.ts";
import { type NotificationTopic, profiles } from "../../db/schema/profiles.ts";
import type { Transaction } from "../../db/transaction.ts";
import { createId } from "../../lib/ids.ts";
import type { Translations } from "../../lib/locale.ts";

const BATCH_SIZE = 500;

type NotificationInput = {
  userIds: string[];
  /** A viewer who already has a notification with this key gets no second one. */
  eventKey: string;
  /** Null for a notice that no toggle turns off. */
  topic: NotificationTopic | null;
  title: Translations;
  body: Translations;
  target: NotificationTarget;
  now: Date;
};

/** Adds a notification to the inbox of each viewer who receives its topic. */
export async function createNotifications(
  tx: Transaction,
  { userIds, now, ...content }: NotificationInput,
): Promise<void> {
  for (let start = 0; start < userIds.length; start += BATCH_SIZE) {
    const recipients = await tx
      .select({ userId: profiles.userId, notifyTopics: profiles.notifyTopics })
      .from(profiles)
      .where(inArray(profiles.userId, userIds.slice(start, start + BATCH_SIZE)));
    const rows = recipients
      .filter(({ notifyTopics }) => content.topic === null || notifyTopics.includes(content.topic))
      .map(({ userId }) => ({ ...content, id: createId(), userId, createdAt: now }));
    if (rows.length > 0) {
      await tx
        .insert(notifications)
        .values(rows)
        .onDuplicateKeyUpdate({ set: { id: sql`id` } });
    }
  }
}
