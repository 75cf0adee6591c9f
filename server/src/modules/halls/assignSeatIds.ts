import type { HallRow, HallSeatRow } from "../../db/schema/catalog.ts";
import { normalizePoints } from "./plan/geometry.ts";
import { getSeatKey, type PlannedSeat } from "./plan/plannedSeat.ts";

/** A seat keeps the id of the old seat with its section, row and label. Others get unused ids. */
export function assignSeatIds(
  hall: Pick<HallRow, "id" | "seatIdCount">,
  plannedSeats: PlannedSeat[],
  oldSeats: HallSeatRow[] = [],
): { seats: HallSeatRow[]; seatIdCount: number } {
  const seatIdsByKey = new Map(oldSeats.map((seat) => [getSeatKey(seat), seat.seatId]));
  let { seatIdCount } = hall;
  const seats = normalizePoints(plannedSeats).map((seat) => ({
    ...seat,
    hallId: hall.id,
    seatId: seatIdsByKey.get(getSeatKey(seat)) ?? `s${++seatIdCount}`,
  }));
  return { seats, seatIdCount };
}
