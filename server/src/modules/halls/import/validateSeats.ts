import { groupBy } from "../plan/groupBy.ts";
import { getSeatKey, MAX_NAME_LENGTH } from "../plan/plannedSeat.ts";
import { findMaximum } from "./findMaximum.ts";
import { ImportError, throwIfIssues, type ImportIssue } from "./importIssue.ts";
import type { SourceSeat } from "./sourceSeat.ts";

const CYRILLIC_HOMOGLYPHS = "авсенкмортх";
const LATIN_HOMOGLYPHS = "abcehkmoptx";
// U+FFFD marks text pasted in a wrong encoding. Excel writes "?" for Kazakh letters in windows-1251.
const CORRUPT_TEXT_PATTERN = /\uFFFD|\?\p{L}|\?\?/u;
const FORMULA_ERROR_PATTERN = /^#(N\/A|Н\/Д|\S+[!?])$/;

/** Returns the seats with one spelling per name, or throws the issues found among them. */
export function validateSeats(sourceSeats: SourceSeat[]): SourceSeat[] {
  if (sourceSeats.length === 0) throw new ImportError([{ code: "no_seats" }]);
  const firstSeatOfEachLine = [...groupBy(sourceSeats, (seat) => seat.line ?? seat).values()];
  throwIfIssues(firstSeatOfEachLine.flatMap(([seat]) => findTextIssues(seat)));

  let seats = unifySpelling(sourceSeats, "section", (name) => name.toLowerCase());
  seats = unifySpelling(seats, "row", (name) => name.toLowerCase());
  seats = unifySpelling(seats, "zone", foldHomoglyphs);
  throwIfIssues(findCollisions(seats, "duplicate_seat", getSeatKey));
  return seats;
}

/** Returns one issue for each line with a seat whose key an earlier seat has. */
export function findCollisions<T extends SourceSeat>(
  seats: T[],
  code: ImportIssue["code"],
  getKey: (seat: T) => string,
): ImportIssue[] {
  const firstSeats = new Map<string, T>();
  const issues: ImportIssue[] = [];
  for (const seat of seats) {
    const { line, section, row, label } = seat;
    const firstSeat = firstSeats.get(getKey(seat));
    if (!firstSeat) {
      firstSeats.set(getKey(seat), seat);
    } else if (line === undefined || issues.at(-1)?.line !== line) {
      const firstLine = firstSeat.line === line ? undefined : firstSeat.line;
      issues.push({ code, line, firstLine, section, row, label });
    }
  }
  return issues;
}

function findTextIssues({ line, section, row, label, zone }: SourceSeat): ImportIssue[] {
  const values = { section, row, seat: label, zone };
  return (["section", "row", "seat", "zone"] as const).flatMap((field): ImportIssue[] => {
    const details = { line, field, value: values[field].slice(0, MAX_NAME_LENGTH) };
    if (values[field].length > MAX_NAME_LENGTH) return [{ code: "value_too_long", ...details }];
    if (FORMULA_ERROR_PATTERN.test(values[field])) return [{ code: "formula_error", ...details }];
    return CORRUPT_TEXT_PATTERN.test(values[field]) ? [{ code: "corrupt_text", ...details }] : [];
  });
}

/** Replaces names that have the same key with their most frequent spelling. */
function unifySpelling(
  seats: SourceSeat[],
  field: "section" | "row" | "zone",
  getKey: (name: string) => string,
): SourceSeat[] {
  const spellings = [...groupBy(seats, (seat) => seat[field])];
  const names = new Map<string, string>();
  for (const variants of groupBy(spellings, ([name]) => getKey(name)).values()) {
    const [commonName] = findMaximum(variants, ([, group]) => group.length) ?? variants[0];
    for (const [name] of variants) names.set(name, commonName);
  }
  return seats.map((seat) => ({ ...seat, [field]: names.get(seat[field]) }));
}

/** Zones "A" and "C" look the same in both keyboard layouts, and files mix the two. */
function foldHomoglyphs(name: string): string {
  return [...name.toLowerCase()]
    .map((letter) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter)
    .join("");
}
