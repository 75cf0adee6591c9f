import type { Point, Region, Size } from "@/lib/seats/geometry";

/** A hall point `p` is drawn at `(x, y) + p * scale` in the viewport. */
export type Camera = Point & { scale: number };

/** From here seats are 26 pt apart: they show their numbers, and a tap selects instead of zooming. */
export const MIN_SELECTABLE_SCALE = 0.85;
/** Seats are 44 pt apart. */
export const TAP_ZOOM_SCALE = 44 / 30;
export const MAX_SCALE = 2.4;
/** Two taps within this time zoom the camera. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

export function getFitScale(hall: Size, viewport: Size): number {
  "worklet";
  return Math.min(viewport.width / hall.width, viewport.height / hall.height, TAP_ZOOM_SCALE);
}

/** The offsets on one axis that keep the hall in view. A hall smaller than the viewport is centred. */
export function getOffsetRange(drawnLength: number, viewportLength: number): [number, number] {
  "worklet";
  const slack = viewportLength - drawnLength;
  return slack >= 0 ? [slack / 2, slack / 2] : [slack, 0];
}

function clampToRange(value: number, [min, max]: [number, number]): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function toHallPoint(camera: Camera, point: Point): Point {
  "worklet";
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

/** The camera that draws `hallPoint` at `viewportPoint`, as far as the zoom and pan limits allow. */
export function createCamera(
  hall: Size,
  viewport: Size,
  target: { hallPoint: Point; viewportPoint: Point; scale: number },
): Camera {
  "worklet";
  const { hallPoint, viewportPoint } = target;
  const scale = clampToRange(target.scale, [getFitScale(hall, viewport), MAX_SCALE]);
  const rangeX = getOffsetRange(hall.width * scale, viewport.width);
  const rangeY = getOffsetRange(hall.height * scale, viewport.height);
  return {
    scale,
    x: clampToRange(viewportPoint.x - hallPoint.x * scale, rangeX),
    y: clampToRange(viewportPoint.y - hallPoint.y * scale, rangeY),
  };
}

export function createCenteredCamera(
  hall: Size,
  viewport: Size,
  hallPoint: Point,
  scale: number,
): Camera {
  "worklet";
  const viewportPoint = { x: viewport.width / 2, y: viewport.height / 2 };
  return createCamera(hall, viewport, { hallPoint, viewportPoint, scale });
}

export function createFitCamera(hall: Size, viewport: Size): Camera {
  "worklet";
  return createCenteredCamera(hall, viewport, { x: 0, y: 0 }, 0);
}

export function getVisibleRegion(camera: Camera, viewport: Size): Region {
  return {
    ...toHallPoint(camera, { x: 0, y: 0 }),
    width: viewport.width / camera.scale,
    height: viewport.height / camera.scale,
  };
}
