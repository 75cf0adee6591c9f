import { boolean, mysqlEnum, mysqlTable, unique } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn } from "../columns.ts";
import { shows } from "./catalog.ts";
import { ownerColumn } from "./profiles.ts";

export const promptKinds = ["vote_attended", "review"] as const;

export const prompts = mysqlTable(
  "prompts",
  {
    id: idColumn().primaryKey(),
    userId: ownerColumn(),
    showId: idColumn()
      .notNull()
      .references(() => shows.id),
    kind: mysqlEnum(promptKinds).notNull(),
    dismissed: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique("prompts_user_show_kind").on(table.userId, table.showId, table.kind)],
);
