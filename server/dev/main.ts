import { once } from "node:events";
import { z } from "zod";
import { runCommand } from "../src/commands/runCommand.ts";
import { ConfigError, parseEnvironment } from "../src/config.ts";
import { getErrorCode } from "../src/db/errors.ts";
import { getDevDatabaseUrl } from "./devDatabase.ts";
import { findLanAddress } from "./findLanAddress.ts";
import { startDevStack, type DevStack } from "./startDevStack.ts";
import { testStaff, testViewer } from "./testLogins.ts";

const devEnvironmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_532).default(4000),
  DEV_HOST: z.string().default(() => findLanAddress() ?? "localhost"),
});

function formatRows(rows: [label: string, value: string][]): string {
  return rows.map(([label, value]) => `  ${label.padEnd(14)}${value}`).join("\n");
}

function printSummary({ apiUrl, smtpServer, freedomPay }: DevStack): void {
  const addresses = formatRows([
    ["API", apiUrl],
    ["Admin", `${apiUrl}/admin/`],
    ["E-mail inbox", smtpServer.inboxUrl],
    ["Test payments", freedomPay.url],
  ]);
  const logins = formatRows([
    ["viewer", testViewer.email],
    ...testStaff.map(({ role, email }): [string, string] => [role, email]),
  ]);
  console.log(`\nThe Sahna server is running.\n${addresses}\n`);
  console.log(`Test logins. Sign-in codes appear here and in the inbox.\n${logins}\n`);
}

await runCommand(async () => {
  const { PORT, DEV_HOST } = parseEnvironment(devEnvironmentSchema, process.env);
  const stack = await startDevStack({
    databaseUrl: getDevDatabaseUrl(process.env),
    shouldSeed: true,
    port: PORT,
    publicHost: DEV_HOST,
    environment: process.env,
    // The subject of a sign-in e-mail contains the code.
    onEmail: ({ to, subject }) => console.log(`E-mail to ${to}: ${subject}`),
  }).catch((error: unknown) => {
    if (getErrorCode(error) !== "EADDRINUSE") throw error;
    throw new ConfigError(`A port from ${PORT} to ${PORT + 3} is in use. Free it or set PORT.`);
  });
  printSummary(stack);

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  await stack.close();
});
