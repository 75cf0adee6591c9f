import { runCommand } from "../../src/commands/runCommand.ts";
import { getDatabaseName, getDevDatabaseUrl } from "../devDatabase.ts";
import { resetDevDatabase } from "../demoData.ts";

await runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl(process.env);
  await resetDevDatabase(databaseUrl);
  console.log(
    `Recreated ${getDatabaseName(databaseUrl)}. Restart the dev server if it is running.`,
  );
});
