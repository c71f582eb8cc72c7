import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { devices } from '../../src/db/schema/devices.js';
import { hourlyReadings, readings } from '../../src/db/schema/readings.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import { formatTimestamp } from '../../src/validation.js';
import { createOffice } from '../support/factories.js';
import { START_TIME } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const listMinutes = (count, step = 1) => Array.from({ length: count }, (_, index) => index * step);

async function startWithHistory(minutesAgoList, getTempC = () => 24) {
  const server = await startTestServer();
  const { sensor, space, occupant } = createOffice(server);
  server.services.ingestion.ingestReadings(
    sensor,
    minutesAgoList.map(minutes => ({
      at: formatTimestamp(START_TIME - minutes * MINUTE_MS),
      tempC: getTempC(minutes),
    }))
  );
  const client = server.createClient(occupant);
  return {
    server,
    sensor,
    requestHistory: hours => client.get(`/spaces/${space.id}/readings`).query({ hours }),
    fetchTrend: async () => (await client.get('/spaces')).body[0].tempTrend,
    countRows: table => server.db.select().from(table).all().length,
  };
}

describe('reading history', () => {
  it.each([1, 24, 48, 49, 168, 299, 720])('returns at most 300 items for %i hours', async hours => {
    const { requestHistory } = await startWithHistory([-5, ...listMinutes(1440, hours / 24)]);
    expect((await requestHistory(hours)).body.length).toBeLessThanOrEqual(300);
  });

  it('returns the oldest item first', async () => {
    const { requestHistory } = await startWithHistory([0, 30, 60], minutes => 20 + minutes / 30);
    expect((await requestHistory(24)).body.map(({ tempC }) => tempC)).toEqual([22, 21, 20]);
  });

  it('returns the mean of a bucket, and null for a metric without values', async () => {
    const { requestHistory } = await startWithHistory([1, 2], minutes => 20 + minutes);
    expect((await requestHistory(720)).body).toMatchObject([{ tempC: 21.5, co2Ppm: null }]);
  });

  it('marks the first item after more than ten silent minutes', async () => {
    const { requestHistory } = await startWithHistory([0, 9, 120, 129]);
    expect((await requestHistory(24)).body.map(({ isAfterGap }) => isAfterGap)).toEqual([
      false,
      false,
      true,
      false,
    ]);
  });

  it('marks a missing hour in a long range', async () => {
    const { requestHistory } = await startWithHistory([0, 60, 180]);
    expect((await requestHistory(168)).body.map(({ isAfterGap }) => isAfterGap)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('refuses more than 720 hours', async () => {
    const { requestHistory } = await startWithHistory([0]);
    expect((await requestHistory(721)).body).toMatchObject({
      status: 400,
      errors: [{ field: 'hours' }],
    });
  });

  it('gives each space 24 hourly means, with null for a silent hour', async () => {
    const { fetchTrend } = await startWithHistory([0, 120], minutes => 24 - minutes / 60);
    expect(await fetchTrend()).toEqual([...new Array(21).fill(null), 22, null, 24]);
  });

  it('includes a backfilled hour in a trend that was read before', async () => {
    const { server, sensor, fetchTrend } = await startWithHistory([0]);
    await fetchTrend();
    const at = formatTimestamp(START_TIME - HOUR_MS);
    server.services.ingestion.ingestReadings(sensor, [{ at, tempC: 21 }]);
    expect((await fetchTrend()).slice(-2)).toEqual([21, 24]);
  });

  it("shifts a silent sensor's trend with each hour", async () => {
    const { server, fetchTrend } = await startWithHistory([0]);
    await fetchTrend();
    server.clock.jumpBy(HOUR_MS);
    expect((await fetchTrend()).slice(-2)).toEqual([24, null]);
  });
});

describe('retention', () => {
  it('deletes raw readings after 30 days, in several chunks', async () => {
    const { server, countRows } = await startWithHistory(listMinutes(5000));
    server.clock.jumpBy(30 * DAY_MS - 9 * MINUTE_MS);
    await expect.poll(() => countRows(readings)).toBe(10);
  });

  it('keeps the hourly rollup of deleted readings', async () => {
    const { server, countRows } = await startWithHistory([0, 60]);
    server.clock.jumpBy(400 * DAY_MS);
    await server.services.retention.pruneReadings();
    expect([countRows(readings), countRows(hourlyReadings)]).toEqual([0, 2]);
  });

  it('deletes all history of a deleted sensor', async () => {
    const { server, sensor, countRows } = await startWithHistory([0, 60]);
    server.db.delete(devices).where(eq(devices.id, sensor.id)).run();
    await server.services.retention.pruneReadings();
    expect([countRows(readings), countRows(hourlyReadings)]).toEqual([0, 0]);
  });
});
