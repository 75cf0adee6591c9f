import { useCallback, useEffect, useState } from "react";

type Countdown = { secondsLeft: number; start: (seconds: number) => void };

/** A wait in whole seconds, such as a Retry-After. It keeps counting while the app is in the background. */
export function useCountdown(initialSeconds = 0): Countdown {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setSecondsLeft(Math.max(0, Math.round((deadline - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  const start = useCallback((seconds: number) => {
    setDeadline(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }, []);

  return { secondsLeft, start };
}
