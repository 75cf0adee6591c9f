import { useNavigation } from "@react-navigation/native";
import { useCountdown } from "@/hooks/useCountdown";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import {
  getErrorBody,
  getErrorCode,
  getErrorMessage,
  getErrorStatus,
  getRetryAfterSeconds,
} from "@/lib/api/errors";
import { useCreateHold } from "@/lib/api/seats";
import type { HallLayout } from "@/lib/seats/hallLayout";
import type { SeatSelection } from "./useSeatSelection";

export type HoldRequest = {
  /** Holds the seats, after sign-in for a guest, and opens Checkout. */
  submitSelection: (selection: SeatSelection) => void;
  isPending: boolean;
  /** The request got no response, so the server may hold the seats. Repeating it returns that hold. */
  isUnconfirmed: boolean;
  errorMessage: string | undefined;
  /** What is left of the last response's Retry-After. */
  waitSeconds: number;
};

function isSeatConflict(error: Error): boolean {
  return getErrorCode(error) === "seat_unavailable";
}

export function useHoldRequest(performanceId: string, layout: HallLayout): HoldRequest {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { mutate: createHold, isPending, error } = useCreateHold(performanceId);
  const { secondsLeft: waitSeconds, start: startWait } = useCountdown();

  function submitSelection({ seats, removeTakenSeats }: SeatSelection): void {
    function handleError(failure: Error): void {
      startWait(getRetryAfterSeconds(failure) ?? 0);
      if (!isSeatConflict(failure)) return;
      const takenSeatIds = getErrorBody(failure)?.seatIds;
      removeTakenSeats(
        seats.filter(({ seatId }) => Array.isArray(takenSeatIds) && takenSeatIds.includes(seatId)),
      );
    }

    // In the hall's order, so the request does not depend on the order of the taps.
    const seatIds = layout.seats.filter((seat) => seats.includes(seat)).map((seat) => seat.seatId);
    requireSignIn(() =>
      createHold(seatIds, {
        onSuccess: (hold) => navigation.navigate("Checkout", { holdId: hold.id }),
        onError: handleError,
      }),
    );
  }

  const errorMessage = error && !isSeatConflict(error) ? getErrorMessage(error) : undefined;
  const isUnconfirmed = error !== null && getErrorStatus(error) === undefined;
  return { submitSelection, isPending, isUnconfirmed, errorMessage, waitSeconds };
}
