import { arrangeTiers, type PlacedSection, type Tier } from "../plan/arrangeTiers.ts";
import { getBounds, SECTION_GAP_X, SECTION_GAP_Y } from "../plan/geometry.ts";
import { groupBy } from "../plan/groupBy.ts";
import type { PlannedSeat } from "../plan/plannedSeat.ts";
import { findMaximum } from "./findMaximum.ts";
import { parseRowNumber } from "./layOutRows.ts";
import { parseSectionName, type SectionHints } from "./sectionNames.ts";

type Section = PlacedSection & SectionHints;

/** Up to this many tiers stand one behind another, however narrow they are. */
const MAX_UNPACKED_TIER_COUNT = 4;

/** Places sections, each given in its own coordinates, as their names suggest. */
export function arrangeSections(seats: PlannedSeat[]): PlannedSeat[] {
  const sections = [...groupBy(seats, (seat) => seat.section)]
    .map(([name, sectionSeats]) => ({ ...parseSectionName(name), seats: sectionSeats }))
    .sort((a, b) => a.level - b.level);
  const boxes = selectSideBoxes(sections);
  const boxSeats = new Set(boxes.map((box) => box.seats));
  const mainSections = sections.filter((section) => !boxSeats.has(section.seats));
  const namedTiers = [...groupBy(mainSections, (section) => section.tierName).values()];
  const tiers: Tier[] = packTiers(namedTiers.map(alignLastRows));

  for (const placement of ["left", "right"] as const) {
    const sideBoxes = boxes.filter((box) => box.placement === placement);
    if (sideBoxes.length === 0) continue;
    const column = arrangeTiers(sideBoxes.map((box) => [{ ...box, placement: "center" }]));
    findAdjacentTier(tiers, column)?.push({ placement, seats: column });
  }
  return arrangeTiers(tiers);
}

/** Aligns the sections of a tier at the back when they all end with the same row number. */
function alignLastRows(tier: Section[]): Section[] {
  const lastRowNumbers = new Set(tier.map((section) => Math.max(...getRowNumbers(section.seats))));
  if (lastRowNumbers.size > 1) return tier;
  const { height } = measureTier(tier);
  return tier.map((section) => ({ ...section, offsetY: height - measureTier([section]).height }));
}

/** Returns the boxes that stand along the walls. Those without a side are split between both. */
function selectSideBoxes(sections: Section[]): Section[] {
  const boxes = sections.filter((section) => section.isBox);
  if (boxes.length === sections.length) return [];
  const sidedBoxes = boxes.filter((box) => box.placement !== "center");
  const unsidedBoxes = boxes.filter((box) => box.placement === "center");
  if (unsidedBoxes.length === 1) return sidedBoxes;
  return sidedBoxes.concat(
    unsidedBoxes.map((box, index) => ({
      ...box,
      placement: index < unsidedBoxes.length / 2 ? "left" : "right",
    })),
  );
}

/** Returns the tier that shares the most row numbers with the boxes. */
function findAdjacentTier(tiers: Tier[], boxSeats: PlannedSeat[]): Tier | undefined {
  const boxRowNumbers = getRowNumbers(boxSeats);
  return findMaximum(tiers, (tier) => {
    const rowNumbers = getRowNumbers(tier.flatMap((section) => section.seats));
    return [...rowNumbers].filter((number) => boxRowNumbers.has(number)).length;
  });
}

function getRowNumbers(seats: PlannedSeat[]): Set<number> {
  return new Set(seats.map((seat) => parseRowNumber(seat.row)));
}

/** Joins consecutive centre sections of one level, so that a many-section hall is about square. */
function packTiers(tiers: Section[][]): Section[][] {
  if (tiers.length <= MAX_UNPACKED_TIER_COUNT) return tiers;
  const sizes = tiers.map(measureTier);
  const area = sizes.reduce((sum, { width, height }) => sum + width * height, 0);
  const maxWidth = Math.max(1.3 * Math.sqrt(area), ...sizes.map((size) => size.width));
  const packedTiers: Section[][] = [];
  for (const tier of tiers) {
    const joinedTier = [...(packedTiers.at(-1) ?? []), ...tier];
    const canJoin =
      joinedTier.every((item) => item.placement === "center" && item.level === tier[0]?.level) &&
      measureTier(joinedTier).width <= maxWidth;
    if (canJoin) packedTiers.pop();
    packedTiers.push(canJoin ? joinedTier : tier);
  }
  return packedTiers;
}

function measureTier(tier: Tier): { width: number; height: number } {
  const size = { width: 0, height: 0 };
  for (const section of tier) {
    const { minX, maxX, minY, maxY } = getBounds(section.seats);
    size.width += maxX - minX + SECTION_GAP_X;
    size.height = Math.max(size.height, maxY - minY + SECTION_GAP_Y);
  }
  return size;
}
