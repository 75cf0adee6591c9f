import mysql, { type RowDataPacket } from "mysql2/promise";
import { inject, onTestFinished } from "vitest";
import { closeDatabase, createDatabase, type Database } from "../src/db/client.ts";
import { migrateDatabase } from "../src/db/migrate.ts";

export function getTestDatabaseUrl() {
  const url = new URL(inject("databaseServerUrl"));
  url.pathname = `${inject("databasePrefix")}_${process.env.VITEST_POOL_ID}`;
  return url.href;
}

export async function listTableNames(db: Database): Promise<string[]> {
  const [rows] = await db.$client.query<RowDataPacket[]>(
    "select table_name as name from information_schema.tables where table_schema = database() and table_name <> '__drizzle_migrations'",
  );
  return rows.map((row) => row.name);
}

/** Returns this worker's database, migrated and empty. It closes when the test finishes. */
export async function createTestDatabase(): Promise<Database> {
  const databaseUrl = getTestDatabaseUrl();
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const connection = await mysql.createConnection({
    uri: inject("databaseServerUrl"),
    multipleStatements: true,
  });
  // latin1 proves that the schema does not depend on the database's default character set.
  await connection.query("create database if not exists ?? character set latin1; use ??", [
    databaseName,
    databaseName,
  ]);

  const db = createDatabase(databaseUrl);
  onTestFinished(() => closeDatabase(db));
  await migrateDatabase(db);

  const deletions = (await listTableNames(db)).map((name) =>
    mysql.format("delete from ??;", [name]),
  );
  await connection.query(`set foreign_key_checks = 0; begin; ${deletions.join(" ")} commit`);
  await connection.end();
  return db;
}
