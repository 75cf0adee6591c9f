import type { Job } from "../../jobs/defineJob.ts";

export const accountJobs: Job<unknown>[] = [];
