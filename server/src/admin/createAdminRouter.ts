import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import cookieParser from 'cookie-parser';
import express, { Router } from 'express';

import type { Context } from '../context.js';
import type { Services } from '../createServices.js';
import { createConsoleServices } from './createConsoleServices.js';
import { createSignedInRouter } from './createSignedInRouter.js';
import { parseMultipartBody, parseUrlEncodedBody } from './http/bodyParsers.js';
import { createErrorHandler, sendErrorPage } from './http/errorHandler.js';
import { initializePageState } from './http/pageState.js';
import {
  createSessionLoader,
  requireAdministrator,
  requireCsrfToken,
  requireSecureTransport,
  restrictContentSources,
} from './http/security.js';
import { createSignInRouter } from './signIn/createSignInRouter.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const FONT_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/roboto')
);

export function createAdminRouter(context: Context, apiServices: Services): Router {
  const services = createConsoleServices(context, apiServices);
  const router = Router();

  router.use(restrictContentSources);
  router.use('/assets/roboto', express.static(FONT_DIRECTORY, { maxAge: '7d' }));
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
  router.use(createSignedInRouter(services, context.config));
  router.use((_request, response) => sendErrorPage(response, 404, 'notFound'));
  router.use(createErrorHandler(context.logger));
  return router;
}
