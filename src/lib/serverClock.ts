/** The Date header has one-second resolution and arrives late, so smaller changes are noise. */
const MIN_OFFSET_CHANGE_MS = 2000;

let offsetMs = 0;
const listeners = new Set<() => void>();

/** The server's time in epoch milliseconds. Deadlines use it because the phone's clock may be wrong. */
export function getServerNow(): number {
  return Date.now() + offsetMs;
}

export function syncServerClock(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (
    Number.isNaN(measuredOffsetMs) ||
    Math.abs(measuredOffsetMs - offsetMs) < MIN_OFFSET_CHANGE_MS
  )
    return;

  offsetMs = Math.abs(measuredOffsetMs) < MIN_OFFSET_CHANGE_MS ? 0 : measuredOffsetMs;
  listeners.forEach((listener) => listener());
}

export function subscribeToServerClock(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
