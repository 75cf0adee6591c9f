import { type DOMAttributes, type KeyboardEvent, type PointerEvent, useState } from "react";
import { getBounds, type Bounds, type Point } from "../../../../src/modules/halls/plan/geometry.ts";
import {
  findNeighbour,
  findSeatAt,
  findSeatsAt,
  findSeatsWithin,
  getDistance,
  type MapModel,
  type MapSeat,
  SEAT_RADIUS,
} from "./mapModel.ts";
import type { ViewportControls } from "./useViewport.ts";
import { panViewport, toHallPoint, toPixel, type Viewport } from "./viewport.ts";

export type MapTool = "select" | "pan" | "moveSection";
export type SelectionMode = "replace" | "add" | "toggle";

const DRAG_THRESHOLD_PIXELS = 4;
const MOVE_STEP = 15;
const KEY_DIRECTIONS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

type Drag = { tool: MapTool; start: Point; end: Point; viewport: Viewport; section?: string };

type Options<Seat> = {
  model: MapModel<Seat>;
  controls: ViewportControls;
  tool: MapTool;
  selectSeats: (seats: Seat[], mode: SelectionMode) => void;
  onSectionMove?: (section: string, offset: Point) => void;
};

type MapInput<Seat> = {
  handlers: DOMAttributes<HTMLCanvasElement>;
  /** The seat under the pointer or the keyboard cursor. */
  activeSeat?: Seat;
  /** The selection rectangle or the outline of the section being moved, in pixels. */
  dragBounds?: Bounds;
};

export function useMapInput<Seat extends MapSeat>(options: Options<Seat>): MapInput<Seat> {
  const { model, controls, tool, selectSeats, onSectionMove } = options;
  const { viewport } = controls;
  const [drag, setDrag] = useState<Drag>();
  const [activeSeatId, setActiveSeatId] = useState<string>();
  const activeSeat = model.seats.find((seat) => seat.seatId === activeSeatId);

  function startDrag(event: PointerEvent<HTMLCanvasElement>): void {
    if (event.button > 1 || !event.isPrimary) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    const start = getPixel(event);
    const section = findSeatsAt(model, toHallPoint(viewport, start))[0]?.section;
    const isPan = event.button === 1 || (tool === "moveSection" && section === undefined);
    setDrag({ tool: isPan ? "pan" : tool, start, end: start, viewport, section });
  }

  function movePointer(event: PointerEvent): void {
    const end = getPixel(event);
    setActiveSeatId(drag ? undefined : findSeatAt(model.seats, toHallPoint(viewport, end))?.seatId);
    if (!drag) return;
    setDrag({ ...drag, end });
    if (drag.tool === "pan")
      controls.setViewport(panViewport(drag.viewport, getOffset({ ...drag, end })));
  }

  function endDrag(event: PointerEvent): void {
    if (!drag) return;
    setDrag(undefined);
    const [start, end] = [toHallPoint(viewport, drag.start), toHallPoint(viewport, drag.end)];
    const isAdditive = event.shiftKey || event.ctrlKey || event.metaKey;
    if (getDistance(drag.start, drag.end) < DRAG_THRESHOLD_PIXELS) {
      const isToggle = isAdditive || event.pointerType === "touch";
      selectSeats(findSeatsAt(model, end), isToggle ? "toggle" : "replace");
    } else if (drag.tool === "select") {
      selectSeats(
        findSeatsWithin(model.seats, getBounds([start, end])),
        isAdditive ? "add" : "replace",
      );
    } else if (drag.tool === "moveSection" && drag.section !== undefined) {
      onSectionMove?.(drag.section, {
        x: snapToStep(end.x - start.x),
        y: snapToStep(end.y - start.y),
      });
    }
  }

  function handleKey(event: KeyboardEvent): void {
    const direction = KEY_DIRECTIONS[event.key];
    if (direction && activeSeat && event.shiftKey && onSectionMove) {
      onSectionMove(activeSeat.section, { x: direction.x * MOVE_STEP, y: direction.y * MOVE_STEP });
    } else if (direction) {
      const seat = activeSeat ? findNeighbour(model.seats, activeSeat, direction) : model.seats[0];
      if (seat) {
        setActiveSeatId(seat.seatId);
        controls.revealPoint(seat);
      }
    } else if (activeSeat && (event.key === " " || event.key === "Enter")) {
      selectSeats([activeSeat], "toggle");
    } else if (event.key === "Escape") {
      selectSeats([], "replace");
    } else {
      return;
    }
    event.preventDefault();
  }

  return {
    activeSeat,
    dragBounds: drag && getDragBounds(drag, model),
    handlers: {
      onPointerDown: startDrag,
      onPointerMove: movePointer,
      onPointerUp: endDrag,
      onPointerCancel: () => setDrag(undefined),
      onPointerLeave: () => setActiveSeatId(undefined),
      onBlur: () => setActiveSeatId(undefined),
      onKeyDown: handleKey,
    },
  };
}

function getDragBounds(drag: Drag, model: MapModel<MapSeat>): Bounds | undefined {
  if (drag.tool === "pan" || getDistance(drag.start, drag.end) < DRAG_THRESHOLD_PIXELS)
    return undefined;
  if (drag.tool === "select") return getBounds([drag.start, drag.end]);
  const { minX, maxX, minY, maxY } = getBounds(
    model.seats.filter((seat) => seat.section === drag.section),
  );
  const movedViewport = panViewport(drag.viewport, getOffset(drag));
  return getBounds([
    toPixel(movedViewport, { x: minX - SEAT_RADIUS, y: minY - SEAT_RADIUS }),
    toPixel(movedViewport, { x: maxX + SEAT_RADIUS, y: maxY + SEAT_RADIUS }),
  ]);
}

function getPixel({ nativeEvent }: PointerEvent): Point {
  return { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
}

function getOffset({ start, end }: Drag): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

function snapToStep(distance: number): number {
  return Math.round(distance / MOVE_STEP) * MOVE_STEP;
}
