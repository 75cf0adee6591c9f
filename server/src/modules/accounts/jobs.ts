import { exportDataJob } from "./exportDataJob.ts";

export const accountJobs = [exportDataJob];
