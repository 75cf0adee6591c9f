import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSession } from "@/hooks/useSession";
import { getDeletionPreviewOptions } from "./generated/@tanstack/react-query.gen";
import { deleteAccount, requestExport } from "./generated/sdk.gen";
import type { OpenOrder } from "./generated/types.gen";
import { selectItems } from "./selectItems";

export function useRequestExport(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => requestExport() });
}

/** Never cached, because the viewer decides about refunds from it. */
export function useDeletionPreview(): UseQueryResult<OpenOrder[]> {
  const { isSignedIn } = useSession();
  return useQuery({
    ...getDeletionPreviewOptions(),
    enabled: isSignedIn,
    staleTime: 0,
    gcTime: 0,
    select: selectItems,
  });
}

/** `onDeleted` runs even if the screen has closed meanwhile. */
export function useDeleteAccount(
  onDeleted: () => Promise<void>,
): UseMutationResult<unknown, Error, { shouldRefundOrders: boolean }> {
  return useMutation({
    mutationFn: ({ shouldRefundOrders }) =>
      deleteAccount({ query: { refundOrders: shouldRefundOrders ? "true" : "false" } }),
    onSuccess: onDeleted,
  });
}
