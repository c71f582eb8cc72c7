import { DAY_MS, MINUTE_MS } from '../../durations.js';
import { MAX_READINGS_PER_MESSAGE } from '../../mqtt/protocol.js';
import { formatTimestamp } from '../../validation.js';
import type { SensorMapping } from '../config.js';
import type { BridgeContext, Reporter } from '../context.js';
import { createReportFilter } from '../reportFilter.js';
import { readSensorValues } from './metrics.js';

interface BufferedReading {
  at: number;
  values: ReturnType<typeof readSensorValues>;
}

/** Samples one sensor, and keeps each reading until the server has stored it or it is a day old. */
export function createSensorReporter(
  { clock, sessions, topics }: BridgeContext,
  sensorId: string,
  mapping: SensorMapping
): Reporter {
  const filter = createReportFilter(clock);
  let buffer: BufferedReading[] = [];
  let isFlushing = false;

  async function flushBuffer(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    while (sessions.hub && buffer.length > 0) {
      // The newest go first, so that the app never shows a backfilled value as the latest.
      const batch = new Set(buffer.slice(-MAX_READINGS_PER_MESSAGE));
      const readings = [...batch].map(({ at, values }) => ({ at: formatTimestamp(at), ...values }));
      if (!(await sessions.hub.publishJson(topics.getReadingsTopic(sensorId), { readings }))) break;
      buffer = buffer.filter(reading => !batch.has(reading));
    }
    isFlushing = false;
  }

  return {
    publishReport() {
      const now = clock.now();
      // One reading a minute bounds the buffer during an outage.
      if (!sessions.hub && now - (buffer.at(-1)?.at ?? 0) < MINUTE_MS) return;

      const values = readSensorValues(mapping, sessions.homeAssistant?.entities);
      if (!filter.acceptReport(values)) return;
      if (Object.keys(values).length === 0) {
        void sessions.hub?.publishJson(topics.getStatusTopic(sensorId), { status: 'offline' });
        return;
      }
      buffer.push({ at: now, values });
      while (buffer[0] && now - buffer[0].at > DAY_MS) buffer.shift();
      void flushBuffer();
    },

    handleHubConnected() {
      filter.reset();
      void flushBuffer();
    },
  };
}
