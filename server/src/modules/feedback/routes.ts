import { createRoute, type Route } from '../../http/route.js';
import { requireRecord } from '../../problem.js';
import type { FeedbackServices } from './createFeedbackServices.js';
import { feedbackOperations as operations } from './operations.js';

export function createFeedbackRoutes(services: FeedbackServices): Route[] {
  const { attachments, feedback, messages, resolutions, threadActivity, threads } = services;
  return [
    createRoute(
      operations.sendFeedback,
      ({ user, body, request }) => feedback.sendFeedback(user, body, request.file),
      attachments.parseUpload
    ),
    createRoute(operations.listFeedback, ({ user, query }) => threads.listFeedback(user, query)),
    createRoute(operations.getFeedback, ({ user, params }) => threads.getFeedback(user, params.id)),
    createRoute(operations.getAttachment, ({ user, params, response }) => {
      const { attachment } = threads.getReadableThread(user, params.id);
      const { kind, name, storageKey } = requireRecord(
        attachment ?? undefined,
        'attachment of feedback',
        params.id
      );
      // Only a re-encoded photo is served with its type; no browser may render any other file.
      const headers = {
        'content-type': kind === 'photo' ? 'image/jpeg' : 'application/octet-stream',
      };
      response.download(storageKey, name, { root: attachments.attachmentDirectory, headers });
    }),
    createRoute(operations.markFeedbackRead, ({ user, params }) =>
      threadActivity.markRead(user, params.id)
    ),
    createRoute(operations.listMessages, ({ user, params }) =>
      messages.listMessages(user, params.id)
    ),
    createRoute(operations.sendMessage, ({ user, params, body }) =>
      messages.sendReply(user, params.id, body)
    ),
    createRoute(operations.resolveFeedback, ({ user, params }) =>
      resolutions.resolveFeedback(user, params.id)
    ),
    createRoute(operations.applySuggestion, ({ user, params }) =>
      resolutions.applySuggestion(user, params.id)
    ),
    createRoute(operations.dismissSuggestion, ({ user, params }) =>
      resolutions.dismissSuggestion(user, params.id)
    ),
  ];
}
