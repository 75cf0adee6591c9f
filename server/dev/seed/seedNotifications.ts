import { subHours } from "date-fns";
import { notifications } from "../../src/db/schema/notifications.ts";
import { testViewer } from "../testLogins.ts";
import { notificationData } from "./data/notifications.ts";
import type { SeedContext } from "./seedContext.ts";

export async function seedNotifications({ db, now, random }: SeedContext): Promise<void> {
  await db.insert(notifications).values(
    notificationData.map(({ hoursAgo, isRead, ...notification }, index) => ({
      ...notification,
      id: random.createId(),
      userId: testViewer.userId,
      eventKey: `seed:${index}`,
      createdAt: subHours(now, hoursAgo),
      readAt: isRead ? subHours(now, hoursAgo - 1) : null,
    })),
  );
}
