import { type RefObject, useEffect, useEffectEvent, useMemo, useState } from "react";
import type { Bounds, Point } from "../../../../src/modules/halls/plan/geometry.ts";
import {
  fitViewport,
  panViewport,
  type Size,
  toPixel,
  type Viewport,
  zoomViewport,
} from "./viewport.ts";

const WHEEL_ZOOM_RATE = 0.01;
const MAX_WHEEL_DELTA = 30;

export type ViewportControls = {
  size: Size;
  viewport: Viewport;
  setViewport: (viewport: Viewport) => void;
  zoom: (factor: number) => void;
  fit: () => void;
  /** Centres the view on a hall point that is outside it. */
  revealPoint: (point: Point) => void;
};

/** The view stays fitted to `bounds` until the user zooms or pans. */
export function useViewport(
  canvasRef: RefObject<HTMLCanvasElement | null>,
  bounds: Bounds,
): ViewportControls {
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const [customViewport, setViewport] = useState<Viewport>();
  const fittedViewport = useMemo(() => fitViewport(bounds, size), [bounds, size]);
  const viewport = customViewport ?? fittedViewport;
  const center = { x: size.width / 2, y: size.height / 2 };

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    // Browsers report a touchpad pinch as a wheel event with ctrlKey.
    if (event.ctrlKey || event.metaKey) {
      event.preventDefault();
      const delta = Math.max(-MAX_WHEEL_DELTA, Math.min(MAX_WHEEL_DELTA, event.deltaY));
      const anchor = { x: event.offsetX, y: event.offsetY };
      setViewport(zoomViewport(viewport, Math.exp(-delta * WHEEL_ZOOM_RATE), anchor));
    } else if (viewport.scale > fittedViewport.scale) {
      event.preventDefault();
      setViewport(panViewport(viewport, { x: -event.deltaX, y: -event.deltaY }));
    }
  });

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const observer = new ResizeObserver(() =>
      setSize({ width: canvas.clientWidth || 1, height: canvas.clientHeight || 1 }),
    );
    observer.observe(canvas);
    // React's own wheel listener is passive, so it cannot stop the page from zooming.
    const wheelListener = (event: WheelEvent): void => handleWheel(event);
    canvas.addEventListener("wheel", wheelListener, { passive: false });
    return () => {
      observer.disconnect();
      canvas.removeEventListener("wheel", wheelListener);
    };
  }, [canvasRef]);

  function revealPoint(point: Point): void {
    const { x, y } = toPixel(viewport, point);
    if (x > 0 && x < size.width && y > 0 && y < size.height) return;
    setViewport(panViewport(viewport, { x: center.x - x, y: center.y - y }));
  }

  return {
    size,
    viewport,
    setViewport,
    zoom: (factor) => setViewport(zoomViewport(viewport, factor, center)),
    fit: () => setViewport(undefined),
    revealPoint,
  };
}
