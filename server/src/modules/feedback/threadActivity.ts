import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import type { CoreServices } from '../../createCoreServices.js';
import { feedback, type FeedbackRow, unreadFeedback } from '../../db/schema/feedback.js';
import type { Locale } from '../../translations/locale.js';
import { type ActiveUser, isActiveUser } from '../auth/activeUser.js';
import type { Notification } from '../notifications/schemas.js';
import type { ThreadQueries } from './threadQueries.js';
import { countUnreadFeedback } from './unreadQueries.js';

interface Activity {
  kind: 'feedback' | 'reply' | 'resolution';
  /** The user who caused it, and who gets no notification. */
  actorId: string | null;
  createText: (
    locale: Locale,
    space: { spaceName: string; floor: string }
  ) => Pick<Notification, 'title' | 'body'>;
}

/** Publishes a thread's activity to its readers: unread marks, notifications and live events. */
export function createThreadActivity(
  { db, clock, events }: Context,
  core: CoreServices,
  threads: ThreadQueries
) {
  /** The site's managers, and the author while they still belong to the site. */
  function listReaders(thread: FeedbackRow): ActiveUser[] {
    const managers = core.notifications.listManagers(thread.siteId);
    const author = threads.getAuthor(thread);
    const isOccupantReader =
      isActiveUser(author) && author.siteId === thread.siteId && author.role === 'occupant';
    return isOccupantReader ? [...managers, author] : managers;
  }

  function publishThread(feedbackId: string): void {
    const thread = threads.getThread(feedbackId);
    const getView = threads.createThreadView(thread);
    for (const reader of listReaders(thread)) {
      events.publish('feedbackChanged', { userId: reader.id, feedback: getView(reader) });
    }
  }

  return {
    listReaders,
    publishThread,

    /** A thread's warnings depend on the other threads of its space, so those are sent too. */
    publishSpaceThreads({ id, spaceId }: FeedbackRow): void {
      const openIds = threads.listOpenThreads(spaceId).map(thread => thread.id);
      new Set([id, ...openIds]).forEach(publishThread);
    },

    recordActivity(thread: FeedbackRow, { kind, actorId, createText }: Activity): void {
      db.update(feedback).set({ updatedAt: clock.now() }).where(eq(feedback.id, thread.id)).run();

      // A closed thread needs nothing more from managers; only its author has news.
      if (kind === 'resolution')
        db.delete(unreadFeedback).where(eq(unreadFeedback.feedbackId, thread.id)).run();
      const recipients = listReaders(thread).filter(
        ({ id }) => id !== actorId && (kind !== 'resolution' || id === thread.authorId)
      );
      for (const { id: userId } of recipients) {
        db.insert(unreadFeedback)
          .values({ userId, feedbackId: thread.id })
          .onConflictDoNothing()
          .run();
      }

      const { name: spaceName, floor } = core.spaces.getSpaceWithSensor(
        thread.siteId,
        thread.spaceId
      ).space;
      core.notifications.notifyUsers(recipients, {
        kind,
        target: { screen: 'thread', feedbackId: thread.id },
        createText: locale => createText(locale, { spaceName, floor }),
      });
    },

    markRead(reader: ActiveUser, feedbackId: string): { unreadCount: number } {
      const { id } = threads.getReadableThread(reader, feedbackId);
      db.delete(unreadFeedback)
        .where(and(eq(unreadFeedback.userId, reader.id), eq(unreadFeedback.feedbackId, id)))
        .run();
      return { unreadCount: countUnreadFeedback(db, reader) };
    },
  };
}

export type ThreadActivity = ReturnType<typeof createThreadActivity>;
