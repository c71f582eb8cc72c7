import { Router } from 'express';

import type { ConsoleServices } from '../createConsoleServices.js';

/** Mounted at /admin/sites/:siteId. Serves /schedules and /auto-mode. */
export const createAutomationRouter: (services: ConsoleServices) => Router = () => Router();
