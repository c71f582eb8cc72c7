import { eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { devices } from '../../db/schema/devices.js';
import { spaces } from '../../db/schema/sites.js';
import type { TimeRange } from '../../localTime.js';
import { METRICS } from '../readings/schemas.js';
import { isDeviceOfSite } from '../registration/constraints.js';
import { SPACE_ORDER } from '../registration/spaceOrder.js';
import { EXPORT_PAGE_SIZE, type ExportTable, type TimedRow } from './csvStream.js';

const SOURCES = {
  raw: {
    headers: METRICS,
    selectPage: `
      SELECT at, ${METRICS.join(', ')} FROM readings
      WHERE sensorId = ? AND at >= ? AND at < ? ORDER BY at LIMIT ${EXPORT_PAGE_SIZE}`,
  },
  hourly: {
    headers: METRICS.flatMap(name => [`${name}Min`, `${name}Mean`, `${name}Max`]),
    selectPage: `
      SELECT hourAt,
        ${METRICS.map(name => `${name}Min, round(${name}Sum / ${name}Count, 2), ${name}Max`).join(', ')}
      FROM hourly_readings
      WHERE sensorId = ? AND hourAt >= ? AND hourAt < ? ORDER BY hourAt LIMIT ${EXPORT_PAGE_SIZE}`,
  },
};

/** Rows are grouped by space, and ordered by time within it. */
export function createReadingTable(
  db: Database,
  siteId: string,
  { startAt, endAt }: TimeRange,
  resolution: keyof typeof SOURCES
): ExportTable {
  const source = SOURCES[resolution];
  const selectPage = db.$client
    .prepare<[string, number, number], TimedRow>(source.selectPage)
    .raw();
  const sensors = db
    .select({ id: devices.id, name: devices.name, spaceName: spaces.name, floor: spaces.floor })
    .from(devices)
    .innerJoin(spaces, eq(spaces.id, devices.spaceId))
    .where(isDeviceOfSite(siteId, 'sensor'))
    .orderBy(...SPACE_ORDER)
    .all();

  function* generatePages(): Generator<TimedRow[]> {
    for (const { id, name, spaceName, floor } of sensors) {
      let pageStartAt = startAt;
      while (pageStartAt < endAt) {
        const rows = selectPage.all(id, pageStartAt, endAt);
        yield rows.map(([at, ...values]) => [at, floor, spaceName, name, ...values]);
        const lastRowOfFullPage = rows[EXPORT_PAGE_SIZE - 1];
        pageStartAt = lastRowOfFullPage ? lastRowOfFullPage[0] + 1 : endAt;
      }
    }
  }

  return { headers: ['floor', 'space', 'sensor', ...source.headers], pages: generatePages() };
}
