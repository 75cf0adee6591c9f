import { arrangeTiers, type Placement, type Tier } from "./arrangeTiers.ts";
import { AISLE_PITCH, getBounds, ROW_PITCH, SEAT_PITCH } from "./geometry.ts";
import type { PlannedSeat } from "./plannedSeat.ts";

/** `odd_even` counts outwards from the middle: odd numbers on the left, even on the right. */
export const NUMBERINGS = ["left_to_right", "right_to_left", "odd_even"] as const;
export type Numbering = (typeof NUMBERINGS)[number];

export type RowLayout = {
  name: string;
  seatCount: number;
  zone: string;
  /** Numbers of seats, counted from the left, after which there is an aisle. */
  aislesAfter?: number[];
};

export type SectionLayout = {
  name: string;
  /** Ordered from the stage. */
  rows: RowLayout[];
  numbering?: Numbering;
  /** From 0 (straight rows) to 1 (the deepest arc around the stage). */
  curve?: number;
  /** A side section stands beside the centre section that precedes it. */
  placement?: Placement;
};

export type HallLayout = { sections: SectionLayout[] };

// At this slope, neighbouring seats at the end of a row are still under 33 units apart.
const MAX_ROW_SLOPE = 0.4;

/** Returns the seats of a hall whose sections are ordered from the stage. */
export function buildHall({ sections }: HallLayout): PlannedSeat[] {
  const tiers: Tier[] = [];
  for (const section of sections) {
    const placed = { placement: section.placement ?? "center", seats: buildSection(section) };
    const lastTier = tiers.at(-1);
    if (lastTier?.every(({ placement }) => placement !== placed.placement)) {
      lastTier.push(placed);
    } else {
      tiers.push([placed]);
    }
  }
  return arrangeTiers(tiers);
}

function buildSection(section: SectionLayout): PlannedSeat[] {
  const seats = section.rows.flatMap((row, rowIndex) => {
    const numbers = getSeatNumbers(row.seatCount, section.numbering ?? "left_to_right");
    const rowWidth = getSeatOffset(row, row.seatCount - 1);
    return numbers.map((number, seatIndex) => ({
      section: section.name,
      row: row.name,
      number,
      label: String(number),
      zone: row.zone,
      x: getSeatOffset(row, seatIndex) - rowWidth / 2,
      y: rowIndex * ROW_PITCH,
      isWheelchairSpace: false,
    }));
  });
  return curveRows(seats, section.curve ?? 0);
}

/** Returns the seat numbers of a row from left to right. */
function getSeatNumbers(seatCount: number, numbering: Numbering): number[] {
  const numbers = Array.from({ length: seatCount }, (_, index) => index + 1);
  switch (numbering) {
    case "left_to_right":
      return numbers;
    case "right_to_left":
      return numbers.toReversed();
    case "odd_even":
      return [
        ...numbers.filter((number) => number % 2 === 1).toReversed(),
        ...numbers.filter((number) => number % 2 === 0),
      ];
  }
}

function getSeatOffset(row: RowLayout, seatIndex: number): number {
  const aisleCount = new Set(row.aislesAfter?.filter((position) => position <= seatIndex)).size;
  return seatIndex * SEAT_PITCH + aisleCount * (AISLE_PITCH - SEAT_PITCH);
}

/** Bends rows that are centred on x = 0 into parabolas whose ends are nearer the stage. */
function curveRows(seats: PlannedSeat[], curve: number): PlannedSeat[] {
  const halfWidth = Math.max(getBounds(seats).maxX, SEAT_PITCH);
  const coefficient = (curve * MAX_ROW_SLOPE) / (2 * halfWidth);
  return seats.map((seat) => ({ ...seat, y: seat.y - Math.round(coefficient * seat.x ** 2) }));
}
