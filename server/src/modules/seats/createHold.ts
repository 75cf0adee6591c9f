import { addMilliseconds, differenceInSeconds, subMilliseconds } from "date-fns";
import { and, eq, gt, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { hallSeats, performances, shows } from "../../db/schema/catalog.ts";
import { type HoldRow, holds, type PricedSeat } from "../../db/schema/seats.ts";
import { bindParameter, defineStatement, matchAnyOf } from "../../db/statement.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, commonErrors, requireFound, ValidationError } from "../../http/errors.ts";
import { fieldMessages } from "../../http/validation.ts";
import { HOUR_MS, MINUTE_MS } from "../../lib/clock.ts";
import { createId } from "../../lib/ids.ts";
import { getPublishedPerformanceDetails } from "../catalog/performanceDetails.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import { seatErrors } from "./errors.ts";
import { assertSalesOpen, endHold, getSeatIds, isHoldActive } from "./holds.ts";
import { listSeatsOutsideHold, markSeatsHeld, type SeatSelection } from "./seatStates.ts";

const HOLD_DURATION_MS = 10 * MINUTE_MS;
const MAX_HOLDS_PER_HOUR = 20;

const selectSeatsOnOffer = defineStatement((db) =>
  db
    .select({
      performance: {
        status: performances.status,
        salesOpenAt: performances.salesOpenAt,
        startsAt: performances.startsAt,
        priceByZone: performances.priceByZone,
      },
      seat: {
        seatId: hallSeats.seatId,
        section: hallSeats.section,
        row: hallSeats.row,
        label: hallSeats.label,
        zone: hallSeats.zone,
      },
    })
    .from(performances)
    .innerJoin(shows, and(eq(shows.id, performances.showId), eq(shows.published, true)))
    .leftJoin(
      hallSeats,
      and(eq(hallSeats.hallId, performances.hallId), matchAnyOf(hallSeats.seatId, "seatIds")),
    )
    .where(eq(performances.id, sql.placeholder("performanceId")))
    .prepare(),
);

const selectRecentHolds = defineStatement((db) =>
  db
    .select()
    .from(holds)
    .where(
      and(
        eq(holds.userId, sql.placeholder("userId")),
        gt(holds.createdAt, sql.placeholder("since")),
      ),
    )
    .orderBy(holds.createdAt)
    .prepare(),
);

const insertHold = defineStatement((db) =>
  db
    .insert(holds)
    .values({
      id: bindParameter("id"),
      userId: bindParameter("userId"),
      performanceId: bindParameter("performanceId"),
      seats: sql.placeholder("seats"),
      totalKzt: bindParameter("totalKzt"),
      createdAt: bindParameter("createdAt"),
      expiresAt: bindParameter("expiresAt"),
    })
    .prepare(),
);

/** Returns the seats at today's prices, in the order asked for. Throws unless they are on sale. */
async function priceSeats(
  db: Queryable,
  selection: SeatSelection,
  now: Date,
): Promise<PricedSeat[]> {
  const rows = await selectSeatsOnOffer(db).execute(selection);
  const { performance } = requireFound(rows[0]);
  assertSalesOpen(performance, now);

  return selection.seatIds.map((seatId) => {
    const seat = rows.find((row) => row.seat?.seatId === seatId)?.seat;
    const priceKzt = seat ? performance.priceByZone[seat.zone] : undefined;
    if (!seat || typeof priceKzt !== "number")
      throw new ValidationError({ seatIds: fieldMessages.invalid });
    return { seatId, section: seat.section, row: seat.row, label: seat.label, priceKzt };
  });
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

/** Holds all of the seats or none, replacing the viewer's hold on the performance. */
export function createHold(
  { db, clock }: AppContext,
  userId: string,
  selection: SeatSelection,
): Promise<HoldRow> {
  const { performanceId, seatIds } = selection;
  return runTransaction(db, async (tx) => {
    await lockOwnProfile(tx, userId);
    const now = clock.now();
    const recentHolds = await selectRecentHolds(tx).execute({
      userId,
      since: subMilliseconds(now, HOUR_MS),
    });
    const activeHold = recentHolds.find(
      (hold) => hold.performanceId === performanceId && isHoldActive(hold, now),
    );
    if (activeHold && hasSameSeats(activeHold, seatIds)) {
      assertSalesOpen((await getPublishedPerformanceDetails(tx, performanceId)).performance, now);
      return activeHold;
    }
    enforceHourlyLimit(recentHolds, now);

    const holdId = createId();
    const expiresAt = addMilliseconds(now, HOLD_DURATION_MS);
    const heldCount = await markSeatsHeld(tx, { ...selection, holdId, userId, expiresAt, now });
    // After the update has locked the seats, so that staff cannot change the hall in between.
    const seats = await priceSeats(tx, selection, now);
    if (heldCount < seatIds.length) {
      throw new ApiError(seatErrors.seatUnavailable, {
        seatIds: await listSeatsOutsideHold(tx, { ...selection, holdId }),
      });
    }
    if (activeHold) await endHold(tx, activeHold, now);

    const totalKzt = seats.reduce((sum, seat) => sum + seat.priceKzt, 0);
    const hold = {
      id: holdId,
      userId,
      performanceId,
      seats,
      totalKzt,
      createdAt: now,
      expiresAt,
      endedAt: null,
    };
    await insertHold(tx).execute(hold);
    return hold;
  });
}
