import supertest from "supertest";
import { onTestFinished } from "vitest";
import { createFakeClock } from "../dev/fakeClock.ts";
import { startFakeFreedomPay } from "../dev/freedomPay/startFakeFreedomPay.ts";
import { runBackgroundWork } from "../dev/runBackgroundWork.ts";
import { LOOPBACK_HOST, startHttpServer } from "../dev/startHttpServer.ts";
import { createAdapters } from "../src/adapters/createAdapters.ts";
import type { EmailMessage } from "../src/adapters/mailer.ts";
import { createApp } from "../src/app.ts";
import { loadConfig } from "../src/config.ts";
import type { AppContext } from "../src/context.ts";
import { createLogger } from "../src/lib/logger.ts";
import { createTestDatabase, getTestDatabaseUrl } from "./testDatabase.ts";

export const TEST_START_TIME = new Date("2027-03-01T10:00:00Z");

const merchant = { merchantId: "12345", secretKey: "test_secret_key" };

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/**
 * Starts the real app on an empty MySQL database, with a frozen clock and the payment stand-in.
 * `environment` overrides settings; the read cache is off unless it sets `READ_CACHE_MS`.
 */
export async function createTestApp(environment: Record<string, string> = {}) {
  const db = await createTestDatabase();
  const clock = createFakeClock({ frozenAt: TEST_START_TIME });
  const provider = await startFakeFreedomPay({ ...merchant, clock });
  const { server, port, close } = await startHttpServer(0, LOOPBACK_HOST);
  onTestFinished(async () => {
    await Promise.all([close(), provider.close()]);
  });

  const url = `http://${LOOPBACK_HOST}:${port}`;
  const config = loadConfig({
    DATABASE_URL: getTestDatabaseUrl(),
    PUBLIC_URL: url,
    JWT_SECRET: "a-test-secret-of-at-least-32-characters",
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "tickets@example.kz",
    FREEDOM_PAY_URL: provider.url,
    FREEDOM_PAY_MERCHANT_ID: merchant.merchantId,
    FREEDOM_PAY_SECRET_KEY: merchant.secretKey,
    READ_CACHE_MS: "0",
    ...environment,
  });
  const emails: EmailMessage[] = [];
  const logLines: string[] = [];
  const logger = createLogger("debug", { write: (line) => logLines.push(line) });
  const context: AppContext = {
    db,
    clock,
    config,
    logger,
    mailer: { sendEmail: async (message) => void emails.push(message) },
    paymentGateway: createAdapters(config, logger).paymentGateway,
  };
  server.on("request", createApp(context));

  return {
    url,
    context,
    db,
    clock,
    provider,
    emails,
    logLines,
    /** A client that asks for English, as `caller` or as a guest. */
    request(caller?: { token: string }) {
      const agent = supertest.agent(url).set("Accept-Language", "en");
      return caller ? agent.auth(caller.token, { type: "bearer" }) : agent;
    },
    /** Runs the periodic tasks and the due jobs, after advancing the clock by `advanceMs`. */
    async runBackgroundWork(advanceMs = 0) {
      clock.advance(advanceMs);
      await runBackgroundWork(context);
    },
  };
}
