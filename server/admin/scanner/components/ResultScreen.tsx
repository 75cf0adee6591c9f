import { CloudOff } from "lucide-react";
import { type ReactElement, useEffect } from "react";
import { describeRejection, getTone, iconByTone } from "../lib/describeScan.ts";
import { getMessages } from "../messages.ts";
import type { ScanRecord } from "../offline/types.ts";

const ADMISSION_DISPLAY_MS = 4000;

/** `error` is set instead of `record` when the ticket could not be checked. */
type Props = { record: ScanRecord | undefined; error: Error | null; onClose: () => void };

/** An admission closes by itself. A refusal waits for the staff member. */
export function ResultScreen({ record, error, onClose }: Props): ReactElement {
  const messages = getMessages().result;
  const checkIn = record?.checkIn;
  const tone = checkIn ? getTone(checkIn.result) : "danger";
  const title = checkIn ? messages.titles[checkIn.result] : messages.failed;
  const description = checkIn ? describeRejection(checkIn) : error?.message;
  const Icon = iconByTone[tone];

  useEffect(() => {
    if (tone !== "success") return;
    const timerId = setTimeout(onClose, ADMISSION_DISPLAY_MS);
    return () => clearTimeout(timerId);
  }, [record, tone, onClose]);

  // Not a modal dialog, which would keep a USB scanner's keystrokes from the code field.
  return (
    <div className="result" data-tone={tone} role="alertdialog" aria-label={title}>
      <div className="result-body" role="alert">
        <span className="result-icon">
          <Icon strokeWidth={3} />
        </span>
        <h1>{title}</h1>
        {description && <p className="result-description">{description}</p>}
        {checkIn?.result === "unknown" && <p className="result-input">{record?.input}</p>}
        {checkIn?.ticket && (
          <div className="result-seat">
            <p>{checkIn.ticket.section}</p>
            <dl>
              <div>
                <dt>{messages.row}</dt>
                <dd>{checkIn.ticket.row}</dd>
              </div>
              <div>
                <dt>{messages.seat}</dt>
                <dd>{checkIn.ticket.label}</dd>
              </div>
            </dl>
          </div>
        )}
        {checkIn?.wasOffline && (
          <p className="row">
            <CloudOff size={18} /> {messages.checkedOffline}
          </p>
        )}
      </div>
      <button className="button" onClick={onClose}>
        {messages.next}
      </button>
    </div>
  );
}
