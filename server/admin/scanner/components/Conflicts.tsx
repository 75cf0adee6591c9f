import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { SCANS_QUERY_KEY, useRecords } from "../hooks/useRecords.ts";
import { describeRejection } from "../lib/describeScan.ts";
import { getMessages } from "../messages.ts";
import { updateRecord } from "../offline/database.ts";
import { ScanRow } from "./ScanRow.tsx";

/** Offline admissions that the server refused. They stay until a staff member marks them as seen. */
export function Conflicts(): ReactElement | null {
  const messages = getMessages().sync;
  const queryClient = useQueryClient();
  const conflicts = useRecords().records.filter((record) => record.isConflict);
  const dismissal = useMutation({
    mutationFn: () =>
      Promise.all(
        conflicts.map(({ checkIn }) => updateRecord(checkIn.id, () => ({ isConflict: false }))),
      ),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SCANS_QUERY_KEY }),
  });
  if (conflicts.length === 0) return null;

  const title = messages.conflicts(conflicts.length);
  return (
    <section className="card conflicts" aria-label={title}>
      <h2 role="alert">{title}</h2>
      <p className="secondary">{messages.conflictsHint}</p>
      <ul>
        {conflicts.map((scan) => (
          <ScanRow key={scan.checkIn.id} scan={scan} note={describeRejection(scan.checkIn)} />
        ))}
      </ul>
      <button className="button" onClick={() => dismissal.mutate()}>
        {messages.dismiss}
      </button>
    </section>
  );
}
