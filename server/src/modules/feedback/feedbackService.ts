import { randomUUID } from 'node:crypto';

import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Context } from '../../context.js';
import type { CoreServices } from '../../createCoreServices.js';
import { feedback, type FeedbackRow, feedbackSubmissions } from '../../db/schema/feedback.js';
import { MINUTE_MS } from '../../durations.js';
import { ProblemError } from '../../problem.js';
import { createRateLimit } from '../../rateLimit.js';
import { type ActiveUser, requireActiveUser } from '../auth/activeUser.js';
import type { AttachmentStore, Upload } from './attachmentStore.js';
import type { Feedback, FeedbackDraft } from './schemas.js';
import type { SuggestionUpdater } from './suggestionUpdater.js';
import type { ThreadActivity } from './threadActivity.js';
import type { ThreadQueries } from './threadQueries.js';
import { translateFeedback } from './translations.js';
import type { StoredAttachment } from './types.js';

interface Dependencies extends Pick<CoreServices, 'profiles' | 'spaces' | 'units'> {
  attachments: AttachmentStore;
  threads: ThreadQueries;
  threadActivity: ThreadActivity;
  suggestionUpdater: SuggestionUpdater;
}

type Submission = FeedbackDraft & { id: string; attachment?: StoredAttachment };

/** Accepts feedback, from REST and from the socket alike. */
export function createFeedbackService(context: Context, dependencies: Dependencies) {
  const { db, clock, runTransaction, runAfterCommit } = context;
  const { profiles, spaces, units, attachments, threads, threadActivity, suggestionUpdater } =
    dependencies;
  const limitSubmissions = createRateLimit({
    subject: 'feedback submissions',
    maxCount: 20,
    windowMs: MINUTE_MS,
  });

  function findAcceptedThreadId(author: ActiveUser, draftId: string): string | undefined {
    const accepted = db
      .select()
      .from(feedbackSubmissions)
      .where(eq(feedbackSubmissions.draftId, draftId))
      .get();
    if (accepted && threads.getThread(accepted.feedbackId).authorId !== author.id) {
      throw new ProblemError('conflict', `id ${draftId} belongs to another user's feedback`);
    }
    return accepted?.feedbackId;
  }

  /** An author has one open thread per space; a new submission replaces its kind and comment. */
  function saveThread(
    author: ActiveUser,
    { id, spaceId, kind, comment = '', attachment }: Submission
  ): FeedbackRow {
    const content = {
      kind,
      comment: comment === '' ? null : comment,
      attachment,
      updatedAt: clock.now(),
    };
    const previous = threads.listOpenThreads(spaceId).find(thread => thread.authorId === author.id);
    const thread = previous
      ? db.update(feedback).set(content).where(eq(feedback.id, previous.id)).returning().get()
      : db
          .insert(feedback)
          .values({
            ...content,
            id,
            spaceId,
            siteId: author.siteId,
            authorId: author.id,
            state: 'open',
            createdAt: clock.now(),
          })
          .returning()
          .get();

    if (previous?.kind === kind) suggestionUpdater.refreshSuggestion(thread);
    else suggestionUpdater.replaceSuggestion(thread);

    const replacedAttachment = attachment && previous?.attachment;
    if (replacedAttachment) runAfterCommit(() => attachments.deleteAttachment(replacedAttachment));
    return thread;
  }

  function acceptSubmission(author: ActiveUser, submission: Submission): string {
    const thread = saveThread(author, submission);
    const runningMode = units.listSpaceUnits(thread.spaceId).find(unit => unit.power)?.mode;
    db.insert(feedbackSubmissions)
      .values({
        draftId: submission.id,
        feedbackId: thread.id,
        kind: thread.kind,
        runningMode,
        at: clock.now(),
      })
      .run();

    threadActivity.recordActivity(thread, {
      kind: 'feedback',
      actorId: author.id,
      createText: (locale, space) => ({
        title: translateFeedback(locale, 'notification.feedbackTitle', {
          ...space,
          kind: translateFeedback(locale, `kind.${thread.kind}`),
        }),
        body:
          thread.comment ??
          translateFeedback(locale, 'notification.feedbackBody', {
            authorName: author.displayName,
          }),
      }),
    });
    threadActivity.publishSpaceThreads(thread);
    return thread.id;
  }

  /** Deletes the files once the surrounding transaction, if any, commits. */
  function removeAttachments(threadFilter: SQL): void {
    const hasAttachment = and(threadFilter, isNotNull(feedback.attachment));
    const rows = db
      .select({ attachment: feedback.attachment })
      .from(feedback)
      .where(hasAttachment)
      .all();
    db.update(feedback).set({ attachment: null }).where(hasAttachment).run();
    runAfterCommit(() => {
      for (const { attachment } of rows) if (attachment) attachments.deleteAttachment(attachment);
    });
  }

  return {
    async sendFeedback(
      { id: userId, email }: ActiveUser,
      draft: FeedbackDraft,
      upload?: Upload
    ): Promise<Feedback> {
      await limitSubmissions(userId);
      const attachment = upload && (await attachments.saveAttachment(upload));
      const submission = { ...draft, id: draft.id ?? randomUUID(), attachment };

      let storedKey: string | undefined;
      try {
        // Read again, because the account may have been deleted during the upload.
        const author = requireActiveUser(profiles.findUserByEmail(email));
        spaces.getSpaceWithSensor(author.siteId, draft.spaceId);
        const threadId = runTransaction(
          () => findAcceptedThreadId(author, submission.id) ?? acceptSubmission(author, submission)
        );
        storedKey = threads.getThread(threadId).attachment?.storageKey;
        return threads.getFeedback(author, threadId);
      } finally {
        // A refused or repeated submission leaves no file behind.
        if (attachment && attachment.storageKey !== storedKey)
          attachments.deleteAttachment(attachment);
      }
    },

    eraseAttachments(userId: string): void {
      removeAttachments(eq(feedback.authorId, userId));
    },

    deleteSpaceThreads(spaceId: string): void {
      removeAttachments(eq(feedback.spaceId, spaceId));
      db.delete(feedback).where(eq(feedback.spaceId, spaceId)).run();
    },
  };
}
