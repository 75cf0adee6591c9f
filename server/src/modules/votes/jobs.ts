import type { PeriodicTask } from "../../jobs/defineJob.ts";
import { MINUTE_MS } from "../../lib/clock.ts";
import { mergeVoteShards } from "./mergeVoteShards.ts";

export const voteTasks: PeriodicTask[] = [
  { name: "mergeVoteShards", intervalMs: MINUTE_MS, run: mergeVoteShards },
];
