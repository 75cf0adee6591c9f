import type { PeriodicTask } from "../../jobs/defineJob.ts";
import { HOUR_MS } from "../../lib/clock.ts";
import { storeLedgerDays } from "./ledgerDays.ts";

export const reportTasks: PeriodicTask[] = [
  { name: "storeLedgerDays", intervalMs: HOUR_MS, run: storeLedgerDays },
];
