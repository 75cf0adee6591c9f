import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect, it } from "vitest";
import { createTestApp } from "../../test/createTestApp.ts";
import { staffMembers } from "../db/schema/staff.ts";

const COMMAND_PATH = fileURLToPath(new URL("createStaff.ts", import.meta.url));

function runCreateStaff(app, commandArguments) {
  const env = { ...process.env, DATABASE_URL: app.context.config.DATABASE_URL };
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", COMMAND_PATH, ...commandArguments],
    { env },
  );
}

it("creates an active admin by default", async () => {
  const app = await createTestApp();

  await runCreateStaff(app, ["--email", "Saule@Example.kz", "--name", "Сәуле"]);

  expect(await app.db.select().from(staffMembers)).toMatchObject([
    { email: "saule@example.kz", name: "Сәуле", role: "admin", isActive: true },
  ]);
});

it("exits with code 1 and names an invalid option", async () => {
  const app = await createTestApp();

  await expect(runCreateStaff(app, ["--email", "saule", "--name", "Saule"])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("--email: Check the e-mail address."),
  });
});
