import { Router } from 'express';

import type { ConsoleServices } from '../createConsoleServices.js';
import { createAutoModeRouter } from './autoMode/createAutoModeRouter.js';
import { createScheduleRouter } from './schedules/createScheduleRouter.js';

/** Mounted at /admin/sites/:siteId. */
export function createAutomationRouter(services: ConsoleServices): Router {
  return Router()
    .use('/schedules', createScheduleRouter(services))
    .use('/auto-mode', createAutoModeRouter(services));
}
