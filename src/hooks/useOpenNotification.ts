import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { openNotificationTarget } from "@/app/openNotificationTarget";
import { useMarkNotificationsRead } from "@/lib/api/notifications";
import type { PushTap } from "@/services/pushService";

/** Returns a function that opens a notification's screen and marks it as read. */
export function useOpenNotification(): (tap: PushTap) => void {
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkNotificationsRead();

  return useCallback(
    ({ target, notificationId }) => {
      // The cached data may predate the event that the notification reports.
      void queryClient.invalidateQueries();
      openNotificationTarget(target);
      if (notificationId) markRead({ ids: [notificationId] });
    },
    [queryClient, markRead],
  );
}
