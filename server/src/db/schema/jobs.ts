import { index, int, mysqlTable } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn, jsonColumn, keyColumn } from "../columns.ts";

export const jobs = mysqlTable(
  "jobs",
  {
    id: idColumn().primaryKey(),
    type: keyColumn({ length: 64 }).notNull(),
    /** Erased when the job finishes, because it may hold an e-mail address. */
    payload: jsonColumn(),
    /** At most one unfinished job has a given key. */
    uniqueKey: keyColumn({ length: 128 }).unique(),
    /** Null when finished. A claim moves it forward, so the job of a killed instance runs again. */
    runAt: instantColumn(),
    attemptCount: int().notNull().default(0),
    createdAt: instantColumn().notNull(),
    finishedAt: instantColumn(),
  },
  (table) => [index("jobs_run_at").on(table.runAt), index("jobs_finished_at").on(table.finishedAt)],
);

export type JobRow = typeof jobs.$inferSelect;
