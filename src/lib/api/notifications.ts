import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useSession } from "@/hooks/useSession";
import {
  listNotificationsInfiniteOptions,
  listNotificationsInfiniteQueryKey,
} from "./generated/@tanstack/react-query.gen";
import { markNotificationsRead } from "./generated/sdk.gen";
import type { InboxNotification, NotificationPage } from "./generated/types.gen";
import { useViewerQueryOptions } from "./useViewerQueryOptions";

export type Inbox = { notifications: InboxNotification[]; unreadCount: number };

function joinPages({ pages }: InfiniteData<NotificationPage>): Inbox {
  return {
    notifications: pages.flatMap((page) => page.items),
    unreadCount: pages[0]?.unreadCount ?? 0,
  };
}

/** Newest first. */
export function useInbox(): UseInfiniteQueryResult<Inbox> {
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...useViewerQueryOptions(),
    staleTime: 0,
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
  });
}

/** 0 for a guest. */
export function useUnreadNotificationCount(): number {
  const { isSignedIn } = useSession();
  const { data: inbox } = useInbox();
  return isSignedIn && inbox ? inbox.unreadCount : 0;
}

/** Marks the whole inbox when `ids` is omitted. */
export function useMarkNotificationsRead(): UseMutationResult<unknown, Error, { ids?: string[] }> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => markNotificationsRead({ body }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: listNotificationsInfiniteQueryKey() }),
  });
}
