import { and, eq, inArray, lte, or, type SQL } from "drizzle-orm";
import { performanceSeats } from "../../db/schema/seats.ts";
import type { Transaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { seatErrors } from "./errors.ts";
import type { SeatSelection } from "./seatStates.ts";

const { state, holdExpiresAt } = performanceSeats;

function matchSeats({ performanceId, seatIds }: SeatSelection): SQL | undefined {
  return and(
    eq(performanceSeats.performanceId, performanceId),
    inArray(performanceSeats.seatId, seatIds),
  );
}

/** Locks the seats. Throws 409 with the ids of those that are neither free nor blocked. */
export async function lockUnsoldSeats(
  tx: Transaction,
  selection: SeatSelection,
  now: Date,
): Promise<void> {
  const isUnsold = or(
    inArray(state, ["free", "blocked"]),
    and(eq(state, "held"), lte(holdExpiresAt, now)),
  );
  const rows = await tx
    .select({ seatId: performanceSeats.seatId })
    .from(performanceSeats)
    .where(and(matchSeats(selection), isUnsold))
    .for("update");
  const lockedSeatIds = new Set(rows.map((row) => row.seatId));
  const seatIds = selection.seatIds.filter((seatId) => !lockedSeatIds.has(seatId));
  if (seatIds.length > 0) throw new ApiError(seatErrors.seatUnavailable, { seatIds });
}

/** Takes all of the seats off sale, or none. */
export async function blockSeats(
  tx: Transaction,
  selection: SeatSelection,
  now: Date,
): Promise<void> {
  await lockUnsoldSeats(tx, selection, now);
  await tx
    .update(performanceSeats)
    .set({ state: "blocked", holdId: null, holdUserId: null, holdExpiresAt: null })
    .where(matchSeats(selection));
}

/** Puts those of the seats that are blocked back on sale, and returns their number. */
export async function releaseBlockedSeats(
  tx: Transaction,
  selection: SeatSelection,
): Promise<number> {
  const [update] = await tx
    .update(performanceSeats)
    .set({ state: "free" })
    .where(and(matchSeats(selection), eq(state, "blocked")));
  return update.affectedRows;
}
