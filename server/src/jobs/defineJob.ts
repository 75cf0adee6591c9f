import { sql } from "drizzle-orm";
import type { AppContext } from "../context.ts";
import type { Queryable } from "../db/client.ts";
import { insertInBatches } from "../db/insertInBatches.ts";
import { jobs } from "../db/schema/jobs.ts";
import { bindParameter, defineStatement } from "../db/statement.ts";
import { createId } from "../lib/ids.ts";

/**
 * A side effect that runs after its transaction commits. It runs at least once: throwing retries it
 * with backoff. `Payload` is stored as JSON, so a release must still accept earlier payloads.
 */
export type Job<Payload> = {
  type: string;
  /** About three days of retries unless set. */
  maxAttemptCount?: number;
  /** Resolve with `"unfinished"` to run again later without logging an error. */
  run(context: AppContext, payload: Payload): Promise<void | "unfinished">;
};

/** Work that every instance starts on a timer, so it must be safe to run concurrently. */
export type PeriodicTask = {
  name: string;
  intervalMs: number;
  run(context: AppContext): Promise<void>;
};

const insertJob = defineStatement((db) =>
  db
    .insert(jobs)
    .values({
      id: bindParameter("id"),
      type: bindParameter("type"),
      payload: bindParameter("payloadJson"),
      uniqueKey: bindParameter("uniqueKey"),
      runAt: bindParameter("now"),
      createdAt: bindParameter("now"),
    })
    .onDuplicateKeyUpdate({ set: { id: sql`id` } })
    .prepare(),
);

/** Does nothing while an unfinished job has the same `uniqueKey`. */
export async function enqueueJob<Payload>(
  tx: Queryable,
  job: Job<Payload>,
  { payload, now, uniqueKey }: { payload: Payload; now: Date; uniqueKey?: string },
): Promise<void> {
  await insertJob(tx).execute({
    id: createId(),
    type: job.type,
    payloadJson: JSON.stringify(payload),
    uniqueKey: uniqueKey ?? null,
    now,
  });
}

export async function enqueueJobs<Payload>(
  tx: Queryable,
  job: Job<Payload>,
  { payloads, now }: { payloads: Payload[]; now: Date },
): Promise<void> {
  const rows = payloads.map((payload) => ({
    id: createId(),
    type: job.type,
    payload,
    runAt: now,
    createdAt: now,
  }));
  await insertInBatches(tx, jobs, rows);
}
