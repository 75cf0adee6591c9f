import { createAdapters } from "../src/adapters/createAdapters.ts";
import { loadConfig, type Config } from "../src/config.ts";
import { closeDatabase, createDatabase } from "../src/db/client.ts";
import { startScheduler } from "../src/jobs/scheduler.ts";
import { createLogger } from "../src/lib/logger.ts";
import { createDevApp, type DevContext } from "./createDevApp.ts";
import { prepareDatabase } from "./demoData.ts";
import { createFakeClock } from "./fakeClock.ts";
import { startFakeFreedomPay, type FakeFreedomPay } from "./freedomPay/startFakeFreedomPay.ts";
import { restorePayments } from "./restorePayments.ts";
import {
  startFakeSmtpServer,
  type FakeSmtpOptions,
  type FakeSmtpServer,
} from "./smtp/startFakeSmtpServer.ts";
import { LOOPBACK_HOST, startHttpServer } from "./startHttpServer.ts";

const merchant = { merchantId: "12345", secretKey: "dev-only-payment-secret" };

export type DevStackOptions = {
  databaseUrl: string;
  /** Adds the demo data if the database is empty. */
  shouldSeed: boolean;
  /** The API's port; the stand-ins take the next three. With 0, all take free ports. */
  port: number;
  /** The host in every address. Unless it is loopback, the servers listen on all interfaces. */
  publicHost: string;
  /** Optional server settings, such as `LOG_LEVEL`. */
  environment: NodeJS.ProcessEnv;
  adminDirectory?: string;
  onEmail?: FakeSmtpOptions["onMessage"];
};

export type DevStack = {
  apiUrl: string;
  context: DevContext;
  freedomPay: FakeFreedomPay;
  smtpServer: FakeSmtpServer;
  close(): Promise<void>;
};

type DevUrls = Pick<Config, "PUBLIC_URL" | "FREEDOM_PAY_URL" | "SMTP_URL">;

function createDevConfig({ databaseUrl, environment }: DevStackOptions, urls: DevUrls): Config {
  const config = loadConfig({
    LOG_LEVEL: "warn",
    FREEDOM_PAY_RECEIPT_TAX_TYPE: "0",
    ...environment,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: "dev-only-jwt-secret-not-for-production",
    MAIL_FROM: "Sahna <tickets@sahna.example>",
    SMTP_URL: urls.SMTP_URL,
    FREEDOM_PAY_MERCHANT_ID: merchant.merchantId,
    FREEDOM_PAY_SECRET_KEY: merchant.secretKey,
    FREEDOM_PAY_TESTING_MODE: "true",
    // Validation refuses plain HTTP on the local network, so the real URLs are set after it.
    PUBLIC_URL: "http://localhost",
    FREEDOM_PAY_URL: "http://localhost",
  });
  return { ...config, ...urls };
}

/** Starts the real server and its adapters against the SMTP and Freedom Pay stand-ins. */
export async function startDevStack(options: DevStackOptions): Promise<DevStack> {
  const { databaseUrl, shouldSeed, publicHost } = options;
  await prepareDatabase(databaseUrl, { shouldSeed });

  const host = ["localhost", LOOPBACK_HOST].includes(publicHost) ? LOOPBACK_HOST : "0.0.0.0";
  const getPort = (offset: number): number => (options.port === 0 ? 0 : options.port + offset);
  const clock = createFakeClock();
  const freedomPay = await startFakeFreedomPay({
    ...merchant,
    port: getPort(1),
    host,
    publicHost,
    clock,
  });
  const smtpServer = await startFakeSmtpServer({
    inboxPort: getPort(2),
    port: getPort(3),
    host,
    publicHost,
    onMessage: options.onEmail,
  });
  const api = await startHttpServer(options.port, host);
  const apiUrl = `http://${publicHost}:${api.port}`;

  const config = createDevConfig(options, {
    PUBLIC_URL: apiUrl,
    FREEDOM_PAY_URL: freedomPay.url,
    SMTP_URL: smtpServer.smtpUrl,
  });
  const logger = createLogger(config.LOG_LEVEL);
  const db = createDatabase(databaseUrl, config.DATABASE_POOL_SIZE);
  const { mailer, paymentGateway } = createAdapters(config, logger);
  const context = { db, clock, mailer, paymentGateway, logger, config };

  api.server.on("request", createDevApp(context, options.adminDirectory));
  await restorePayments(context, freedomPay);
  const scheduler = startScheduler(context);

  async function close(): Promise<void> {
    await Promise.all([api.close(), scheduler.stop()]);
    mailer.close();
    await Promise.all([freedomPay.close(), smtpServer.close(), closeDatabase(db)]);
  }
  return { apiUrl, context, freedomPay, smtpServer, close };
}
