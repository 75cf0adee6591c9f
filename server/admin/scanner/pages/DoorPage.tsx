import { useMutation, useQueryClient } from "@tanstack/react-query";
import { ChevronLeft } from "lucide-react";
import type { ReactElement } from "react";
import { AdmittedCount } from "../components/AdmittedCount.tsx";
import { Camera } from "../components/Camera.tsx";
import { CodeForm } from "../components/CodeForm.tsx";
import { Conflicts } from "../components/Conflicts.tsx";
import { RecentScans } from "../components/RecentScans.tsx";
import { ResultScreen } from "../components/ResultScreen.tsx";
import { SyncStatus } from "../components/SyncStatus.tsx";
import { useDoorState } from "../hooks/useDoorState.ts";
import { SCANS_QUERY_KEY } from "../hooks/useRecords.ts";
import { useWakeLock } from "../hooks/useWakeLock.ts";
import { formatStartTime, getTone } from "../lib/describeScan.ts";
import type { Door } from "../lib/door.ts";
import { playFeedback } from "../lib/playFeedback.ts";
import { getMessages } from "../messages.ts";
import { scanTicket } from "../offline/scans.ts";

type Props = { door: Door; onChangeDoor: () => void };

export function DoorPage({ door, onChangeDoor }: Props): ReactElement {
  const { performance, entrance } = door;
  const queryClient = useQueryClient();
  const { connection, manifest, counts, recentScans } = useDoorState(performance.id);
  const scan = useMutation({
    mutationFn: (input: string) => scanTicket(door, input),
    // One at a time, so that an offline scan sees the one before it.
    scope: { id: "scan" },
    onSettled(record) {
      void queryClient.invalidateQueries({ queryKey: SCANS_QUERY_KEY });
      playFeedback(record ? getTone(record.checkIn.result) : "danger");
    },
  });
  useWakeLock();
  const isReadyForNext = scan.isIdle || scan.data?.checkIn.result === "accepted";

  return (
    <main>
      <header className="row">
        <button
          className="icon-button"
          aria-label={getMessages().door.change}
          onClick={onChangeDoor}
        >
          <ChevronLeft />
        </button>
        <div className="grow">
          <h1 className="show-title">{performance.showTitle}</h1>
          <p className="caption">
            {formatStartTime(performance)} · {entrance}
          </p>
        </div>
      </header>
      <SyncStatus connection={connection} manifest={manifest} />
      <Conflicts />
      <Camera isPaused={!isReadyForNext} onScan={scan.mutate} />
      <CodeForm isBusy={scan.isPending} onScan={scan.mutate} />
      <AdmittedCount counts={counts} />
      <RecentScans scans={recentScans} />
      {(scan.isSuccess || scan.isError) && (
        <ResultScreen record={scan.data} error={scan.error} onClose={scan.reset} />
      )}
    </main>
  );
}
