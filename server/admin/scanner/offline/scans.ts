import { v7 as createUuidV7 } from "uuid";
import {
  MAX_SCAN_INPUT_LENGTH,
  MAX_SYNC_BATCH_SIZE,
} from "../../../src/modules/checkIns/scannerProtocol.ts";
import { ApiError } from "../../src/api/ApiError.ts";
import {
  checkInTicket,
  getDoorManifest,
  syncCheckIns,
  undoCheckIn,
} from "../../src/api/generated/sdk.gen.ts";
import type { CheckIn, CheckInTicketData } from "../../src/api/generated/types.gen.ts";
import type { Door } from "../lib/door.ts";
import { getMessages } from "../messages.ts";
import { checkOffline } from "./checkOffline.ts";
import { findManifest, listRecords, saveManifest, saveRecord, updateRecord } from "./database.ts";
import type { ScanRecord } from "./types.ts";

type Scan = NonNullable<CheckInTicketData["body"]>;

// Short, because the offline check is available as a fallback.
const SCAN_TIMEOUT_MS = 3000;
export const REQUEST_TIMEOUT_MS = 15_000;

/** Undefined when the server is unreachable or failing. A rejected request throws. */
async function checkInOnline(scan: Scan): Promise<CheckIn | undefined> {
  try {
    return (await checkInTicket({ body: scan, signal: AbortSignal.timeout(SCAN_TIMEOUT_MS) })).data;
  } catch (error) {
    if (error instanceof ApiError && error.status >= 400 && error.status < 500) throw error;
    return undefined;
  }
}

async function checkInOffline(scan: Scan, records: ScanRecord[]): Promise<CheckIn> {
  const manifest = await findManifest(scan.performanceId);
  if (!manifest) throw new Error(getMessages().result.noList);
  return {
    ...checkOffline(scan.input, manifest, records),
    id: scan.id,
    entrance: scan.entrance,
    scannedAt: new Date(Date.now() + manifest.clockOffsetMs).toISOString(),
    wasOffline: true,
    isUndone: false,
    otherPerformance: null,
  };
}

/**
 * Asks the server, or decides on the device when it does not respond. Only admissions are queued:
 * a refused ticket must not be consumed later. The queued scan keeps its id, so it is harmless if
 * the first request did arrive.
 */
export async function scanTicket(door: Door, scannedText: string): Promise<ScanRecord> {
  const performanceId = door.performance.id;
  const input = scannedText.slice(0, MAX_SCAN_INPUT_LENGTH);
  const scan = { id: createUuidV7(), performanceId, input, entrance: door.entrance };
  const records = await listRecords();
  // The server does not know the queued scans yet, so it could admit one of their tickets again.
  const hasQueue = records.some((item) => item.isQueued && item.performanceId === performanceId);
  const checkIn =
    (hasQueue ? undefined : await checkInOnline(scan)) ?? (await checkInOffline(scan, records));

  const isQueued = checkIn.wasOffline && checkIn.result === "accepted";
  const record = {
    checkIn,
    performanceId,
    input,
    isQueued,
    isConflict: false,
    updatedAt: Date.now(),
  };
  await saveRecord(record);
  return record;
}

/** Queues the undo of this device's scan. Another device's scan needs the server. */
export async function undoScan(checkInId: string): Promise<void> {
  const records = await listRecords();
  if (records.some(({ checkIn }) => checkIn.id === checkInId)) {
    return updateRecord(checkInId, ({ checkIn }) => ({
      checkIn: { ...checkIn, isUndone: true },
      isQueued: true,
    }));
  }
  await undoCheckIn({ path: { id: checkInId }, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

async function sendBatch(batch: ScanRecord[]): Promise<void> {
  const scans = batch.map(({ checkIn, performanceId, input }) => {
    const { id, entrance, scannedAt, isUndone } = checkIn;
    return { id, performanceId, input, entrance, scannedAt, isUndone };
  });
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const { data } = await syncCheckIns({ body: { scans }, signal });
  for (const [index, checkIn] of data.items.entries()) {
    const wasSentAsUndone = scans[index]?.isUndone;
    await updateRecord(checkIn.id, (record) =>
      // An undo made during the request stays in the queue.
      record.checkIn.isUndone === wasSentAsUndone
        ? {
            checkIn,
            isQueued: false,
            isConflict: checkIn.result !== "accepted" && !wasSentAsUndone,
          }
        : {},
    );
  }
}

/** Sends the queue until it is empty. A scan leaves it only once the server has answered for it. */
export async function sendQueue(): Promise<void> {
  for (;;) {
    const queue = (await listRecords()).filter((record) => record.isQueued);
    if (queue.length === 0) return;
    await sendBatch(queue.slice(0, MAX_SYNC_BATCH_SIZE));
  }
}

export async function downloadManifest(performanceId: string): Promise<void> {
  const requestedAt = Date.now();
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const { data } = await getDoorManifest({ path: { id: performanceId }, signal });
  const clockOffsetMs = Date.parse(data.generatedAt) - Date.now();
  await saveManifest({ ...data, performanceId, requestedAt, clockOffsetMs });
}
