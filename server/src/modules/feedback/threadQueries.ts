import { and, count, desc, eq, isNull, min, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type UserRow, users } from '../../db/schema/accounts.js';
import { feedback, type FeedbackRow, unreadFeedback } from '../../db/schema/feedback.js';
import { requireRecord } from '../../problem.js';
import { hashSecret } from '../../secrets.js';
import type { Locale } from '../../translations/locale.js';
import { formatNullableTimestamp, formatTimestamp } from '../../validation.js';
import type { ActiveUser } from '../auth/activeUser.js';
import type { Feedback, FeedbackQuery, Suggestion } from './schemas.js';
import type { SuggestionQueries } from './suggestionQueries.js';
import { countUnreadFeedback, isReadableBy } from './unreadQueries.js';

function describeAttachment({
  id,
  attachment,
}: FeedbackRow): Pick<Feedback, 'attachment' | 'attachmentUrl'> {
  if (!attachment) return { attachment: null, attachmentUrl: null };
  const { storageKey, ...fields } = attachment;
  // The version keeps an image cache from showing the photo that this one replaced.
  return {
    attachment: fields,
    attachmentUrl: `/feedback/${id}/attachment?version=${hashSecret(storageKey).slice(0, 8)}`,
  };
}

function createStateFilter(state: FeedbackQuery['state']) {
  if (state === undefined) return undefined;
  return state === 'open' ? isNull(feedback.closedAt) : eq(feedback.state, state);
}

function createCursorFilter(cursor: FeedbackQuery['cursor']) {
  if (cursor === undefined) return undefined;
  const [updatedAt, id] = cursor.split('_');
  return sql`(${feedback.updatedAt}, ${feedback.id}) < (${Number(updatedAt)}, ${id ?? ''})`;
}

/** Reads threads as one reader sees them. */
export function createThreadQueries({ db }: Context, suggestionQueries: SuggestionQueries) {
  const { placeholder } = sql;
  const selectThread = db
    .select()
    .from(feedback)
    .where(eq(feedback.id, placeholder('id')))
    .prepare();
  const selectUser = db
    .select()
    .from(users)
    .where(eq(users.id, placeholder('id')))
    .prepare();
  const selectOpenInSpace = db
    .select()
    .from(feedback)
    .where(and(eq(feedback.spaceId, placeholder('spaceId')), isNull(feedback.closedAt)))
    .prepare();
  const selectUnreadUsers = db
    .select({ userId: unreadFeedback.userId })
    .from(unreadFeedback)
    .where(eq(unreadFeedback.feedbackId, placeholder('id')))
    .prepare();

  const getAuthor = ({ authorId }: FeedbackRow): UserRow =>
    requireRecord(selectUser.get({ id: authorId }), 'user', authorId);

  /** Returns a function that gives one reader's view. What readers share is computed only once. */
  function createThreadView(thread: FeedbackRow): (reader: ActiveUser) => Feedback {
    const { id, spaceId, authorId, kind, comment, state } = thread;
    const sharedFields = {
      id,
      spaceId,
      authorId,
      authorName: getAuthor(thread).displayName,
      kind,
      comment,
      ...describeAttachment(thread),
      state,
      createdAt: formatTimestamp(thread.createdAt),
      updatedAt: formatTimestamp(thread.updatedAt),
      resolvedAt: state === 'resolved' ? formatNullableTimestamp(thread.closedAt) : null,
    };
    const unreadUserIds = new Set(selectUnreadUsers.all({ id }).map(row => row.userId));
    const suggestionByLocale: Partial<Record<Locale, Suggestion | null>> = {};
    const findSuggestion = (locale: Locale) =>
      (suggestionByLocale[locale] ??= suggestionQueries.findSuggestion(thread, locale));

    return reader => ({
      ...sharedFields,
      isUnread: unreadUserIds.has(reader.id),
      suggestion: reader.role === 'manager' ? findSuggestion(reader.locale) : null,
    });
  }

  /** A thread that the reader may not see answers like one that does not exist. */
  function getReadableThread(reader: ActiveUser, id: string): FeedbackRow {
    const thread = db
      .select()
      .from(feedback)
      .where(and(eq(feedback.id, id), isReadableBy(reader)))
      .get();
    return requireRecord(thread, 'feedback', id);
  }

  function countOpenThreads(reader: ActiveUser) {
    const row = db
      .select({ openCount: count(), oldestAt: min(feedback.createdAt) })
      .from(feedback)
      .where(and(isReadableBy(reader), isNull(feedback.closedAt)))
      .get();
    return {
      openCount: row?.openCount ?? 0,
      oldestOpenAt: formatNullableTimestamp(row?.oldestAt ?? null),
    };
  }

  return {
    getAuthor,
    createThreadView,
    getReadableThread,
    /** Not scoped by reader: for ids that come from the database, not from a caller. */
    getThread: (id: string): FeedbackRow => requireRecord(selectThread.get({ id }), 'feedback', id),
    listOpenThreads: (spaceId: string): FeedbackRow[] => selectOpenInSpace.all({ spaceId }),
    listOpenSiteThreads: (siteId: string): FeedbackRow[] =>
      db
        .select()
        .from(feedback)
        .where(and(eq(feedback.siteId, siteId), isNull(feedback.closedAt)))
        .all(),
    getFeedback: (reader: ActiveUser, id: string): Feedback =>
      createThreadView(getReadableThread(reader, id))(reader),

    listFeedback(reader: ActiveUser, { state, cursor, limit }: FeedbackQuery) {
      const rows = db
        .select()
        .from(feedback)
        .where(and(isReadableBy(reader), createStateFilter(state), createCursorFilter(cursor)))
        .orderBy(desc(feedback.updatedAt), desc(feedback.id))
        .limit(limit + 1)
        .all();
      const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map(thread => createThreadView(thread)(reader)),
        nextCursor: lastRow ? `${lastRow.updatedAt}_${lastRow.id}` : null,
        ...countOpenThreads(reader),
        unreadCount: countUnreadFeedback(db, reader),
      };
    },
  };
}

export type ThreadQueries = ReturnType<typeof createThreadQueries>;
