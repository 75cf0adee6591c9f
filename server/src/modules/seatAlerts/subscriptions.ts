import { and, eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { performances } from "../../db/schema/catalog.ts";
import { seatAlerts } from "../../db/schema/seatAlerts.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { getPublishedPerformanceDetails } from "../catalog/performanceDetails.ts";
import { isSoldOutSql } from "../catalog/performances.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import { assertSalesOpen } from "../seats/holds.ts";
import { seatAlertErrors } from "./errors.ts";
import type { SeatAlert } from "./schemas.ts";

export type SeatAlertKey = { userId: string; performanceId: string };

/** Repeating the request changes nothing. */
export async function createSeatAlert({ db, clock }: AppContext, key: SeatAlertKey): Promise<void> {
  await runTransaction(db, async (tx) => {
    await lockOwnProfile(tx, key.userId);
    const now = clock.now();
    const { performance } = await getPublishedPerformanceDetails(tx, key.performanceId);
    assertSalesOpen(performance, now);
    const soldOutCount = await tx.$count(
      performances,
      and(eq(performances.id, performance.id), isSoldOutSql),
    );
    if (soldOutCount === 0) throw new ApiError(seatAlertErrors.notSoldOut);

    await tx
      .insert(seatAlerts)
      .values({ ...key, createdAt: now })
      .onDuplicateKeyUpdate({ set: { createdAt: sql`created_at` } });
  });
}

/** Returns whether the alert existed. */
export async function deleteSeatAlert(db: Queryable, key: SeatAlertKey): Promise<boolean> {
  const [result] = await db
    .delete(seatAlerts)
    .where(and(eq(seatAlerts.userId, key.userId), eq(seatAlerts.performanceId, key.performanceId)));
  return result.affectedRows > 0;
}

export async function listSeatAlerts(db: Queryable, userId: string): Promise<SeatAlert[]> {
  const rows = await db
    .select()
    .from(seatAlerts)
    .where(eq(seatAlerts.userId, userId))
    .orderBy(seatAlerts.createdAt, seatAlerts.performanceId);
  return rows.map(({ performanceId, createdAt }) => ({
    performanceId,
    createdAt: createdAt.toISOString(),
  }));
}
