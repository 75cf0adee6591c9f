import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { CheckIn } from "../../src/api/generated/types.gen.ts";
import { SCANS_QUERY_KEY } from "../hooks/useRecords.ts";
import { describeSeat } from "../lib/describeScan.ts";
import { getMessages } from "../messages.ts";
import { undoScan } from "../offline/scans.ts";
import { Notice } from "./Notice.tsx";

type Props = { checkIn: CheckIn; onClose: () => void };

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function UndoDialog({ checkIn, onClose }: Props): ReactElement {
  const messages = getMessages().door;
  const queryClient = useQueryClient();
  const undo = useMutation({
    mutationFn: () => undoScan(checkIn.id),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: SCANS_QUERY_KEY });
      onClose();
    },
  });
  // "Keep" comes first and takes the focus, so that a USB scanner's Enter cannot confirm.
  return (
    <dialog ref={openDialog} className="card" aria-label={messages.undoTitle} onClose={onClose}>
      <h2>{messages.undoTitle}</h2>
      <p>
        <b>{describeSeat(checkIn)}.</b> {messages.undoDescription}
      </p>
      {undo.isError && <Notice tone="danger">{undo.error.message}</Notice>}
      <button className="button" onClick={onClose}>
        {messages.keep}
      </button>
      <button className="button primary" aria-busy={undo.isPending} onClick={() => undo.mutate()}>
        {messages.undoConfirm}
      </button>
    </dialog>
  );
}
