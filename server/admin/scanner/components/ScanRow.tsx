import { Undo2 } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import type { RecentScan } from "../hooks/useDoorState.ts";
import { describeSeat, formatScanTime, getTone, iconByTone } from "../lib/describeScan.ts";
import { getMessages } from "../messages.ts";

type Props = { scan: RecentScan; note?: string; action?: ReactNode };

export function ScanRow({ scan, note, action }: Props): ReactElement {
  const messages = getMessages();
  const { checkIn } = scan;
  const tone = getTone(checkIn.result);
  const Icon = checkIn.isUndone ? Undo2 : iconByTone[tone];
  const resultText = checkIn.isUndone
    ? messages.door.undone
    : messages.result.titles[checkIn.result];
  const details = [
    checkIn.result === "accepted" && !checkIn.isUndone ? "" : resultText,
    formatScanTime(checkIn.scannedAt),
    checkIn.entrance,
    scan.isQueued && messages.door.queued,
  ];
  return (
    <li className="scan-row row">
      <span className="scan-icon tinted" data-tone={checkIn.isUndone ? undefined : tone}>
        <Icon size={18} strokeWidth={2.5} role="img" aria-label={resultText} />
      </span>
      <div className="grow">
        <b className="clamped">{describeSeat(checkIn) || scan.input}</b>
        <p className="caption">{details.filter(Boolean).join(" · ")}</p>
        {note && <p className="caption">{note}</p>}
      </div>
      {action}
    </li>
  );
}
