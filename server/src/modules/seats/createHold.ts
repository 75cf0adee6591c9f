import { addMilliseconds, differenceInSeconds, subMilliseconds } from "date-fns";
import { and, gt, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { type HoldRow, holds } from "../../db/schema/seats.ts";
import { defineStatement, matchAnyOf } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, commonErrors } from "../../http/errors.ts";
import { type Batch, defineBatch, excludeErrors, mapCatching } from "../../lib/batch.ts";
import { type Clock, HOUR_MS, MINUTE_MS } from "../../lib/clock.ts";
import { createId } from "../../lib/ids.ts";
import { getOwnProfile, lockProfiles, type ProfilesByUserId } from "../profiles/profiles.ts";
import { seatErrors } from "./errors.ts";
import { assertSalesOpen, endHold, isHoldActive } from "./holds.ts";
import { getPricedSeats, getSeatOffer, type SeatOffer } from "./seatOffer.ts";
import {
  claimSeats,
  getSeatIds,
  type LockedSeats,
  lockSeats,
  markSeatsHeld,
  type SeatSelection,
} from "./seatStates.ts";

const HOLD_DURATION_MS = 10 * MINUTE_MS;
const MAX_HOLDS_PER_HOUR = 20;

type HoldRequest = SeatSelection & { userId: string };

/** What the requests of one batch are decided on. */
type SaleState = {
  now: Date;
  profiles: ProfilesByUserId;
  /** The viewers' holds of the last hour on any performance, oldest first. */
  recentHolds: HoldRow[];
  /** Their active holds on this performance. */
  activeHolds: HoldRow[];
  lockedSeats: LockedSeats;
  offer: SeatOffer;
};

const selectRecentHolds = defineStatement((db) =>
  db
    .select()
    .from(holds)
    .where(and(matchAnyOf(holds.userId, "userIds"), gt(holds.createdAt, sql.placeholder("since"))))
    .orderBy(holds.userId, holds.createdAt)
    .prepare(),
);

async function lockSaleState(
  tx: Transaction,
  clock: Clock,
  requests: Batch<HoldRequest>,
): Promise<SaleState> {
  const { performanceId } = requests[0];
  const userIds = requests.map((request) => request.userId);
  const seatIds = requests.flatMap((request) => request.seatIds);

  const profiles = await lockProfiles(tx, userIds);
  const now = clock.now();
  const since = subMilliseconds(now, HOUR_MS);
  const recentHolds = await selectRecentHolds(tx).execute({ userIds, since });
  const activeHolds = recentHolds.filter(
    (hold) => hold.performanceId === performanceId && isHoldActive(hold, now),
  );
  // One statement locks the seats to take and those to free, so two batches cannot deadlock.
  const lockedSeats = await lockSeats(tx, {
    performanceId,
    seatIds: [...seatIds, ...activeHolds.flatMap(getSeatIds)],
  });
  // After the seats are locked, so that staff cannot change the hall in between.
  const offer = await getSeatOffer(tx, { performanceId, seatIds });
  return { now, profiles, recentHolds, activeHolds, lockedSeats, offer };
}

function hasSameSeats(hold: HoldRow, seatIds: string[]): boolean {
  return (
    hold.seats.length === seatIds.length &&
    getSeatIds(hold).every((seatId) => seatIds.includes(seatId))
  );
}

function enforceHourlyLimit(recentHolds: HoldRow[], now: Date): void {
  const oldestCountedHold = recentHolds.at(-MAX_HOLDS_PER_HOUR);
  if (!oldestCountedHold) return;
  const retryAt = addMilliseconds(oldestCountedHold.createdAt, HOUR_MS);
  throw new ApiError(commonErrors.rateLimited, {
    retryAfterSeconds: differenceInSeconds(retryAt, now, { roundingMethod: "ceil" }),
  });
}

/** Returns the viewer's active hold when it has the same seats, else a new hold to store. */
function decideHold(state: SaleState, { userId, performanceId, seatIds }: HoldRequest): HoldRow {
  const { now, offer } = state;
  getOwnProfile(state.profiles, userId);
  assertSalesOpen(offer.performance, now);
  const activeHold = state.activeHolds.find((hold) => hold.userId === userId);
  if (activeHold && hasSameSeats(activeHold, seatIds)) return activeHold;
  enforceHourlyLimit(
    state.recentHolds.filter((hold) => hold.userId === userId),
    now,
  );

  const seats = getPricedSeats(offer, seatIds);
  const { unavailableSeatIds } = claimSeats(state.lockedSeats, { seatIds, userId, now });
  if (unavailableSeatIds.length > 0)
    throw new ApiError(seatErrors.seatUnavailable, { seatIds: unavailableSeatIds });
  return {
    id: createId(),
    userId,
    performanceId,
    seats,
    totalKzt: seats.reduce((sum, seat) => sum + seat.priceKzt, 0),
    createdAt: now,
    expiresAt: addMilliseconds(now, HOLD_DURATION_MS),
    endedAt: null,
  };
}

/** Holds all of the seats or none, replacing the viewer's hold on the performance. */
export const createHold = defineBatch<AppContext, HoldRequest, HoldRow>({
  getGroupKey: (request) => request.performanceId,
  getExclusiveKey: (request) => request.userId,
  run: ({ db, clock }, requests) =>
    runTransaction(db, async (tx) => {
      const state = await lockSaleState(tx, clock, requests);
      const results = mapCatching(requests, (request) => decideHold(state, request));
      const newHolds = excludeErrors(results).filter((hold) => !state.activeHolds.includes(hold));
      if (newHolds.length === 0) return results;

      await markSeatsHeld(tx, requests[0].performanceId, newHolds);
      await tx.insert(holds).values(newHolds);
      for (const activeHold of state.activeHolds) {
        const isReplaced = newHolds.some((hold) => hold.userId === activeHold.userId);
        if (isReplaced) await endHold(tx, activeHold, state.now);
      }
      return results;
    }),
});
