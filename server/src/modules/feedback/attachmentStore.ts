import { mkdirSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, parse, resolve } from 'node:path';
import { unescape } from 'node:querystring';
import { finished } from 'node:stream';

import type { RequestHandler } from 'express';
import { fileTypeFromBuffer } from 'file-type';
import multer from 'multer';
import sharp from 'sharp';

import type { Context } from '../../context.js';
import { getDataPaths } from '../../db/dataDirectory.js';
import { ProblemError } from '../../problem.js';
import { generateSecret } from '../../secrets.js';
import type { StoredAttachment } from './types.js';

const MAX_ATTACHMENT_BYTES = 5 * 1024 * 1024;
const MAX_NAME_LENGTH = 120;
const MAX_PHOTO_EDGE_PIXELS = 2560;
const MAX_INPUT_PIXELS = 50_000_000;
/** Judged by content. sharp would also decode SVG, which can hold scripts and load files. */
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export type Upload = Pick<Express.Multer.File, 'path' | 'originalname'>;

/** Returns an upright JPEG without EXIF, which can hold the sender's location. */
async function encodePhoto(content: Buffer): Promise<Buffer> {
  try {
    return await sharp(content, { limitInputPixels: MAX_INPUT_PIXELS })
      .rotate()
      .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    const message = `cannot be decoded as an image: ${(error as Error).message}`;
    throw new ProblemError('invalid_request', `attachment ${message}`, {
      errors: [{ field: 'attachment', message }],
    });
  }
}

/** React Native percent-encodes file names. The end is kept, because it holds the extension. */
function normalizeFileName(originalName: string): string {
  const name = unescape(originalName)
    .replace(/[\p{Cc}/\\]/gu, '_')
    .normalize();
  return Array.from(name).slice(-MAX_NAME_LENGTH).join('');
}

function toUploadProblem(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ProblemError(
      'payload_too_large',
      `attachment must be at most ${MAX_ATTACHMENT_BYTES} bytes`
    );
  }
  // A system error, such as a full disk, is the server's fault; any other is a malformed body.
  if (!(error instanceof Error) || 'syscall' in error) return error;
  return new ProblemError('invalid_request', `multipart body is invalid: ${error.message}`);
}

export function createAttachmentStore({ config, scheduler }: Context) {
  const { attachmentDirectory, uploadDirectory } = getDataPaths(resolve(config.dataDirectory));
  const parseMultipart = multer({
    // Uploads go to disk, so that many at once cannot exhaust memory.
    storage: multer.diskStorage({
      destination: (_request, _file, done) => done(null, uploadDirectory),
    }),
    limits: { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 8, fieldSize: 8192 },
    defParamCharset: 'utf8',
  }).single('attachment');

  function deleteFile(filePath: string): void {
    scheduler.runNow('delete file', () => rmSync(filePath, { force: true }));
  }

  const parseUpload: RequestHandler = (request, response, next) => {
    parseMultipart(request, response, (error?: unknown) => {
      const uploadPath = request.file?.path;
      if (uploadPath) finished(response, () => deleteFile(uploadPath));
      next(error && toUploadProblem(error));
    });
  };

  return {
    attachmentDirectory,
    parseUpload,

    /** Removes uploads that a crash interrupted. */
    start(): void {
      rmSync(uploadDirectory, { recursive: true, force: true });
      mkdirSync(uploadDirectory);
    },

    async saveAttachment(upload: Upload): Promise<StoredAttachment> {
      const original = await readFile(upload.path);
      const name = normalizeFileName(upload.originalname);
      const mimeType = (await fileTypeFromBuffer(original))?.mime ?? 'application/octet-stream';
      const isPhoto = PHOTO_MIME_TYPES.includes(mimeType);
      const content = isPhoto ? await encodePhoto(original) : original;

      const storageKey = generateSecret();
      await writeFile(join(attachmentDirectory, storageKey), content, { flush: true });
      const stored = { storageKey, sizeBytes: content.length };
      return isPhoto
        ? { ...stored, kind: 'photo', name: `${parse(name).name}.jpg`, mimeType: 'image/jpeg' }
        : { ...stored, kind: 'file', name, mimeType };
    },

    deleteAttachment({ storageKey }: StoredAttachment): void {
      deleteFile(join(attachmentDirectory, storageKey));
    },
  };
}

export type AttachmentStore = ReturnType<typeof createAttachmentStore>;
