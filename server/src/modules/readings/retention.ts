import { setImmediate } from 'node:timers/promises';

import type { Context } from '../../context.js';
import { DAY_MS, HOUR_MS } from '../../durations.js';

/** Small enough that one delete holds the event loop for a few milliseconds. */
const MAX_ROWS_PER_DELETE = 2000;

export function getRetentionStart({ clock, config }: Context): number {
  return clock.now() - config.readingRetentionDays * DAY_MS;
}

/** Deletes expired raw readings, and all history of deleted sensors, without stalling requests. */
export function createRetentionService(context: Context) {
  const { db, scheduler } = context;
  const sqlite = db.$client;
  const selectDevice = sqlite.prepare<[string]>('SELECT 1 FROM devices WHERE id = ?');
  const selectNextSensorId = sqlite
    .prepare<[string], string | null>(
      'SELECT min(sensorId) FROM hourly_readings WHERE sensorId > ?'
    )
    .pluck();

  async function deleteRowsBefore(
    table: string,
    timeColumn: string,
    sensorId: string,
    before: number
  ) {
    const deleteChunk = sqlite.prepare(
      `DELETE FROM ${table} WHERE sensorId = ? AND ${timeColumn} < ? LIMIT ${MAX_ROWS_PER_DELETE}`
    );
    let deletedCount = MAX_ROWS_PER_DELETE;
    while (deletedCount === MAX_ROWS_PER_DELETE && !scheduler.isStopped()) {
      deletedCount = deleteChunk.run(sensorId, before).changes;
      await setImmediate();
    }
  }

  async function pruneReadings(): Promise<void> {
    let sensorId = selectNextSensorId.get('');
    while (sensorId) {
      const isDeleted = selectDevice.get(sensorId) === undefined;
      await deleteRowsBefore(
        'readings',
        'at',
        sensorId,
        isDeleted ? Infinity : getRetentionStart(context)
      );
      if (isDeleted && !scheduler.isStopped()) {
        await deleteRowsBefore('hourly_readings', 'hourAt', sensorId, Infinity);
      }
      sensorId = scheduler.isStopped() ? null : selectNextSensorId.get(sensorId);
    }
  }

  return {
    pruneReadings,
    start(): void {
      scheduler.runEvery(HOUR_MS, 'prune readings', pruneReadings);
    },
  };
}
