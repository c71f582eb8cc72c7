import type { Context } from '../../context.js';
import type { CoreServices } from '../../createCoreServices.js';
import { createAutoModeService } from './autoMode/autoModeService.js';
import { createHolidayService } from './schedules/holidayService.js';
import { createRunService } from './schedules/runService.js';
import { createScheduleService } from './schedules/scheduleService.js';
import { createScheduleTimer } from './schedules/scheduleTimer.js';

export function createAutomation(context: Context, core: CoreServices) {
  const autoMode = createAutoModeService(context, core);
  const holidays = createHolidayService(context);
  const schedules = createScheduleService(context, core, holidays);
  const runs = createRunService(context, core);
  const scheduleTimer = createScheduleTimer(context, { schedules, holidays, runs });

  return {
    autoMode,
    schedules,
    holidays,
    runs,
    start(): void {
      autoMode.start();
      scheduleTimer.start();
    },
  };
}

export type Automation = ReturnType<typeof createAutomation>;
