import type { AppContext } from "../src/context.ts";
import { periodicTasks } from "../src/jobs/registry.ts";
import { runDueJobs } from "../src/jobs/runDueJobs.ts";

/** Runs every periodic task once and then the due jobs, as the timers would after time passes. */
export async function runBackgroundWork(context: AppContext): Promise<void> {
  for (const task of periodicTasks) await task.run(context);
  await runDueJobs(context);
}
