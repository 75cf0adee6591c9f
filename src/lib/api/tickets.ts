import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useSession } from "@/hooks/useSession";
import { getServerNow } from "@/lib/serverClock";
import type { AppThunk } from "@/store/createStore";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { markRefundRequested, replaceTicket, setTickets } from "@/store/ticketsSlice";
import type { QueryState } from "./combineQueries";
import { listTicketsQueryKey } from "./generated/@tanstack/react-query.gen";
import { listTickets, replaceTicketCodes, requestRefund } from "./generated/sdk.gen";
import type { Order, Ticket } from "./generated/types.gen";

const REFUND_POLL_INTERVAL_MS = 5000;

/** Downloads the viewer's tickets into the store, which writes them to disk. */
export function downloadTickets(signal?: AbortSignal): AppThunk<Promise<Ticket[]>> {
  return async (dispatch, getState) => {
    const { userId } = getState().session;
    const { items } = (await listTickets({ signal })).data;
    // A response that arrives after sign-out must not bring the tickets back.
    if (getState().session.userId === userId)
      dispatch(setTickets({ items, updatedAt: getServerNow() }));
    return items;
  };
}

/** react-query schedules the downloads; screens read the store. */
function useTicketsQueryOptions(): UseQueryOptions<Ticket[]> {
  const dispatch = useAppDispatch();
  const { isSignedIn } = useSession();
  return {
    queryKey: listTicketsQueryKey(),
    queryFn: ({ signal }) => dispatch(downloadTickets(signal)),
    enabled: isSignedIn,
  };
}

/** The tickets on this phone. Available offline and with an expired session; sends no request. */
export function useStoredTickets(): Ticket[] | null {
  return useAppSelector((state) => state.tickets.items);
}

type TicketsQuery = QueryState<Ticket[]> & {
  /** A download succeeded since the caller mounted, and no other is running or paused. */
  isFresh: boolean;
};

/** The stored tickets with the state of their download. `refetch` does nothing when signed out. */
export function useTickets(): TicketsQuery {
  const { items, updatedAt } = useAppSelector((state) => state.tickets);
  const { isSignedIn } = useSession();
  const query = useQuery(useTicketsQueryOptions());
  return {
    data: items ?? undefined,
    dataUpdatedAt: updatedAt,
    error: query.error,
    isError: query.isError && isSignedIn,
    isFresh: query.isFetchedAfterMount && query.isSuccess && query.fetchStatus === "idle",
    refetch: async () => isSignedIn && query.refetch({ cancelRefetch: false }),
  };
}

/** Downloads on launch, sign-in, foreground, reconnect and invalidation, such as after a payment. */
export function useTicketSync(): void {
  useQuery({ ...useTicketsQueryOptions(), staleTime: 0 });
}

/** While `isEnabled`, polls the tickets until no refund is in progress. */
export function useRefundPolling(isEnabled: boolean): void {
  const queryClient = useQueryClient();
  const { isSignedIn } = useSession();
  const hasPendingRefund = useStoredTickets()?.some(
    ({ order }) => order.status === "refund_requested",
  );
  const isPolling = isEnabled && isSignedIn && hasPendingRefund === true;
  useQuery({
    ...useTicketsQueryOptions(),
    enabled: isPolling,
    refetchInterval: REFUND_POLL_INTERVAL_MS,
  });

  // A completed refund also changes the vote, points and badges.
  useEffect(() => {
    if (isPolling) return () => invalidatePrivateQueries(queryClient);
  }, [isPolling, queryClient]);
}

function invalidatePrivateQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: (query) => query.meta?.persistence === "private",
  });
}

/** Also cancels a download in flight, whose response would predate the change. */
function invalidateTickets(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: listTicketsQueryKey() });
}

/** Takes an order's id. */
export function useRequestRefund(): UseMutationResult<Order, Error, string> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (id) => (await requestRefund({ path: { id } })).data,
    onSuccess: (order) => void dispatch(markRefundRequested(order.id)),
    onSettled: () => invalidateTickets(queryClient),
  });
}

/** Takes a ticket's id. */
export function useReplaceTicketCodes(): UseMutationResult<Ticket, Error, string> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (id) => (await replaceTicketCodes({ path: { id } })).data,
    onSuccess: (ticket) => void dispatch(replaceTicket(ticket)),
    // After a lost response the stored code may already be void.
    onSettled: () => invalidateTickets(queryClient),
  });
}
