import { STATUS_CODES } from 'node:http';

import Sqlite from 'better-sqlite3';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { type Problem, ProblemError } from '../problem.js';

/** Express and its body parsers report bad input as an error with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function toProblemError(error: unknown, logger: Logger): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isClientError(error)) {
    // A download whose file is missing. The original message holds the path on disk.
    if (error.status === 404) return new ProblemError('not_found', 'file not found');
    return new ProblemError(
      error.status === 413 ? 'payload_too_large' : 'invalid_request',
      error.message
    );
  }
  logger.error({ err: error }, 'request failed');
  return error instanceof Sqlite.SqliteError
    ? new ProblemError('storage_unavailable', 'the database refused the operation; nothing changed')
    : new ProblemError('internal_error', 'unexpected server error');
}

/** Converts any thrown value. An unexpected one is logged, and its details are not disclosed. */
export function toProblem(error: unknown, logger: Logger): Problem {
  const { status, code, message, extensions } = toProblemError(error, logger);
  return { title: STATUS_CODES[status] ?? code, status, code, detail: message, ...extensions };
}

export function createProblemHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const problem = toProblem(error, logger);
    if (problem.retryAfterSeconds) response.set('retry-after', String(problem.retryAfterSeconds));
    if (problem.status === 401) response.set('www-authenticate', 'Bearer');
    response.status(problem.status).type('application/problem+json').json(problem);
  };
}
