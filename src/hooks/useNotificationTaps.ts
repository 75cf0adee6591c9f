import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { openNotificationTarget } from "@/app/openNotificationTarget";
import { useMarkNotificationsRead } from "@/lib/api/notifications";
import { useServices } from "@/services/ServicesContext";
import type { PushTap } from "@/services/pushService";

/** Opens the screen of a tapped notification. Mount it after the navigator. */
export function useNotificationTaps(): void {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkNotificationsRead();

  const handleTap = useEffectEvent(({ target, notificationId }: PushTap) => {
    // The cached data may predate the event that the notification reports.
    void queryClient.invalidateQueries();
    openNotificationTarget(target);
    if (notificationId) markRead({ ids: [notificationId] });
  });

  useEffect(() => pushService.onTap(handleTap), [pushService]);
}
