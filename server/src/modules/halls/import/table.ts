import { MAX_SEAT_COUNT } from "../plan/plannedSeat.ts";
import { ImportError } from "./importIssue.ts";
import { normalizeText } from "./sourceSeat.ts";

const MAX_COLUMN_COUNT = 100;
/** Allows for titles, repeated headers and totals beside a line per seat. */
const MAX_RECORD_COUNT = MAX_SEAT_COUNT * 2;

/** A non-empty line of a table. `line` is the 1-based row number that a spreadsheet shows. */
export type TableRecord = { line: number; cells: string[] };

/** Appends a line to `records` unless it is empty. */
export function appendRecord(records: TableRecord[], line: number, values: string[]): void {
  const cells = values.slice(0, MAX_COLUMN_COUNT).map(normalizeText);
  if (cells.every((cell) => cell === "")) return;
  if (records.length === MAX_RECORD_COUNT) throw new ImportError([{ code: "too_many_seats" }]);
  records.push({ line, cells });
}

export function countFilledCells(record: TableRecord): number {
  return record.cells.filter((cell) => cell !== "").length;
}
