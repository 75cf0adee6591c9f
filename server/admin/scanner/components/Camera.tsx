import { Camera as CameraIcon, CameraOff, ScanQrCode } from "lucide-react";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { enableAudio } from "../lib/playFeedback.ts";
import { readCameraCodes } from "../lib/readCameraCodes.ts";
import { getMessages } from "../messages.ts";

/** A code counts again only after it has been out of view for this long. */
const REPEAT_DELAY_MS = 3000;

type CameraError = "denied" | "insecure" | "unavailable";
type Props = { isPaused: boolean; onScan: (input: string) => void };

function classifyError(error: unknown): CameraError {
  if (!isSecureContext) return "insecure";
  const isDenied = error instanceof DOMException && error.name === "NotAllowedError";
  return isDenied ? "denied" : "unavailable";
}

export function Camera({ isPaused, onScan }: Props): ReactElement {
  const messages = getMessages().camera;
  const videoRef = useRef<HTMLVideoElement>(null);
  const lastCodeRef = useRef({ value: "", seenAt: 0 });
  const [isOn, setIsOn] = useState(false);
  const [error, setError] = useState<CameraError | null>(null);

  const handleCode = useEffectEvent((value: string) => {
    const lastCode = lastCodeRef.current;
    const isRepeat = value === lastCode.value && Date.now() - lastCode.seenAt < REPEAT_DELAY_MS;
    if (isPaused && !isRepeat) return;
    lastCodeRef.current = { value, seenAt: Date.now() };
    if (!isRepeat) onScan(value);
  });

  useEffect(() => {
    if (!isOn || !videoRef.current) return;
    const controller = new AbortController();
    readCameraCodes(videoRef.current, (value) => handleCode(value), controller.signal).catch(
      (cause: unknown) => {
        if (controller.signal.aborted) return;
        setError(classifyError(cause));
        setIsOn(false);
      },
    );
    return () => controller.abort();
  }, [isOn]);

  function startCamera(): void {
    enableAudio();
    setError(null);
    setIsOn(true);
  }

  return isOn ? (
    <div className="camera">
      <video ref={videoRef} muted playsInline />
      <div className="viewfinder" />
      <button className="icon-button" aria-label={messages.stop} onClick={() => setIsOn(false)}>
        <CameraOff size={20} />
      </button>
    </div>
  ) : (
    <div className="camera">
      <ScanQrCode size={64} strokeWidth={1.5} color="var(--brand)" />
      <button className="button primary" onClick={startCamera}>
        <CameraIcon size={20} /> {messages.start}
      </button>
      <p role={error ? "alert" : undefined}>{messages[error ?? "hint"]}</p>
    </div>
  );
}
