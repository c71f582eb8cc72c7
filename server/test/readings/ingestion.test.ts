import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { hourlyReadings, readings } from '../../src/db/schema/readings.js';
import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { normalizeReadings } from '../../src/modules/readings/normalizeReadings.js';
import { METRICS } from '../../src/modules/readings/schemas.js';
import { formatTimestamp } from '../../src/validation.js';
import { START_TIME } from '../support/fakeClock.js';
import { startLiveOffice } from '../support/liveOffice.js';

const formatMinutesAgo = minutes => formatTimestamp(START_TIME - minutes * MINUTE_MS);

async function ingestReadings(...messages) {
  const office = await startLiveOffice();
  for (const message of messages)
    await office.hubClient.publishReadings(office.sensor, ...[message].flat());
  return {
    space: await office.fetchSpace(),
    storedReadings: office.server.db.select().from(readings).all(),
    storedHours: office.server.db.select().from(hourlyReadings).all(),
    rejections: office.server.services.hubDiagnostics.listRejections(office.hub.id),
  };
}

describe('reading ingestion', () => {
  it("makes a reading the space's latest, with its bands", async () => {
    const { space } = await ingestReadings({ tempC: 25.6, co2Ppm: 1500, pm25: 9 });
    expect(space).toMatchObject({
      latestReading: { tempC: 25.6, co2Ppm: 1500, pm25: 9, pm10: null },
      metricBands: { co2Ppm: 'fair', pm25: 'good', pm10: null },
      airQuality: 'fair',
    });
  });

  it.each([
    ['co2Ppm', 0],
    ['co2Ppm', 65_535],
    ['tempC', -1000.99],
    ['pm25', -1],
    ['tvocPpb', 'nan'],
  ])('stores %s %s as null and keeps the valid metrics', async (metric, value) => {
    const { space } = await ingestReadings({ humidityPct: 48, [metric]: value });
    expect(space.latestReading).toMatchObject({ humidityPct: 48, [metric]: null });
  });

  it('tells the installer which metric was dropped', async () => {
    const { rejections } = await ingestReadings({ co2Ppm: 65_535 });
    expect(rejections[0].cause).toBe(
      'readings.0.co2Ppm: must be between 200 and 40000, received 65535'
    );
  });

  it.each([
    ['in 1970', '1970-01-01T00:00:12Z'],
    ['six minutes ahead', formatMinutesAgo(-6)],
    ['without an offset', '2027-07-14T05:19:00'],
  ])('uses the receipt time for a single reading dated %s', async (_description, at) => {
    const { space } = await ingestReadings({ at, tempC: 24 });
    expect(space.latestReading.at).toBe(formatTimestamp(START_TIME));
  });

  it('keeps two undated readings that arrive in the same millisecond', async () => {
    const { storedReadings } = await ingestReadings({ tempC: 24 }, { tempC: 25 });
    expect(storedReadings.map(({ tempC }) => tempC)).toEqual([24, 25]);
  });

  it('keeps only the dated readings of a batch', async () => {
    const { storedReadings } = await ingestReadings([
      { at: formatMinutesAgo(2), tempC: 23 },
      { tempC: 25 },
    ]);
    expect(storedReadings).toMatchObject([{ tempC: 23 }]);
  });

  it('rejects a reading older than the retention period', async () => {
    const { storedReadings } = await ingestReadings({
      at: formatTimestamp(START_TIME - 31 * DAY_MS),
      tempC: 23,
    });
    expect(storedReadings).toEqual([]);
  });

  it('adds a backfilled reading to the history without replacing the latest', async () => {
    const { space, storedReadings } = await ingestReadings(
      { tempC: 25 },
      { at: formatMinutesAgo(90), tempC: 21 }
    );
    expect([space.latestReading.tempC, storedReadings.length]).toEqual([25, 2]);
  });

  it('rolls up minimum, maximum, sum and count per hour', async () => {
    const { storedHours } = await ingestReadings(
      { at: formatMinutesAgo(3), co2Ppm: 600 },
      { at: formatMinutesAgo(2), tempC: 26 },
      { at: formatMinutesAgo(1), tempC: 22 }
    );
    expect(storedHours).toMatchObject([
      {
        tempCMin: 22,
        tempCMax: 26,
        tempCSum: 48,
        tempCCount: 2,
        co2PpmMin: 600,
        co2PpmCount: 1,
        pm10Min: null,
      },
    ]);
  });

  it('counts a redelivered reading once', async () => {
    const reading = { at: formatMinutesAgo(1), tempC: 24 };
    const { storedHours } = await ingestReadings(reading, reading);
    expect(storedHours).toMatchObject([{ tempCCount: 1 }]);
  });

  it('turns any JSON value into a finite number or null', () => {
    const rawReading = fc.dictionary(fc.constantFrom('at', ...METRICS), fc.jsonValue());
    const timeLimits = { receivedAt: START_TIME, latestAt: 0, retainedFrom: 0 };
    fc.assert(
      fc.property(rawReading, raw => {
        const [reading] = normalizeReadings([raw], timeLimits).readings;
        expect(
          Object.values(reading).every(value => value === null || Number.isFinite(value))
        ).toBe(true);
      })
    );
  });
});
