import { boolean, mysqlEnum, mysqlTable } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn, keyColumn, textColumn } from "../columns.ts";

export const staffRoles = ["admin", "box_office", "support", "scanner"] as const;
export type StaffRole = (typeof staffRoles)[number];

export const staffMembers = mysqlTable("staff_members", {
  id: idColumn().primaryKey(),
  email: keyColumn({ length: 254 }).notNull().unique(),
  name: textColumn().notNull(),
  role: mysqlEnum(staffRoles).notNull(),
  isActive: boolean().notNull().default(true),
  createdAt: instantColumn().notNull(),
});

export type StaffMemberRow = typeof staffMembers.$inferSelect;
