import type { Job, PeriodicTask } from "../../jobs/defineJob.ts";

export const awardJobs: Job<unknown>[] = [];

export const awardTasks: PeriodicTask[] = [];
