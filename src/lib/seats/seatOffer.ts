import type { HallSeat, Hold, SeatState } from "@/lib/api/generated/types.gen";

export const MAX_SEATS_PER_ORDER = 6;

export type SeatStatus = "free" | "held" | "sold";

/** What a performance's seats cost and which of them this viewer can take. */
export type SeatOffer = {
  /** The distinct prices in the hall, highest first. */
  prices: number[];
  getPrice: (seat: HallSeat) => number;
  getStatus: (seat: HallSeat) => SeatStatus;
};

type Options = {
  seats: HallSeat[];
  priceByZone: Record<string, number>;
  seatStates: SeatState[];
  ownHold?: Hold;
};

/** Availability names no viewer, so the expiry tells this hold from a later one on the same seat. */
function isInHold({ seatId, holdExpiresAt }: SeatState, hold: Hold | undefined): boolean {
  if (!hold || !holdExpiresAt) return false;
  return hold.seatIds.includes(seatId) && Date.parse(holdExpiresAt) === Date.parse(hold.expiresAt);
}

export function createSeatOffer({ seats, priceByZone, seatStates, ownHold }: Options): SeatOffer {
  const statusBySeatId = new Map<string, SeatStatus>();
  for (const seatState of seatStates) {
    if (!isInHold(seatState, ownHold)) statusBySeatId.set(seatState.seatId, seatState.state);
  }
  const zones = [...new Set(seats.map((seat) => seat.zone))];
  const prices = new Set(zones.flatMap((zone) => priceByZone[zone] ?? []));

  return {
    prices: [...prices].sort((first, second) => second - first),
    getPrice: (seat) => priceByZone[seat.zone] ?? 0,
    getStatus: (seat) =>
      priceByZone[seat.zone] === undefined ? "sold" : (statusBySeatId.get(seat.seatId) ?? "free"),
  };
}
