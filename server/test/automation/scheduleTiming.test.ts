import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sites } from '../../src/db/schema/sites.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/durations.js';
import { formatLocalDate } from '../../src/localTime.js';
import { generateOccurrences } from '../../src/modules/automation/schedules/occurrences.js';
import { formatTimestamp } from '../../src/validation.js';
import { createFakeClock } from '../support/fakeClock.js';
import { connectHub } from '../support/hubClient.js';
import { COOLING } from '../support/liveOffice.js';
import { MINUTES_UNTIL_DUE, SCHEDULE_DEFAULTS, startScheduleOffice } from './scheduleOffice.js';

async function restartAfter(office, downtimeMs) {
  await office.server.stop();
  office.clock.jumpBy(downtimeMs);
  await office.server.start();
  const hubClient = await connectHub(office.server, office.hub);
  await hubClient.publishState(office.unit, COOLING);
  office.clock.advanceBy(30 * SECOND_MS);
}

describe('clock changes', () => {
  it.each([
    ['forward', '2027-03-27T23:00:00Z', '2027-03-28T01:00:00.000Z'],
    ['back', '2027-10-30T23:00:00Z', '2027-10-31T00:30:00.000Z'],
  ])('runs 02:30 once on the night the clocks go %s', async (_, startTime, expectedAt) => {
    const office = await startScheduleOffice({ clock: createFakeClock(Date.parse(startTime)) });
    office.server.db.update(sites).set({ timezone: 'Europe/Berlin' }).run();
    office.createSchedule({ localTime: '02:30' });
    for (let index = 0; index < 48; index++) office.clock.jumpBy(5 * MINUTE_MS);
    expect((await office.fetchCommandLog()).map(({ at }) => at)).toEqual([expectedAt]);
  });

  it('gives any daily entry one occurrence on each local date around a clock change', () => {
    const changes = fc.constantFrom(
      ['America/New_York', '2027-03-14'],
      ['America/New_York', '2027-11-07'],
      ['America/Santiago', '2027-04-04'],
      ['America/Santiago', '2027-09-05'],
      ['Australia/Lord_Howe', '2027-10-03']
    );
    const localTimes = fc.constantFrom(
      '00:00',
      '00:30',
      '01:30',
      '02:00',
      '02:15',
      '03:00',
      '23:30'
    );
    fc.assert(
      fc.property(changes, localTimes, ([timezone, date], localTime) => {
        const schedule = { ...SCHEDULE_DEFAULTS, localTime, timezone };
        const occurrences = generateOccurrences(schedule, Date.parse(date) - 2 * DAY_MS);
        const dayIndexes = Array.from({ length: 5 }, () => occurrences.next().value).map(
          at => Date.parse(formatLocalDate(at, timezone)) / DAY_MS
        );
        expect(dayIndexes.map(dayIndex => dayIndex - dayIndexes[0])).toEqual([0, 1, 2, 3, 4]);
      })
    );
  });
});

describe('downtime', () => {
  it('runs an entry that is under 15 minutes late, once the hub is back', async () => {
    const office = await startScheduleOffice();
    office.createSchedule();
    await restartAfter(office, (MINUTES_UNTIL_DUE + 15) * MINUTE_MS - SECOND_MS);
    expect(await office.fetchCommandLog()).toMatchObject([{ result: 'pending' }]);
  });

  it('logs an entry that is 15 minutes late as missed', async () => {
    const office = await startScheduleOffice();
    office.createSchedule();
    await restartAfter(office, (MINUTES_UNTIL_DUE + 15) * MINUTE_MS);
    expect(office.listRuns()).toMatchObject([{ status: 'missed' }]);
    expect(await office.fetchCommandLog()).toEqual([]);
  });

  it('logs each missed day', async () => {
    const office = await startScheduleOffice();
    office.createSchedule();
    await restartAfter(office, 2 * DAY_MS);
    expect(office.listRuns().map(({ scheduledAt }) => formatTimestamp(scheduledAt))).toEqual([
      '2027-07-14T05:25:00.000Z',
      '2027-07-15T05:25:00.000Z',
    ]);
  });

  it('runs two late entries in their order', async () => {
    const office = await startScheduleOffice();
    office.createSchedule({ localTime: '14:26' });
    office.createSchedule({ localTime: '14:25', presetId: office.preset.id });
    await restartAfter(office, 10 * MINUTE_MS);
    office.clock.advanceBy(SECOND_MS);
    expect((await office.fetchCommandLog()).map(({ action }) => action)).toEqual([
      'power',
      'preset',
    ]);
  });

  it('does not repeat a run after a restart', async () => {
    const office = await startScheduleOffice();
    office.createSchedule();
    office.advanceUntilDue();
    await restartAfter(office, MINUTE_MS);
    expect(office.listRuns()).toHaveLength(1);
  });
});

describe('a holiday', () => {
  it('skips an entry that turns units on', async () => {
    const office = await startScheduleOffice();
    office.addHoliday('2027-07-14');
    office.createSchedule({ presetId: office.preset.id });
    office.advanceUntilDue();
    expect(office.listRuns()).toMatchObject([{ status: 'holiday' }]);
    expect(await office.fetchCommandLog()).toEqual([]);
  });

  it('still runs an entry that turns units off', async () => {
    const office = await startScheduleOffice();
    office.addHoliday('2027-07-14');
    office.createSchedule();
    office.advanceUntilDue();
    expect(await office.fetchCommandLog()).toMatchObject([{ payload: { power: false } }]);
  });
});

describe('GET /schedules/next', () => {
  it('is null without an enabled entry', async () => {
    const office = await startScheduleOffice();
    office.createSchedule({ isEnabled: false });
    expect(await office.fetchNextAction()).toBeNull();
  });

  it('returns the earliest action', async () => {
    const office = await startScheduleOffice();
    office.createSchedule({ name: 'Morning', localTime: '08:30', presetId: office.preset.id });
    office.createSchedule({ localTime: '19:00', spaceIds: [office.space.id] });
    expect(await office.fetchNextAction()).toEqual({
      scheduleName: 'Evening',
      at: '2027-07-14T10:00:00.000Z',
      presetId: null,
      spaceIds: [office.space.id],
    });
  });

  it("passes over a holiday, by the site's date and not by UTC's", async () => {
    const office = await startScheduleOffice();
    office.addHoliday('2027-07-15');
    office.createSchedule({ localTime: '08:30', presetId: office.preset.id });
    expect((await office.fetchNextAction()).at).toBe('2027-07-15T23:30:00.000Z');
  });

  it('refuses an occupant', async () => {
    const { occupantClient } = await startScheduleOffice();
    expect((await occupantClient.get('/schedules/next')).status).toBe(403);
  });
});
