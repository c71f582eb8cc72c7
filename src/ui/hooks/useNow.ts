import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** Returns the current time in milliseconds and refreshes it, so relative times do not freeze. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return nowMs;
}
