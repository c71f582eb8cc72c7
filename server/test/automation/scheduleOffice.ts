import { MINUTE_MS } from '../../src/durations.js';
import { createPreset } from '../support/factories.js';
import { COOLING, startLiveOffice } from '../support/liveOffice.js';

/** The fake clock starts on Wednesday 2027-07-14 at 14:20 in the site's time zone. */
export const SCHEDULE_DEFAULTS = {
  name: 'Evening',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  localTime: '14:25',
  presetId: null,
  spaceIds: null,
  isEnabled: true,
};
export const MINUTES_UNTIL_DUE = 5;

export async function startScheduleOffice(options) {
  const office = await startLiveOffice(options);
  const { server, site } = office;
  return {
    ...office,
    preset: createPreset(server, site),
    createSchedule: overrides =>
      server.services.automation.schedules.createSchedule(site.id, {
        ...SCHEDULE_DEFAULTS,
        ...overrides,
      }),
    addHoliday: date =>
      server.services.automation.holidays.createHoliday(site, { date, name: 'Holiday' }),
    /** Oldest first. */
    listRuns: () => server.services.automation.runs.listRecentRuns(site.id, 100).reverse(),
    advanceUntilDue: () => server.clock.advanceBy(MINUTES_UNTIL_DUE * MINUTE_MS),
    reportRunning: unit => office.hubClient.publishState(unit, COOLING),
    fetchNextAction: async () =>
      (await office.managerClient.get('/schedules/next')).body.nextAction,
  };
}
