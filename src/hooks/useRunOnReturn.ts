import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";

/** Returns a function that schedules `callback` to run once, when this screen regains focus. */
export function useRunOnReturn(): (callback: () => void) => void {
  const isFocused = useIsFocused();
  const pendingCallback = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const callback = pendingCallback.current;
    pendingCallback.current = null;
    callback?.();
  }, [isFocused]);

  return useCallback((callback) => {
    pendingCallback.current = callback;
  }, []);
}
