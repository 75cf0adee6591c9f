import { MAX_FILE_BYTES, type PlannedSeat } from "../plan/plannedSeat.ts";
import { decodeText, detectEncoding, type Encoding } from "./decodeText.ts";
import {
  countFields,
  detectColumns,
  type ColumnMapping,
  type TableLayout,
} from "./detectColumns.ts";
import { findMaximum } from "./findMaximum.ts";
import { ImportError, type ImportIssue } from "./importIssue.ts";
import { parsePretixPlan } from "./parsePretixPlan.ts";
import { parseRecords } from "./parseRecords.ts";
import { positionSeats } from "./positionSeats.ts";
import { readCsv } from "./readCsv.ts";
import { readXlsx } from "./readXlsx.ts";
import type { SourceSeat } from "./sourceSeat.ts";
import type { TableRecord } from "./table.ts";
import { validateSeats } from "./validateSeats.ts";

const MAX_REPORTED_ISSUE_COUNT = 50;
const SAMPLE_VALUE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 80;

/** Overrides of what is otherwise detected. */
export type ImportOptions = { mapping?: ColumnMapping; encoding?: Encoding };

export type TableSummary = {
  columns: { header: string; sampleValues: string[] }[];
  mapping: ColumnMapping;
};

export type ImportResult = {
  /** Empty when there is any issue. */
  seats: PlannedSeat[];
  /** The first of `issueCount` issues. */
  issues: ImportIssue[];
  issueCount: number;
  /** Present for a readable CSV or XLSX file. */
  table?: TableSummary;
  /** Present for a text file. */
  encoding?: Encoding;
};

/** Reads a CSV, XLSX or pretix JSON plan. The format is detected from the content. */
export async function importHall(
  bytes: Buffer,
  options: ImportOptions = {},
): Promise<ImportResult> {
  if (bytes.length > MAX_FILE_BYTES) return createFailure([{ code: "file_too_large" }]);
  const isZipArchive = bytes.toString("latin1", 0, 4) === "PK\x03\x04";
  if (isZipArchive) {
    return catchIssues(async () => importTable(await readXlsx(bytes), options.mapping));
  }
  const encoding = options.encoding ?? detectEncoding(bytes) ?? "UTF-8";
  const result = await catchIssues(() => importText(decodeText(bytes, encoding), options.mapping));
  return { ...result, encoding };
}

async function importText(text: string, mapping?: ColumnMapping): Promise<ImportResult> {
  const isJson = /^\s*(\{|\[\s*[{\]])/.test(text);
  return isJson ? importSeats(parsePretixPlan(text)) : importTable([readCsv(text)], mapping);
}

/** Imports the sheet with the most recognised headers. */
async function importTable(
  sheets: TableRecord[][],
  override?: ColumnMapping,
): Promise<ImportResult> {
  const layouts = sheets.map(detectColumns).filter((item) => item.dataRecords.length > 0);
  const layout = findMaximum(layouts, (item) => countFields(item.mapping));
  if (!layout) return createFailure([{ code: "no_seats" }]);

  const mapping = override ?? layout.mapping;
  const result = await catchIssues(() => importSeats(parseRecords(layout.dataRecords, mapping)));
  const table = { columns: summarizeColumns(layout), mapping };
  // Seats that repeat in a table without a section column belong to different sections.
  const needsSectionColumn =
    !override &&
    mapping.section === undefined &&
    result.issues.filter((issue) => issue.code === "duplicate_seat").length > 1;
  return needsSectionColumn
    ? { ...createFailure([{ code: "missing_column", field: "section" }]), table }
    : { ...result, table };
}

function summarizeColumns({ headers, dataRecords }: TableLayout): TableSummary["columns"] {
  const columnCount = Math.max(...dataRecords.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  return Array.from({ length: Math.max(columnCount, headers.length) }, (_, index) => {
    const values = new Set(dataRecords.map(({ cells }) => cells[index] ?? "").filter(Boolean));
    return {
      header: (headers[index] ?? "").slice(0, MAX_SAMPLE_LENGTH),
      sampleValues: [...values]
        .slice(0, SAMPLE_VALUE_COUNT)
        .map((value) => value.slice(0, MAX_SAMPLE_LENGTH)),
    };
  });
}

async function catchIssues(run: () => ImportResult | Promise<ImportResult>): Promise<ImportResult> {
  try {
    return await run();
  } catch (error) {
    if (error instanceof ImportError) return createFailure(error.issues);
    throw error;
  }
}

function importSeats(sourceSeats: SourceSeat[]): ImportResult {
  return { seats: positionSeats(validateSeats(sourceSeats)), issues: [], issueCount: 0 };
}

function createFailure(issues: ImportIssue[]): ImportResult {
  return {
    seats: [],
    issues: issues.slice(0, MAX_REPORTED_ISSUE_COUNT),
    issueCount: issues.length,
  };
}
