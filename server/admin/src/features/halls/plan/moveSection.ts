import type { Point } from "../../../../../src/modules/halls/plan/geometry.ts";
import type { PlannedSeat } from "../../../api/generated/types.gen.ts";
import { SEAT_RADIUS } from "../../../components/SeatMap/mapModel.ts";

/** Returns the plan with the section moved, or undefined if it would cover another seat. */
export function moveSection(
  seats: PlannedSeat[],
  section: string,
  offset: Point,
): PlannedSeat[] | undefined {
  const movedPlan = seats.map((seat) =>
    seat.section === section ? { ...seat, x: seat.x + offset.x, y: seat.y + offset.y } : seat,
  );
  const otherSeats = movedPlan.filter((seat) => seat.section !== section);
  const hasOverlap = movedPlan.some(
    (seat) =>
      seat.section === section &&
      otherSeats.some(({ x, y }) => (x - seat.x) ** 2 + (y - seat.y) ** 2 < (2 * SEAT_RADIUS) ** 2),
  );
  return hasOverlap ? undefined : movedPlan;
}
