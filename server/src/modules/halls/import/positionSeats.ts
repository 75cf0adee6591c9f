import { getBounds, MAX_COORDINATE, normalizePoints, SEAT_PITCH } from "../plan/geometry.ts";
import { groupBy } from "../plan/groupBy.ts";
import { MAX_SEAT_NUMBER, type PlannedSeat } from "../plan/plannedSeat.ts";
import { arrangeSections } from "./arrangeSections.ts";
import { ImportError, throwIfIssues } from "./importIssue.ts";
import { layOutRows } from "./layOutRows.ts";
import { scaleCoordinates } from "./scaleCoordinates.ts";
import { parseSectionName } from "./sectionNames.ts";
import type { SourceSeat } from "./sourceSeat.ts";
import { findCollisions } from "./validateSeats.ts";

/** Gives seats their numbers and coordinates: scaled from the file's, or else laid out. */
export function positionSeats(sourceSeats: SourceSeat[]): PlannedSeat[] {
  const rows = groupBy(sourceSeats, ({ section, row }) => JSON.stringify([section, row]));
  const seats = [...rows.values()].flatMap((rowSeats) => rowSeats.map(createPlannedSeat));
  const hasCoordinates = sourceSeats.some((seat) => seat.position);
  if (hasCoordinates) {
    throwIfIssues(
      findCollisions(sourceSeats, "overlapping_seats", ({ section, position }) =>
        JSON.stringify([section, position]),
      ),
    );
  }
  const positionedSeats = hasCoordinates ? scalePlan(seats) : layOutPlan(seats);
  const { maxX, maxY } = getBounds(positionedSeats);
  if (!(Math.max(maxX, maxY) <= MAX_COORDINATE)) {
    throw new ImportError([{ code: "coordinates_out_of_range" }]);
  }
  return positionedSeats;
}

function createPlannedSeat(seat: SourceSeat, indexInRow: number): PlannedSeat {
  const { section, row, label, zone, isWheelchairSpace, position = { x: 0, y: 0 } } = seat;
  // The last integer: "8а" is seat 8, and "3-12" is seat 12 of row 3.
  const labelNumber = Number(label.match(/\d+/g)?.at(-1));
  const number = labelNumber <= MAX_SEAT_NUMBER ? labelNumber : indexInRow + 1;
  return { section, row, number, label, zone, ...position, isWheelchairSpace };
}

function layOutPlan(seats: PlannedSeat[]): PlannedSeat[] {
  return arrangeSections(
    [...groupBy(seats, (seat) => seat.section)].flatMap(([name, sectionSeats]) =>
      layOutRows(sectionSeats, parseSectionName(name).placement),
    ),
  );
}

function scalePlan(seats: PlannedSeat[]): PlannedSeat[] {
  const scaledSeats = normalizePoints(scaleCoordinates(seats));
  return hasOverlappingSections(scaledSeats) ? arrangeSections(scaledSeats) : scaledSeats;
}

/** True when the file gives each section its own origin, or draws a balcony over the stalls. */
function hasOverlappingSections(seats: PlannedSeat[]): boolean {
  const cellSize = SEAT_PITCH / 2;
  const cells = groupBy(seats, ({ x, y }) =>
    [x, y].map((value) => Math.floor(value / cellSize)).join(),
  );
  return [...cells.values()].some((cell) => cell.some((seat) => seat.section !== cell[0].section));
}
