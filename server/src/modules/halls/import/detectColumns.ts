import { findMaximum } from "./findMaximum.ts";
import { countFilledCells, type TableRecord } from "./table.ts";

export const COLUMN_FIELDS = [
  "section",
  "row",
  "seat",
  "lastSeat",
  "seatCount",
  "zone",
  "x",
  "y",
  "wheelchair",
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The 0-based column index of each field. With `lastSeat`, `seat` is the start of a range. */
export type ColumnMapping = Partial<Record<ColumnField, number>>;

export type TableLayout = {
  /** Empty when the table has no header line. */
  headers: string[];
  dataRecords: TableRecord[];
  mapping: ColumnMapping;
};

// Matched against a header in lower case, without punctuation, spaces and bracketed notes.
const HEADER_PATTERNS: Record<ColumnField, RegExp> = {
  section: /^(section|sector|block|area|сектор|секция|частьзала|блок|бөлім|бөлік)(name|атауы)?$/,
  row: /^(row(number|no|name|label)?|(номер)?ряда?|қатар(нөмірі)?)$/,
  seat: /^((seat|place)s?(number|no|label|from|start)?|(first|from|start)(seat)?|number|(номер)?мест[оа](с|от)?|(первое|начальное)место|с|от|сместа|начало|номер|орын(дар)?(нөмірі|бастап|басы)?|(бірінші|алғашқы|бастапқы)орын|орыннан|бастап|басы)$/,
  lastSeat:
    /^(seats?(to|end)|(last|to|end)(seat)?|мест[оа](по|до)|(последнее|конечное)место|по|до|поместо|доместа|конец|соңғыорын|орын(ға)?(дейін|соңы)|орынға|дейін|соңы)$/,
  seatCount:
    /^(seatcount|count|numberofseats|seatsperrow|(количество|колво|число)(мест)?|мест(вряду)?|орын(дар)?саны|саны)$/,
  zone: /^((price)?(zone|category)|(ценовая)?(зона|категория)|(ценовой)?пояс|(баға)?(аймақ|аймағы|санаты?))$/,
  x: /^(координата|position|pos)?[xх](coordinate|координатасы)?$/,
  y: /^(координата|position|pos)?[yу](coordinate|координатасы)?$/,
  wheelchair: /wheelchair|accessible|коляск|колясоч|инвалид|маломобил|^мгн$|арба|мүгедек/,
};

const PLURAL_SEAT_HEADER = /^(seats|места|орындар)$/;
const TOTAL_LABEL = /^(total|subtotal|итого|всего|барлығы|жиыны)(?!\p{L})/iu;
const MAX_TITLE_RECORD_COUNT = 50;

/** Finds the header line below any titles, and the field that each header names. */
export function detectColumns(records: TableRecord[]): TableLayout {
  const candidates = records.slice(0, MAX_TITLE_RECORD_COUNT);
  const namedHeader = findMaximum(candidates, (record) => countFields(mapHeaders(record.cells)));
  const hasNamedHeader = namedHeader && countFields(mapHeaders(namedHeader.cells)) >= 2;
  const firstRecord = hasNamedHeader ? namedHeader : findMaximum(candidates, countFilledCells);
  if (!firstRecord) return { headers: [], dataRecords: [], mapping: {} };

  const hasHeader = hasNamedHeader || !firstRecord.cells.some((cell) => /^\d+$/.test(cell));
  const headers = hasHeader ? firstRecord.cells : [];
  const dataRecords = records.filter(
    ({ line, cells }) =>
      line >= firstRecord.line &&
      cells.join() !== headers.join() &&
      !TOTAL_LABEL.test(cells.find(Boolean) ?? ""),
  );
  const layout = { headers, dataRecords, mapping: mapHeaders(headers) };
  return { ...layout, mapping: resolvePluralSeatHeader(layout) };
}

export function countFields(mapping: ColumnMapping): number {
  return Object.keys(mapping).length;
}

function normalizeHeader(header: string): string {
  return header
    .slice(0, 100)
    .toLowerCase()
    .replace(/(?<=.)\(.*\)|[^\p{L}]/gu, "");
}

function mapHeaders(headers: string[]): ColumnMapping {
  const names = headers.map(normalizeHeader);
  const entries = COLUMN_FIELDS.map((field): [ColumnField, number] => [
    field,
    names.findIndex((name) => HEADER_PATTERNS[field].test(name)),
  ]);
  return Object.fromEntries(entries.filter(([, index]) => index >= 0));
}

/** "Seats" is a count when each row has a single line, with an integer in that column. */
function resolvePluralSeatHeader({ headers, dataRecords, mapping }: TableLayout): ColumnMapping {
  const { seat = -1, ...otherFields } = mapping;
  if (!PLURAL_SEAT_HEADER.test(normalizeHeader(headers[seat] ?? ""))) return mapping;
  const rowKeys = new Set(
    dataRecords.map(({ cells }) => [cells[mapping.section ?? -1], cells[mapping.row ?? -1]].join()),
  );
  const isCount =
    mapping.lastSeat === undefined &&
    rowKeys.size === dataRecords.length &&
    dataRecords.every(({ cells }) => /^\d+$/.test(cells[seat] ?? ""));
  return isCount ? { ...otherFields, seatCount: seat } : mapping;
}
