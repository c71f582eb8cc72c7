import express from 'express';
import multer from 'multer';

export const MAX_UPLOAD_MEGABYTES = 5;
const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;

/** The parameter limit admits a form with one checkbox for each space of the largest site. */
export const parseUrlEncodedBody = express.urlencoded({ limit: '512kb', parameterLimit: 10_100 });

export const parseMultipartBody = multer({
  // A confirmed import returns as a field, in which the browser has doubled each line break.
  limits: { fileSize: MAX_UPLOAD_BYTES, fieldSize: 2 * MAX_UPLOAD_BYTES, fields: 5, files: 1 },
}).single('file');
