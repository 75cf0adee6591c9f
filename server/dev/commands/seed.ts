import { runCommand } from "../../src/commands/runCommand.ts";
import { getDevDatabaseUrl } from "../devDatabase.ts";
import { seedEmptyDatabase } from "../demoData.ts";

await runCommand(async () => {
  await seedEmptyDatabase(getDevDatabaseUrl(process.env));
  console.log("Added the demo festival.");
});
