import type { DoorPerformance } from "../../src/api/generated/types.gen.ts";

/** Where this device scans. */
export type Door = { performance: DoorPerformance; entrance: string };

const STORAGE_KEY = "sahna.scanner.door";

export function getDoor(): Door | null {
  const storedDoor = localStorage.getItem(STORAGE_KEY);
  return storedDoor ? (JSON.parse(storedDoor) as Door) : null;
}

export function saveDoor(door: Door): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(door));
}
