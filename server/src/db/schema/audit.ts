import { index, mysqlTable } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn, jsonColumn, keyColumn } from "../columns.ts";
import { staffMembers } from "./staff.ts";

export type AuditDetails = Record<string, string | number | boolean | null | string[]>;

export const auditEntries = mysqlTable(
  "audit_entries",
  {
    id: idColumn().primaryKey(),
    /** Null for a server command. */
    staffId: idColumn().references(() => staffMembers.id),
    action: keyColumn({ length: 64 }).notNull(),
    entityId: idColumn().notNull(),
    details: jsonColumn().$type<AuditDetails>().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index("audit_entries_created_at").on(table.createdAt),
    index("audit_entries_staff").on(table.staffId, table.createdAt),
    index("audit_entries_action").on(table.action, table.createdAt),
    index("audit_entries_entity").on(table.entityId),
  ],
);
