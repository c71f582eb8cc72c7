import type { Context } from '../../src/context.js';
import type { Services } from '../../src/createServices.js';

export const seedAutomation: (context: Context, services: Services) => void = () => undefined;
