import { int, mysqlEnum, mysqlTable, primaryKey } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn } from "../columns.ts";
import { ownerColumn } from "./profiles.ts";

export const pointsReasons = [
  "vote",
  "ticket",
  "ticket_refund",
  "attendance",
  "first_post",
] as const;
export type PointsReason = (typeof pointsReasons)[number];

export const pointsEntries = mysqlTable(
  "points_entries",
  {
    userId: ownerColumn(),
    reason: mysqlEnum(pointsReasons).notNull(),
    /** The show (vote), order (ticket, ticket_refund), performance (attendance) or user (first_post). */
    sourceId: idColumn().notNull(),
    showId: idColumn().notNull(),
    points: int().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.reason, table.sourceId] })],
);
