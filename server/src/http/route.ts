import express, { type Request, type RequestHandler, type Response, Router } from 'express';
import type { z } from 'zod';

import type { Session, SessionService } from '../modules/auth/sessionService.js';
import { ProblemError } from '../problem.js';
import { parseInput } from '../validation.js';
import type { Operation } from './operation.js';
import { SharedJson } from './sharedJson.js';

const parseJsonBody = express.json({ limit: '32kb' });

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

type RouteInput<Op extends Operation> = {
  params: Parsed<Op['params']>;
  query: Parsed<Op['query']>;
  body: Parsed<Op['body']>;
  ipAddress: string;
  request: Request;
  response: Response;
} & (Op['access'] extends 'public' ? unknown : Session);

type RouteOutput<Op extends Operation> = Op['response'] extends z.ZodType
  ? z.output<Op['response']> | SharedJson<z.output<Op['response']>>
  : unknown;

export interface Route {
  operation: Operation;
  bodyParsers: RequestHandler[];
  handleRequest(request: Request, response: Response, session?: Session): Promise<void>;
}

/** Binds a handler, typed by the operation's schemas, that receives only validated input. */
export function createRoute<Op extends Operation>(
  operation: Op,
  handler: (input: RouteInput<Op>) => RouteOutput<Op> | Promise<RouteOutput<Op>>,
  multipartParser?: RequestHandler
): Route {
  return {
    operation,
    bodyParsers: multipartParser ? [parseJsonBody, multipartParser] : [parseJsonBody],
    async handleRequest(request, response, session) {
      const output = await handler({
        ...session,
        params: operation.params && parseInput(operation.params, request.params),
        query: operation.query && parseInput(operation.query, request.query),
        body: operation.body && parseInput(operation.body, request.body),
        ipAddress: request.ip ?? '',
        request,
        response,
      } as RouteInput<Op>);

      if (operation.isDownload) return;
      response.status(operation.status ?? 200);
      if (output instanceof SharedJson) await output.sendTo(response);
      else if (operation.response) response.json(output);
      else response.end();
    },
  };
}

function authorizeRequest(request: Request, { access }: Operation, sessions: SessionService) {
  if (access === 'public') return undefined;
  const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  const session = sessions.authenticateToken(token);
  if (access === 'manager' && session.user.role !== 'manager') {
    throw new ProblemError('forbidden', `requires role manager, received ${session.user.role}`);
  }
  return session;
}

/**
 * Enforces each operation's `access` before its body is read, and again afterwards, because the
 * account can be deleted or lose its role while a slow body arrives.
 */
export function createApiRouter(routes: Route[], sessions: SessionService): Router {
  const router = Router();
  for (const route of routes) {
    const { method, path } = route.operation;
    const getSession = (request: Request) => authorizeRequest(request, route.operation, sessions);
    const authorizeHeaders: RequestHandler = (request, response, next) => {
      response.set('cache-control', 'no-store');
      getSession(request);
      next();
    };
    router[method](
      path.replace(/{(\w+)}/g, ':$1'),
      authorizeHeaders,
      ...route.bodyParsers,
      (request, response) => route.handleRequest(request, response, getSession(request))
    );
  }
  return router;
}
