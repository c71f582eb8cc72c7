import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Conditions that managers were told of and that still hold, so a restart does not repeat them. */
export const activeAlerts = sqliteTable('active_alerts', {
  /** The lost hub's id, or the id of the space with poor air. */
  subjectId: text().primaryKey(),
});
