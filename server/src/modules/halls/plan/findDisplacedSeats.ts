import type { Point } from "./geometry.ts";
import { groupBy } from "./groupBy.ts";
import { getSeatKey, type PlannedSeat } from "./plannedSeat.ts";

/** Importing the same plan again can round a coordinate the other way. */
const ROUNDING_TOLERANCE = 1;

/** Returns the old seats that the new plan removes, renames or moves within their section. */
export function findDisplacedSeats<Seat extends PlannedSeat>(
  oldSeats: Seat[],
  newSeats: PlannedSeat[],
): Seat[] {
  const newSeatsByKey = new Map(newSeats.map((seat) => [getSeatKey(seat), seat]));
  return [...groupBy(oldSeats, (seat) => seat.section).values()].flatMap((sectionSeats) => {
    const offsets = sectionSeats.map((seat) => {
      const newSeat = newSeatsByKey.get(getSeatKey(seat));
      return newSeat && { x: newSeat.x - seat.x, y: newSeat.y - seat.y };
    });
    const sectionOffset = getSectionOffset(offsets);
    return sectionSeats.filter((_seat, index) => !isSameOffset(offsets[index], sectionOffset));
  });
}

/** A section has moved as a whole when more than half of its seats have the same offset. */
function getSectionOffset(offsets: (Point | undefined)[]): Point {
  const groups = groupBy(
    offsets.filter((offset) => offset !== undefined),
    ({ x, y }) => `${x},${y}`,
  );
  const commonOffset = [...groups.values()].sort((a, b) => b.length - a.length)[0]?.[0];
  const sharedCount = offsets.filter(
    (offset) => commonOffset && isSameOffset(offset, commonOffset),
  ).length;
  return commonOffset && sharedCount > offsets.length / 2 ? commonOffset : { x: 0, y: 0 };
}

function isSameOffset(offset: Point | undefined, expected: Point): boolean {
  return (
    offset !== undefined &&
    Math.abs(offset.x - expected.x) <= ROUNDING_TOLERANCE &&
    Math.abs(offset.y - expected.y) <= ROUNDING_TOLERANCE
  );
}
