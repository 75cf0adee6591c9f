import type { HallSeatRow } from "../../src/db/schema/catalog.ts";
import { AISLE_PITCH, getBounds } from "../../src/modules/halls/plan/geometry.ts";
import type { Random } from "./random.ts";

/** Adjacent seats of one row, bought in one order. */
export type SeatGroup = [HallSeatRow, ...HallSeatRow[]];

const GROUP_SIZES = [1, 2, 2, 2, 3, 3, 4, 4, 5, 6];

/** Splits a hall into groups and sorts them as they sell: central and near the stage first. */
export function rankSeatGroups(seats: HallSeatRow[], random: Random): SeatGroup[] {
  const { maxX, maxY } = getBounds(seats);
  return splitIntoGroups(seats, random)
    .map((group) => {
      const [{ x, y }] = group;
      const distance = Math.abs(x / maxX - 0.5) + (0.35 * y) / maxY;
      return { group, rank: distance + random.getFraction() };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ group }) => group);
}

function splitIntoGroups(seats: HallSeatRow[], random: Random): SeatGroup[] {
  const groups: SeatGroup[] = [];
  let groupSize = 0;
  for (const seat of seats) {
    const group = groups.at(-1);
    if (group && group.length < groupSize && isAdjacent(group.at(-1), seat)) {
      group.push(seat);
    } else {
      groups.push([seat]);
      groupSize = random.pickItem(GROUP_SIZES);
    }
  }
  return groups;
}

function isAdjacent(left: HallSeatRow | undefined, right: HallSeatRow): boolean {
  return (
    left?.section === right.section && left.row === right.row && right.x - left.x < AISLE_PITCH
  );
}
