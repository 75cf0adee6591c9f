import type { Clock } from "../src/lib/clock.ts";

export type FakeClock = Clock & {
  advance(durationMs: number): void;
  setTime(date: Date): void;
};

/** Runs with real time, or moves only when told to if `frozenAt` is given. */
export function createFakeClock({ frozenAt }: { frozenAt?: Date } = {}): FakeClock {
  const getBaseTimeMs = (): number => frozenAt?.getTime() ?? Date.now();
  let offsetMs = 0;
  return {
    now: () => new Date(getBaseTimeMs() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setTime(date) {
      offsetMs = date.getTime() - getBaseTimeMs();
    },
  };
}
