import { useEffect } from "react";
import { useServices } from "@/services/ServicesContext";
import { useOpenNotification } from "./useOpenNotification";

/** Opens the screen of a tapped system notification. Mount it after the navigator. */
export function useNotificationTaps(): void {
  const { pushService } = useServices();
  const openNotification = useOpenNotification();
  useEffect(() => pushService.onTap(openNotification), [pushService, openNotification]);
}
