import { useEffect } from "react";

/** Keeps the screen on where the browser allows it. The lock lapses whenever the page is hidden. */
export function useWakeLock(): void {
  useEffect(() => {
    if (!("wakeLock" in navigator)) return;
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    function requestLock(): void {
      // The browser refuses while the page is hidden or the battery is low.
      lock = navigator.wakeLock.request().catch(() => undefined);
    }
    requestLock();
    document.addEventListener("visibilitychange", requestLock);
    return () => {
      document.removeEventListener("visibilitychange", requestLock);
      void lock?.then((sentinel) => sentinel?.release());
    };
  }, []);
}
