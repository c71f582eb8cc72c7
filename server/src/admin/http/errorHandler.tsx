import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';

import { toProblem } from '../../http/problemResponse.js';
import type { Problem } from '../../problem.js';
import { type ErrorKind, ErrorPage } from '../ui/ErrorPage.js';
import { sendPage } from './sendPage.js';

const ERROR_KINDS: Partial<Record<Problem['code'], ErrorKind>> = {
  not_found: 'notFound',
  invalid_request: 'invalidRequest',
  payload_too_large: 'tooLarge',
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
};

export function sendErrorPage(response: Response, status: number, kind: ErrorKind): void {
  sendPage(response.status(status), <ErrorPage kind={kind} />);
}

function isCsrfError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'EBADCSRFTOKEN';
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
    } else if (isCsrfError(error)) {
      sendErrorPage(response, 403, 'formExpired');
    } else {
      const { status, code, retryAfterSeconds } = toProblem(error, logger);
      if (retryAfterSeconds) response.set('retry-after', String(retryAfterSeconds));
      sendErrorPage(response, status, ERROR_KINDS[code] ?? 'unexpected');
    }
  };
}
