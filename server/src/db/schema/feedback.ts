import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { MODES, type UnitSettings } from '../../modules/commands/unitSettings.js';
import {
  FEEDBACK_KINDS,
  FEEDBACK_STATES,
  SUGGESTION_STATUSES,
} from '../../modules/feedback/schemas.js';
import type { AssistantMessage, StoredAttachment } from '../../modules/feedback/types.js';
import { users } from './accounts.js';
import { units } from './commands.js';
import { sites, spaces } from './sites.js';

export const feedback = sqliteTable(
  'feedback',
  {
    id: text().primaryKey(),
    siteId: text()
      .notNull()
      .references(() => sites.id),
    spaceId: text()
      .notNull()
      .references(() => spaces.id),
    authorId: text()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: FEEDBACK_KINDS }).notNull(),
    comment: text(),
    attachment: text({ mode: 'json' }).$type<StoredAttachment>(),
    state: text({ enum: FEEDBACK_STATES }).notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    /** When the thread was resolved or dismissed; null while it is open. */
    closedAt: integer(),
  },
  table => [
    index('feedback_site').on(table.siteId, table.updatedAt, table.id),
    index('feedback_site_open')
      .on(table.siteId, table.updatedAt, table.id)
      .where(sql`closedAt IS NULL`),
    index('feedback_author').on(table.authorId, table.updatedAt, table.id),
    index('feedback_space').on(table.spaceId, table.closedAt),
    uniqueIndex('feedback_one_open_per_author_and_space')
      .on(table.siteId, table.authorId, table.spaceId)
      .where(sql`closedAt IS NULL`),
  ]
);

function referenceFeedback() {
  return text()
    .notNull()
    .references(() => feedback.id, { onDelete: 'cascade' });
}

/** One row per accepted draft: makes retries idempotent, and gives auto mode its votes. */
export const feedbackSubmissions = sqliteTable(
  'feedback_submissions',
  {
    draftId: text().primaryKey(),
    feedbackId: referenceFeedback(),
    kind: text({ enum: FEEDBACK_KINDS }).notNull(),
    /** The mode of the space's first running unit; null when all were off. */
    runningMode: text({ enum: MODES }),
    at: integer().notNull(),
  },
  table => [index('feedback_submissions_feedback').on(table.feedbackId)]
);

export const unreadFeedback = sqliteTable(
  'unread_feedback',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    feedbackId: referenceFeedback(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.feedbackId] }),
    index('unread_feedback_feedback').on(table.feedbackId),
  ]
);

export const messages = sqliteTable(
  'messages',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    feedbackId: referenceFeedback(),
    /** A person's message has `authorId` and `body`; the assistant's has `assistantMessage`. */
    authorId: text().references(() => users.id),
    body: text(),
    assistantMessage: text({ mode: 'json' }).$type<AssistantMessage>(),
    at: integer().notNull(),
  },
  table => [index('messages_feedback').on(table.feedbackId)]
);

export const suggestions = sqliteTable(
  'suggestions',
  {
    id: text().primaryKey(),
    feedbackId: referenceFeedback(),
    unitId: text()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    current: text({ mode: 'json' }).$type<UnitSettings>().notNull(),
    proposed: text({ mode: 'json' }).$type<UnitSettings>().notNull(),
    status: text({ enum: SUGGESTION_STATUSES }).notNull(),
    /** An outdated row stays, so that applying it gets 409 instead of 404. */
    isOutdated: integer({ mode: 'boolean' }).notNull().default(false),
    /** The command sent by Apply, while it is pending. */
    commandId: text(),
    appliedAt: integer(),
  },
  table => [
    index('suggestions_feedback').on(table.feedbackId),
    index('suggestions_unit').on(table.unitId),
    index('suggestions_applied').on(table.appliedAt),
    // Partial, because SQLite would otherwise answer IS NOT NULL with a scan of the table.
    uniqueIndex('suggestions_applying')
      .on(table.commandId)
      .where(sql`commandId IS NOT NULL`),
  ]
);

export type FeedbackRow = typeof feedback.$inferSelect;
export type SuggestionRow = typeof suggestions.$inferSelect;
