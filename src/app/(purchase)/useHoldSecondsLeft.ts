import { useNow } from "@/hooks/useNow";
import type { OwnHold } from "@/store/purchaseSlice";

const HOLD_DURATION_SECONDS = 600;

/** By the server's clock; 0 once the hold has ended, or without one. */
export function useHoldSecondsLeft(hold: OwnHold | undefined): number {
  const now = useNow(1000);
  if (!hold || hold.isReleased) return 0;
  const secondsLeft = Math.ceil((Date.parse(hold.expiresAt) - now) / 1000);
  // The clock is synchronised only to about two seconds, which could show as 10:01.
  return Math.min(Math.max(secondsLeft, 0), HOLD_DURATION_SECONDS);
}
