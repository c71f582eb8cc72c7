import type { Context } from '../../context.js';
import type { CoreServices } from '../../createCoreServices.js';

export const createAutomation: (
  context: Context,
  core: CoreServices
) => { start(): void } = () => ({
  start: () => undefined,
});
