import type { Context } from './context.js';
import { createProfileService } from './modules/auth/profileService.js';
import { createSessionService } from './modules/auth/sessionService.js';
import { createSignInCodeService } from './modules/auth/signInCodeService.js';
import { createCommandLogService } from './modules/commands/commandLogService.js';
import { createCommandService } from './modules/commands/commandService.js';
import { createCommandWriter } from './modules/commands/commandWriter.js';
import { createUnitQueries } from './modules/commands/unitQueries.js';
import { createUnitReportService } from './modules/commands/unitReportService.js';
import { createDeviceService } from './modules/devices/deviceService.js';
import { createHubDiagnostics } from './modules/devices/hubDiagnostics.js';
import { createNotificationService } from './modules/notifications/notificationService.js';
import { createHistoryService } from './modules/readings/historyService.js';
import { createIngestionService } from './modules/readings/ingestionService.js';
import { createRetentionService } from './modules/readings/retention.js';
import { createSiteService } from './modules/sites/siteService.js';
import { createSpaceService } from './modules/sites/spaceService.js';

/** Accounts, monitoring, control and notifications: what feedback and automation build on. */
export function createCoreServices(context: Context) {
  const sites = createSiteService(context);
  const profiles = createProfileService(context, sites);
  const devices = createDeviceService(context);
  const history = createHistoryService(context);
  const units = createUnitQueries(context);
  const commandWriter = createCommandWriter(context, units);

  return {
    sites,
    profiles,
    devices,
    history,
    units,
    sessions: createSessionService(context),
    signInCodes: createSignInCodeService(context),
    spaces: createSpaceService(context, units, history),
    hubDiagnostics: createHubDiagnostics(context),
    ingestion: createIngestionService(context, devices, history),
    retention: createRetentionService(context),
    commands: createCommandService(context, { sites, units, commandWriter }),
    commandLog: createCommandLogService(context, units),
    unitReports: createUnitReportService(context, commandWriter),
    notifications: createNotificationService(context, profiles),
  };
}

export type CoreServices = ReturnType<typeof createCoreServices>;
