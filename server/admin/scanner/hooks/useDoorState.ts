import { useQuery, useQueryClient } from "@tanstack/react-query";
import { getDoorActivity } from "../../src/api/generated/sdk.gen.ts";
import type { CheckIn } from "../../src/api/generated/types.gen.ts";
import { listCurrentTickets } from "../offline/checkOffline.ts";
import { findManifest } from "../offline/database.ts";
import { downloadManifest, REQUEST_TIMEOUT_MS } from "../offline/scans.ts";
import type { ScanRecord, StoredManifest } from "../offline/types.ts";
import { SCANS_QUERY_KEY, useRecords } from "./useRecords.ts";

const ACTIVITY_INTERVAL_MS = 5000;
const MANIFEST_INTERVAL_MS = 30_000;
const RECENT_SCAN_COUNT = 20;

export type Connection = "connecting" | "online" | "offline";
export type Counts = { admittedCount: number; ticketCount: number };
/** Only a scan made on this device has `input`. */
export type RecentScan = Pick<ScanRecord, "checkIn"> & Partial<ScanRecord>;

type DoorState = {
  connection: Connection;
  manifest: StoredManifest | null | undefined;
  counts: Counts | undefined;
  recentScans: RecentScan[];
};

function countTickets(manifest: StoredManifest, records: ScanRecord[]): Counts {
  const results = listCurrentTickets(manifest, records).map((ticket) => ticket.result);
  return {
    admittedCount: results.filter((result) => result === "already_used").length,
    ticketCount: results.filter((result) => result !== "refunded").length,
  };
}

/** The server's copy of a scan wins, unless the device's changed after it was fetched. */
function mergeScans(records: ScanRecord[], checkIns: CheckIn[], fetchedAt: number): RecentScan[] {
  const scanById = new Map<string, RecentScan>(records.map((item) => [item.checkIn.id, item]));
  for (const checkIn of checkIns) {
    const record = scanById.get(checkIn.id);
    const isRecordNewer = record?.isQueued || (record?.updatedAt ?? 0) > fetchedAt;
    if (!isRecordNewer) scanById.set(checkIn.id, { ...record, checkIn });
  }
  return [...scanById.values()]
    .sort((left, right) => right.checkIn.scannedAt.localeCompare(left.checkIn.scannedAt))
    .slice(0, RECENT_SCAN_COUNT);
}

/** Keeps the performance's manifest fresh, and combines the server's state with the device's. */
export function useDoorState(performanceId: string): DoorState {
  const queryClient = useQueryClient();
  const records = useRecords().records.filter((record) => record.performanceId === performanceId);
  const manifestKey = ["manifest", performanceId];
  const { data: manifest } = useQuery({
    queryKey: manifestKey,
    queryFn: () => findManifest(performanceId),
  });
  useQuery({
    queryKey: ["manifestDownload", performanceId],
    async queryFn() {
      await downloadManifest(performanceId);
      await queryClient.invalidateQueries({ queryKey: manifestKey });
      return null;
    },
    refetchInterval: MANIFEST_INTERVAL_MS,
  });
  const { data, dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey: [...SCANS_QUERY_KEY, "activity", performanceId],
    async queryFn() {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      return (await getDoorActivity({ path: { id: performanceId }, signal })).data;
    },
    refetchInterval: ACTIVITY_INTERVAL_MS,
  });

  const isOffline = errorUpdatedAt > dataUpdatedAt;
  const isServerBehind = isOffline || records.some((record) => record.isQueued);
  const onlineConnection = data ? "online" : "connecting";
  return {
    connection: isOffline ? "offline" : onlineConnection,
    manifest,
    counts: isServerBehind && manifest ? countTickets(manifest, records) : data,
    recentScans: mergeScans(records, data?.items ?? [], dataUpdatedAt),
  };
}
