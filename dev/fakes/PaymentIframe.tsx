import { useEffect, useRef, type ReactElement } from "react";
import type { PaymentViewProps } from "@/services/paymentView";

/** The browser's payment view. The stand-in page reports its navigation with a message. */
export default function PaymentIframe({ url, onNavigate, onLoad }: PaymentViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<{ type?: string; url: string }>): void {
      if (source === iframeRef.current?.contentWindow && data.type === "navigation")
        onNavigate(data.url);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onNavigate]);

  return (
    <iframe
      ref={iframeRef}
      title="Payment page"
      src={url}
      onLoad={onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
