import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import { idParamsSchema } from '../../validation.js';
import {
  feedbackDraftSchema,
  feedbackPageSchema,
  feedbackQuerySchema,
  feedbackSchema,
  messageDraftSchema,
  messageSchema,
} from './schemas.js';

export const feedbackOperations = {
  sendFeedback: defineOperation({
    summary: "Open a thread, or update the sender's open thread for that space",
    method: 'post',
    path: '/feedback',
    access: 'user',
    body: feedbackDraftSchema,
    multipartBody: z.object({
      ...feedbackDraftSchema.shape,
      attachment: z.string().meta({ format: 'binary', description: 'Up to 5 MB' }),
    }),
    response: feedbackSchema,
  }),
  listFeedback: defineOperation({
    summary: "The site's threads for a manager, or an occupant's own; last activity first",
    method: 'get',
    path: '/feedback',
    access: 'user',
    query: feedbackQuerySchema,
    response: feedbackPageSchema,
  }),
  getFeedback: defineOperation({
    summary: 'One thread',
    method: 'get',
    path: '/feedback/{id}',
    access: 'user',
    params: idParamsSchema,
    response: feedbackSchema,
  }),
  getAttachment: defineOperation({
    summary: "A thread's photo or file",
    method: 'get',
    path: '/feedback/{id}/attachment',
    access: 'user',
    params: idParamsSchema,
    isDownload: true,
  }),
  markFeedbackRead: defineOperation({
    summary: 'Mark a thread as read by the caller',
    method: 'post',
    path: '/feedback/{id}/read',
    access: 'user',
    params: idParamsSchema,
    response: z.object({ unreadCount: z.int() }),
  }),
  listMessages: defineOperation({
    summary: "A thread's messages, oldest first",
    method: 'get',
    path: '/feedback/{id}/messages',
    access: 'user',
    params: idParamsSchema,
    response: z.array(messageSchema),
  }),
  sendMessage: defineOperation({
    summary: 'Reply in a thread',
    method: 'post',
    path: '/feedback/{id}/messages',
    access: 'user',
    params: idParamsSchema,
    body: messageDraftSchema,
    response: messageSchema,
  }),
  resolveFeedback: defineOperation({
    summary: 'Resolve a thread without a command',
    method: 'post',
    path: '/feedback/{id}/resolve',
    access: 'manager',
    params: idParamsSchema,
    response: feedbackSchema,
  }),
  applySuggestion: defineOperation({
    summary: 'Send the suggested command; the thread resolves when the hub confirms it',
    method: 'post',
    path: '/suggestions/{id}/apply',
    access: 'manager',
    params: idParamsSchema,
    response: feedbackSchema,
  }),
  dismissSuggestion: defineOperation({
    summary: 'Dismiss the suggestion and its thread',
    method: 'post',
    path: '/suggestions/{id}/dismiss',
    access: 'manager',
    params: idParamsSchema,
    response: feedbackSchema,
  }),
};
