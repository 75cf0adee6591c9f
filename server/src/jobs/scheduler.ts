import { setMaxListeners } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import type { AppContext } from "../context.ts";
import { SECOND_MS } from "../lib/clock.ts";
import { periodicTasks } from "./registry.ts";
import { runDueJobs } from "./runDueJobs.ts";

const JOB_POLL_INTERVAL_MS = SECOND_MS;

export type Scheduler = {
  /** Resolves when the work in progress has finished. */
  stop(): Promise<void>;
};

export function startScheduler(context: AppContext): Scheduler {
  const abortController = new AbortController();
  const { signal } = abortController;
  setMaxListeners(0, signal);
  const tasks = [
    {
      name: "runDueJobs",
      intervalMs: JOB_POLL_INTERVAL_MS,
      run: () => runDueJobs(context, signal),
    },
    ...periodicTasks,
  ];

  const loops = tasks.map(async (task) => {
    while (!signal.aborted) {
      await task.run(context).catch((error: unknown) => {
        context.logger.error({ error, task: task.name }, "Periodic task failed");
      });
      // The timer rejects only when `stop` aborts it.
      await delay(task.intervalMs, undefined, { signal }).catch(() => {});
    }
  });

  return {
    async stop() {
      abortController.abort();
      await Promise.all(loops);
    },
  };
}
