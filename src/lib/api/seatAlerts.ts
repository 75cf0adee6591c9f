import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useSession } from "@/hooks/useSession";
import { getErrorStatus } from "./errors";
import {
  getPerformanceQueryKey,
  listPerformancesQueryKey,
  listSeatAlertsOptions,
} from "./generated/@tanstack/react-query.gen";
import { createSeatAlert, deleteSeatAlert } from "./generated/sdk.gen";
import { useViewerQueryOptions } from "./useViewerQueryOptions";

/** False for a guest. */
export function useHasSeatAlert(performanceId: string): boolean {
  const { isSignedIn } = useSession();
  const { data } = useQuery({ ...listSeatAlertsOptions(), ...useViewerQueryOptions() });
  const alerts = isSignedIn && data ? data.items : [];
  return alerts.some((alert) => alert.performanceId === performanceId);
}

/** Takes whether the alert should be on. */
export function useSetSeatAlert(performanceId: string): UseMutationResult<unknown, Error, boolean> {
  const queryClient = useQueryClient();
  const options = { path: { id: performanceId } };
  return useMutation({
    mutationFn: (isOn) => (isOn ? createSeatAlert(options) : deleteSeatAlert(options)),
    async onSuccess() {
      const { queryKey } = listSeatAlertsOptions();
      // Right after sign-in, the first request is still in flight and may predate the write.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    },
    onError(error) {
      // The performance has seats again, or is no longer on sale.
      if (getErrorStatus(error) !== 409) return;
      void queryClient.invalidateQueries({ queryKey: listPerformancesQueryKey() });
      void queryClient.invalidateQueries({ queryKey: getPerformanceQueryKey(options) });
    },
  });
}
