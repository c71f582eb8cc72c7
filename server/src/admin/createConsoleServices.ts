import type { Context } from '../context.js';
import type { Services } from '../createServices.js';
import { createAdministratorService } from '../modules/administrators/administratorService.js';
import { createAdministratorSessionService } from '../modules/administrators/administratorSessionService.js';

/** The API's services, and those that only the console uses. */
export function createConsoleServices(context: Context, services: Services) {
  return {
    ...services,
    administrators: createAdministratorService(context.db),
    administratorSessions: createAdministratorSessionService(context),
  };
}

export type ConsoleServices = ReturnType<typeof createConsoleServices>;
