import { eq } from "drizzle-orm";
import { ConfigError } from "../src/config.ts";
import { closeDatabase, createDatabase, type Database } from "../src/db/client.ts";
import { getErrorCode } from "../src/db/errors.ts";
import { migrateDatabase } from "../src/db/migrate.ts";
import { staffMembers } from "../src/db/schema/staff.ts";
import { systemClock } from "../src/lib/clock.ts";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  isDatabaseEmpty,
} from "./devDatabase.ts";
import { seedDatabase } from "./seed/seedDatabase.ts";
import { getTestStaffId } from "./testLogins.ts";

async function withDatabase<Result>(
  databaseUrl: string,
  action: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = createDatabase(databaseUrl);
  try {
    return await action(db);
  } finally {
    await closeDatabase(db);
  }
}

/** Creates and migrates the database as needed. Resolves with true if it added the demo data. */
export async function prepareDatabase(
  databaseUrl: string,
  { shouldSeed }: { shouldSeed: boolean },
): Promise<boolean> {
  await createDatabaseIfMissing(databaseUrl);
  return withDatabase(databaseUrl, async (db) => {
    await migrateDatabase(db);
    if (!shouldSeed || !(await isDatabaseEmpty(db))) return false;
    await seedDatabase({ db, clock: systemClock });
    return true;
  });
}

export async function seedEmptyDatabase(databaseUrl: string): Promise<void> {
  if (await prepareDatabase(databaseUrl, { shouldSeed: true })) return;
  throw new ConfigError(
    `Not seeded: database ${getDatabaseName(databaseUrl)} in DATABASE_URL already has data.`,
  );
}

async function isDevDatabase(databaseUrl: string): Promise<boolean> {
  if (getDatabaseName(databaseUrl).endsWith("_dev")) return true;
  try {
    const isTestAdmin = eq(staffMembers.id, getTestStaffId("admin"));
    return (
      (await withDatabase(databaseUrl, async (db) => db.$count(staffMembers, isTestAdmin))) > 0
    );
  } catch (error) {
    if (getErrorCode(error) === "ER_BAD_DB_ERROR") return true;
    if (getErrorCode(error) === "ER_NO_SUCH_TABLE") return false;
    throw error;
  }
}

/** Drops only a database whose name ends in `_dev` or that holds the test logins. */
export async function resetDevDatabase(databaseUrl: string): Promise<void> {
  if (!(await isDevDatabase(databaseUrl))) {
    throw new ConfigError(
      `Not reset: database ${getDatabaseName(databaseUrl)} in DATABASE_URL has no test logins and its name does not end in _dev.`,
    );
  }
  await dropDatabase(databaseUrl);
  await seedEmptyDatabase(databaseUrl);
}
