import type { PeriodicTask } from "../../jobs/defineJob.ts";

export const seatAlertTasks: PeriodicTask[] = [];
