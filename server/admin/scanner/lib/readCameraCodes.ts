import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm?url";

const FRAME_INTERVAL_MS = 120;

// The default location is a CDN. `zxing-wasm` is pinned to the version that barcode-detector uses.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** An e-mail shows several tickets at once, so only the code nearest the centre counts. */
async function detectCentralCode(
  detector: BarcodeDetector,
  video: HTMLVideoElement,
): Promise<string | undefined> {
  const getDistance = ({ x, y, width, height }: DOMRectReadOnly): number =>
    Math.hypot(x + (width - video.videoWidth) / 2, y + (height - video.videoHeight) / 2);
  const codes = await detector.detect(video);
  codes.sort((left, right) => getDistance(left.boundingBox) - getDistance(right.boundingBox));
  return codes[0]?.rawValue;
}

/** Shows the rear camera in `video` and reports the QR code of each frame, until `signal` aborts. */
export async function readCameraCodes(
  video: HTMLVideoElement,
  onCode: (value: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", width: { ideal: 1280 } },
  });
  try {
    if (signal.aborted) return;
    video.srcObject = stream;
    await video.play();
    const detector = new BarcodeDetector({ formats: ["qr_code"] });
    while (!signal.aborted) {
      if (!stream.active) throw new Error("The camera stream has ended");
      const hasFrame = video.readyState >= video.HAVE_CURRENT_DATA;
      const value = hasFrame ? await detectCentralCode(detector, video) : undefined;
      if (value && !signal.aborted) onCode(value);
      await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
  } finally {
    stream.getTracks().forEach((track) => track.stop());
  }
}
