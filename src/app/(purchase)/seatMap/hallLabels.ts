import {
  containsPoint,
  expandRegion,
  getCenter,
  intersectsRegion,
  type Point,
  type Region,
} from "@/lib/seats/geometry";
import {
  SEAT_PITCH,
  type HallLayout,
  type HallRow,
  type HallSection,
} from "@/lib/seats/hallLayout";
import { MIN_SELECTABLE_SCALE } from "./camera";
import { SEAT_DIAMETER } from "./seatPaths";

const ROW_FONT_SIZE_PT = 9;
const SECTION_FONT_SIZE_PT = 10.5;
const MIN_FONT_SIZE = 11;
const MAX_SECTION_FONT_SIZE = 50;
/** In em. */
const LINE_HEIGHT = 1.15;
const CHARACTER_WIDTH = 0.7;

/** Centred on its point; `fontSize` is in hall units. */
export type HallLabel = Point & { text: string; fontSize: number };

function getLabelRegion({ x, y, text, fontSize }: HallLabel): Region {
  const halfWidth = (text.length * CHARACTER_WIDTH * fontSize) / 2;
  return expandRegion({ x, y, width: 0, height: 0 }, halfWidth, (fontSize * LINE_HEIGHT) / 2);
}

function createStageLabel(
  { width, stageDepth }: HallLayout,
  text: string,
  scale: number,
): HallLabel {
  const fontSize = Math.min(
    Math.max(SECTION_FONT_SIZE_PT / scale, stageDepth * 0.1),
    stageDepth * 0.2,
  );
  return { text, fontSize, x: width / 2, y: stageDepth * 0.28 };
}

function createSectionLabel({ name, rows, region }: HallSection, scale: number): HallLabel {
  const { x } = getCenter(region);
  const fontSize = Math.min(
    Math.max(SECTION_FONT_SIZE_PT / scale, MIN_FONT_SIZE),
    (region.width + 2 * SEAT_PITCH) / (name.length * CHARACTER_WIDTH),
    MAX_SECTION_FONT_SIZE,
  );
  // In a curved section, the seats under the label are not the topmost ones.
  const reach = (name.length * CHARACTER_WIDTH * fontSize) / 2 + SEAT_PITCH;
  const nearbySeats = rows.flatMap((row) =>
    row.seats.filter((seat) => Math.abs(seat.x - x) <= reach),
  );
  const top = nearbySeats.reduce((minY, seat) => Math.min(minY, seat.y), region.y + region.height);
  return { text: name.toUpperCase(), fontSize, x, y: top - SEAT_PITCH - fontSize / 3 };
}

function listAislePoints({ blocks }: HallRow): Point[] {
  return blocks.flatMap((block, index) => {
    const before = block.at(-1);
    const after = blocks[index + 1]?.[0];
    return before && after ? { x: (before.x + after.x) / 2, y: (before.y + after.y) / 2 } : [];
  });
}

/** The possible positions of each label: both ends of the row and, when zoomed in, its aisles. */
function listRowLabelPositions(row: HallRow, fontSize: number, scale: number): Point[][] {
  const first = row.seats[0];
  const last = row.seats.at(-1);
  if (!first || !last) return [];
  const offset = SEAT_PITCH * 0.7 + (row.name.length * CHARACTER_WIDTH * fontSize) / 2;
  // The second offset clears a next row that is one seat longer.
  const offsets = [offset, offset + SEAT_PITCH];
  return [
    offsets.map((distance) => ({ x: first.x - distance, y: first.y })),
    offsets.map((distance) => ({ x: last.x + distance, y: last.y })),
    ...(scale >= MIN_SELECTABLE_SCALE ? listAislePoints(row).map((point) => [point]) : []),
  ];
}

function coversSeat(labelRegion: Region, rows: HallRow[]): boolean {
  const region = expandRegion(labelRegion, SEAT_DIAMETER / 3);
  return rows.some(
    (row) =>
      intersectsRegion(row.region, region) && row.seats.some((seat) => containsPoint(region, seat)),
  );
}

/** Labels that are legible at `scale`. A row label that has no room waits for a closer zoom. */
export function createHallLabels(
  layout: HallLayout,
  { scale, region, stageText }: { scale: number; region: Region; stageText: string },
): HallLabel[] {
  const labels = [
    createStageLabel(layout, stageText, scale),
    ...layout.sections.map((section) => createSectionLabel(section, scale)),
  ];
  const labelRegions = labels.map(getLabelRegion);
  const rows = layout.sections.flatMap((section) => section.rows);
  const fontSize = Math.min(Math.max(ROW_FONT_SIZE_PT / scale, MIN_FONT_SIZE), layout.margin * 0.4);

  function coversLabel(label: HallLabel): boolean {
    const labelRegion = getLabelRegion(label);
    return labelRegions.some((other) => intersectsRegion(other, labelRegion));
  }

  for (const row of rows) {
    for (const positions of listRowLabelPositions(row, fontSize, scale)) {
      const label = positions
        .filter((point) => containsPoint(region, point))
        .map((point) => ({ ...point, text: row.name, fontSize }))
        .find((candidate) => !coversSeat(getLabelRegion(candidate), rows));
      if (!label || coversLabel(label)) continue;
      labels.push(label);
      labelRegions.push(getLabelRegion(label));
    }
  }
  return labels;
}
