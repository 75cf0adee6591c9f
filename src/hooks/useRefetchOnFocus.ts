import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/**
 * Calls `refetch` when the screen gains focus and when the app returns to it from the background,
 * whatever the data's age. `refetch` ignores a query's `enabled`, so repeat that in `isEnabled`.
 */
export function useRefetchOnFocus(refetch: () => unknown, isEnabled = true): void {
  const isActive = useIsFocused() && isEnabled;
  const refetchLatest = useEffectEvent(refetch);

  useEffect(() => {
    if (!isActive) return;
    refetchLatest();
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") refetchLatest();
    });
    return () => subscription.remove();
  }, [isActive]);
}
