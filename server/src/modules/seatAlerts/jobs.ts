import type { PeriodicTask } from "../../jobs/defineJob.ts";
import { MINUTE_MS, SECOND_MS } from "../../lib/clock.ts";
import { deleteObsoleteSeatAlerts, sendDueSeatAlerts } from "./processSeatAlerts.ts";

export const seatAlertTasks: PeriodicTask[] = [
  { name: "sendDueSeatAlerts", intervalMs: 5 * SECOND_MS, run: sendDueSeatAlerts },
  { name: "deleteObsoleteSeatAlerts", intervalMs: MINUTE_MS, run: deleteObsoleteSeatAlerts },
];
