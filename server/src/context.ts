import type { Mailer } from "./adapters/mailer.ts";
import type { PaymentGateway } from "./adapters/paymentGateway.ts";
import type { Config } from "./config.ts";
import type { Database } from "./db/client.ts";
import type { Clock } from "./lib/clock.ts";
import type { Logger } from "./lib/logger.ts";

/** What an entry point hands to the routes and jobs. */
export type AppContext = {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  paymentGateway: PaymentGateway;
  logger: Logger;
  config: Config;
};
