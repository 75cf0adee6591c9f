import { and, eq, gt, inArray, or, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { type HoldRow, performanceSeats, type PricedSeat } from "../../db/schema/seats.ts";
import { defineStatement, lookUpValue, matchAnyOf } from "../../db/statement.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { SeatState } from "./schemas.ts";

// Every write names its rows by primary key: an update through a secondary index deadlocks with holds.

export type SeatSelection = { performanceId: string; seatIds: string[] };

type SeatRow = Pick<typeof performanceSeats.$inferSelect, "state" | "holdUserId" | "holdExpiresAt">;

/** By seat id. `claimSeats` removes the seats that it gives out. */
export type LockedSeats = Map<string, SeatRow>;

const noHold = { holdId: null, holdUserId: null, holdExpiresAt: null };

function matchSelection(): SQL | undefined {
  return and(
    eq(performanceSeats.performanceId, sql.placeholder("performanceId")),
    matchAnyOf(performanceSeats.seatId, "seatIds"),
  );
}

function lookUpBySeat(valuesName: string): SQL {
  return lookUpValue(performanceSeats.seatId, "seatIds", valuesName);
}

const selectForUpdate = defineStatement((db) => {
  const { seatId, state, holdUserId, holdExpiresAt } = performanceSeats;
  return db
    .select({ seatId, state, holdUserId, holdExpiresAt })
    .from(performanceSeats)
    .where(matchSelection())
    .for("update")
    .prepare();
});

const updateToHeld = defineStatement((db) =>
  db
    .update(performanceSeats)
    .set({
      state: "held",
      holdId: lookUpBySeat("holdIds"),
      holdUserId: lookUpBySeat("userIds"),
      holdExpiresAt: lookUpBySeat("expiryTimes"),
    })
    .where(matchSelection())
    .prepare(),
);

const updateHeldToFree = defineStatement((db) =>
  db
    .update(performanceSeats)
    .set({ state: "free", ...noHold })
    .where(and(matchSelection(), eq(performanceSeats.holdId, sql.placeholder("holdId"))))
    .prepare(),
);

const updateToSold = defineStatement((db) =>
  db
    .update(performanceSeats)
    .set({ state: "sold", orderId: lookUpBySeat("orderIds"), ...noHold })
    .where(matchSelection())
    .prepare(),
);

const selectHoldIds = defineStatement((db) =>
  db
    .select({ holdId: performanceSeats.holdId })
    .from(performanceSeats)
    .where(
      and(
        matchAnyOf(performanceSeats.performanceId, "performanceIds"),
        matchAnyOf(performanceSeats.seatId, "seatIds"),
      ),
    )
    .prepare(),
);

export function getSeatIds({ seats }: { seats: PricedSeat[] }): string[] {
  return seats.map((seat) => seat.seatId);
}

export async function lockSeats(tx: Transaction, selection: SeatSelection): Promise<LockedSeats> {
  const rows = await selectForUpdate(tx).execute(selection);
  return new Map(rows.map((row) => [row.seatId, row]));
}

/** Free, or held by an expired hold or by `userId`. */
function isSeatAvailable(seat: SeatRow | undefined, userId: string, now: Date): boolean {
  if (seat?.state !== "held") return seat?.state === "free";
  return seat.holdUserId === userId || (seat.holdExpiresAt !== null && seat.holdExpiresAt <= now);
}

/** Takes all of `seatIds` out of `lockedSeats`, or none when some are unavailable. */
export function claimSeats(
  lockedSeats: LockedSeats,
  { seatIds, userId, now }: { seatIds: string[]; userId: string; now: Date },
): { unavailableSeatIds: string[] } {
  const unavailableSeatIds = seatIds.filter(
    (seatId) => !isSeatAvailable(lockedSeats.get(seatId), userId, now),
  );
  if (unavailableSeatIds.length === 0) seatIds.forEach((seatId) => lockedSeats.delete(seatId));
  return { unavailableSeatIds };
}

/** The caller must have claimed the seats of `holds`, which must not be empty. */
export async function markSeatsHeld(
  tx: Transaction,
  performanceId: string,
  holds: HoldRow[],
): Promise<void> {
  const holdOfEachSeat = holds.flatMap((hold) => hold.seats.map(() => hold));
  await updateToHeld(tx).execute({
    performanceId,
    seatIds: holds.flatMap(getSeatIds),
    holdIds: holdOfEachSeat.map((hold) => hold.id),
    userIds: holdOfEachSeat.map((hold) => hold.userId),
    expiryTimes: holdOfEachSeat.map((hold) => hold.expiresAt),
  });
}

/** Frees those of the hold's seats that still carry its id. */
export async function freeHeldSeats(tx: Transaction, hold: HoldRow): Promise<void> {
  await updateHeldToFree(tx).execute({
    performanceId: hold.performanceId,
    seatIds: getSeatIds(hold),
    holdId: hold.id,
  });
}

/** Returns those of `holds` whose seats all still carry the hold's id. */
export async function filterIntactHolds(db: Queryable, holds: HoldRow[]): Promise<HoldRow[]> {
  if (holds.length === 0) return [];
  const rows = await selectHoldIds(db).execute({
    performanceIds: [...new Set(holds.map((hold) => hold.performanceId))],
    seatIds: holds.flatMap(getSeatIds),
  });
  return holds.filter(
    (hold) => rows.filter((row) => row.holdId === hold.id).length === hold.seats.length,
  );
}

/** The caller must have locked the seats of `orders` and found them available. */
export async function markSeatsSold(
  tx: Transaction,
  performanceId: string,
  orders: { id: string; seats: PricedSeat[] }[],
): Promise<void> {
  await updateToSold(tx).execute({
    performanceId,
    seatIds: orders.flatMap(getSeatIds),
    orderIds: orders.flatMap((order) => order.seats.map(() => order.id)),
  });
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
