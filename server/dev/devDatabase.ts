import { randomBytes } from "node:crypto";
import mysql from "mysql2/promise";
import { ConfigError, databaseEnvironmentSchema, parseEnvironment } from "../src/config.ts";
import type { Database } from "../src/db/client.ts";
import { cities } from "../src/db/schema/catalog.ts";
import { profiles } from "../src/db/schema/profiles.ts";
import { staffMembers } from "../src/db/schema/staff.ts";

const DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/sahna_dev";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function getDevDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, {
    DATABASE_URL: environment.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
  if (!getDatabaseName(DATABASE_URL)) {
    throw new ConfigError(`DATABASE_URL must name a database, as in ${DEFAULT_DATABASE_URL}`);
  }
  return DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Names a database that does not exist yet, on the server of `DATABASE_URL`. */
export function createTemporaryDatabaseUrl(): string {
  const databaseName = `sahna_tmp_${randomBytes(6).toString("hex")}`;
  return replaceDatabaseName(getDevDatabaseUrl(process.env), databaseName);
}

/** Runs `statement`, in which `??` is the database's name, without selecting the database. */
async function executeOnServer(databaseUrl: string, statement: string): Promise<void> {
  const connection = await mysql.createConnection(replaceDatabaseName(databaseUrl, ""));
  try {
    await connection.query(statement, [getDatabaseName(databaseUrl)]);
  } finally {
    await connection.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, "create database if not exists ?? character set utf8mb4");
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, "drop database if exists ??");
}

/** Every other kind of data belongs to a city, a viewer or a staff member. */
export async function isDatabaseEmpty(db: Database): Promise<boolean> {
  const rowCounts = await Promise.all(
    [cities, profiles, staffMembers].map((table) => db.$count(table)),
  );
  return rowCounts.every((rowCount) => rowCount === 0);
}
