import { migrateDatabase } from "../db/migrate.ts";
import { runDatabaseCommand } from "./runCommand.ts";

await runDatabaseCommand(async (db) => {
  await migrateDatabase(db);
  console.log("The database is up to date.");
});
