import { subDays } from "date-fns";
import { type DBSchema, openDB } from "idb";
import type { ScanRecord, StoredManifest } from "./types.ts";

const RETENTION_DAYS = 2;

interface ScannerSchema extends DBSchema {
  records: { key: string; value: ScanRecord };
  manifests: { key: string; value: StoredManifest };
}

const database = openDB<ScannerSchema>("sahna-scanner", 1, {
  upgrade(db) {
    db.createObjectStore("records", { keyPath: "checkIn.id" });
    db.createObjectStore("manifests", { keyPath: "performanceId" });
  },
});

/** Oldest first, because the ids are time-ordered. */
export async function listRecords(): Promise<ScanRecord[]> {
  return (await database).getAll("records");
}

export async function saveRecord(record: ScanRecord): Promise<void> {
  await (await database).put("records", record);
}

/** Reads and writes in one transaction, so that an undo and a sync cannot overwrite each other. */
export async function updateRecord(
  checkInId: string,
  getChanges: (record: ScanRecord) => Partial<ScanRecord>,
): Promise<void> {
  const transaction = (await database).transaction("records", "readwrite");
  const record = await transaction.store.get(checkInId);
  if (record) {
    await transaction.store.put({ ...record, ...getChanges(record), updatedAt: Date.now() });
  }
  await transaction.done;
}

/** Keeps queued scans and unseen conflicts, however old. */
export async function deleteOldRecords(): Promise<void> {
  const cutoff = subDays(new Date(), RETENTION_DAYS).getTime();
  const transaction = (await database).transaction("records", "readwrite");
  for await (const cursor of transaction.store) {
    const { isQueued, isConflict, updatedAt } = cursor.value;
    if (!isQueued && !isConflict && updatedAt < cutoff) await cursor.delete();
  }
}

export async function findManifest(performanceId: string): Promise<StoredManifest | null> {
  return (await (await database).get("manifests", performanceId)) ?? null;
}

export async function saveManifest(manifest: StoredManifest): Promise<void> {
  await (await database).put("manifests", manifest);
}

export async function deleteManifests(): Promise<void> {
  await (await database).clear("manifests");
}
