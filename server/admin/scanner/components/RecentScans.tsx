import { type ReactElement, useState } from "react";
import type { CheckIn } from "../../src/api/generated/types.gen.ts";
import type { RecentScan } from "../hooks/useDoorState.ts";
import { getMessages } from "../messages.ts";
import { ScanRow } from "./ScanRow.tsx";
import { UndoDialog } from "./UndoDialog.tsx";

export function RecentScans({ scans }: { scans: RecentScan[] }): ReactElement {
  const messages = getMessages().door;
  const [checkInToUndo, setCheckInToUndo] = useState<CheckIn | null>(null);
  return (
    <section className="card" aria-label={messages.recent}>
      <h2>{messages.recent}</h2>
      {scans.length === 0 && <p className="secondary">{messages.noScans}</p>}
      <ul>
        {scans.map((scan) => (
          <ScanRow
            key={scan.checkIn.id}
            scan={scan}
            action={
              scan.checkIn.result === "accepted" &&
              !scan.checkIn.isUndone && (
                <button className="link" onClick={() => setCheckInToUndo(scan.checkIn)}>
                  {messages.undo}
                </button>
              )
            }
          />
        ))}
      </ul>
      {checkInToUndo && (
        <UndoDialog checkIn={checkInToUndo} onClose={() => setCheckInToUndo(null)} />
      )}
    </section>
  );
}
