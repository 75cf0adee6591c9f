import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/services/ServicesContext";
import type { PushPermission } from "@/services/pushService";

const queryKey = ["pushPermission"];

type PushPermissionState = {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
};

/** Checks again on every return to the foreground, since system settings may have changed it. */
export function usePushPermission(): PushPermissionState {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => pushService.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () => pushService.requestPermission(),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { permission, requestPermission: () => mutate() };
}
