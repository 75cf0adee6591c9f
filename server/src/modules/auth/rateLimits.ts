import { addMilliseconds, differenceInSeconds } from "date-fns";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { rateLimits } from "../../db/schema/auth.ts";

// These counters join the caller's transaction and follow the injected clock, which
// rate-limiter-flexible's MySQL store cannot do.

/** At most `maxCount` events in a window that starts at the first one. */
export type RateLimit = { key: string; maxCount: number; windowMs: number };

/** Returns 0 when every limit allows another event. The caller must hold a lock that covers them. */
export async function getRetryAfterSeconds(
  db: Queryable,
  limits: RateLimit[],
  now: Date,
): Promise<number> {
  const counters = await db
    .select()
    .from(rateLimits)
    .where(
      and(
        inArray(
          rateLimits.key,
          limits.map(({ key }) => key),
        ),
        gt(rateLimits.expiresAt, now),
      ),
    );
  const waitSeconds = counters
    .filter((counter) =>
      limits.some(({ key, maxCount }) => key === counter.key && counter.count >= maxCount),
    )
    .map((counter) => differenceInSeconds(counter.expiresAt, now, { roundingMethod: "ceil" }));
  return Math.max(0, ...waitSeconds);
}

export async function recordEvent(db: Queryable, limits: RateLimit[], now: Date): Promise<void> {
  for (const { key, windowMs } of limits) {
    const expiresAt = addMilliseconds(now, windowMs);
    const isWindowOpen = gt(rateLimits.expiresAt, now);
    await db
      .insert(rateLimits)
      .values({ key, count: 1, expiresAt })
      .onDuplicateKeyUpdate({
        set: {
          count: sql`if(${isWindowOpen}, ${rateLimits.count} + 1, 1)`,
          expiresAt: sql`if(${isWindowOpen}, ${rateLimits.expiresAt}, ${expiresAt})`,
        },
      });
  }
}

export async function revertEvent(db: Queryable, limits: RateLimit[]): Promise<void> {
  await db
    .update(rateLimits)
    .set({ count: sql`greatest(${rateLimits.count} - 1, 0)` })
    .where(
      inArray(
        rateLimits.key,
        limits.map(({ key }) => key),
      ),
    );
}

export async function resetLimit(db: Queryable, { key }: RateLimit): Promise<void> {
  await db.delete(rateLimits).where(eq(rateLimits.key, key));
}

/** Creates the limit's row if needed and locks it until the transaction ends. */
export async function lockLimit(db: Queryable, { key }: RateLimit, now: Date): Promise<void> {
  await db
    .insert(rateLimits)
    .values({ key, count: 0, expiresAt: now })
    .onDuplicateKeyUpdate({ set: { key } });
}
