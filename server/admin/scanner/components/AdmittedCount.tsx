import type { ReactElement } from "react";
import { formatInteger } from "../../src/lib/formatKzt.ts";
import type { Counts } from "../hooks/useDoorState.ts";
import { getMessages } from "../messages.ts";

export function AdmittedCount({ counts }: { counts: Counts | undefined }): ReactElement {
  const messages = getMessages().door;
  return (
    <section className="card admitted" aria-label={messages.admitted}>
      <p className="row">
        <span className="grow">{messages.admitted}</span>
        <span>
          <strong>{counts ? formatInteger(counts.admittedCount) : "–"}</strong>{" "}
          {counts && messages.ofTotal(formatInteger(counts.ticketCount))}
        </span>
      </p>
      <progress aria-hidden value={counts?.admittedCount ?? 0} max={counts?.ticketCount || 1} />
    </section>
  );
}
