import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAppDispatch } from "@/store/hooks";
import { markHoldReleased, saveHold } from "@/store/purchaseSlice";
import {
  getHallOptions,
  getPerformanceQueryKey,
  listSeatStatesOptions,
  listSeatStatesQueryKey,
} from "./generated/@tanstack/react-query.gen";
import { createHold, releaseHold } from "./generated/sdk.gen";
import type { Hall, Hold, SeatState } from "./generated/types.gen";
import { getErrorCode, getErrorStatus } from "./errors";
import { selectItems } from "./selectItems";

const AVAILABILITY_POLL_INTERVAL_MS = 5000;
const HALL_STALE_TIME_MS = 5 * 60_000;

/** Runs hold requests in order: a late release would end the hold that Continue just got back. */
const HOLD_MUTATION_SCOPE = { id: "holds" };

export function useHall(hallId: string): UseQueryResult<Hall> {
  return useQuery({
    ...getHallOptions({ path: { id: hallId } }),
    staleTime: HALL_STALE_TIME_MS,
  });
}

/** The seats that are not free. */
export function useSeatStates(
  performanceId: string,
  isPolling: boolean,
): UseQueryResult<SeatState[]> {
  return useQuery({
    ...listSeatStatesOptions({ path: { id: performanceId } }),
    select: selectItems,
    enabled: isPolling,
    staleTime: 0,
    refetchInterval: AVAILABILITY_POLL_INTERVAL_MS,
  });
}

/** Takes the seat ids. A 409 refreshes the availability or the performance, whichever was stale. */
export function useCreateHold(performanceId: string): UseMutationResult<Hold, Error, string[]> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const path = { id: performanceId };

  return useMutation({
    scope: HOLD_MUTATION_SCOPE,
    mutationFn: async (seatIds) => (await createHold({ body: { performanceId, seatIds } })).data,
    onSuccess: (hold) => dispatch(saveHold({ ...hold, performanceId })),
    onError(error) {
      if (getErrorStatus(error) !== 409) return;
      const queryKey =
        getErrorCode(error) === "seat_unavailable"
          ? listSeatStatesQueryKey({ path })
          : getPerformanceQueryKey({ path });
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** Takes a hold's id. After a failure the hold is left to expire. */
export function useReleaseHold(): UseMutationResult<unknown, Error, string> {
  const dispatch = useAppDispatch();
  return useMutation({
    scope: HOLD_MUTATION_SCOPE,
    mutationFn: (holdId) => releaseHold({ path: { id: holdId } }),
    onSuccess: (_response, holdId) => dispatch(markHoldReleased(holdId)),
  });
}
