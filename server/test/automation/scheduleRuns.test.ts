import { describe, expect, it } from 'vitest';

import { commands } from '../../src/db/schema/commands.js';
import { presets } from '../../src/db/schema/sites.js';
import { MINUTE_MS, SECOND_MS } from '../../src/durations.js';
import { createOffice, createSpace, createUnit } from '../support/factories.js';
import { connectSocket } from '../support/socketClient.js';
import { startScheduleOffice } from './scheduleOffice.js';

function createUnits(office, count) {
  office.server.context.runTransaction(() => {
    for (let index = 0; index < count; index++) createUnit(office.server, office);
  });
}

const listCommandedUnitIds = ({ server }) =>
  server.db
    .select()
    .from(commands)
    .all()
    .map(({ unitId }) => unitId);

async function listNotifications(client) {
  await client.flushEvents();
  return client.listPayloads('notification').filter(({ kind }) => kind === 'schedule');
}

describe('a schedule run', () => {
  it("turns units off at the site's local time, under the entry's name", async () => {
    const office = await startScheduleOffice();
    office.createSchedule();
    office.advanceUntilDue();
    expect(await office.fetchCommandLog()).toMatchObject([
      {
        source: 'schedule',
        scheduleName: 'Evening',
        payload: { power: false },
        at: '2027-07-14T05:25:00.000Z',
      },
    ]);
  });

  it("applies its preset, which becomes the space's", async () => {
    const office = await startScheduleOffice({ unitState: { power: false } });
    office.createSchedule({ presetId: office.preset.id });
    office.advanceUntilDue();
    expect(await office.fetchSpace()).toMatchObject({
      presetId: office.preset.id,
      units: [{ targetState: { power: true, mode: 'cool', setpointC: 24 } }],
    });
  });

  it.each([
    ['on another weekday', { weekdays: [1, 2, 4, 5] }],
    ['while disabled', { isEnabled: false }],
    ['for a time that was past when it was saved', { localTime: '14:19' }],
  ])('does not start %s', async (_, overrides) => {
    const office = await startScheduleOffice();
    office.createSchedule(overrides);
    office.advanceUntilDue();
    expect(office.listRuns()).toEqual([]);
  });

  it('reaches only its own spaces', async () => {
    const office = await startScheduleOffice();
    createUnit(office.server, { ...office, space: createSpace(office.server, office.site) });
    office.createSchedule({ spaceIds: [office.space.id] });
    office.advanceUntilDue();
    expect(listCommandedUnitIds(office)).toEqual([office.unit.id]);
  });

  it('for some spaces overrides a site-wide one at the same time', async () => {
    const office = await startScheduleOffice();
    office.createSchedule({ name: 'A', presetId: office.preset.id, spaceIds: [office.space.id] });
    office.createSchedule({ name: 'B' });
    office.advanceUntilDue();
    office.clock.advanceBy(SECOND_MS);
    expect((await office.fetchUnit()).targetState.power).toBe(true);
  });

  it('reaches only its own site', async () => {
    const office = await startScheduleOffice();
    createOffice(office.server);
    office.createSchedule();
    office.advanceUntilDue();
    expect(listCommandedUnitIds(office)).toEqual([office.unit.id]);
  });

  it('reaches more units than one request may hold', async () => {
    const office = await startScheduleOffice();
    createUnits(office, 249);
    office.createSchedule();
    office.clock.advanceBy(6 * MINUTE_MS);
    expect(new Set(listCommandedUnitIds(office)).size).toBe(250);
  });

  it('resumes after a restart between batches, and repeats no unit', async () => {
    const office = await startScheduleOffice();
    createUnits(office, 119);
    office.createSchedule();
    office.advanceUntilDue();
    expect(listCommandedUnitIds(office).length).toBeLessThan(120);

    await office.server.restart();
    office.clock.advanceBy(MINUTE_MS);
    expect(listCommandedUnitIds(office)).toHaveLength(120);
  });

  it('does not turn units off when its preset was deleted', async () => {
    const office = await startScheduleOffice();
    office.createSchedule({ presetId: office.preset.id });
    office.server.db.delete(presets).run();
    office.advanceUntilDue();
    expect(office.listRuns()).toMatchObject([{ status: 'preset_deleted' }]);
    expect(listCommandedUnitIds(office)).toEqual([]);
  });
});

describe('the notification of a run', () => {
  it('is sent once, and counts skipped and silent units', async () => {
    const office = await startScheduleOffice();
    createUnits(office, 1);
    await office.reportRunning(createUnit(office.server, office));
    const client = await connectSocket(office.server, office.manager);
    office.createSchedule();
    office.advanceUntilDue();
    await office.hubClient.publishAck(await office.hubClient.waitForCommand());
    office.clock.advanceBy(2 * MINUTE_MS);

    expect(await listNotifications(client)).toMatchObject([
      { title: 'Evening did not reach 2 units', target: { screen: 'control' } },
    ]);
  });

  it('is not sent when every unit confirms', async () => {
    const office = await startScheduleOffice();
    const client = await connectSocket(office.server, office.manager);
    office.createSchedule();
    office.advanceUntilDue();
    await office.hubClient.publishAck(await office.hubClient.waitForCommand());
    office.clock.advanceBy(30 * SECOND_MS);

    expect(office.listRuns()).toMatchObject([{ status: 'finished', confirmedCount: 1 }]);
    expect(await listNotifications(client)).toEqual([]);
  });
});
