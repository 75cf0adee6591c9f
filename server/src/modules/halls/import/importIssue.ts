import type { ColumnField } from "./detectColumns.ts";

export const IMPORT_ISSUE_CODES = [
  "file_too_large",
  "unreadable_file",
  "invalid_plan",
  "no_seats",
  "too_many_seats",
  "missing_column",
  "missing_value",
  "value_too_long",
  "corrupt_text",
  "formula_error",
  "invalid_seat",
  "invalid_number",
  "invalid_flag",
  "duplicate_seat",
  "overlapping_seats",
  "coordinates_out_of_range",
] as const;

/** A reason for rejecting a file. The admin translates the code and interpolates the values. */
export type ImportIssue = {
  code: (typeof IMPORT_ISSUE_CODES)[number];
  line?: number;
  /** The earlier line of a duplicate or overlapping pair. */
  firstLine?: number;
  field?: ColumnField;
  value?: string;
  section?: string;
  row?: string;
  label?: string;
};

export class ImportError extends Error {
  readonly issues: ImportIssue[];

  constructor(issues: ImportIssue[]) {
    super(`Hall import failed: issueCount=${issues.length}, firstCode=${issues[0]?.code}`);
    this.issues = issues;
  }
}

export function throwIfIssues(issues: ImportIssue[]): void {
  if (issues.length > 0) throw new ImportError(issues);
}
