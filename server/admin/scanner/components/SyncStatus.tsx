import { CloudCheck, CloudOff, RefreshCw } from "lucide-react";
import type { ReactElement } from "react";
import type { Connection } from "../hooks/useDoorState.ts";
import { useRecords } from "../hooks/useRecords.ts";
import { formatScanTime } from "../lib/describeScan.ts";
import { getMessages } from "../messages.ts";
import type { StoredManifest } from "../offline/types.ts";

type Props = { connection: Connection; manifest: StoredManifest | null | undefined };

const iconByState = {
  connecting: RefreshCw,
  sending: RefreshCw,
  online: CloudCheck,
  offline: CloudOff,
};

export function SyncStatus({ connection, manifest }: Props): ReactElement {
  const messages = getMessages().sync;
  const { queuedCount } = useRecords();
  const state = connection === "online" && queuedCount > 0 ? "sending" : connection;
  const Icon = iconByState[state];
  const details = [
    queuedCount > 0 && messages.queued(queuedCount),
    manifest ? messages.listTime(formatScanTime(manifest.generatedAt)) : messages.noList,
  ];
  return (
    <div
      className="sync-status row tinted"
      data-tone={state === "online" ? "success" : "warning"}
      role="status"
    >
      <Icon size={22} />
      <div className="grow">
        <b>{messages[state]}</b>
        <p>{details.filter(Boolean).join(" · ")}</p>
      </div>
    </div>
  );
}
