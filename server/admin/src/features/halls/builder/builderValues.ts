import type { HallLayout } from "../../../api/generated/types.gen.ts";

type SectionLayout = HallLayout["sections"][number];

const MAX_RANGE_LENGTH = 500;
const ROW_ALPHABETS = ["ABCDEFGHIJKLMNOPQRSTUVWXYZ", "АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЭЮЯ"];

/** Consecutive rows with the same seats, as typed. */
export type RowGroupValues = { rows: string; seatCount: string; aislesAfter: string; zone: string };

export type SectionValues = Required<Omit<SectionLayout, "rows">> & { rowGroups: RowGroupValues[] };

export type BuilderValues = { sections: SectionValues[] };

export function createSectionValues(name: string): SectionValues {
  return {
    name,
    placement: "center",
    numbering: "left_to_right",
    curve: 0,
    rowGroups: [{ rows: "1-10", seatCount: "20", aislesAfter: "", zone: "A" }],
  };
}

/** Returns a copy of `previous` for the row that follows it. */
export function createNextRowGroup(previous: RowGroupValues): RowGroupValues {
  const lastRowNumber = Number(parseRowNames(previous.rows)?.at(-1));
  return { ...previous, rows: Number.isInteger(lastRowNumber) ? String(lastRowNumber + 1) : "" };
}

/** Expands "5", "1-10" or "A-K". Returns undefined for any other range. */
export function parseRowNames(text: string): string[] | undefined {
  const [first, last, ...rest] = text.split(/[-–—]/).map((part) => part.trim());
  if (!first || last === "" || rest.length > 0) return undefined;
  if (last === undefined) return /[,;]/.test(first) ? undefined : [first];

  if (/^\d+$/.test(first + last)) {
    const length = Number(last) - Number(first) + 1;
    if (length < 1 || length > MAX_RANGE_LENGTH) return undefined;
    return Array.from({ length }, (_, index) => String(Number(first) + index));
  }
  for (const letters of ROW_ALPHABETS.map((alphabet) => [...alphabet])) {
    const firstIndex = letters.indexOf(first.toUpperCase());
    const lastIndex = letters.indexOf(last.toUpperCase());
    if (firstIndex >= 0 && lastIndex >= firstIndex) return letters.slice(firstIndex, lastIndex + 1);
  }
  return undefined;
}

/** Parses "6, 18". Returns undefined unless each position is between two of the row's seats. */
export function parseAisles({ aislesAfter, seatCount }: RowGroupValues): number[] | undefined {
  const positions = aislesAfter
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(Number);
  const isValid = positions.every(
    (position) => Number.isInteger(position) && position >= 1 && position < Number(seatCount),
  );
  return isValid ? positions : undefined;
}

export function toHallLayout({ sections }: BuilderValues): HallLayout {
  return {
    sections: sections.map(({ rowGroups, ...section }) => ({
      ...section,
      rows: rowGroups.flatMap((group) =>
        (parseRowNames(group.rows) ?? []).map((name) => ({
          name,
          seatCount: Number(group.seatCount),
          zone: group.zone,
          aislesAfter: parseAisles(group),
        })),
      ),
    })),
  };
}
