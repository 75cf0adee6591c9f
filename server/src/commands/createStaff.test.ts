import { expect, it } from "vitest";
import { runServerCommand } from "../../test/commands.ts";
import { createTestApp } from "../../test/createTestApp.ts";
import { staffMembers } from "../db/schema/staff.ts";

it("creates an active admin by default", async () => {
  const app = await createTestApp();

  await runServerCommand(app, "createStaff.ts", ["--email", "Saule@Example.kz", "--name", "Сәуле"]);

  expect(await app.db.select().from(staffMembers)).toMatchObject([
    { email: "saule@example.kz", name: "Сәуле", role: "admin", isActive: true },
  ]);
});

it("exits with code 1 and names an invalid option", async () => {
  const app = await createTestApp();

  await expect(
    runServerCommand(app, "createStaff.ts", ["--email", "saule", "--name", "Saule"]),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("--email: Check the e-mail address."),
  });
});
