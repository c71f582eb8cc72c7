import { Router } from 'express';

import type { Config } from '../config.js';
import { createAccountRouter } from './accounts/createAccountRouter.js';
import { createAutomationRouter } from './automation/createAutomationRouter.js';
import { createCommandLogRouter } from './commands/createCommandLogRouter.js';
import type { ConsoleServices } from './createConsoleServices.js';
import { createDeviceRouter } from './devices/createDeviceRouter.js';
import { createExportRouter } from './export/createExportRouter.js';
import { readCookie } from './http/cookies.js';
import { getPageState } from './http/pageState.js';
import { createHubRouter } from './hubs/createHubRouter.js';
import { createImportRouter } from './import/createImportRouter.js';
import { SIGN_IN_PATH, SITES_PATH } from './paths.js';
import { createPresetRouter } from './presets/createPresetRouter.js';
import { createSiteRouter } from './sites/createSiteRouter.js';
import { createSpaceRouter } from './spaces/createSpaceRouter.js';
import { createUnitRouter } from './units/createUnitRouter.js';

function createSiteSectionRouter(services: ConsoleServices, config: Config): Router {
  return Router()
    .use('/spaces/import', createImportRouter(services, 'spaces'))
    .use('/spaces', createSpaceRouter(services))
    .use('/accounts/import', createImportRouter(services, 'accounts'))
    .use('/accounts', createAccountRouter(services))
    .use('/hubs', createHubRouter(services, config))
    .use('/sensors', createDeviceRouter(services, 'sensor'))
    .use('/controllers', createDeviceRouter(services, 'controller'))
    .use('/units', createUnitRouter(services))
    .use('/presets', createPresetRouter(services))
    .use('/commands', createCommandLogRouter(services))
    .use('/export', createExportRouter(services))
    .use(createAutomationRouter(services));
}

export function createSignedInRouter(services: ConsoleServices, config: Config): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect(303, SITES_PATH));
  router.post('/sign-out', (request, response) => {
    services.administratorSessions.revokeSession(readCookie(request, 'session') ?? '');
    response.redirect(303, SIGN_IN_PATH);
  });
  router.use('/accounts', createAccountRouter(services));
  // Requiring a section keeps /sites/new from being read as a site's id.
  router.use('/sites/:siteId/:section', ({ params }, response, next) => {
    getPageState(response).site = services.sites.getSite(params.siteId);
    next();
  });
  router.use('/sites', createSiteRouter(services));
  router.use('/sites/:siteId', createSiteSectionRouter(services, config));
  return router;
}
