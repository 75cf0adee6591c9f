import type { PeriodicTask } from "../../jobs/defineJob.ts";
import { SECOND_MS } from "../../lib/clock.ts";
import { announceWinnerJob } from "./announceWinnerJob.ts";
import { closeEndedSeasons } from "./closeSeason.ts";

export const awardJobs = [announceWinnerJob];

export const awardTasks: PeriodicTask[] = [
  { name: "closeEndedSeasons", intervalMs: 5 * SECOND_MS, run: closeEndedSeasons },
];
