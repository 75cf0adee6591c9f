import { getMedian } from "../../../lib/statistics.ts";
import { getBounds, ROW_PITCH, SEAT_PITCH, type Point } from "../plan/geometry.ts";
import { groupBy } from "../plan/groupBy.ts";
import type { PlannedSeat } from "../plan/plannedSeat.ts";
import { parseRowNumber } from "./layOutRows.ts";

/** Rows with a median slope below this are straight enough to scale y independently of x. */
const MAX_STRAIGHT_ROW_SLOPE = 0.1;

/** Converts coordinates in any unit to the product's pitch, with the first rows at the top. */
export function scaleCoordinates<T extends PlannedSeat>(seats: T[]): T[] {
  const sections = [...groupBy(seats, (seat) => seat.section).values()].map((sectionSeats) => [
    ...groupBy(sectionSeats, (seat) => seat.row).values(),
  ]);
  const steps = sections.flat().flatMap(getSeatSteps);
  const seatDistance = getMedian(steps.map(({ x, y }) => Math.hypot(x, y)).filter(Boolean));
  const rowSteps = sections.flatMap(getRowSteps).filter(Boolean);
  const rowDistance = getMedian(rowSteps.map(Math.abs));
  const rowSlope = getMedian(steps.map(({ x, y }) => Math.abs(y / x) || 0)) ?? 0;

  const scaleX = seatDistance ? SEAT_PITCH / seatDistance : ROW_PITCH / (rowDistance ?? ROW_PITCH);
  const scaleY =
    rowDistance && rowSlope < MAX_STRAIGHT_ROW_SLOPE ? ROW_PITCH / rowDistance : scaleX;
  // A plan drawn with the stage at the bottom is rotated, not mirrored, to keep its sides.
  const direction = (getMedian(rowSteps) ?? 0) < 0 ? -1 : 1;
  return seats.map((seat) => ({
    ...seat,
    x: seat.x * scaleX * direction,
    y: seat.y * scaleY * direction,
  }));
}

/** Returns the vectors between neighbouring seats of a row. */
function getSeatSteps(row: Point[]): Point[] {
  const { minX, maxX, minY, maxY } = getBounds(row);
  const axis = maxX - minX >= maxY - minY ? "x" : "y";
  return getPairs(row.toSorted((a, b) => a[axis] - b[axis])).map(([a, b]) => ({
    x: b.x - a.x,
    y: b.y - a.y,
  }));
}

/** Returns the signed y distance from each row of a section to the next. */
function getRowSteps(rows: [PlannedSeat, ...PlannedSeat[]][]): number[] {
  const orderedRows = rows.toSorted(
    ([a], [b]) =>
      parseRowNumber(a.row) - parseRowNumber(b.row) ||
      a.row.length - b.row.length ||
      a.row.localeCompare(b.row),
  );
  const positions = orderedRows.map((row) => getMedian(row.map((seat) => seat.y)) ?? 0);
  return getPairs(positions).map(([a, b]) => b - a);
}

function getPairs<T>(items: T[]): [T, T][] {
  return items.flatMap((item, index): [T, T][] => {
    const next = items[index + 1];
    return next === undefined ? [] : [[item, next]];
  });
}
