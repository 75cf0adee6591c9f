import type { CheckIn, Manifest } from "../../src/api/generated/types.gen.ts";

/** A scan made on this device. `updatedAt` and `requestedAt` are on the device's clock. */
export type ScanRecord = {
  checkIn: CheckIn;
  performanceId: string;
  input: string;
  /** An admission or its undo has not reached the server. */
  isQueued: boolean;
  /** Admitted offline, refused by the server, and not yet marked as seen. */
  isConflict: boolean;
  updatedAt: number;
};

export type StoredManifest = Manifest & {
  performanceId: string;
  requestedAt: number;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
};
