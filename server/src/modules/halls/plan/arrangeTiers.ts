import {
  getBounds,
  normalizePoints,
  SECTION_GAP_X,
  SECTION_GAP_Y,
  translatePoints,
} from "./geometry.ts";
import type { PlannedSeat } from "./plannedSeat.ts";

export const PLACEMENTS = ["left", "center", "right"] as const;
export type Placement = (typeof PLACEMENTS)[number];

/** The seats of one section, in the section's own coordinates. */
export type PlacedSection = {
  placement: Placement;
  seats: PlannedSeat[];
  /** Distance from the front of the tier. */
  offsetY?: number;
};

/** Sections at the same distance from the stage. Those on one side are ordered from the centre. */
export type Tier = PlacedSection[];

/** Places the tiers one behind another, starting at the stage, around a common centre line. */
export function arrangeTiers(tiers: readonly Tier[]): PlannedSeat[] {
  const seats: PlannedSeat[] = [];
  let top = 0;
  for (const tier of tiers) {
    const tierSeats = arrangeTier(tier, top);
    seats.push(...tierSeats);
    top = getBounds(tierSeats).maxY + SECTION_GAP_Y;
  }
  return normalizePoints(seats);
}

function arrangeTier(tier: Tier, top: number): PlannedSeat[] {
  const centerSections = tier.filter((section) => section.placement === "center");
  const centerWidth = centerSections.reduce(
    (width, section) => width + getWidth(section) + SECTION_GAP_X,
    -SECTION_GAP_X,
  );
  const edges = {
    left: -centerWidth / 2 - SECTION_GAP_X,
    center: -centerWidth / 2,
    right: centerWidth / 2 + SECTION_GAP_X,
  };
  return tier.flatMap((section) => {
    const { minX, maxX, minY } = getBounds(section.seats);
    const isLeft = section.placement === "left";
    const offsetX = edges[section.placement] - (isLeft ? maxX : minX);
    edges[section.placement] += (isLeft ? -1 : 1) * (maxX - minX + SECTION_GAP_X);
    const offsetY = top + (section.offsetY ?? 0) - minY;
    // Integer offsets keep rounding from changing the distances within a section.
    return translatePoints(section.seats, { x: Math.round(offsetX), y: offsetY });
  });
}

function getWidth(section: PlacedSection): number {
  const { minX, maxX } = getBounds(section.seats);
  return maxX - minX;
}
