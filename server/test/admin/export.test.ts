import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { HOUR_MS, SECOND_MS } from '../../src/durations.js';
import { createCsvStream } from '../../src/modules/export/csvStream.js';
import { toTimeRange } from '../../src/localTime.js';
import { createOffice } from '../support/factories.js';
import { connectHub } from '../support/hubClient.js';
import { startConsole } from './consoleClient.js';

const JULY_13 = { firstDate: '2027-07-13', lastDate: '2027-07-13' };

const parseCsv = text => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

async function startExport() {
  const office = await startConsole();
  const { server, browser, sitePath, hub, sensor } = office;
  const hubClient = await connectHub(server, hub);
  const submitExport = values => browser.submit(`${sitePath}/export`, values);
  return {
    ...office,
    submitExport,
    publishReadings: (...readings) => hubClient.publishReadings(sensor, ...readings),
    downloadRows: async values => parseCsv((await submitExport(values)).html),
  };
}

describe('readings', () => {
  it("cover whole days of the site's time zone", async () => {
    const { publishReadings, downloadRows } = await startExport();
    await publishReadings(
      { at: '2027-07-12T14:59:59Z', tempC: 20 },
      { at: '2027-07-12T15:00:00Z', tempC: 21 },
      { at: '2027-07-13T14:59:59Z', tempC: 22 },
      { at: '2027-07-13T15:00:00Z', tempC: 23 }
    );

    expect(await downloadRows({ dataset: 'raw', ...JULY_13 })).toMatchObject([
      { localTime: '2027-07-13 00:00:00', space: 'Studio', tempC: '21', co2Ppm: '' },
      { localTime: '2027-07-13 23:59:59', space: 'Studio', tempC: '22', co2Ppm: '' },
    ]);
  });

  it("have each hour's minimum, mean and maximum", async () => {
    const { publishReadings, downloadRows } = await startExport();
    await publishReadings(
      { at: '2027-07-13T01:10:00Z', tempC: -2 },
      { at: '2027-07-13T01:50:00Z', tempC: 5 }
    );

    expect(await downloadRows({ dataset: 'hourly', ...JULY_13 })).toMatchObject([
      {
        localTime: '2027-07-13 10:00:00',
        tempCMin: '-2',
        tempCMean: '1.5',
        tempCMax: '5',
        pm25Mean: '',
      },
    ]);
  });

  it('appear exactly once across pages', async () => {
    const { publishReadings, downloadRows } = await startExport();
    const times = Array.from({ length: 1000 }, (_, index) =>
      new Date(Date.parse('2027-07-13T00:00:00Z') + index * SECOND_MS).toISOString()
    );
    const readings = times.map(at => ({ at, tempC: 24 }));
    await publishReadings(...readings.slice(0, 500));
    await publishReadings(...readings.slice(500));

    const rows = await downloadRows({ dataset: 'raw', ...JULY_13 });

    expect(rows.map(row => row.utcTime)).toEqual(times);
  });

  it('leave out other sites', async () => {
    const { server, downloadRows } = await startExport();
    const { hub, sensor } = createOffice(server);
    await (await connectHub(server, hub)).publishReadings(sensor, { tempC: 24 });

    expect(await downloadRows({ dataset: 'raw' })).toEqual([]);
  });
});

describe('the command log', () => {
  async function logCommand() {
    const office = await startExport();
    const { server, manager, unit } = office;
    await server
      .createClient(manager)
      .post('/commands')
      .send({ unitIds: [unit.id], action: 'set', setpointC: 22 });
    return office;
  }

  it('has the sender, settings and result of each command', async () => {
    const { downloadRows } = await logCommand();

    expect(await downloadRows({ dataset: 'commands' })).toMatchObject([
      { unit: 'Studio AC', user: 'Manager', setpointC: '22', errorCode: 'controller_offline' },
    ]);
  });

  it('leaves out other days', async () => {
    const { downloadRows } = await logCommand();

    expect(await downloadRows({ dataset: 'commands', ...JULY_13 })).toEqual([]);
  });
});

describe('formulas', () => {
  it('stay text in a name', async () => {
    const { browser, sitePath, space, publishReadings, downloadRows } = await startExport();
    await browser.submit(`${sitePath}/spaces/${space.id}/edit`, { name: '=1+1' });
    await publishReadings({ tempC: 24 });

    expect(await downloadRows({ dataset: 'raw' })).toMatchObject([{ space: "'=1+1" }]);
  });

  it.each(['+1', '-1+1', '@SUM(A1)', '\t=1', '=1+1\nE5'])('are escaped in %j', async value => {
    const chunks = await createCsvStream(
      { headers: ['value'], pages: [[[0, value]]] },
      'UTC'
    ).toArray();

    expect(parseCsv(chunks.join(''))).toMatchObject([{ value: `'${value}` }]);
  });
});

describe('the date range', () => {
  it('must not end before it starts', async () => {
    const { submitExport } = await startExport();

    const page = await submitExport({ firstDate: '2027-07-14', lastDate: '2027-07-13' });

    expect(page.getFieldError('lastDate')).toMatch(/cannot be before/);
  });

  it('must not reach back to raw readings that have expired', async () => {
    const { submitExport } = await startExport();

    const page = await submitExport({ dataset: 'raw', firstDate: '2027-06-14' });

    expect(page.getFieldError('firstDate')).toContain('go back to 2027-06-15');
  });

  it('has 25 hours on the day that the clocks go back', () => {
    const { startAt, endAt } = toTimeRange('2027-10-31', '2027-10-31', 'Europe/Berlin');

    expect(endAt - startAt).toBe(25 * HOUR_MS);
  });
});
