import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { getDataPaths } from '../../src/db/dataDirectory.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';

const MAX_BYTES = 5 * 1024 * 1024;
const NOTES = Buffer.from('notes');

function listFiles({ config }) {
  const { attachmentDirectory, uploadDirectory } = getDataPaths(config.dataDirectory);
  return [...readdirSync(attachmentDirectory), ...readdirSync(uploadDirectory)];
}

function createRotatedPhoto() {
  return sharp({ create: { width: 40, height: 20, channels: 3, background: 'orange' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

describe('attachments', () => {
  it('re-encodes a photo upright and without EXIF', async () => {
    const { uploadAttachment, managerClient } = await startFeedbackOffice();
    const { attachmentUrl } = (await uploadAttachment(await createRotatedPhoto(), 'desk.jpeg'))
      .body;
    const { width, height, exif } = await sharp(
      (await managerClient.get(attachmentUrl)).body
    ).metadata();
    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  it('serves an SVG file only as a download', async () => {
    const { uploadAttachment, occupantClient } = await startFeedbackOffice();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    const { attachmentUrl } = (await uploadAttachment(svg, 'plan.svg')).body;
    expect((await occupantClient.get(attachmentUrl)).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment; filename="?plan\.svg/),
    });
  });

  it.each(['도면.pdf', encodeURIComponent('도면.pdf')])(
    'keeps the Korean name of %s',
    async filename => {
      const { uploadAttachment } = await startFeedbackOffice();
      expect((await uploadAttachment(NOTES, filename)).body.attachment.name).toBe('도면.pdf');
    }
  );

  it('stores a file under a random name', async () => {
    const { server, uploadAttachment } = await startFeedbackOffice();
    await uploadAttachment(NOTES, 'notes.txt');
    await expect.poll(() => listFiles(server)).toEqual([expect.stringMatching(/^[\w-]{43}$/)]);
  });

  it('answers 404, without the path, when the file is missing on disk', async () => {
    const { server, uploadAttachment, managerClient } = await startFeedbackOffice();
    const { body } = await uploadAttachment(Buffer.from('notes'), 'notes.txt');
    rmSync(server.services.attachments.attachmentDirectory, { recursive: true });
    expect((await managerClient.get(body.attachmentUrl)).body).toMatchObject({
      code: 'not_found',
      detail: expect.not.stringContaining(server.config.dataDirectory),
    });
  });

  it('requires a bearer token', async () => {
    const { server, uploadAttachment } = await startFeedbackOffice();
    const { attachmentUrl } = (await uploadAttachment(NOTES, 'notes.txt')).body;
    expect((await server.createClient().get(attachmentUrl)).status).toBe(401);
  });

  it('accepts exactly 5 MB', async () => {
    const { uploadAttachment } = await startFeedbackOffice();
    expect(
      (await uploadAttachment(Buffer.alloc(MAX_BYTES), 'log.bin')).body.attachment.sizeBytes
    ).toBe(MAX_BYTES);
  });

  it('counts a CRLF in a multipart comment as one character', async () => {
    const { uploadAttachment } = await startFeedbackOffice();
    const comment = `${'a'.repeat(298)}\r\nb`;
    expect((await uploadAttachment(NOTES, 'notes.txt', { comment })).status).toBe(200);
  });

  it.each([
    ['an oversized file', Buffer.alloc(MAX_BYTES + 1), {}, 413],
    ['an invalid field', NOTES, { kind: 'damp' }, 400],
    ['an unknown space', NOTES, { spaceId: 'unknown' }, 404],
    ['a truncated JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0]), {}, 400],
  ])(
    'refuses %s and leaves nothing on disk',
    async (_description, content, fields, expectedStatus) => {
      const { server, uploadAttachment } = await startFeedbackOffice();
      await uploadAttachment(content, 'upload.bin', fields).expect(expectedStatus);
      await expect.poll(() => listFiles(server)).toEqual([]);
    }
  );

  it.each([
    ['a retry', { id: randomUUID() }],
    ['a replacement', {}],
  ])('keeps one file after %s', async (_description, fields) => {
    const { server, uploadAttachment, occupantClient } = await startFeedbackOffice();
    await uploadAttachment(NOTES, 'notes.txt', fields);
    const { attachmentUrl } = (await uploadAttachment(NOTES, 'notes.txt', fields)).body;
    await occupantClient.get(attachmentUrl).expect(200);
    await expect.poll(() => listFiles(server)).toHaveLength(1);
  });

  it('keeps the attachment when text-only feedback updates the thread', async () => {
    const { uploadAttachment, sendFeedback } = await startFeedbackOffice();
    await uploadAttachment(NOTES, 'notes.txt');
    expect((await sendFeedback({ comment: 'Still warm' })).attachment.name).toBe('notes.txt');
  });

  it("erases an account's files", async () => {
    const { server, occupant, uploadAttachment } = await startFeedbackOffice();
    await uploadAttachment(NOTES, 'notes.txt');
    server.services.feedback.eraseAttachments(occupant.id);
    await expect.poll(() => listFiles(server)).toEqual([]);
  });
});
