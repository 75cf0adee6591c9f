import { subHours } from "date-fns";
import { and, eq, gt, inArray, ne } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { insertInBatches } from "../../db/insertInBatches.ts";
import {
  halls,
  type HallSeatRow,
  hallSeats,
  type PerformanceRow,
  performances,
} from "../../db/schema/catalog.ts";
import { performanceSeats } from "../../db/schema/seats.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { recordAudit } from "../audit/recordAudit.ts";
import { ACTIVE_HOURS_AFTER_START } from "../catalog/performances.ts";
import { updatePerformanceSeats } from "../seats/seatRows.ts";
import { assignSeatIds } from "./assignSeatIds.ts";
import { hallErrors } from "./errors.ts";
import { lockHall } from "./hallQueries.ts";
import { findDisplacedSeats } from "./plan/findDisplacedSeats.ts";
import type { HallInput } from "./schemas.ts";
import { selectSectionNames } from "./selectSectionNames.ts";
import { updateZonePrices } from "./updateZonePrices.ts";

const MAX_REPORTED_SEAT_COUNT = 20;

/** Replaces a hall's plan, and the prices and seat rows of its upcoming performances with it. */
export function updateHall(
  { db, clock }: AppContext,
  staffId: string,
  hallId: string,
  input: HallInput,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const hall = await lockHall(tx, hallId);
    const now = clock.now();
    const oldSeats = await tx.select().from(hallSeats).where(eq(hallSeats.hallId, hallId));
    const { seats, seatIdCount } = assignSeatIds(hall, input.seats, oldSeats);
    const activePerformances = await listActivePerformances(tx, hallId, now);
    const performanceIds = activePerformances.map((performance) => performance.id);

    // Prices first: a payment also locks its performance before its seats.
    await updateZonePrices(tx, activePerformances, input);
    await lockUntakenSeats(tx, performanceIds, findDisplacedSeats(oldSeats, input.seats), now);

    const addedSeatIds = subtractSeatIds(seats, oldSeats);
    const removedSeatIds = subtractSeatIds(oldSeats, seats);
    for (const performanceId of performanceIds) {
      await updatePerformanceSeats(tx, performanceId, { addedSeatIds, removedSeatIds });
    }
    await tx.delete(hallSeats).where(eq(hallSeats.hallId, hallId));
    await insertInBatches(tx, hallSeats, seats);
    await tx
      .update(halls)
      .set({ name: input.name, sectionNames: selectSectionNames(input), seatIdCount })
      .where(eq(halls.id, hallId));

    const details = {
      seatCount: seats.length,
      addedSeatCount: addedSeatIds.length,
      removedSeatCount: removedSeatIds.length,
    };
    await recordAudit(tx, { staffId, action: "hall.update", entityId: hallId, details, now });
  });
}

function listActivePerformances(
  tx: Transaction,
  hallId: string,
  now: Date,
): Promise<PerformanceRow[]> {
  return tx
    .select()
    .from(performances)
    .where(
      and(
        eq(performances.hallId, hallId),
        ne(performances.status, "cancelled"),
        gt(performances.startsAt, subHours(now, ACTIVE_HOURS_AFTER_START)),
      ),
    );
}

/**
 * Throws if any of the seats is sold or held. A concurrent hold or payment either commits before
 * the lock and is seen here, or waits for it and then finds that a removed seat has no row.
 */
async function lockUntakenSeats(
  tx: Transaction,
  performanceIds: string[],
  seats: HallSeatRow[],
  now: Date,
): Promise<void> {
  const seatRows = await tx
    .select({
      seatId: performanceSeats.seatId,
      state: performanceSeats.state,
      holdExpiresAt: performanceSeats.holdExpiresAt,
    })
    .from(performanceSeats, { forceIndex: "primary" })
    .where(
      and(
        inArray(performanceSeats.performanceId, performanceIds),
        inArray(
          performanceSeats.seatId,
          seats.map((seat) => seat.seatId),
        ),
      ),
    )
    .for("update");
  const takenSeatIds = new Set(
    seatRows
      .filter(
        ({ state, holdExpiresAt }) =>
          state === "sold" || (state === "held" && holdExpiresAt && holdExpiresAt > now),
      )
      .map((row) => row.seatId),
  );
  if (takenSeatIds.size === 0) return;

  const takenSeats = seats
    .filter((seat) => takenSeatIds.has(seat.seatId))
    .sort((a, b) => a.y - b.y || a.x - b.x);
  throw new ApiError(hallErrors.seatsTaken, {
    seats: takenSeats
      .slice(0, MAX_REPORTED_SEAT_COUNT)
      .map(({ section, row, label }) => ({ section, row, label })),
    seatCount: takenSeats.length,
  });
}

function subtractSeatIds(seats: HallSeatRow[], excludedSeats: HallSeatRow[]): string[] {
  const excludedIds = new Set(excludedSeats.map((seat) => seat.seatId));
  return seats.map((seat) => seat.seatId).filter((seatId) => !excludedIds.has(seatId));
}
