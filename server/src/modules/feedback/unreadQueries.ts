import { and, count, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.js';
import { feedback, unreadFeedback } from '../../db/schema/feedback.js';
import type { ActiveUser } from '../auth/activeUser.js';

/** Managers read their site's threads, and occupants only their own. */
export function isReadableBy(reader: ActiveUser): SQL | undefined {
  return and(
    eq(feedback.siteId, reader.siteId),
    reader.role === 'manager' ? undefined : eq(feedback.authorId, reader.id)
  );
}

export function countUnreadFeedback(db: Database, reader: ActiveUser): number {
  // CROSS JOIN fixes the join order, so the cost follows the unread rows and not all threads.
  const row = db
    .select({ unreadCount: count() })
    .from(unreadFeedback)
    .crossJoin(feedback)
    .where(
      and(
        eq(unreadFeedback.userId, reader.id),
        eq(feedback.id, unreadFeedback.feedbackId),
        isReadableBy(reader)
      )
    )
    .get();
  return row?.unreadCount ?? 0;
}
