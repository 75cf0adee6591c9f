import { index, mysqlEnum, mysqlTable, unique } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn, jsonColumn, keyColumn, localizedTextColumn } from "../columns.ts";
import { sessions } from "./auth.ts";
import { notificationTopics, ownerColumn } from "./profiles.ts";

export const devicePlatforms = ["ios", "android"] as const;

/** The screen that a tap on the notification opens. */
export type NotificationTarget =
  | { screen: "show" | "discussion" | "tickets" | "order" | "support_thread"; id: string }
  | { screen: "award" };

export const notifications = mysqlTable(
  "notifications",
  {
    id: idColumn().primaryKey(),
    userId: ownerColumn(),
    /** Identifies the event: a viewer gets one notification per key. */
    eventKey: keyColumn({ length: 128 }).notNull(),
    /** Null for a notice that no toggle turns off. */
    topic: mysqlEnum(notificationTopics),
    title: localizedTextColumn().notNull(),
    body: localizedTextColumn().notNull(),
    target: jsonColumn().$type<NotificationTarget>().notNull(),
    createdAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  (table) => [
    unique("notifications_user_event").on(table.userId, table.eventKey),
    index("notifications_inbox").on(table.userId, table.createdAt),
  ],
);

/** A phone's registration, which ends with its session. */
export const devices = mysqlTable("devices", {
  sessionId: idColumn()
    .primaryKey()
    .references(() => sessions.id, { onDelete: "cascade" }),
  userId: ownerColumn(),
  platform: mysqlEnum(devicePlatforms).notNull(),
  registeredAt: instantColumn().notNull(),
});
