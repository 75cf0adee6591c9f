import type { Placement } from "../plan/arrangeTiers.ts";
import { ROW_PITCH, SEAT_PITCH, SECTION_GAP_X } from "../plan/geometry.ts";
import { groupBy } from "../plan/groupBy.ts";
import type { PlannedSeat } from "../plan/plannedSeat.ts";

type Row = { seats: PlannedSeat[]; block: string; depth: number };

/** The share of a short row's free width that is on its left: side sections face the centre. */
const ALIGNMENT: Record<Placement, number> = { left: 1, center: 0.5, right: 0 };

/** Positions the seats of one section: rows by their numbers, seats in the order of the file. */
export function layOutRows(seats: PlannedSeat[], placement: Placement): PlannedSeat[] {
  const rows = parseRows(seats);
  const depths = [...new Set(rows.map((row) => row.depth))].sort((a, b) => a - b);
  const depthIndexes = new Map(depths.map((depth, index) => [depth, index]));
  const blocks = [...groupBy(rows, (row) => row.block).values()].sort(([a], [b]) =>
    a.block.localeCompare(b.block),
  );
  if (placement === "left") blocks.reverse();

  let blockLeft = 0;
  return blocks.flatMap((blockRows) => {
    const maxSeatCount = Math.max(...blockRows.map((row) => row.seats.length));
    const left = blockLeft;
    blockLeft += (maxSeatCount - 1) * SEAT_PITCH + SECTION_GAP_X;
    return blockRows.flatMap((row) => {
      const indent = (maxSeatCount - row.seats.length) * ALIGNMENT[placement];
      const y = (depthIndexes.get(row.depth) ?? 0) * ROW_PITCH;
      return row.seats.map((seat, index) => ({
        ...seat,
        x: left + (indent + index) * SEAT_PITCH,
        y,
      }));
    });
  });
}

/** Returns the number in a row name such as "12" or "B12", or NaN. */
export function parseRowNumber(rowName: string): number {
  return Number(/\d+/.exec(rowName)?.[0]);
}

/** Rows such as "A4" and "B4" are blocks of one line. Rows without numbers keep the file order. */
function parseRows(seats: PlannedSeat[]): Row[] {
  const rows = [...groupBy(seats, (seat) => seat.row)];
  const hasBlocks =
    rows.every(([name]) => /^\p{L}[1-9]\d*$/u.test(name)) &&
    new Set(rows.map(([name]) => parseRowNumber(name))).size < rows.length;
  if (hasBlocks) {
    return rows.map(([name, seats]) => ({
      seats,
      block: name.charAt(0),
      depth: parseRowNumber(name),
    }));
  }
  if (rows.every(([name]) => /\d/.test(name))) {
    rows.sort(([a], [b]) => parseRowNumber(a) - parseRowNumber(b));
  }
  return rows.map(([, seats], depth) => ({ seats, block: "", depth }));
}
