import { expect, it } from "vitest";
import { createTestApp } from "../../test/createTestApp.ts";
import { createViewer } from "../../test/factories.ts";

it("logs a failed query's code without its parameters", async () => {
  const app = await createTestApp();
  await createViewer(app, { email: "aida@example.kz" });
  const error = await createViewer(app, { email: "aida@example.kz" }).catch((error) => error);

  app.context.logger.error({ error }, "Query failed");

  expect(app.logLines.join()).toContain("ER_DUP_ENTRY");
  expect(app.logLines.join()).not.toContain("aida");
});
