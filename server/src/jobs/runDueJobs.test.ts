import { describe, expect, it, vi } from "vitest";
import { createTestApp, type TestApp } from "../../test/createTestApp.ts";
import { jobs } from "../db/schema/jobs.ts";
import { runTransaction } from "../db/transaction.ts";
import { HOUR_MS } from "../lib/clock.ts";
import { enqueueJob, enqueueJobs } from "./defineJob.ts";
import { runDueJobs } from "./runDueJobs.ts";
import { sendEmailJob } from "./sendEmailJob.ts";

const payload = { to: "aida@example.kz", subject: "Сәлем 🎭", text: "Text", html: "<p>Text</p>" };

function enqueueEmail(app: TestApp, uniqueKey?: string) {
  return enqueueJob(app.db, sendEmailJob, { payload, uniqueKey, now: app.clock.now() });
}

describe("the outbox", () => {
  it("erases the payload of a finished job", async () => {
    const app = await createTestApp();
    await enqueueEmail(app);
    await runDueJobs(app.context);
    expect(app.emails).toEqual([payload]);
    expect(await app.db.select().from(jobs)).toMatchObject([{ payload: null, runAt: null }]);
  });

  it("drops a job whose transaction rolls back", async () => {
    const app = await createTestApp();
    const transaction = runTransaction(app.db, async (tx) => {
      await enqueueJob(tx, sendEmailJob, { payload, now: app.clock.now() });
      throw new Error("Use case failed");
    });
    await expect(transaction).rejects.toThrow("Use case failed");
    expect(await app.db.$count(jobs)).toBe(0);
  });

  it("runs each job once when runners compete", async () => {
    const app = await createTestApp();
    await enqueueJobs(app.db, sendEmailJob, {
      payloads: Array(50).fill(payload),
      now: app.clock.now(),
    });
    await Promise.all([runDueJobs(app.context), runDueJobs(app.context), runDueJobs(app.context)]);
    expect(app.emails).toHaveLength(50);
  });

  it("retries a failed job after 5 s", async () => {
    const app = await createTestApp();
    vi.spyOn(app.context.mailer, "sendEmail").mockRejectedValueOnce(new Error("SMTP failed"));
    await enqueueEmail(app);
    await app.runBackgroundWork();
    await app.runBackgroundWork(4999);
    expect(app.emails).toHaveLength(0);
    await app.runBackgroundWork(1);
    expect(app.emails).toHaveLength(1);
  });

  it("abandons and erases a job after 80 attempts", async () => {
    const app = await createTestApp();
    vi.spyOn(app.context.mailer, "sendEmail").mockRejectedValue(new Error("SMTP failed"));
    await enqueueEmail(app);
    await app.db.update(jobs).set({ attemptCount: 79 });
    await app.runBackgroundWork(HOUR_MS);
    expect(await app.db.select().from(jobs)).toMatchObject([{ payload: null, runAt: null }]);
  });

  it("keeps one unfinished job per unique key", async () => {
    const app = await createTestApp();
    await enqueueEmail(app, "key");
    await enqueueEmail(app, "key");
    await runDueJobs(app.context);
    await enqueueEmail(app, "key");
    await runDueJobs(app.context);
    expect(app.emails).toHaveLength(2);
  });
});
