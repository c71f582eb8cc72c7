import express, { type RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

import { ProblemError } from '../../problem.js';

export const MAX_UPLOAD_MEGABYTES = 5;
const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;

/** The parameter limit admits a form with one checkbox for each space of the largest site. */
export const parseUrlEncodedBody = express.urlencoded({ limit: '512kb', parameterLimit: 10_100 });

const readSingleFile = multer({
  // A confirmed import returns as a field, in which the browser has doubled each line break.
  limits: { fileSize: MAX_UPLOAD_BYTES, fieldSize: 2 * MAX_UPLOAD_BYTES, fields: 5, files: 1 },
}).single('file');

/** Multer's errors have no HTTP status, so they would be reported as the server's own. */
export const parseMultipartBody: RequestHandler = (request, response, next) => {
  readSingleFile(request, response, (error?: unknown) => {
    const code = error instanceof MulterError ? 'payload_too_large' : 'invalid_request';
    next(error instanceof Error ? new ProblemError(code, error.message) : undefined);
  });
};
