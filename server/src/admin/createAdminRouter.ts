import { fileURLToPath } from 'node:url';

import cookieParser from 'cookie-parser';
import express, { Router } from 'express';

import type { Context } from '../context.js';
import type { Services } from '../createServices.js';
import { createAutomationRouter } from './automation/createAutomationRouter.js';
import { type ConsoleServices, createConsoleServices } from './createConsoleServices.js';
import { parseMultipartBody, parseUrlEncodedBody } from './http/bodyParsers.js';
import { readCookie } from './http/cookies.js';
import { createErrorHandler, sendErrorPage } from './http/errorHandler.js';
import { getPageState, initializePageState } from './http/pageState.js';
import {
  createSessionLoader,
  requireAdministrator,
  requireCsrfToken,
  requireSecureTransport,
  restrictContentSources,
} from './http/security.js';
import { SIGN_IN_PATH, SITES_PATH } from './paths.js';
import { createSignInRouter } from './signIn/createSignInRouter.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

function createSignedInRouter(services: ConsoleServices): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect(303, SITES_PATH));
  router.post('/sign-out', (request, response) => {
    services.administratorSessions.revokeSession(readCookie(request, 'session') ?? '');
    response.redirect(303, SIGN_IN_PATH);
  });
  router.use('/sites/:siteId/:section', ({ params }, response, next) => {
    getPageState(response).site = services.sites.getSite(params.siteId);
    next();
  });
  router.use('/sites/:siteId', createAutomationRouter(services));
  return router;
}

export function createAdminRouter(context: Context, apiServices: Services): Router {
  const services = createConsoleServices(context, apiServices);
  const router = Router();

  router.use(restrictContentSources);
  router.use('/assets', express.static(PUBLIC_DIRECTORY));
  router.use(
    cookieParser(),
    initializePageState,
    requireSecureTransport,
    createSessionLoader(services.administratorSessions),
    parseUrlEncodedBody
  );
  router.use('/sign-in', requireCsrfToken, createSignInRouter(services));
  // Uploads are read only after authentication, so that a visitor cannot fill the memory.
  router.use(requireAdministrator, parseMultipartBody, requireCsrfToken);
  router.use(createSignedInRouter(services));
  router.use((_request, response) => sendErrorPage(response, 404, 'notFound'));
  router.use(createErrorHandler(context.logger));
  return router;
}
