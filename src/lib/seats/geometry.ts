export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Region = Point & Size;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getBoundingRegion(points: Point[]): Region {
  let { x: minX, y: minY } = points[0] ?? { x: 0, y: 0 };
  let maxX = minX;
  let maxY = minY;
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

export function getCenter(region: Region): Point {
  return { x: region.x + region.width / 2, y: region.y + region.height / 2 };
}

export function expandRegion(
  { x, y, width, height }: Region,
  marginX: number,
  marginY = marginX,
): Region {
  return {
    x: x - marginX,
    y: y - marginY,
    width: width + 2 * marginX,
    height: height + 2 * marginY,
  };
}

export function containsPoint(region: Region, { x, y }: Point): boolean {
  return (
    x >= region.x && x <= region.x + region.width && y >= region.y && y <= region.y + region.height
  );
}

export function intersectsRegion(first: Region, second: Region): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}
