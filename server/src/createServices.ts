import type { Context } from './context.js';
import { createCoreServices } from './createCoreServices.js';
import { createAutomation } from './modules/automation/createAutomation.js';

/** Creating a service has no side effects; `startServices` adds timers and event listeners. */
export function createServices(context: Context) {
  const core = createCoreServices(context);
  return { ...core, automation: createAutomation(context, core) };
}

export type Services = ReturnType<typeof createServices>;

export function startServices(services: Services): void {
  services.sessions.start();
  services.devices.start();
  services.retention.start();
  services.commands.start();
  services.automation.start();
}
