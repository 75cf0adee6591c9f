// Hall coordinates: the stage is at the top and y grows away from it.

/** Distance between neighbouring seats of a row. The app derives seat adjacency from it. */
export const SEAT_PITCH = 30;
export const ROW_PITCH = 36;
/** Distance between the centres of the two seats beside an aisle. */
export const AISLE_PITCH = 60;
/** Leaves room for the row labels of two sections that stand side by side. */
export const SECTION_GAP_X = 120;
/** Leaves room for the label above a section. */
export const SECTION_GAP_Y = 90;

export const MAX_COORDINATE = 1_000_000;

export type Point = { x: number; y: number };
export type Bounds = { minX: number; maxX: number; minY: number; maxY: number };

export function getBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, maxX: -Infinity, minY: Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export function translatePoints<T extends Point>(points: readonly T[], offset: Point): T[] {
  return points.map((point) => ({ ...point, x: point.x + offset.x, y: point.y + offset.y }));
}

/** Translates the points so that the minimum x and y are 0, and rounds them to integers. */
export function normalizePoints<T extends Point>(points: readonly T[]): T[] {
  const { minX, minY } = getBounds(points);
  return points.map((point) => ({
    ...point,
    x: Math.round(point.x - minX),
    y: Math.round(point.y - minY),
  }));
}
