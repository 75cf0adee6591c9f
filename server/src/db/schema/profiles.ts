import { boolean, mysqlEnum, mysqlTable } from "drizzle-orm/mysql-core";
import { locales } from "../../lib/locale.ts";
import { idColumn, instantColumn, jsonColumn, keyColumn, textColumn } from "../columns.ts";
import { cities } from "./catalog.ts";

export const notificationTopics = [
  "new_shows",
  "ticket_reminders",
  "award_results",
  "support_replies",
  "post_show_prompts",
] as const;
export type NotificationTopic = (typeof notificationTopics)[number];

export const profiles = mysqlTable("profiles", {
  userId: idColumn().primaryKey(),
  email: keyColumn({ length: 254 }).notNull().unique(),
  displayName: textColumn().notNull(),
  cityId: idColumn().references(() => cities.id, { onDelete: "set null" }),
  /** The language of e-mails. */
  locale: mysqlEnum(locales).notNull(),
  showNameInPosts: boolean().notNull().default(false),
  notifyTopics: jsonColumn().$type<NotificationTopic[]>().notNull(),
  createdAt: instantColumn().notNull(),
});

/** A column for rows that are erased with their viewer's profile. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from the builder.
export const ownerColumn = () =>
  idColumn()
    .notNull()
    .references(() => profiles.userId, { onDelete: "cascade" });

export type ProfileRow = typeof profiles.$inferSelect;
