import { expect, it } from "vitest";
import { runServerCommand } from "../../test/commands.ts";
import { createTestApp } from "../../test/createTestApp.ts";
import { createViewer } from "../../test/factories.ts";
import { profiles } from "../db/schema/profiles.ts";

it("deletes only the account with the given address, whatever its case", async () => {
  const app = await createTestApp();
  await createViewer(app, { email: "aida@example.kz" });
  const otherViewer = await createViewer(app);

  await runServerCommand(app, "deleteAccount.ts", ["--email", "Aida@Example.kz"]);

  expect(await app.db.select().from(profiles)).toMatchObject([{ userId: otherViewer.userId }]);
});

it("exits with code 1 for an unknown address", async () => {
  const app = await createTestApp();

  const result = runServerCommand(app, "deleteAccount.ts", ["--email", "aida@example.kz"]);

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("No account has this address"),
  });
});
