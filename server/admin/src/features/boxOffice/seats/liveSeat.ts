import type { BoxOfficeSeat, HallSeat } from "../../../api/generated/types.gen.ts";

export type SeatState = "free" | BoxOfficeSeat["state"];

/** A seat of the hall with its current state at one performance. */
export type LiveSeat = HallSeat & { state: SeatState; orderId: string | null };

export const seatStates: SeatState[] = ["free", "held", "sold", "invited", "blocked"];

export const colorBySeatState: Record<SeatState, string> = {
  free: "#1670DB",
  held: "#9254DE",
  sold: "#AEB6C4",
  invited: "#F59E0B",
  blocked: "#C62828",
};

export function createLiveSeats(hallSeats: HallSeat[], takenSeats: BoxOfficeSeat[]): LiveSeat[] {
  const takenSeatById = new Map(takenSeats.map((seat) => [seat.seatId, seat]));
  return hallSeats.map((seat) => ({
    ...seat,
    ...(takenSeatById.get(seat.seatId) ?? { state: "free", orderId: null }),
  }));
}

export function getSeatIds(seats: LiveSeat[]): string[] {
  return seats.map((seat) => seat.seatId);
}
