import { useIsFocused } from "@react-navigation/native";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSession } from "@/hooks/useSession";
import {
  getSupportThreadOptions,
  listOrdersOptions,
  listSupportThreadsOptions,
} from "./generated/@tanstack/react-query.gen";
import {
  createSupportThread,
  markSupportThreadRead,
  replyToSupportThread,
} from "./generated/sdk.gen";
import type {
  Order,
  SupportMessageInput,
  SupportThread,
  SupportThreadInput,
} from "./generated/types.gen";
import { selectItems } from "./selectItems";
import { useListItemAsInitialData } from "./useListItemAsInitialData";
import { useViewerQueryOptions } from "./useViewerQueryOptions";

const THREAD_POLL_INTERVAL_MS = 5000;

/** The most recently active first. */
export function useSupportThreads(): UseQueryResult<SupportThread[]> {
  return useQuery({
    ...listSupportThreadsOptions(),
    ...useViewerQueryOptions(),
    select: selectItems,
  });
}

/** The number of threads with an unread staff reply; 0 for a guest. */
export function useUnreadReplyCount(): number {
  const { data: threads = [] } = useSupportThreads();
  return threads.filter((thread) => thread.hasUnreadReply).length;
}

/** Polls while the screen is focused. */
export function useSupportThread(id: string): UseQueryResult<SupportThread> {
  const { isSignedIn } = useSession();
  const isFocused = useIsFocused();
  const listKey = listSupportThreadsOptions().queryKey;
  return useQuery({
    ...getSupportThreadOptions({ path: { id } }),
    ...useListItemAsInitialData<SupportThread>(listKey, id),
    enabled: isSignedIn,
    staleTime: 0,
    refetchInterval: isFocused && THREAD_POLL_INTERVAL_MS,
  });
}

/** Every order of the viewer, newest first, failed and expired ones included. */
export function useLinkableOrders(): UseQueryResult<Order[]> {
  const { isSignedIn } = useSession();
  return useQuery({ ...listOrdersOptions(), enabled: isSignedIn, select: selectItems });
}

/** A write whose response is the changed thread. */
function useThreadMutation<Input>(
  sendRequest: (input: Input) => Promise<{ data: SupportThread }>,
): UseMutationResult<SupportThread, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input) => (await sendRequest(input)).data,
    async onSuccess(thread) {
      const { queryKey } = getSupportThreadOptions({ path: { id: thread.id } });
      // A poll that started before the write would otherwise overwrite its result.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, thread);
      void queryClient.invalidateQueries({ queryKey: listSupportThreadsOptions().queryKey });
    },
  });
}

export function useCreateSupportThread(): UseMutationResult<
  SupportThread,
  Error,
  SupportThreadInput
> {
  return useThreadMutation((body) => createSupportThread({ body }));
}

export function useReplyToSupportThread(
  id: string,
): UseMutationResult<SupportThread, Error, SupportMessageInput> {
  return useThreadMutation((body) => replyToSupportThread({ path: { id }, body }));
}

/** Takes a thread's id. */
export function useMarkSupportThreadRead(): UseMutationResult<SupportThread, Error, string> {
  return useThreadMutation((id) => markSupportThreadRead({ path: { id } }));
}
