import type { Bounds, Point } from "../../../../src/modules/halls/plan/geometry.ts";

const MAX_FITTED_SCALE = 1.25;
const MIN_SCALE = 0.02;
const MAX_SCALE = 3;

export type Size = { width: number; height: number };

/** Maps hall coordinates to CSS pixels: `pixel = hall * scale + (x, y)`. */
export type Viewport = Point & { scale: number };

export function fitViewport({ minX, maxX, minY, maxY }: Bounds, size: Size): Viewport {
  const scale = Math.min(size.width / (maxX - minX), size.height / (maxY - minY), MAX_FITTED_SCALE);
  return {
    scale,
    x: (size.width - (minX + maxX) * scale) / 2,
    y: (size.height - (minY + maxY) * scale) / 2,
  };
}

/** Zooms so that the hall point under the `anchor` pixel stays there. */
export function zoomViewport(viewport: Viewport, factor: number, anchor: Point): Viewport {
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor));
  const point = toHallPoint(viewport, anchor);
  return { scale, x: anchor.x - point.x * scale, y: anchor.y - point.y * scale };
}

export function panViewport(viewport: Viewport, offset: Point): Viewport {
  return { ...viewport, x: viewport.x + offset.x, y: viewport.y + offset.y };
}

export function toHallPoint({ x, y, scale }: Viewport, pixel: Point): Point {
  return { x: (pixel.x - x) / scale, y: (pixel.y - y) / scale };
}

export function toPixel({ x, y, scale }: Viewport, point: Point): Point {
  return { x: point.x * scale + x, y: point.y * scale + y };
}
