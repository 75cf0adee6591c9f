import type { Point } from "../plan/geometry.ts";
import { MAX_SEAT_COUNT } from "../plan/plannedSeat.ts";
import type { ColumnField, ColumnMapping } from "./detectColumns.ts";
import { ImportError, throwIfIssues, type ImportIssue } from "./importIssue.ts";
import { DEFAULT_SECTION_NAME, DEFAULT_ZONE_NAME, type SourceSeat } from "./sourceSeat.ts";
import { countFilledCells, type TableRecord } from "./table.ts";

/** The mapped cells of a line. A field without a column is undefined; an empty cell is "". */
type SeatRecord = { line: number } & Partial<Record<ColumnField, string>>;

const RANGE_PATTERN = /^(\d+) ?(?:[-‐–—−…]|\.{2,3}) ?(\d+)$/;
// "12", "8а", "B12", "A". Excludes the dates into which spreadsheets convert ranges.
const LABEL_PATTERN = /^(\p{L}{0,2}[ -]?(?<!^-)\d{1,6}[ -]?\p{L}?|\p{L})$/u;
const TRUE_PATTERN = /^(1|true|yes|y|x|х|\+|да|д|истина|иә|ия)$/i;
const FALSE_PATTERN = /^(0|false|no|n|-|—|нет|н|ложь|жоқ|)$/i;

/** Expands the data lines of a table into seats, or throws the issues of every invalid line. */
export function parseRecords(records: TableRecord[], mapping: ColumnMapping): SourceSeat[] {
  throwIfIssues(findMissingColumns(mapping).map((field) => ({ code: "missing_column", field })));
  const seatRecords = mapRecords(records, mapping);
  const hasRowPrefixes = hasRowPrefixedLabels(seatRecords);
  const hasCoordinates = seatRecords.some((record) => record.x || record.y);
  const seats: SourceSeat[] = [];
  const issues: ImportIssue[] = [];
  for (const record of seatRecords) {
    try {
      const labels = hasRowPrefixes ? [requireValue(record, "seat")] : parseLabels(record);
      const seat = {
        line: record.line,
        section:
          record.section === undefined ? DEFAULT_SECTION_NAME : requireValue(record, "section"),
        row: requireValue(record, "row"),
        zone: record.zone === undefined ? DEFAULT_ZONE_NAME : requireValue(record, "zone"),
        isWheelchairSpace: parseWheelchairFlag(record),
      };
      const position = hasCoordinates ? parsePosition(record) : undefined;
      seats.push(...labels.map((label) => ({ ...seat, label, position })));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      issues.push(...error.issues);
    }
    if (seats.length > MAX_SEAT_COUNT) {
      throw new ImportError([{ code: "too_many_seats", line: record.line }]);
    }
  }
  throwIfIssues(issues);
  return seats;
}

function findMissingColumns(mapping: ColumnMapping): ColumnField[] {
  const fields: ColumnField[] = ["row"];
  if (mapping.seatCount === undefined || mapping.lastSeat !== undefined) fields.push("seat");
  if (mapping.x !== undefined || mapping.y !== undefined) fields.push("x", "y");
  return fields.filter((field) => mapping[field] === undefined);
}

function mapRecords(records: TableRecord[], mapping: ColumnMapping): SeatRecord[] {
  let previousSection: string | undefined;
  return records.flatMap((tableRecord) => {
    const record: SeatRecord = {
      line: tableRecord.line,
      ...Object.fromEntries(
        Object.entries(mapping).map(([field, index]) => [field, tableRecord.cells[index] ?? ""]),
      ),
    };
    // A merged cell has its value only on its first line.
    if (record.section === "") record.section = previousSection ?? "";
    previousSection = record.section;
    const isCaption = countFilledCells(tableRecord) === 1 && !record.row && !record.seat;
    return isCaption ? [] : [record];
  });
}

/** Distinguishes labels such as "3-1" and "3-2" in row 3 from ranges. */
function hasRowPrefixedLabels(records: SeatRecord[]): boolean {
  return (
    records.every(({ row, seat }) => seat?.startsWith(`${row}-`)) &&
    records.some(({ row }) => row !== "1")
  );
}

function parseLabels(record: SeatRecord): string[] {
  if (record.lastSeat && record.lastSeat !== record.seat) {
    return expandRange(record, parseInteger(record, "seat"), parseInteger(record, "lastSeat"));
  }
  if (record.seat === undefined) return expandRange(record, 1, parseSeatCount(record));

  const value = requireValue(record, "seat");
  const range = RANGE_PATTERN.exec(value);
  if (range) return expandRange(record, Number(range[1]), Number(range[2]));
  if (record.seatCount && record.seatCount !== "1") {
    const first = parseInteger(record, "seat");
    return expandRange(record, first, first + parseSeatCount(record) - 1);
  }
  if (!LABEL_PATTERN.test(value)) throw createValueError("invalid_seat", record, "seat");
  return [value];
}

function expandRange({ line }: SeatRecord, first: number, last: number): string[] {
  const length = Math.abs(last - first) + 1;
  if (!(length <= MAX_SEAT_COUNT)) throw new ImportError([{ code: "too_many_seats", line }]);
  return Array.from({ length }, (_, index) => String(first + index * Math.sign(last - first)));
}

function parseSeatCount(record: SeatRecord): number {
  const seatCount = parseInteger(record, "seatCount");
  if (seatCount === 0) throw createValueError("invalid_number", record, "seatCount");
  return seatCount;
}

function parseInteger(record: SeatRecord, field: ColumnField): number {
  const value = requireValue(record, field);
  if (!/^\d+$/.test(value)) throw createValueError("invalid_number", record, field);
  return Number(value);
}

function parsePosition(record: SeatRecord): Point {
  return { x: parseCoordinate(record, "x"), y: parseCoordinate(record, "y") };
}

function parseCoordinate(record: SeatRecord, field: "x" | "y"): number {
  const text = requireValue(record, field).replaceAll(" ", "").replace(",", ".").replace("−", "-");
  if (!Number.isFinite(Number(text))) throw createValueError("invalid_number", record, field);
  return Number(text);
}

function parseWheelchairFlag(record: SeatRecord): boolean {
  const value = record.wheelchair ?? "";
  if (FALSE_PATTERN.test(value)) return false;
  if (TRUE_PATTERN.test(value)) return true;
  throw createValueError("invalid_flag", record, "wheelchair");
}

function requireValue(record: SeatRecord, field: ColumnField): string {
  const value = record[field];
  if (!value) throw createValueError("missing_value", record, field);
  return value;
}

function createValueError(
  code: ImportIssue["code"],
  record: SeatRecord,
  field: ColumnField,
): ImportError {
  return new ImportError([{ code, line: record.line, field, value: record[field]?.slice(0, 80) }]);
}
