import { getContrastRatio } from "@mui/material";
import { getBounds, ROW_PITCH, type Point } from "../../../../src/modules/halls/plan/geometry.ts";
import { groupBy } from "../../../../src/modules/halls/plan/groupBy.ts";
import { type Colors, fontFamilies } from "../../theme/tokens.ts";
import { findSeatsWithin, type MapModel, type MapSeat, SEAT_RADIUS } from "./mapModel.ts";
import { type Size, toHallPoint, type Viewport } from "./viewport.ts";

const MIN_SEAT_LABEL_SCALE = 0.7;
const MIN_ROW_PITCH_PIXELS = 8;
/** Below this scale a circle and a square are the same few pixels, and a square is faster. */
const MIN_CIRCLE_SCALE = 0.17;

export type MapScene<Seat> = {
  model: MapModel<Seat>;
  viewport: Viewport;
  size: Size;
  colors: Colors;
  stageLabel: string;
  selectedSeatIds: ReadonlySet<string>;
  getSeatColor: (seat: Seat) => string;
  getSectionName: (section: string) => string;
};

export function drawMap<Seat extends MapSeat>(
  canvas: HTMLCanvasElement,
  scene: MapScene<Seat>,
): void {
  const context = canvas.getContext("2d");
  if (!context) return;
  const { viewport, size } = scene;
  // Assigning the size also clears the canvas and resets the transform.
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.transform(viewport.scale, 0, 0, viewport.scale, viewport.x, viewport.y);
  context.textAlign = "center";
  context.textBaseline = "middle";
  drawStage(context, scene);
  drawLabels(context, scene);
  drawSeats(context, scene);
}

function drawStage<Seat>(context: CanvasRenderingContext2D, scene: MapScene<Seat>): void {
  const { minX, maxX, minY, maxY } = scene.model.stage;
  const centerX = (minX + maxX) / 2;
  context.beginPath();
  context.moveTo(minX, minY);
  context.lineTo(maxX, minY);
  context.lineTo(maxX, maxY - 20);
  context.quadraticCurveTo(centerX, maxY + 20, minX, maxY - 20);
  context.fillStyle = scene.colors.border;
  context.fill();
  context.fillStyle = scene.colors.secondaryText;
  context.font = getHeadingFont(scene.viewport);
  context.fillText(scene.stageLabel.toUpperCase(), centerX, (minY + maxY) / 2);
}

function drawLabels<Seat>(context: CanvasRenderingContext2D, scene: MapScene<Seat>): void {
  const { model, viewport, colors } = scene;
  context.fillStyle = colors.secondaryText;
  context.font = getHeadingFont(viewport);
  for (const { text, x, y, maxWidth } of model.sectionLabels) {
    context.fillText(scene.getSectionName(text), x, y, maxWidth);
  }
  if (ROW_PITCH * viewport.scale < MIN_ROW_PITCH_PIXELS) return;
  context.font = `500 ${Math.min(26, 12 / viewport.scale)}px ${fontFamilies.body}`;
  for (const { text, x, y } of model.rowLabels) context.fillText(text, x, y, 38);
}

/** 13 CSS pixels, limited by the gap between sections when the map is small. */
function getHeadingFont({ scale }: Viewport): string {
  return `700 ${Math.min(44, 13 / scale)}px ${fontFamilies.body}`;
}

function drawSeats<Seat extends MapSeat>(
  context: CanvasRenderingContext2D,
  scene: MapScene<Seat>,
): void {
  const { viewport, size, colors, selectedSeatIds } = scene;
  const corners = [
    { x: 0, y: 0 },
    { x: size.width, y: size.height },
  ];
  const visibleBounds = getBounds(corners.map((corner) => toHallPoint(viewport, corner)));
  const seatsByColor = groupBy(findSeatsWithin(scene.model.seats, visibleBounds), (seat) =>
    selectedSeatIds.has(seat.seatId) ? colors.text : scene.getSeatColor(seat),
  );
  context.font = `600 11px ${fontFamilies.body}`;
  for (const [color, seats] of seatsByColor) {
    context.fillStyle = color;
    for (const seat of seats) drawSeatShape(context, seat, viewport.scale);

    const labelColor = getContrastRatio(color, "#FFFFFF") >= 3 ? "#FFFFFF" : "#111827";
    context.fillStyle = labelColor;
    context.strokeStyle = labelColor;
    for (const seat of seats) {
      if (seat.isWheelchairSpace) drawWheelchair(context, seat);
      else if (viewport.scale >= MIN_SEAT_LABEL_SCALE) {
        context.fillText(seat.label, seat.x, seat.y + 0.5, 2 * SEAT_RADIUS - 4);
      }
    }
  }
}

function drawSeatShape(context: CanvasRenderingContext2D, seat: MapSeat, scale: number): void {
  const square = [
    seat.x - SEAT_RADIUS,
    seat.y - SEAT_RADIUS,
    2 * SEAT_RADIUS,
    2 * SEAT_RADIUS,
  ] as const;
  if (scale < MIN_CIRCLE_SCALE) return context.fillRect(...square);
  context.beginPath();
  if (seat.isWheelchairSpace) context.roundRect(...square, 4);
  else context.arc(seat.x, seat.y, SEAT_RADIUS, 0, 2 * Math.PI);
  context.fill();
}

function drawWheelchair(context: CanvasRenderingContext2D, { x, y }: Point): void {
  context.lineWidth = 1.6;
  context.lineCap = "round";
  context.lineJoin = "round";
  const outline = "m-1.5 -4.5 v6 h5 l2.5 5 M-1.5 -2 h4 M-4.2 -1.2 a4.8 4.8 0 1 0 6.8 6";
  context.translate(x, y);
  context.stroke(new Path2D(outline));
  context.beginPath();
  context.arc(-1.5, -7, 1.8, 0, 2 * Math.PI);
  context.fill();
  context.translate(-x, -y);
}
