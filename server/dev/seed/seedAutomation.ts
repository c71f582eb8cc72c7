import type { Context } from '../../src/context.js';
import type { Services } from '../../src/createServices.js';
import { controllerStates } from '../../src/db/schema/automation.js';
import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import { formatLocalDate } from '../../src/localTime.js';
import { AUTO_MODE_SPACE_ID, DEMO_SITE } from '../demoOffice.js';

/** Part of the bias is already learned, so the first evaluation changes the setpoint. */
function seedControllerStates({ db }: Context, { units }: Services): void {
  const state = { sensorBiasC: -1.2, saturationCount: 0, presetC: 24, evaluatedAt: 0 };
  for (const { id: unitId } of units.listSpaceUnits(AUTO_MODE_SPACE_ID)) {
    db.insert(controllerStates)
      .values({ ...state, unitId, mode: 'cool' })
      .run();
  }
}

function seedSchedules({ clock }: Context, { automation }: Services): void {
  const { schedules, holidays } = automation;
  const entries = [
    { name: 'Weekday start', localTime: '08:30', presetId: 'demo-summer' },
    { name: 'Weekday close', localTime: '19:30', presetId: null },
  ];
  for (const entry of entries) {
    const { id } = schedules.createSchedule(DEMO_SITE.id, {
      ...entry,
      weekdays: [1, 2, 3, 4, 5],
      spaceIds: null,
      isEnabled: true,
    });
    // A run during the first hour would change the office under a test or a first look.
    schedules.markProcessed(id, clock.now() + HOUR_MS);
  }

  const date = formatLocalDate(clock.now() + 14 * DAY_MS, DEMO_SITE.timezone);
  holidays.createHoliday(DEMO_SITE, { date, name: 'Founding day' });
}

export function seedAutomation(context: Context, services: Services): void {
  seedControllerStates(context, services);
  seedSchedules(context, services);
}
