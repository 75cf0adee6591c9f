import { index, int, mysqlTable } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn, keyColumn } from "../columns.ts";
import { ownerColumn } from "./profiles.ts";
import { staffMembers } from "./staff.ts";

export const sessions = mysqlTable(
  "sessions",
  { id: idColumn().primaryKey(), userId: ownerColumn(), expiresAt: instantColumn().notNull() },
  (table) => [index("sessions_expires_at").on(table.expiresAt)],
);

export const staffSessions = mysqlTable("staff_sessions", {
  id: idColumn().primaryKey(),
  staffId: idColumn()
    .notNull()
    .references(() => staffMembers.id, { onDelete: "cascade" }),
  expiresAt: instantColumn().notNull(),
});

export const signInCodes = mysqlTable(
  "sign_in_codes",
  {
    addressHash: keyColumn({ length: 64 }).primaryKey(),
    /** Null when the code was used or none was requested. */
    codeHash: keyColumn({ length: 64 }),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index("sign_in_codes_expires_at").on(table.expiresAt)],
);

export const rateLimits = mysqlTable(
  "rate_limits",
  {
    key: keyColumn({ length: 96 }).primaryKey(),
    count: int().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index("rate_limits_expires_at").on(table.expiresAt)],
);
