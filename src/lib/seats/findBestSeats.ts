import type { HallSeat } from "@/lib/api/generated/types.gen";
import { getDistance } from "./geometry";
import type { HallLayout } from "./hallLayout";
import type { SeatOffer } from "./seatOffer";

/** A step sideways costs more than a step back. */
const OFF_CENTER_WEIGHT = 1.5;
/** Bounds the split search, which compares every anchor with every eligible seat. */
const MAX_SPLIT_COMPARISON_COUNT = 50_000;

export type SeatRequest = {
  count: number;
  priceKzt: number | null;
  /** True needs a wheelchair space among the seats; false leaves those spaces to others. */
  needsWheelchairSpace: boolean;
};

export type SeatSuggestion = { seats: HallSeat[]; isSplit: boolean };

/** Lower is better: near the stage and central. */
export function getSeatCost(layout: HallLayout, seat: HallSeat): number {
  return seat.y + OFF_CENTER_WEIGHT * Math.abs(seat.x - layout.width / 2);
}

function sumOver(seats: HallSeat[], getValue: (seat: HallSeat) => number): number {
  return seats.reduce((sum, seat) => sum + getValue(seat), 0);
}

function isEligible(seat: HallSeat, offer: SeatOffer, request: SeatRequest): boolean {
  return (
    offer.getStatus(seat) === "free" &&
    (request.priceKzt === null || offer.getPrice(seat) === request.priceKzt) &&
    (request.needsWheelchairSpace || !seat.isWheelchairSpace)
  );
}

/** Whether taking `block[start]` to `block[end - 1]` leaves one free seat alone on either side. */
function leavesSingleSeat(
  block: HallSeat[],
  start: number,
  end: number,
  offer: SeatOffer,
): boolean {
  const isFreeAt = (index: number): boolean => {
    const seat = block[index];
    return seat !== undefined && offer.getStatus(seat) === "free";
  };
  return (isFreeAt(start - 1) && !isFreeAt(start - 2)) || (isFreeAt(end) && !isFreeAt(end + 1));
}

function findAdjacentSeats(
  layout: HallLayout,
  offer: SeatOffer,
  request: SeatRequest,
): HallSeat[] | undefined {
  const candidates: {
    seats: HallSeat[];
    wheelchairCount: number;
    leavesSingle: boolean;
    cost: number;
  }[] = [];
  const blocks = layout.sections.flatMap((section) => section.rows.flatMap((row) => row.blocks));

  for (const block of blocks) {
    for (let start = 0, end = request.count; end <= block.length; start += 1, end += 1) {
      const seats = block.slice(start, end);
      if (!seats.every((seat) => isEligible(seat, offer, request))) continue;
      const wheelchairCount = seats.filter((seat) => seat.isWheelchairSpace).length;
      if (request.needsWheelchairSpace && wheelchairCount === 0) continue;
      candidates.push({
        seats,
        wheelchairCount,
        leavesSingle: leavesSingleSeat(block, start, end, offer),
        cost: sumOver(seats, (seat) => getSeatCost(layout, seat)),
      });
    }
  }

  // Companions need chairs, so one wheelchair space beats two.
  candidates.sort(
    (first, second) =>
      first.wheelchairCount - second.wheelchairCount ||
      Number(first.leavesSingle) - Number(second.leavesSingle) ||
      first.cost - second.cost,
  );
  return candidates[0]?.seats;
}

/** The group with the least total distance to one of its seats, the anchor. */
function findClosestSplit(
  layout: HallLayout,
  offer: SeatOffer,
  request: SeatRequest,
): HallSeat[] | undefined {
  const eligibleSeats = layout.seats.filter((seat) => isEligible(seat, offer, request));
  if (eligibleSeats.length < request.count) return undefined;

  const groups = eligibleSeats
    .filter((seat) => seat.isWheelchairSpace || !request.needsWheelchairSpace)
    .sort((first, second) => getSeatCost(layout, first) - getSeatCost(layout, second))
    .slice(0, Math.ceil(MAX_SPLIT_COMPARISON_COUNT / eligibleSeats.length))
    .map((anchor) => {
      const seats = [...eligibleSeats]
        .sort((first, second) => getDistance(first, anchor) - getDistance(second, anchor))
        .slice(0, request.count);
      return { seats, spread: sumOver(seats, (seat) => getDistance(seat, anchor)) };
    });

  const closestSeats = groups.sort((first, second) => first.spread - second.spread)[0]?.seats;
  return closestSeats && eligibleSeats.filter((seat) => closestSeats.includes(seat));
}

/** The best seats side by side, else the closest split, else null when too few seats match. */
export function findBestSeats(
  layout: HallLayout,
  offer: SeatOffer,
  request: SeatRequest,
): SeatSuggestion | null {
  const adjacentSeats = findAdjacentSeats(layout, offer, request);
  if (adjacentSeats) return { seats: adjacentSeats, isSplit: false };
  const splitSeats = findClosestSplit(layout, offer, request);
  return splitSeats ? { seats: splitSeats, isSplit: true } : null;
}
