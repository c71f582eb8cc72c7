import { z } from 'zod';

import { problemSchema } from '../../problem.js';
import { allowNull, idSchema, timestampSchema } from '../../validation.js';
import { roleSchema } from '../auth/schemas.js';
import { unitSettingsSchema } from '../commands/unitSettings.js';

/** In Unicode code points. */
const MAX_COMMENT_LENGTH = 300;
const MAX_MESSAGE_LENGTH = 1000;

export const FEEDBACK_KINDS = ['hot', 'cold', 'stuffy'] as const;
export const FEEDBACK_STATES = ['open', 'suggested', 'resolved', 'dismissed'] as const;
export const SUGGESTION_STATUSES = ['new', 'applied', 'dismissed'] as const;

/** Multipart encoding turns each line feed into CRLF, which must not count against the limit. */
const userTextSchema = z
  .string()
  .trim()
  .overwrite(text => text.replaceAll('\r\n', '\n'));

const feedbackKindSchema = z.enum(FEEDBACK_KINDS).meta({ id: 'FeedbackKind' });

const suggestionSchema = z
  .object({
    id: z.string(),
    feedbackId: z.string(),
    unitId: z.string(),
    current: unitSettingsSchema,
    proposed: unitSettingsSchema,
    reason: z.string().describe("In the reader's language"),
    status: z.enum(SUGGESTION_STATUSES),
    isApplying: z.boolean().describe('Its command awaits confirmation'),
    warnings: z.array(
      z.object({ code: z.enum(['recently_applied', 'opposite_feedback']), text: z.string() })
    ),
  })
  .meta({ id: 'Suggestion' });
export type Suggestion = z.infer<typeof suggestionSchema>;

const attachmentSchema = z
  .object({
    kind: z.enum(['photo', 'file']),
    name: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
  })
  .meta({ id: 'Attachment' });

export const feedbackSchema = z
  .object({
    id: z.string(),
    spaceId: z.string(),
    authorId: z.string(),
    authorName: z.string().nullable().describe('Null after account deletion'),
    kind: feedbackKindSchema,
    comment: z.string().nullable(),
    attachmentUrl: z
      .string()
      .nullable()
      .describe('A path on this server; requires the bearer token; changes with the file'),
    attachment: allowNull(attachmentSchema),
    state: z.enum(FEEDBACK_STATES),
    createdAt: timestampSchema,
    updatedAt: timestampSchema.describe('The last activity; lists are sorted by it'),
    resolvedAt: timestampSchema.nullable(),
    isUnread: z.boolean().describe('For the reader'),
    suggestion: allowNull(suggestionSchema).describe('Always null for occupants'),
  })
  .meta({ id: 'Feedback' });
export type Feedback = z.infer<typeof feedbackSchema>;

export const feedbackDraftSchema = z
  .strictObject({
    id: z.uuid().optional().describe("The draft's id; makes a retry idempotent"),
    spaceId: idSchema,
    kind: feedbackKindSchema,
    comment: userTextSchema.max(MAX_COMMENT_LENGTH).optional(),
  })
  .meta({ id: 'FeedbackDraft' });
export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;

export const feedbackSendResultSchema = z
  .union([z.object({ feedback: feedbackSchema }), z.object({ problem: problemSchema })])
  .meta({ id: 'FeedbackSendResult', description: 'The acknowledgement of `feedback:send`.' });
export type FeedbackSendResult = z.infer<typeof feedbackSendResultSchema>;

export const feedbackQuerySchema = z.object({
  state: z.enum(FEEDBACK_STATES).optional().describe('`open` includes `suggested`'),
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\w-]{1,64}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export type FeedbackQuery = z.infer<typeof feedbackQuerySchema>;

export const feedbackPageSchema = z
  .object({
    items: z.array(feedbackSchema),
    nextCursor: z.string().nullable(),
    openCount: z.int().describe('The counts ignore `state` and `cursor`'),
    oldestOpenAt: timestampSchema.nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'FeedbackPage' });

export const messageSchema = z
  .object({
    id: z.string(),
    feedbackId: z.string(),
    authorId: z.string().describe('A user id, or "ai"'),
    authorName: z.string().nullable(),
    authorRole: allowNull(roleSchema),
    body: z.string().describe('Messages by "ai" are in the language of the reader'),
    at: timestampSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messageDraftSchema = z
  .strictObject({
    id: z.uuid().optional().describe('Makes a retry idempotent'),
    body: userTextSchema.min(1).max(MAX_MESSAGE_LENGTH),
  })
  .meta({ id: 'MessageDraft' });
export type MessageDraft = z.infer<typeof messageDraftSchema>;
