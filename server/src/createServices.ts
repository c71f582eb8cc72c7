import type { Context } from './context.js';
import { createCoreServices } from './createCoreServices.js';
import { createAutomation } from './modules/automation/createAutomation.js';
import { createFeedbackServices } from './modules/feedback/createFeedbackServices.js';
import { createAlertService } from './modules/notifications/alertService.js';

/** Creating a service has no side effects; `startServices` adds timers and event listeners. */
export function createServices(context: Context) {
  const core = createCoreServices(context);
  return {
    ...core,
    ...createFeedbackServices(context, core),
    alerts: createAlertService(context, core),
    automation: createAutomation(context, core),
  };
}

export type Services = ReturnType<typeof createServices>;

export function startServices(services: Services): void {
  services.sessions.start();
  services.devices.start();
  services.retention.start();
  services.commands.start();
  services.attachments.start();
  services.resolutions.start();
  services.suggestionRefresher.start();
  services.alerts.start();
  services.automation.start();
}
