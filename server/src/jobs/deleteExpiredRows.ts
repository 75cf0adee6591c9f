import { subDays } from "date-fns";
import { lt } from "drizzle-orm";
import type { MySqlColumn } from "drizzle-orm/mysql-core";
import type { Database } from "../db/client.ts";
import { rateLimits, sessions, signInCodes, staffSessions } from "../db/schema/auth.ts";
import { jobs } from "../db/schema/jobs.ts";
import { holds } from "../db/schema/seats.ts";
import { HOUR_MS } from "../lib/clock.ts";
import type { PeriodicTask } from "./defineJob.ts";

const BATCH_SIZE = 2000;
const RETENTION_DAYS = 7;

async function deleteRowsBefore(db: Database, column: MySqlColumn, cutoff: Date): Promise<void> {
  let deletedCount = BATCH_SIZE;
  while (deletedCount === BATCH_SIZE) {
    const [result] = await db.delete(column.table).where(lt(column, cutoff)).limit(BATCH_SIZE);
    deletedCount = result.affectedRows;
  }
}

export const deleteExpiredRowsTask: PeriodicTask = {
  name: "deleteExpiredRows",
  intervalMs: HOUR_MS,
  async run({ db, clock }) {
    const now = clock.now();
    for (const table of [signInCodes, rateLimits, sessions, staffSessions]) {
      await deleteRowsBefore(db, table.expiresAt, now);
    }
    await deleteRowsBefore(db, jobs.finishedAt, subDays(now, RETENTION_DAYS));
    await deleteRowsBefore(db, holds.expiresAt, subDays(now, RETENTION_DAYS));
  },
};
