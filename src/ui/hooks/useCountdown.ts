import { useEffect, useState } from 'react';

/** Returns the whole seconds left of `durationSeconds`, counted from the first render. */
export function useCountdown(durationSeconds: number): number {
  // Timers stop while the user is in the mail app, so the count follows the clock, not the ticks.
  const [startMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((nowMs - startMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return remainingSeconds;
}
