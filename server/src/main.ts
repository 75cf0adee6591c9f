import { once } from "node:events";
import { createAdapters } from "./adapters/createAdapters.ts";
import { createApp } from "./app.ts";
import { runCommand } from "./commands/runCommand.ts";
import { loadConfig } from "./config.ts";
import { closeDatabase, createDatabase } from "./db/client.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { startListener } from "./http/startListener.ts";
import { createMetricsApp } from "./http/metricsApp.ts";
import { startScheduler } from "./jobs/scheduler.ts";
import { SECOND_MS, systemClock } from "./lib/clock.ts";
import { createLogger } from "./lib/logger.ts";

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const db = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  await migrateDatabase(db);

  const { mailer, paymentGateway } = createAdapters(config, logger);
  const context = { db, clock: systemClock, mailer, paymentGateway, logger, config };

  const listener = await startListener(createApp(context), { port: config.PORT });
  const metricsListener =
    config.METRICS_PORT === undefined
      ? undefined
      : await startListener(createMetricsApp(db), {
          port: config.METRICS_PORT,
          host: config.METRICS_HOST,
        });
  const scheduler = startScheduler(context);
  logger.info({ port: listener.port }, "Server started");

  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  logger.info("Server stopping");
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([listener.close(), metricsListener?.close(), scheduler.stop()]);
  mailer.close();
  await closeDatabase(db);
});
