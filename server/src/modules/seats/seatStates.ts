import { and, eq, gt, inArray, lte, or, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { performanceSeats } from "../../db/schema/seats.ts";
import { bindParameter, defineStatement, matchAnyOf } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { SeatState } from "./schemas.ts";

// Every write names its rows by primary key: an update through a secondary index deadlocks with holds.

export type SeatSelection = { performanceId: string; seatIds: string[] };

const noHold = { holdId: null, holdUserId: null, holdExpiresAt: null };

function matchSelection(): SQL | undefined {
  return and(
    eq(performanceSeats.performanceId, sql.placeholder("performanceId")),
    matchAnyOf(performanceSeats.seatId, "seatIds"),
  );
}

/** Free, or held by an expired hold or by the viewer in the `userId` placeholder. */
function matchAvailable(): SQL | undefined {
  const { state, holdExpiresAt, holdUserId } = performanceSeats;
  return or(
    eq(state, "free"),
    and(
      eq(state, "held"),
      or(lte(holdExpiresAt, sql.placeholder("now")), eq(holdUserId, sql.placeholder("userId"))),
    ),
  );
}

const updateToHeld = defineStatement((db) =>
  db
    .update(performanceSeats)
    .set({
      state: "held",
      holdId: bindParameter("holdId"),
      holdUserId: bindParameter("userId"),
      holdExpiresAt: bindParameter("expiresAt"),
    })
    .where(and(matchSelection(), matchAvailable()))
    .prepare(),
);

const updateHeldToFree = defineStatement((db) =>
  db
    .update(performanceSeats)
    .set({ state: "free", ...noHold })
    .where(and(matchSelection(), eq(performanceSeats.holdId, sql.placeholder("holdId"))))
    .prepare(),
);

const selectAvailableForUpdate = defineStatement((db) =>
  db
    .select({ seatId: performanceSeats.seatId })
    .from(performanceSeats)
    .where(and(matchSelection(), matchAvailable()))
    .for("update")
    .prepare(),
);

const updateToSold = defineStatement((db) =>
  db
    .update(performanceSeats)
    .set({ state: "sold", orderId: bindParameter("orderId"), ...noHold })
    .where(matchSelection())
    .prepare(),
);

const selectHoldIds = defineStatement((db) =>
  db
    .select({ seatId: performanceSeats.seatId, holdId: performanceSeats.holdId })
    .from(performanceSeats)
    .where(matchSelection())
    .prepare(),
);

/** Holds those of the seats that are available and returns their number. Roll back when it is short. */
export async function markSeatsHeld(
  tx: Transaction,
  hold: SeatSelection & { holdId: string; userId: string; expiresAt: Date; now: Date },
): Promise<number> {
  const [result] = await updateToHeld(tx).execute(hold);
  return result.affectedRows;
}

/** Frees those of the seats that still carry `holdId`. */
export async function freeHeldSeats(
  tx: Transaction,
  hold: SeatSelection & { holdId: string },
): Promise<void> {
  await updateHeldToFree(tx).execute(hold);
}

/** Returns those of the seats that do not carry `holdId`. */
export async function listSeatsOutsideHold(
  db: Queryable,
  hold: SeatSelection & { holdId: string },
): Promise<string[]> {
  const rows = await selectHoldIds(db).execute(hold);
  return hold.seatIds.filter(
    (seatId) => !rows.some((row) => row.seatId === seatId && row.holdId === hold.holdId),
  );
}

/** Locks the seats that are free or held by `userId`, and returns those of the selection that are not. */
export async function lockAvailableSeats(
  tx: Transaction,
  selection: SeatSelection & { userId: string | null; now: Date },
): Promise<{ unavailableSeatIds: string[] }> {
  const rows = await selectAvailableForUpdate(tx).execute(selection);
  return {
    unavailableSeatIds: selection.seatIds.filter(
      (seatId) => !rows.some((row) => row.seatId === seatId),
    ),
  };
}

/** The caller must have locked the seats and found them available. */
export async function markSeatsSold(
  tx: Transaction,
  sale: SeatSelection & { orderId: string },
): Promise<void> {
  await updateToSold(tx).execute(sale);
}

/** Frees those of the seats that still carry `orderId`. */
export async function freeSoldSeats(
  tx: Transaction,
  { performanceId, seatIds, orderId }: SeatSelection & { orderId: string },
): Promise<void> {
  await tx
    .update(performanceSeats)
    .set({ state: "free", orderId: null })
    .where(
      and(
        eq(performanceSeats.performanceId, performanceId),
        inArray(performanceSeats.seatId, seatIds),
        eq(performanceSeats.orderId, orderId),
      ),
    );
}

/** The seats that are not free, as viewers see them: a blocked seat is `sold`. */
export async function listSeatStates(
  db: Queryable,
  performanceId: string,
  now: Date,
): Promise<SeatState[]> {
  const { seatId, state, holdExpiresAt } = performanceSeats;
  const rows = await db
    .select({ seatId, state, holdExpiresAt })
    .from(performanceSeats)
    .where(
      and(
        eq(performanceSeats.performanceId, performanceId),
        or(inArray(state, ["sold", "blocked"]), and(eq(state, "held"), gt(holdExpiresAt, now))),
      ),
    );
  return rows.map((row) =>
    row.state === "held"
      ? {
          performanceId,
          seatId: row.seatId,
          state: "held",
          holdExpiresAt: row.holdExpiresAt?.toISOString(),
        }
      : { performanceId, seatId: row.seatId, state: "sold" },
  );
}
