import type { Context } from '../../src/context.js';
import type { Services } from '../../src/createServices.js';

export const seedAdministrator: (context: Context, services: Services) => void = () => undefined;
