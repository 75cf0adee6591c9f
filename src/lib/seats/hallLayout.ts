import type { HallSeat } from "@/lib/api/generated/types.gen";
import {
  containsPoint,
  expandRegion,
  getBoundingRegion,
  getDistance,
  type Point,
  type Region,
  type Size,
} from "./geometry";

// Hall units: neighbouring seats are about 30 apart, an aisle leaves at least 54, and y grows away
// from the stage.

export const SEAT_PITCH = 30;
const MAX_NEIGHBOUR_DISTANCE = 45;
const MAX_TAP_DISTANCE = 24;
const MIN_MARGIN = 56;
const MARGIN_SHARE = 0.07;
const MIN_STAGE_DEPTH = 130;
const STAGE_DEPTH_SHARE = 0.17;

export type HallRow = {
  key: string;
  section: string;
  name: string;
  /** In physical order, whatever their numbers. */
  seats: HallSeat[];
  /** `seats` split at each aisle. */
  blocks: HallSeat[][];
  region: Region;
};

export type HallSection = { name: string; rows: HallRow[]; region: Region };

/** Seat coordinates are translated so that the drawing, with its margins, starts at (0, 0). */
export type HallLayout = Size & {
  seats: HallSeat[];
  seatsById: Map<string, HallSeat>;
  sections: HallSection[];
  /** The space on each side of the seats, for row labels. */
  margin: number;
  /** The space above the first seat, for the stage and the first section label. */
  stageDepth: number;
};

/** Hermes has no `Map.groupBy`. */
function groupSeats(seats: HallSeat[], field: "section" | "row"): [string, HallSeat[]][] {
  const groups = new Map<string, HallSeat[]>();
  for (const seat of seats) {
    const group = groups.get(seat[field]);
    if (group) group.push(seat);
    else groups.set(seat[field], [seat]);
  }
  return [...groups];
}

function createRow(section: string, name: string, seats: HallSeat[]): HallRow {
  const region = getBoundingRegion(seats);
  // A side box runs along the wall.
  const axis = region.width >= region.height ? "x" : "y";
  seats.sort((first, second) => first[axis] - second[axis]);

  const blocks: HallSeat[][] = [];
  for (const seat of seats) {
    const block = blocks.at(-1);
    const previousSeat = block?.at(-1);
    if (block && previousSeat && getDistance(previousSeat, seat) <= MAX_NEIGHBOUR_DISTANCE)
      block.push(seat);
    else blocks.push([seat]);
  }
  return { key: JSON.stringify([section, name]), section, name, seats, blocks, region };
}

function createSection(name: string, seats: HallSeat[]): HallSection {
  const rows = groupSeats(seats, "row").map(([rowName, rowSeats]) =>
    createRow(name, rowName, rowSeats),
  );
  return { name, rows, region: getBoundingRegion(seats) };
}

export function createHallLayout(hallSeats: HallSeat[]): HallLayout {
  const bounds = getBoundingRegion(hallSeats);
  const extent = Math.max(bounds.width, bounds.height);
  const margin = Math.round(Math.max(MIN_MARGIN, extent * MARGIN_SHARE));
  const stageDepth = Math.round(Math.max(MIN_STAGE_DEPTH, extent * STAGE_DEPTH_SHARE));
  const seats = hallSeats.map((seat) => ({
    ...seat,
    x: seat.x - bounds.x + margin,
    y: seat.y - bounds.y + stageDepth,
  }));

  return {
    width: bounds.width + 2 * margin,
    height: bounds.height + stageDepth + SEAT_PITCH,
    margin,
    stageDepth,
    seats,
    seatsById: new Map(seats.map((seat) => [seat.seatId, seat])),
    sections: groupSeats(seats, "section").map(([name, group]) => createSection(name, group)),
  };
}

/** The nearest seat, or undefined for a point in an aisle or a margin. */
export function findSeatAt({ seats }: HallLayout, point: Point): HallSeat | undefined {
  const tapRegion = expandRegion({ ...point, width: 0, height: 0 }, MAX_TAP_DISTANCE);
  return seats
    .filter((seat) => containsPoint(tapRegion, seat))
    .sort((first, second) => getDistance(first, point) - getDistance(second, point))[0];
}
