import { useState } from "react";
import { useRequestId } from "./useRequestId";

export type DraftMessage = { id: string; text: string };

type Draft = {
  text: string;
  setText: (text: string) => void;
  getMessage: () => DraftMessage;
  markSent: (message: DraftMessage) => void;
};

/** The text of a `Composer`. It and its id stay until `markSent`. */
export function useDraft(): Draft {
  const [text, setText] = useState("");
  const requestId = useRequestId();

  function getMessage(): DraftMessage {
    return { id: requestId.getId(text.trim()), text: text.trim() };
  }

  function markSent(message: DraftMessage): void {
    requestId.reset();
    // The input stays editable during the request, so it may hold newer text.
    setText((currentText) => currentText.replace(message.text, "").trimStart());
  }

  return { text, setText, getMessage, markSent };
}
