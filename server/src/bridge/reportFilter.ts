import type { Clock } from '../clock.js';
import { MINUTE_MS } from '../durations.js';

/** Passes a report that has changed, and repeats a steady one so that its device stays online. */
export function createReportFilter(clock: Clock, repeatIntervalMs = MINUTE_MS) {
  let previous: { json: string; at: number } | undefined;

  return {
    /** Returns true if `report` is due, and then counts it as sent. */
    acceptReport(report: object): boolean {
      const json = JSON.stringify(report);
      const isDue =
        previous?.json !== json || Math.abs(clock.now() - previous.at) >= repeatIntervalMs;
      if (isDue) previous = { json, at: clock.now() };
      return isDue;
    },
    reset: (): void => {
      previous = undefined;
    },
  };
}
