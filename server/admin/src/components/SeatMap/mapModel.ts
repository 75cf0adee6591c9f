import {
  getBounds,
  SEAT_PITCH,
  type Bounds,
  type Point,
} from "../../../../src/modules/halls/plan/geometry.ts";
import { groupBy } from "../../../../src/modules/halls/plan/groupBy.ts";

export const SEAT_RADIUS = 12;
const ROW_LABEL_OFFSET = 34;
const SECTION_LABEL_OFFSET = 42;
const STAGE_OFFSET = 160;
const STAGE_HEIGHT = 64;
const MARGIN = 70;

export type MapSeat = Point & {
  seatId: string;
  section: string;
  row: string;
  label: string;
  isWheelchairSpace: boolean;
};

export type MapLabel<Seat> = Point & { text: string; seats: Seat[] };

export type MapModel<Seat> = {
  seats: Seat[];
  sectionLabels: (MapLabel<Seat> & { maxWidth: number })[];
  rowLabels: MapLabel<Seat>[];
  stage: Bounds;
  /** Includes the stage and the labels. */
  bounds: Bounds;
};

export function createMapModel<Seat extends MapSeat>(seats: Seat[]): MapModel<Seat> {
  const { minX, maxX, minY, maxY } = getBounds(seats);
  const centerX = (minX + maxX) / 2;
  const stageHalfWidth = Math.max(120, (maxX - minX) / 4);
  const stage = {
    minX: centerX - stageHalfWidth,
    maxX: centerX + stageHalfWidth,
    minY: minY - STAGE_OFFSET,
    maxY: minY - STAGE_OFFSET + STAGE_HEIGHT,
  };
  const sections = [...groupBy(seats, (seat) => seat.section)];
  return {
    seats,
    sectionLabels: sections.map(([text, sectionSeats]) => {
      const bounds = getBounds(sectionSeats);
      return {
        text,
        seats: sectionSeats,
        x: (bounds.minX + bounds.maxX) / 2,
        y: bounds.minY - SECTION_LABEL_OFFSET,
        maxWidth: bounds.maxX - bounds.minX + 100,
      };
    }),
    rowLabels: sections.flatMap(([, sectionSeats]) => createRowLabels(sectionSeats)),
    stage,
    bounds: {
      minX: Math.min(minX, stage.minX) - MARGIN,
      maxX: Math.max(maxX, stage.maxX) + MARGIN,
      minY: stage.minY - SEAT_PITCH,
      maxY: maxY + MARGIN,
    },
  };
}

function createRowLabels<Seat extends MapSeat>(sectionSeats: Seat[]): MapLabel<Seat>[] {
  return [...groupBy(sectionSeats, (seat) => seat.row)].flatMap(([text, seats]) => {
    const first = seats.reduce((a, b) => (b.x < a.x ? b : a));
    const last = seats.reduce((a, b) => (b.x > a.x ? b : a));
    return [
      { text, seats, x: first.x - ROW_LABEL_OFFSET, y: first.y },
      { text, seats, x: last.x + ROW_LABEL_OFFSET, y: last.y },
    ];
  });
}

export function findSeatAt<Seat extends MapSeat>(seats: Seat[], point: Point): Seat | undefined {
  return seats.find((seat) => getDistance(seat, point) <= SEAT_PITCH / 2);
}

/** Returns the seat at the point, or the seats of the row or section whose label is there. */
export function findSeatsAt<Seat extends MapSeat>(model: MapModel<Seat>, point: Point): Seat[] {
  const seat = findSeatAt(model.seats, point);
  if (seat) return [seat];
  const label =
    model.rowLabels.find((item) => getDistance(item, point) <= SEAT_PITCH / 2) ??
    model.sectionLabels.find(
      ({ x, y, maxWidth }) =>
        Math.abs(point.x - x) <= Math.min(maxWidth / 2, 150) && Math.abs(point.y - y) <= 20,
    );
  return label?.seats ?? [];
}

export function findSeatsWithin<Seat extends MapSeat>(seats: Seat[], bounds: Bounds): Seat[] {
  return seats.filter(
    ({ x, y }) =>
      x + SEAT_RADIUS >= bounds.minX &&
      x - SEAT_RADIUS <= bounds.maxX &&
      y + SEAT_RADIUS >= bounds.minY &&
      y - SEAT_RADIUS <= bounds.maxY,
  );
}

/** Returns the nearest seat in the direction of a unit vector, preferring a straight line. */
export function findNeighbour<Seat extends MapSeat>(
  seats: Seat[],
  origin: Point,
  direction: Point,
): Seat | undefined {
  let neighbour: Seat | undefined;
  let minCost = Infinity;
  for (const seat of seats) {
    const along = (seat.x - origin.x) * direction.x + (seat.y - origin.y) * direction.y;
    const across = (seat.x - origin.x) * direction.y - (seat.y - origin.y) * direction.x;
    const cost = along + 3 * Math.abs(across);
    if (along > SEAT_PITCH / 2 && cost < minCost) {
      neighbour = seat;
      minCost = cost;
    }
  }
  return neighbour;
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
