import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Alerts that were sent and whose condition still holds, so a restart does not repeat them. */
export const activeAlerts = sqliteTable('active_alerts', {
  /** The lost hub's id, or the id of the space with poor air. */
  subjectId: text().primaryKey(),
});
