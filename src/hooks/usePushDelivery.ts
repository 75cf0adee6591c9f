import { useQueryClient } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { useEffect } from "react";
import { useProfile } from "@/lib/api/profile";
import { useServices } from "@/services/ServicesContext";
import { useIsOnline } from "./useIsOnline";
import { useSession } from "./useSession";

/** Registers the signed-in viewer with the `PushService` and keeps its topics current. */
export function usePushDelivery(): void {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const topics = useProfile().data?.notifyTopics;

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    pushService.register().catch((error) => {
      // A failed request is repeated on the next launch or reconnect.
      if (!isAxiosError(error)) console.error(error);
    });
  }, [isSignedIn, isOnline, pushService]);

  useEffect(() => {
    if (isSignedIn && topics) pushService.setTopics(topics).catch(console.error);
  }, [isSignedIn, topics, pushService]);

  // Every message reports a change on the server: a new show, a reply, a new date.
  useEffect(
    () => pushService.onMessage(() => void queryClient.invalidateQueries()),
    [pushService, queryClient],
  );
}
