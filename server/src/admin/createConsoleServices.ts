import type { Context } from '../context.js';
import type { Services } from '../createServices.js';
import { createAdministratorService } from '../modules/administrators/administratorService.js';
import { createAdministratorSessionService } from '../modules/administrators/administratorSessionService.js';
import { createCommandHistory } from '../modules/export/commandHistory.js';
import { createExportService } from '../modules/export/exportService.js';
import { createImportService } from '../modules/import/importService.js';
import { createAccountRegistry } from '../modules/registration/accountRegistry.js';
import { createDeviceRegistry } from '../modules/registration/deviceRegistry.js';
import { createHubRegistry } from '../modules/registration/hubRegistry.js';
import { createPresetRegistry } from '../modules/registration/presetRegistry.js';
import { createSiteRegistry } from '../modules/registration/siteRegistry.js';
import { createSpaceRegistry } from '../modules/registration/spaceRegistry.js';
import { createUnitRegistry } from '../modules/registration/unitRegistry.js';

/** The API's services, and those that only the console uses. */
export function createConsoleServices(context: Context, services: Services) {
  return {
    ...services,
    administrators: createAdministratorService(context.db),
    administratorSessions: createAdministratorSessionService(context),
    siteRegistry: createSiteRegistry(context),
    spaceRegistry: createSpaceRegistry(context, services),
    hubRegistry: createHubRegistry(context),
    deviceRegistry: createDeviceRegistry(context),
    unitRegistry: createUnitRegistry(context),
    presetRegistry: createPresetRegistry(context),
    accountRegistry: createAccountRegistry(context, services),
    importService: createImportService(context),
    exportService: createExportService(context),
    commandHistory: createCommandHistory(context),
  };
}

export type ConsoleServices = ReturnType<typeof createConsoleServices>;
