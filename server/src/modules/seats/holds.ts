import { and, eq, gt, isNull } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import type { PerformanceRow } from "../../db/schema/catalog.ts";
import { type HoldRow, holds } from "../../db/schema/seats.ts";
import { bindParameter, defineStatement, matchAnyOf } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import { seatErrors } from "./errors.ts";
import { freeHeldSeats } from "./seatStates.ts";

const selectHolds = defineStatement((db) =>
  db.select().from(holds).where(matchAnyOf(holds.id, "holdIds")).prepare(),
);

const updateToEnded = defineStatement((db) =>
  db
    .update(holds)
    .set({ endedAt: bindParameter("now") })
    .where(matchAnyOf(holds.id, "holdIds"))
    .prepare(),
);

export type HoldKey = { userId: string; holdId: string };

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

export function listHolds(db: Queryable, holdIds: string[]): Promise<HoldRow[]> {
  return selectHolds(db).execute({ holdIds });
}

/** Throws 404 for an unknown hold or another viewer's. */
export function getOwnHold(rows: HoldRow[], { userId, holdId }: HoldKey): HoldRow {
  return requireFound(rows.find((hold) => hold.id === holdId && hold.userId === userId));
}

/** Ends holds whose seats have been sold. A null id matches nothing. */
export async function markHoldsEnded(
  tx: Transaction,
  holdIds: (string | null)[],
  now: Date,
): Promise<void> {
  await updateToEnded(tx).execute({ holdIds, now });
}

export async function endHold(tx: Transaction, hold: HoldRow, now: Date): Promise<void> {
  await freeHeldSeats(tx, hold);
  await markHoldsEnded(tx, [hold.id], now);
}

export async function endHoldsOfViewer(tx: Transaction, userId: string, now: Date): Promise<void> {
  const activeHolds = await tx
    .select()
    .from(holds)
    .where(and(eq(holds.userId, userId), isNull(holds.endedAt), gt(holds.expiresAt, now)));
  for (const hold of activeHolds) await endHold(tx, hold, now);
}

export async function releaseHold({ db, clock }: AppContext, key: HoldKey): Promise<void> {
  await runTransaction(db, async (tx) => {
    await lockOwnProfile(tx, key.userId);
    const hold = getOwnHold(await listHolds(tx, [key.holdId]), key);
    if (hold.endedAt === null) await endHold(tx, hold, clock.now());
  });
}
