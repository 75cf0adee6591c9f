import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import type { TestApp } from "./createTestApp.ts";

/** Runs a file of `src/commands` in its own process, on the test's database. */
export function runServerCommand(app: TestApp, fileName: string, commandArguments: string[]) {
  const commandPath = fileURLToPath(new URL(`../src/commands/${fileName}`, import.meta.url));
  const env = { ...process.env, DATABASE_URL: app.context.config.DATABASE_URL };
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", commandPath, ...commandArguments],
    { env },
  );
}
