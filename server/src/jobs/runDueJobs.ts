import { addMilliseconds } from "date-fns";
import { eq, inArray, lte, sql } from "drizzle-orm";
import type { AppContext } from "../context.ts";
import { type JobRow, jobs } from "../db/schema/jobs.ts";
import { runTransaction } from "../db/transaction.ts";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../lib/clock.ts";
import { jobRunCount } from "../lib/metrics.ts";
import type { Job } from "./defineJob.ts";
import { jobDefinitions } from "./registry.ts";

const BATCH_SIZE = 10;
const CLAIM_DURATION_MS = 2 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const DEFAULT_MAX_ATTEMPT_COUNT = 80;

type JobOutcome = "done" | "unfinished" | "failed" | "abandoned";

async function claimJobs({ db, clock }: AppContext): Promise<JobRow[]> {
  const now = clock.now();
  return runTransaction(db, async (tx) => {
    const rows = await tx
      .select()
      .from(jobs)
      .where(lte(jobs.runAt, now))
      .orderBy(jobs.runAt)
      .limit(BATCH_SIZE)
      .for("update", { skipLocked: true });
    if (rows.length === 0) return [];
    await tx
      .update(jobs)
      .set({
        runAt: addMilliseconds(now, CLAIM_DURATION_MS),
        attemptCount: sql`${jobs.attemptCount} + 1`,
      })
      .where(
        inArray(
          jobs.id,
          rows.map((row) => row.id),
        ),
      );
    return rows.map((row) => ({ ...row, attemptCount: row.attemptCount + 1 }));
  });
}

async function attemptJob(context: AppContext, row: JobRow): Promise<JobOutcome> {
  const job: Job<unknown> | undefined = jobDefinitions.find(({ type }) => type === row.type);
  try {
    if (!job) throw new Error(`Unknown job type: type=${row.type}`);
    return (await job.run(context, row.payload)) ?? "done";
  } catch (error) {
    const isAbandoned = row.attemptCount >= (job?.maxAttemptCount ?? DEFAULT_MAX_ATTEMPT_COUNT);
    const fields = { error, jobId: row.id, type: row.type, attemptCount: row.attemptCount };
    if (isAbandoned) context.logger.error(fields, "Job abandoned");
    else context.logger.warn(fields, "Job failed");
    return isAbandoned ? "abandoned" : "failed";
  }
}

async function runJob(context: AppContext, row: JobRow): Promise<void> {
  const outcome = await attemptJob(context, row);
  jobRunCount.inc({ type: row.type, outcome });

  const now = context.clock.now();
  const retryDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (row.attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  const changes =
    outcome === "done" || outcome === "abandoned"
      ? { runAt: null, payload: null, uniqueKey: null, finishedAt: now }
      : { runAt: addMilliseconds(now, retryDelayMs) };
  await context.db.update(jobs).set(changes).where(eq(jobs.id, row.id));
}

/** Runs jobs until none is due, including those that the jobs enqueue. */
export async function runDueJobs(context: AppContext, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    const rows = await claimJobs(context);
    if (rows.length === 0) return;
    await Promise.all(rows.map((row) => runJob(context, row)));
  }
}
