import { readMigrationFiles } from "drizzle-orm/migrator";
import { describe, expect, it, onTestFinished } from "vitest";
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from "../../dev/devDatabase.ts";
import { createTestDatabase } from "../../test/testDatabase.ts";
import { closeDatabase, createDatabase } from "./client.ts";
import { migrateDatabase, MIGRATIONS_DIRECTORY } from "./migrate.ts";

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });

describe("migrations", () => {
  it("are applied once when two instances start together", async () => {
    const databaseUrl = createTemporaryDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    const [first, second] = [createDatabase(databaseUrl), createDatabase(databaseUrl)];
    onTestFinished(async () => {
      await Promise.all([closeDatabase(first), closeDatabase(second), dropDatabase(databaseUrl)]);
    });

    await Promise.all([migrateDatabase(first), migrateDatabase(second)]);

    const [appliedMigrations] = await first.$client.query("select id from __drizzle_migrations");
    expect(appliedMigrations).toHaveLength(migrations.length);
  });

  it("are in time order, because the migrator skips an older one", () => {
    const times = migrations.map((migration) => migration.folderMillis);
    expect(times).toEqual(times.toSorted((left, right) => left - right));
  });

  it("give every string column utf8mb4 in a latin1 database", async () => {
    const db = await createTestDatabase();
    const [characterSets] = await db.$client.query(
      `select distinct character_set_name as name from information_schema.columns
       where table_schema = database() and table_name <> '__drizzle_migrations' and data_type in ('varchar', 'char', 'text', 'mediumtext')`,
    );
    expect(characterSets).toEqual([{ name: "utf8mb4" }]);
  });
});
