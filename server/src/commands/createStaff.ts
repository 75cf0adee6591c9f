import { parseArgs } from "node:util";
import { staffRoles } from "../db/schema/staff.ts";
import { ValidationError } from "../http/errors.ts";
import { parseInput } from "../http/validation.ts";
import { systemClock } from "../lib/clock.ts";
import { staffMemberInputSchema } from "../modules/staff/schemas.ts";
import { createStaffMember } from "../modules/staff/staffMembers.ts";
import { runDatabaseCommand } from "./runCommand.ts";

const USAGE = `Usage: npm run staff:create -- --email <address> --name <name> [--role ${staffRoles.join("|")}]`;

const { values: options } = parseArgs({
  options: {
    email: { type: "string" },
    name: { type: "string" },
    role: { type: "string", default: "admin" },
  },
});

await runDatabaseCommand(async (db) => {
  try {
    const input = parseInput(staffMemberInputSchema, options, "options");
    const { email, role } = await createStaffMember(
      { db, clock: systemClock },
      { staffId: null, input },
    );
    console.log(
      `Created ${email} with role ${role}. Sign in at /admin/ with a code sent to that address.`,
    );
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    for (const [option, messages] of Object.entries(error.fields))
      console.error(`--${option}: ${messages.en}`);
    console.error(USAGE);
    process.exitCode = 1;
  }
});
