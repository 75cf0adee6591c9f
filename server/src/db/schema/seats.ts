import { sql } from "drizzle-orm";
import { boolean, index, int, mysqlEnum, mysqlTable, primaryKey } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn, jsonColumn } from "../columns.ts";
import { performances } from "./catalog.ts";
import { ownerColumn } from "./profiles.ts";

/** A seat as it was described and priced when it was held. */
export type PricedSeat = {
  seatId: string;
  section: string;
  row: string;
  label: string;
  priceKzt: number;
};

export const performanceSeats = mysqlTable(
  "performance_seats",
  {
    performanceId: idColumn()
      .notNull()
      .references(() => performances.id, { onDelete: "cascade" }),
    seatId: idColumn().notNull(),
    /** A `held` seat is free once `holdExpiresAt` has passed. */
    state: mysqlEnum(["free", "held", "sold", "blocked"]).notNull().default("free"),
    holdId: idColumn(),
    holdUserId: idColumn(),
    holdExpiresAt: instantColumn(),
    orderId: idColumn(),
    // Indexed instead of `state`, so that a hold is always an update by primary key.
    isOnSale: boolean().generatedAlwaysAs(sql`(state in ('free', 'held'))`, { mode: "stored" }),
  },
  (table) => [
    primaryKey({ columns: [table.performanceId, table.seatId] }),
    index("performance_seats_on_sale").on(table.isOnSale, table.performanceId),
  ],
);

export const holds = mysqlTable(
  "holds",
  {
    id: idColumn().primaryKey(),
    userId: ownerColumn(),
    performanceId: idColumn().notNull(),
    seats: jsonColumn().$type<PricedSeat[]>().notNull(),
    totalKzt: int().notNull(),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    /** Set when the hold is released, replaced or paid. */
    endedAt: instantColumn(),
  },
  (table) => [index("holds_user").on(table.userId, table.createdAt)],
);

export type HoldRow = typeof holds.$inferSelect;
