import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { getServerNow, subscribeToServerClock } from "@/lib/serverClock";

/** The server's time in epoch milliseconds, updated every `intervalMs` and on foreground. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const appStateSubscription = AppState.addEventListener("change", updateNow);
    const unsubscribeFromClock = subscribeToServerClock(updateNow);

    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeFromClock();
    };
  }, [intervalMs]);

  return now;
}
