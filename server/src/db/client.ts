import { drizzle, type MySql2Database } from "drizzle-orm/mysql2";
import type { Connection } from "mysql2";
import mysql, { type Pool } from "mysql2/promise";

/** Runs queries: either the pool or an open transaction. */
export type Queryable = MySql2Database;
export type Database = Queryable & { $client: Pool };

const DEFAULT_POOL_SIZE = 20;

export const drizzleOptions = { casing: "snake_case" } as const;

export function createDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Database {
  const pool = mysql.createPool({
    uri: databaseUrl,
    connectionLimit: poolSize,
    charset: "utf8mb4_unicode_ci",
    timezone: "Z",
    // Capturing a stack for every query costs more than the driver's other work.
    trace: false,
  });
  pool.pool.on("connection", (connection: Connection) => {
    // At REPEATABLE READ, a read that follows a lock would return rows from before the lock.
    connection.query("set session transaction isolation level read committed", (error) => {
      if (error) connection.destroy();
    });
  });
  return drizzle(pool, drizzleOptions);
}

export function closeDatabase(db: Database): Promise<void> {
  return db.$client.end();
}
