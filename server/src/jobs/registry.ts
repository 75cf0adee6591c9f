import { accountJobs } from "../modules/accounts/jobs.ts";
import { awardJobs, awardTasks } from "../modules/awards/jobs.ts";
import { orderJobs, orderTasks } from "../modules/orders/jobs.ts";
import { publishingJobs, publishingTasks } from "../modules/publishing/jobs.ts";
import { reportTasks } from "../modules/reports/jobs.ts";
import { seatAlertTasks } from "../modules/seatAlerts/jobs.ts";
import { voteTasks } from "../modules/votes/jobs.ts";
import type { Job, PeriodicTask } from "./defineJob.ts";
import { deleteExpiredRowsTask } from "./deleteExpiredRows.ts";
import { sendEmailJob } from "./sendEmailJob.ts";

export const jobDefinitions: Job<unknown>[] = [
  sendEmailJob,
  ...accountJobs,
  ...awardJobs,
  ...orderJobs,
  ...publishingJobs,
];

export const periodicTasks: PeriodicTask[] = [
  ...orderTasks,
  ...awardTasks,
  ...publishingTasks,
  ...reportTasks,
  ...seatAlertTasks,
  ...voteTasks,
  deleteExpiredRowsTask,
];
