import { and, eq, gt, isNull, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import type { PerformanceRow } from "../../db/schema/catalog.ts";
import { type HoldRow, holds, type PricedSeat } from "../../db/schema/seats.ts";
import { defineStatement, bindParameter } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import { seatErrors } from "./errors.ts";
import { freeHeldSeats } from "./seatStates.ts";

const selectOwnHold = defineStatement((db) =>
  db
    .select()
    .from(holds)
    .where(
      and(eq(holds.id, sql.placeholder("holdId")), eq(holds.userId, sql.placeholder("userId"))),
    )
    .prepare(),
);

const updateToEnded = defineStatement((db) =>
  db
    .update(holds)
    .set({ endedAt: bindParameter("now") })
    .where(eq(holds.id, sql.placeholder("holdId")))
    .prepare(),
);

export function getSeatIds({ seats }: { seats: PricedSeat[] }): string[] {
  return seats.map((seat) => seat.seatId);
}

export function isHoldActive(hold: HoldRow, now: Date): boolean {
  return hold.endedAt === null && hold.expiresAt > now;
}

export function assertSalesOpen(
  performance: Pick<PerformanceRow, "status" | "salesOpenAt" | "startsAt">,
  now: Date,
): void {
  if (performance.status === "cancelled" || now >= performance.startsAt)
    throw new ApiError(seatErrors.salesClosed);
  if (now < performance.salesOpenAt) throw new ApiError(seatErrors.salesNotOpen);
}

/** Throws 404 for an unknown hold or another viewer's. */
export async function getOwnHold(
  db: Queryable,
  key: { userId: string; holdId: string },
): Promise<HoldRow> {
  const [hold] = await selectOwnHold(db).execute(key);
  return requireFound(hold);
}

/** Ends a hold whose seats have been sold. */
export async function markHoldEnded(tx: Transaction, holdId: string, now: Date): Promise<void> {
  await updateToEnded(tx).execute({ holdId, now });
}

export async function endHold(tx: Transaction, hold: HoldRow, now: Date): Promise<void> {
  await freeHeldSeats(tx, {
    performanceId: hold.performanceId,
    seatIds: getSeatIds(hold),
    holdId: hold.id,
  });
  await markHoldEnded(tx, hold.id, now);
}

export async function endHoldsOfViewer(tx: Transaction, userId: string, now: Date): Promise<void> {
  const activeHolds = await tx
    .select()
    .from(holds)
    .where(and(eq(holds.userId, userId), isNull(holds.endedAt), gt(holds.expiresAt, now)));
  for (const hold of activeHolds) await endHold(tx, hold, now);
}

export async function releaseHold(
  { db, clock }: AppContext,
  key: { userId: string; holdId: string },
): Promise<void> {
  await runTransaction(db, async (tx) => {
    await lockOwnProfile(tx, key.userId);
    const hold = await getOwnHold(tx, key);
    if (hold.endedAt === null) await endHold(tx, hold, clock.now());
  });
}
