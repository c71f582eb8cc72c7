import type { Context } from '../../context.js';
import type { DeviceRow } from '../../db/schema/devices.js';
import { formatTimestamp } from '../../validation.js';
import type { DeviceService } from '../devices/deviceService.js';
import { assessAir } from './bands.js';
import type { HistoryService } from './historyService.js';
import { normalizeReadings, type RawReading, type TimedValues } from './normalizeReadings.js';
import { createReadingWriter } from './readingWriter.js';
import { getRetentionStart } from './retention.js';

export function createIngestionService(
  context: Context,
  devices: DeviceService,
  history: HistoryService
) {
  const { db, clock, events, runTransaction } = context;
  const writeReadings = createReadingWriter(db);

  function updateLatestReading(sensor: DeviceRow, readings: TimedValues[]): void {
    const newest = readings.reduce((left, right) => (right.at > left.at ? right : left));
    if (newest.at <= (sensor.lastSeen ?? 0)) return;

    const { at, ...values } = newest;
    devices.recordActivity(sensor, at, values);
    const { id: sensorId, siteId, spaceId } = sensor;
    if (spaceId === null) return;
    const reading = { sensorId, spaceId, at: formatTimestamp(at), ...values, ...assessAir(values) };
    events.publish('latestReadingChanged', { siteId, reading });
  }

  return {
    /** Stores the valid part of `rawReadings`, and returns a warning for each dropped part. */
    ingestReadings(sensor: DeviceRow, rawReadings: RawReading[]): string[] {
      const { readings, warnings } = normalizeReadings(rawReadings, {
        receivedAt: clock.now(),
        latestAt: sensor.lastSeen ?? 0,
        retainedFrom: getRetentionStart(context),
      });

      if (readings.length > 0) {
        runTransaction(() => {
          writeReadings(sensor.id, readings);
          history.invalidateTrend(sensor.id);
          updateLatestReading(sensor, readings);
        });
      }
      return warnings;
    },
  };
}
