import {
  getCenter,
  SEAT_PITCH,
  type HallLayout,
  type HallRow,
  type HallSection,
  type Point,
} from "@/lib/seats/hallLayout";
import { MIN_SELECTABLE_SCALE } from "./camera";

const ROW_FONT_SIZE_PT = 9;
const SECTION_FONT_SIZE_PT = 10.5;
const MIN_FONT_SIZE = 11;
const MAX_SECTION_FONT_SIZE = 50;
const ROW_LINE_HEIGHT = 1.15;
/** The average advance of a spaced capital letter, in em. */
const LETTER_WIDTH = 0.8;

/** Centred on its point; `fontSize` is in hall units. */
export type HallLabel = Point & { text: string; fontSize: number };

function createSectionLabel({ name, rows, region }: HallSection, scale: number): HallLabel {
  const { x } = getCenter(region);
  const fontSize = Math.min(
    Math.max(SECTION_FONT_SIZE_PT / scale, MIN_FONT_SIZE),
    (region.width + 3 * SEAT_PITCH) / (name.length * LETTER_WIDTH),
    MAX_SECTION_FONT_SIZE,
  );
  // In a curved section, the seats under the label are not the topmost ones.
  const reach = (name.length * LETTER_WIDTH * fontSize) / 2 + SEAT_PITCH;
  const nearbyYs = rows.flatMap((row) =>
    row.seats.filter((seat) => Math.abs(seat.x - x) <= reach).map((seat) => seat.y),
  );
  const top = nearbyYs.length > 0 ? Math.min(...nearbyYs) : region.y;
  return { text: name.toUpperCase(), fontSize, x, y: top - SEAT_PITCH - fontSize / 3 };
}

function listAislePoints({ blocks }: HallRow): Point[] {
  return blocks.flatMap((block, index) => {
    const before = block.at(-1);
    const after = blocks[index + 1]?.[0];
    return before && after ? { x: (before.x + after.x) / 2, y: (before.y + after.y) / 2 } : [];
  });
}

function createRowLabels({ rows }: HallSection, layout: HallLayout, scale: number): HallLabel[] {
  const fontSize = Math.min(Math.max(ROW_FONT_SIZE_PT / scale, MIN_FONT_SIZE), layout.margin / 2);
  const offset = SEAT_PITCH / 2 + fontSize;
  const labels: HallLabel[] = [];
  let previousY = -Infinity;

  for (const row of rows) {
    const first = row.seats[0];
    const last = row.seats.at(-1);
    if (!first || !last) continue;
    // A zoomed-out hall has no room to label every row.
    if (Math.abs(first.y - previousY) < fontSize * ROW_LINE_HEIGHT) continue;
    previousY = first.y;

    const points = [
      { x: first.x - offset, y: first.y },
      { x: last.x + offset, y: last.y },
      ...(scale >= MIN_SELECTABLE_SCALE ? listAislePoints(row) : []),
    ];
    labels.push(...points.map((point) => ({ ...point, text: row.name, fontSize })));
  }
  return labels;
}

/** Sizes the labels to be legible at `scale`. */
export function createHallLabels(
  layout: HallLayout,
  scale: number,
): { sections: HallLabel[]; rows: HallLabel[] } {
  return {
    sections: layout.sections.map((section) => createSectionLabel(section, scale)),
    rows: layout.sections.flatMap((section) => createRowLabels(section, layout, scale)),
  };
}
