import {
  useMutation,
  useQueries,
  useQuery,
  type Query,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSession } from "@/hooks/useSession";
import type { AppDispatch } from "@/store/createStore";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { recordOrderResult, removeOrderBeingChecked } from "@/store/purchaseSlice";
import { getErrorCode, getErrorStatus } from "./errors";
import { getOrderQueryKey } from "./generated/@tanstack/react-query.gen";
import { createOrder, getOrder } from "./generated/sdk.gen";
import type { Order } from "./generated/types.gen";

const RESULT_POLL_INTERVAL_MS = 3000;
const BACKGROUND_POLL_INTERVAL_MS = 15_000;

/** Tickets, profile, points, votes and seat availability. Excludes the order that is being fetched. */
function isChangedByPayment({ meta, queryKey }: Query): boolean {
  const operationId = (queryKey[0] as { _id?: string })._id;
  return meta?.persistence !== "public" && operationId !== "getOrder" && operationId !== "getHall";
}

/** Checks the API's error code: a proxy can answer 404 for an order that exists. */
export function isOrderNotFound(error: unknown): boolean {
  return getErrorCode(error) === "not_found";
}

/** Every read of an order goes through here, so its result is recorded whichever poll sees it. */
function createOrderQuery(orderId: string, dispatch: AppDispatch): UseQueryOptions<Order> {
  const path = { id: orderId };
  return {
    queryKey: getOrderQueryKey({ path }),
    staleTime: (query) => (query.state.data?.status === "paid" ? Infinity : 0),
    async queryFn({ client, signal }) {
      const { data: order } = await getOrder({ path, signal }).catch((error: unknown) => {
        if (isOrderNotFound(error)) dispatch(removeOrderBeingChecked(orderId));
        throw error;
      });
      if (order.status !== "pending") dispatch(recordOrderResult(order));
      if (order.status === "paid") void client.invalidateQueries({ predicate: isChangedByPayment });
      return order;
    },
  };
}

/** While `isPolling`, refetches every 3 s until the order is no longer pending. */
export function usePolledOrder(orderId: string, isPolling: boolean): UseQueryResult<Order> {
  const dispatch = useAppDispatch();
  const { isSignedIn } = useSession();
  return useQuery({
    ...createOrderQuery(orderId, dispatch),
    enabled: isSignedIn && isPolling,
    refetchInterval({ state: { data: order, error } }) {
      const isPending = (order?.status ?? "pending") === "pending" && !isOrderNotFound(error);
      return isPending && RESULT_POLL_INTERVAL_MS;
    },
  });
}

/** The orders for which the viewer tapped Pay and that have not resolved. Available offline. */
export function useOrdersBeingChecked(): Order[] {
  return useAppSelector((state) => state.purchase.ordersBeingChecked);
}

/** Polls the orders being checked, on any screen, until each one resolves or expires. */
export function useBackgroundOrderChecks(): void {
  const dispatch = useAppDispatch();
  const { isSignedIn } = useSession();
  useQueries({
    queries: useOrdersBeingChecked().map((order) => ({
      ...createOrderQuery(order.id, dispatch),
      enabled: isSignedIn,
      refetchInterval: BACKGROUND_POLL_INTERVAL_MS,
    })),
  });
}

/** Takes a hold's id. Repeating the call returns the same pending order. */
export function useCreateOrder(): UseMutationResult<Order, Error, string> {
  return useMutation({
    mutationFn: async (holdId) => (await createOrder({ body: { holdId } })).data,
  });
}

/** Whether `useCreateOrder` failed for good: the hold ended, sales closed or the show was withdrawn. */
export function isHoldUnusable(error: Error | null): boolean {
  const status = getErrorStatus(error);
  return status === 404 || status === 409;
}
