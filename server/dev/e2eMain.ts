// The server of one Playwright worker, forked by e2e/support/startServer.ts. It owns a temporary
// database, and drops it when the worker disconnects or the run is interrupted.
import { once } from "node:events";
import { parseArgs } from "node:util";
import express, { type Express } from "express";
import { runCommand } from "../src/commands/runCommand.ts";
import { staffMembers } from "../src/db/schema/staff.ts";
import { createId } from "../src/lib/ids.ts";
import { createTemporaryDatabaseUrl, dropDatabase } from "./devDatabase.ts";
import { startDevStack, type DevStack } from "./startDevStack.ts";
import { LOOPBACK_HOST, startHttpServer } from "./startHttpServer.ts";
import { testViewer } from "./testLogins.ts";

/** Test set-up that the product's API does not offer. */
function createControlApp({ context, freedomPay }: DevStack): Express {
  return express()
    .use(express.json())
    .post("/staff-members", async (request, response) => {
      const { email, name, role } = request.body;
      const createdAt = context.clock.now();
      await context.db
        .insert(staffMembers)
        .values({ id: createId(), email, name, role, createdAt });
      response.sendStatus(204);
    })
    .put("/payment-faults", (request, response) => {
      const faultsByOperation = request.body;
      freedomPay.setFaultPolicy((operation) => faultsByOperation[operation] ?? null);
      response.sendStatus(204);
    });
}

await runCommand(async () => {
  const stopSignal = Promise.race(
    ["disconnect", "SIGINT", "SIGTERM"].map((name) => once(process, name)),
  );
  const { values } = parseArgs({
    options: { database: { type: "string" }, "admin-directory": { type: "string" } },
  });
  const databaseUrl = createTemporaryDatabaseUrl();

  try {
    const stack = await startDevStack({
      databaseUrl,
      shouldSeed: values.database === "seeded",
      port: 0,
      publicHost: LOOPBACK_HOST,
      environment: {
        SIGN_IN_CODES_PER_IP_HOUR: "100000",
        DATABASE_POOL_SIZE: "5",
        // A test reads the free seats straight after it buys some.
        READ_CACHE_MS: "0",
      },
      adminDirectory: values["admin-directory"],
    });
    const control = await startHttpServer(0, LOOPBACK_HOST);
    control.server.on("request", createControlApp(stack));
    if (process.connected) {
      process.send?.({
        apiUrl: stack.apiUrl,
        inboxUrl: stack.smtpServer.inboxUrl,
        paymentProviderUrl: stack.freedomPay.url,
        controlUrl: `http://${LOOPBACK_HOST}:${control.port}`,
        testViewerEmail: testViewer.email,
      });
    }
    await stopSignal;
    await Promise.all([control.close(), stack.close()]);
  } finally {
    await dropDatabase(databaseUrl);
  }
  process.exit(0);
});
