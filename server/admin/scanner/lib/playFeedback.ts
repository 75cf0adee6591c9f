import type { Tone } from "./describeScan.ts";

type Feedback = { frequenciesHz: number[]; noteMs: number; vibrationMs: number[] };

const VOLUME = 0.2;
const feedbackByTone: Record<Tone, Feedback> = {
  success: { frequenciesHz: [880, 1320], noteMs: 90, vibrationMs: [80] },
  warning: { frequenciesHz: [520, 520, 520], noteMs: 150, vibrationMs: [120, 80, 120, 80, 120] },
  danger: { frequenciesHz: [240, 170], noteMs: 320, vibrationMs: [600] },
};

let audioContext: AudioContext | undefined;

/** Call it during a tap or a key press: Safari stays silent until then. */
export function enableAudio(): AudioContext {
  audioContext ??= new AudioContext();
  void audioContext.resume();
  return audioContext;
}

export function playFeedback(tone: Tone): void {
  const { frequenciesHz, noteMs, vibrationMs } = feedbackByTone[tone];
  if ("vibrate" in navigator) navigator.vibrate(vibrationMs);

  const context = enableAudio();
  const gain = new GainNode(context, { gain: VOLUME });
  gain.connect(context.destination);
  frequenciesHz.forEach((frequency, index) => {
    const oscillator = new OscillatorNode(context, { type: "square", frequency });
    const startTime = context.currentTime + (index * noteMs) / 1000;
    oscillator.connect(gain);
    oscillator.start(startTime);
    oscillator.stop(startTime + (0.8 * noteMs) / 1000);
  });
}
