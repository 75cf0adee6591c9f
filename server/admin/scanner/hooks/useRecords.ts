import { useQuery } from "@tanstack/react-query";
import { listRecords } from "../offline/database.ts";
import type { ScanRecord } from "../offline/types.ts";

/** Invalidating this key reloads everything that a scan, an undo or a sync changes. */
export const SCANS_QUERY_KEY = ["scans"];

export function useRecords(): { records: ScanRecord[]; queuedCount: number } {
  const { data: records = [] } = useQuery({
    queryKey: [...SCANS_QUERY_KEY, "records"],
    queryFn: listRecords,
  });
  return { records, queuedCount: records.filter((record) => record.isQueued).length };
}
