import { parseArgs } from "node:util";
import { eq } from "drizzle-orm";
import { profiles } from "../db/schema/profiles.ts";
import { emailSchema } from "../http/schemas.ts";
import { systemClock } from "../lib/clock.ts";
import { deleteAccount } from "../modules/accounts/deleteAccount.ts";
import { runDatabaseCommand } from "./runCommand.ts";

const USAGE = "Usage: npm run account:delete -- --email <address> [--refund-orders]";

const { values: options } = parseArgs({
  options: { email: { type: "string" }, "refund-orders": { type: "boolean", default: false } },
});

await runDatabaseCommand(async (db) => {
  const email = emailSchema.safeParse(options.email).data;
  const [profile] = email ? await db.select().from(profiles).where(eq(profiles.email, email)) : [];
  if (!profile) {
    console.error(`--email: No account has this address.\n${USAGE}`);
    process.exitCode = 1;
    return;
  }

  await deleteAccount(
    { db, clock: systemClock },
    { userId: profile.userId, shouldRefundOrders: options["refund-orders"] },
  );
  console.log("Deleted the account. The running server sends its last e-mails and refunds.");
});
