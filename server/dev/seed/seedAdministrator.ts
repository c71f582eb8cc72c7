import type { Context } from '../../src/context.js';
import type { Services } from '../../src/createServices.js';
import { createAdministratorService } from '../../src/modules/administrators/administratorService.js';
import { TEST_LOGINS } from '../logins.js';

export const seedAdministrator: (context: Context, services: Services) => void = ({ db }) => {
  createAdministratorService(db).createAdministrator(TEST_LOGINS.administrator);
};
