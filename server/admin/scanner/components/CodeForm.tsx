import { type FormEvent, type ReactElement, useEffect, useRef, useState } from "react";
import { enableAudio } from "../lib/playFeedback.ts";
import { getMessages } from "../messages.ts";

type Props = { isBusy: boolean; onScan: (input: string) => void };

/** Takes a typed code, or the keystrokes of a USB scanner wherever the focus is. */
export function CodeForm({ isBusy, onScan }: Props): ReactElement {
  const messages = getMessages().door;
  const inputRef = useRef<HTMLInputElement>(null);
  const [code, setCode] = useState("");

  useEffect(() => {
    function focusInput({ key, ctrlKey, metaKey }: KeyboardEvent): void {
      if (/^\S$/u.test(key) && !ctrlKey && !metaKey) inputRef.current?.focus();
    }
    document.addEventListener("keydown", focusInput);
    return () => document.removeEventListener("keydown", focusInput);
  }, []);

  function submitCode(event: FormEvent): void {
    event.preventDefault();
    if (!code.trim()) return;
    enableAudio();
    // Closes the on-screen keyboard, which would cover the result.
    inputRef.current?.blur();
    setCode("");
    onScan(code);
  }

  return (
    <form className="card code-form" onSubmit={submitCode}>
      <label htmlFor="ticket-code">{messages.code}</label>
      <div className="row">
        <input
          ref={inputRef}
          id="ticket-code"
          className="grow code"
          placeholder="XXXX-XXXX"
          aria-describedby="ticket-code-hint"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="go"
          value={code}
          onChange={(event) => setCode(event.target.value)}
        />
        <button className="button primary" aria-busy={isBusy}>
          {messages.check}
        </button>
      </div>
      <p id="ticket-code-hint" className="caption">
        {messages.codeHint}
      </p>
    </form>
  );
}
