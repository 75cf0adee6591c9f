import { bigint, date, int, mysqlTable } from "drizzle-orm/mysql-core";

/** The ledger's sums for each past day with an entry. It is derived, and is refilled if emptied. */
export const ledgerDays = mysqlTable("ledger_days", {
  /** A calendar day in UTC+5. */
  date: date({ mode: "string" }).primaryKey(),
  paymentCount: int().notNull(),
  paymentKzt: bigint({ mode: "number" }).notNull(),
  refundCount: int().notNull(),
  refundKzt: bigint({ mode: "number" }).notNull(),
});

export type LedgerDayRow = typeof ledgerDays.$inferSelect;
