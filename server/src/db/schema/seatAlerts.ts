import { mysqlTable, primaryKey } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn } from "../columns.ts";
import { performances } from "./catalog.ts";
import { ownerColumn } from "./profiles.ts";

export const seatAlerts = mysqlTable(
  "seat_alerts",
  {
    userId: ownerColumn(),
    performanceId: idColumn()
      .notNull()
      .references(() => performances.id, { onDelete: "cascade" }),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.performanceId] })],
);
