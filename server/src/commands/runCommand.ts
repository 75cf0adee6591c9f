import { ConfigError, databaseEnvironmentSchema, parseEnvironment } from "../config.ts";
import { closeDatabase, createDatabase, type Database } from "../db/client.ts";
import { describeConnectionError } from "../db/errors.ts";

/** Runs an entry point. A configuration or connection problem exits with a message, not a stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(
      error instanceof ConfigError ? error.message : (describeConnectionError(error) ?? error),
    );
    process.exit(1);
  }
}

export function runDatabaseCommand(command: (db: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const db = createDatabase(
      parseEnvironment(databaseEnvironmentSchema, process.env).DATABASE_URL,
    );
    await command(db);
    await closeDatabase(db);
  });
}
