import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import { startConsole } from '../admin/consoleClient.js';
import { createOffice, createPreset } from '../support/factories.js';

const EVENING = { name: 'Evening', localTime: '19:00', action: 'off' };

async function startSchedulePages() {
  const session = await startConsole();
  const { browser, sitePath } = session;
  return {
    ...session,
    addSchedule: values => browser.submit(`${sitePath}/schedules/new`, { ...EVENING, ...values }),
    addHoliday: date => browser.submit(`${sitePath}/schedules/holidays`, { date, name: 'Closed' }),
  };
}

describe('schedule pages', () => {
  it("lists a new entry with its next run in the site's time zone", async () => {
    const { addSchedule } = await startSchedulePages();
    expect((await addSchedule()).listRows()).toEqual([
      [
        'Evening',
        expect.stringMatching(/19:00\s*Monday to Friday/),
        'Turn off',
        'All spaces',
        'Wed, Jul 14, 19:00',
      ],
    ]);
  });

  it('shows the saved values for editing', async () => {
    const { addSchedule, server, site, space } = await startSchedulePages();
    const values = {
      action: createPreset(server, site).id,
      weekdays: ['6'],
      scope: 'spaces',
      spaceIds: [space.id],
      status: 'disabled',
    };
    const editPage = await (await addSchedule(values)).followLink('Evening');
    expect(editPage.getValues()).toMatchObject({ ...EVENING, ...values });
  });

  it('saves an edit', async () => {
    const { addSchedule } = await startSchedulePages();
    const editPage = await (await addSchedule()).followLink('Evening');
    const [row] = (await editPage.submit({ status: 'disabled' })).listRows();
    expect(row).toContain('Paused');
  });

  it('deletes an entry', async () => {
    const { addSchedule } = await startSchedulePages();
    const editPage = await (await addSchedule()).followLink('Evening');
    const confirmation = await editPage.followLink('Delete');
    expect((await confirmation.submit()).text).toContain('No schedules yet');
  });

  it.each([
    ['weekdays', { weekdays: [] }, 'Choose at least one day.'],
    ['localTime', { localTime: '24:00' }, 'This is not in the expected format.'],
    ['spaceIds', { scope: 'spaces' }, 'Choose at least one space.'],
    ['action', { action: 'unknown-preset' }, 'Choose one of the listed options.'],
  ])('explains an invalid %s beside the field', async (field, values, expected) => {
    const { addSchedule } = await startSchedulePages();
    expect((await addSchedule(values)).getFieldError(field)).toBe(expected);
  });

  it("refuses another site's space", async () => {
    const { addSchedule, server } = await startSchedulePages();
    const page = await addSchedule({ scope: 'spaces', spaceIds: [createOffice(server).space.id] });
    expect(page.status).toBe(422);
  });

  it('shows a missed run', async () => {
    const { addSchedule, server, browser, sitePath } = await startSchedulePages();
    await addSchedule({ localTime: '14:30' });
    await server.stop();
    server.clock.jumpBy(HOUR_MS);
    await server.start();
    server.clock.advanceBy(MINUTE_MS);
    expect((await browser.openPage(`${sitePath}/schedules`)).listRows()).toContainEqual([
      'Wed, Jul 14, 14:30',
      'Evening',
      'Missed',
      '–',
    ]);
  });

  it('keeps a preset that an entry uses from being deleted', async () => {
    const { addSchedule, server, site, browser, sitePath } = await startSchedulePages();
    const preset = createPreset(server, site);
    await addSchedule({ action: preset.id });
    expect((await browser.post(`${sitePath}/presets/${preset.id}/delete`)).status).toBe(409);
  });
});

describe('holiday page', () => {
  it('lists a new holiday', async () => {
    const { addHoliday } = await startSchedulePages();
    expect((await addHoliday('2027-08-16')).listRows()).toEqual([
      ['Closed', 'Monday, August 16, 2027', 'Remove'],
    ]);
  });

  it('removes a holiday', async () => {
    const { addHoliday } = await startSchedulePages();
    const page = await addHoliday('2027-08-16');
    expect((await page.pressButton('Remove')).listRows()).toEqual([]);
  });

  it.each([
    ['2027-07-14', 'This date is already a holiday.'],
    ['2027-07-13', 'Choose today or a later date.'],
    ['2027-02-30', 'This is not in the expected format.'],
  ])('refuses %s: %s', async (date, expected) => {
    const { addHoliday } = await startSchedulePages();
    await addHoliday('2027-07-14');
    expect((await addHoliday(date)).getFieldError('date')).toBe(expected);
  });
});
