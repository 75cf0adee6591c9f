import { clamp, subDays } from "date-fns";
import type { AppContext } from "../../context.ts";
import { checkInTicket } from "./checkInTicket.ts";
import type { CheckInDetails } from "./readCheckIns.ts";
import type { QueuedScan } from "./schemas.ts";
import { undoCheckIn } from "./undoCheckIn.ts";

// Bounds the scan time that a scanner with a wrong clock reports.
const MAX_SCAN_AGE_DAYS = 7;

/** Replays a scanner's offline queue in order, and returns the result of every scan. */
export async function syncScans(
  context: AppContext,
  staffId: string,
  scans: QueuedScan[],
): Promise<CheckInDetails[]> {
  const now = context.clock.now();
  const interval = { start: subDays(now, MAX_SCAN_AGE_DAYS), end: now };
  const results: CheckInDetails[] = [];
  for (const { scannedAt, isUndone, ...scan } of scans) {
    const offlineScannedAt = clamp(new Date(scannedAt), interval);
    const result = await checkInTicket(context, { ...scan, staffId, offlineScannedAt });
    const isUndoable = result.checkIn.result === "accepted" && result.ticket?.status === "used";
    results.push(
      isUndone && isUndoable ? await undoCheckIn(context, { checkInId: scan.id, staffId }) : result,
    );
  }
  return results;
}
