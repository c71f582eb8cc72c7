import { eq, type SQL } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { type FeedbackRow, messages } from '../../db/schema/feedback.js';
import { MINUTE_MS } from '../../durations.js';
import { ProblemError, requireRecord } from '../../problem.js';
import { createRateLimit } from '../../rateLimit.js';
import { generateId } from '../../secrets.js';
import type { Locale } from '../../translations/locale.js';
import { formatTimestamp } from '../../validation.js';
import type { ActiveUser } from '../auth/activeUser.js';
import { renderAssistantMessage } from './assistantText.js';
import type { Message, MessageDraft } from './schemas.js';
import type { ThreadActivity } from './threadActivity.js';
import type { ThreadQueries } from './threadQueries.js';
import { translateFeedback } from './translations.js';
import type { AssistantMessage } from './types.js';

const MAX_MESSAGES_PER_THREAD = 500;

type MessageContent = Pick<
  typeof messages.$inferInsert,
  'id' | 'authorId' | 'body' | 'assistantMessage'
>;

export function createMessageService(
  context: Context,
  threads: ThreadQueries,
  activity: ThreadActivity
) {
  const { db, clock, events, runTransaction } = context;
  const limitReplies = createRateLimit({ subject: 'replies', maxCount: 60, windowMs: MINUTE_MS });

  function selectRows(condition: SQL) {
    return db
      .select({ message: messages, authorName: users.displayName, authorRole: users.role })
      .from(messages)
      .leftJoin(users, eq(users.id, messages.authorId))
      .where(condition)
      .orderBy(messages.sequence)
      .all();
  }
  const listRows = (feedbackId: string) => selectRows(eq(messages.feedbackId, feedbackId));
  const findRow = (id: string) => selectRows(eq(messages.id, id))[0];

  function toMessage(
    { message, ...author }: ReturnType<typeof selectRows>[number],
    locale: Locale
  ): Message {
    const { id, feedbackId, authorId, body, assistantMessage, at } = message;
    return {
      id,
      feedbackId,
      authorId: authorId ?? 'ai',
      ...author,
      body: assistantMessage ? renderAssistantMessage(locale, assistantMessage) : (body ?? ''),
      at: formatTimestamp(at),
    };
  }

  function insertMessage(thread: FeedbackRow, content: MessageContent) {
    db.insert(messages)
      .values({ ...content, feedbackId: thread.id, at: clock.now() })
      .run();
    const row = requireRecord(findRow(content.id), 'message', content.id);
    for (const reader of activity.listReaders(thread)) {
      events.publish('messageCreated', {
        userId: reader.id,
        message: toMessage(row, reader.locale),
      });
    }
    return row;
  }

  function insertReply(thread: FeedbackRow, author: ActiveUser, id: string, body: string) {
    if (listRows(thread.id).length >= MAX_MESSAGES_PER_THREAD) {
      throw new ProblemError(
        'conflict',
        `a thread holds at most ${MAX_MESSAGES_PER_THREAD} messages`
      );
    }
    const row = insertMessage(thread, { id, authorId: author.id, body });
    activity.recordActivity(thread, {
      kind: 'reply',
      actorId: author.id,
      createText: (locale, space) => ({
        title: translateFeedback(locale, 'notification.replyTitle', {
          ...space,
          authorName: author.displayName,
        }),
        body,
      }),
    });
    activity.publishThread(thread.id);
    return row;
  }

  return {
    listMessages(reader: ActiveUser, feedbackId: string): Message[] {
      return listRows(threads.getReadableThread(reader, feedbackId).id).map(row =>
        toMessage(row, reader.locale)
      );
    },

    async sendReply(
      author: ActiveUser,
      feedbackId: string,
      { id = generateId(), body }: MessageDraft
    ): Promise<Message> {
      await limitReplies(author.id);
      return runTransaction(() => {
        const thread = threads.getReadableThread(author, feedbackId);
        const row = findRow(id) ?? insertReply(thread, author, id, body);
        if (row.message.authorId !== author.id || row.message.feedbackId !== thread.id) {
          throw new ProblemError('conflict', `id ${id} belongs to another message`);
        }
        return toMessage(row, author.locale);
      });
    },

    /** Does not repeat an explanation that is already the thread's last message. */
    addAssistantMessage(thread: FeedbackRow, assistantMessage: AssistantMessage): void {
      const lastMessage = listRows(thread.id).at(-1)?.message.assistantMessage;
      if (
        assistantMessage.code === 'withheld' &&
        lastMessage?.code === 'withheld' &&
        lastMessage.cause === assistantMessage.cause
      )
        return;
      insertMessage(thread, { id: generateId(), assistantMessage });
    },
  };
}

export type MessageService = ReturnType<typeof createMessageService>;
