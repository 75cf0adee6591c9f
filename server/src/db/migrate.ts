import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/mysql2";
import { migrate } from "drizzle-orm/mysql2/migrator";
import type { RowDataPacket } from "mysql2/promise";
import type { Database } from "./client.ts";

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

const LOCK_TIMEOUT_SECONDS = 600;
// Named locks are server-wide and limited to 64 characters.
const LOCK_NAME_SQL = "concat('migrate:', left(database(), 56))";

/** Applies pending migrations. A lock makes it safe for instances that start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const connection = await db.$client.getConnection();
  try {
    const [rows] = await connection.query<RowDataPacket[]>(
      `select get_lock(${LOCK_NAME_SQL}, ?) as isAcquired`,
      [LOCK_TIMEOUT_SECONDS],
    );
    if (rows[0]?.isAcquired !== 1) {
      throw new Error(`Migration lock not acquired: timeoutSeconds=${LOCK_TIMEOUT_SECONDS}`);
    }
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    connection.destroy();
  }
}
