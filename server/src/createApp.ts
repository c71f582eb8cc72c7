import compression from 'compression';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';

import { createAdminRouter } from './admin/createAdminRouter.js';
import type { Context } from './context.js';
import type { Services } from './createServices.js';
import { createHealthRoute } from './http/health.js';
import { createProblemHandler } from './http/problemResponse.js';
import { createApiRouter } from './http/route.js';
import { createAuthRoutes } from './modules/auth/routes.js';
import { createAutomationRoutes } from './modules/automation/routes.js';
import { createCommandRoutes } from './modules/commands/routes.js';
import { createFeedbackRoutes } from './modules/feedback/routes.js';
import { createSiteRoutes } from './modules/sites/routes.js';
import { ProblemError } from './problem.js';

export function createApp(
  context: Context,
  services: Services,
  middleware: RequestHandler[]
): Express {
  const { config, db, logger } = context;
  const routes = [
    createHealthRoute(db),
    ...createAuthRoutes(services),
    ...createSiteRoutes(services),
    ...createCommandRoutes(services),
    ...createFeedbackRoutes(services),
    ...createAutomationRoutes(services),
  ];

  const app = express();
  app.set('trust proxy', config.trustedProxies);
  app.set('etag', false);
  app.use(
    pinoHttp({
      logger,
      // The default serializers log headers, which hold bearer tokens and cookies.
      wrapSerializers: false,
      serializers: {
        req: ({ method, originalUrl, ip }: Request) => ({
          method,
          path: originalUrl.split('?')[0],
          ip,
        }),
        res: ({ statusCode }: Response) => ({ statusCode }),
      },
    }),
    helmet(),
    compression(),
    ...middleware
  );
  app.use('/admin', createAdminRouter(context, services));
  app.use(createApiRouter(routes, services.sessions));
  app.use(request => {
    throw new ProblemError('not_found', `no route for ${request.method} ${request.path}`);
  });
  app.use(createProblemHandler(logger));
  return app;
}
