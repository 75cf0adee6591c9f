import type { Point } from "../plan/geometry.ts";
import type { PlannedSeat } from "../plan/plannedSeat.ts";

export const DEFAULT_SECTION_NAME = "Партер";
export const DEFAULT_ZONE_NAME = "A";

/** A seat as its file describes it, before validation and layout. */
export type SourceSeat = Omit<PlannedSeat, "number" | "x" | "y"> & {
  line?: number;
  position?: Point;
};

/** Removes the differences that are invisible in a spreadsheet, and the padding of an integer. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[０-９]/g, (digit) => digit.normalize("NFKC"))
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .replace(/^'?0*(\d{1,15})(?:[.,]0+)?$/, "$1");
}
