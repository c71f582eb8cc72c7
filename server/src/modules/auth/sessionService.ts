import { eq, lt, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { sessions, users } from '../../db/schema/accounts.js';
import { DAY_MS, HOUR_MS } from '../../durations.js';
import { ProblemError } from '../../problem.js';
import { generateSecret, hashSecret } from '../../secrets.js';
import { type ActiveUser, requireActiveUser } from './activeUser.js';

const MAX_IDLE_MS = 90 * DAY_MS;
/** Recording every use would add a disk write to every request. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export interface Session {
  tokenHash: string;
  user: ActiveUser;
}

export function createSessionService({ db, clock, events, scheduler, runTransaction }: Context) {
  const selectSession = db
    .select({ lastUsedAt: sessions.lastUsedAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare();

  function recordUse(tokenHash: string): void {
    // As a task, so that reading still works while the disk is full.
    scheduler.runNow('record session use', () => {
      db.update(sessions)
        .set({ lastUsedAt: clock.now() })
        .where(eq(sessions.tokenHash, tokenHash))
        .run();
    });
  }

  return {
    start(): void {
      scheduler.runEvery(DAY_MS, 'delete expired sessions', () => {
        db.delete(sessions)
          .where(lt(sessions.lastUsedAt, clock.now() - MAX_IDLE_MS))
          .run();
      });
    },

    /** Returns the new session's bearer token, which is not stored. */
    createSession(userId: string): string {
      const token = generateSecret();
      db.insert(sessions)
        .values({ tokenHash: hashSecret(token), userId, lastUsedAt: clock.now() })
        .run();
      return token;
    },

    /** Reads the account on every call, so that a deletion or role change applies at once. */
    authenticateToken(token: unknown): Session {
      const tokenHash = typeof token === 'string' ? hashSecret(token) : '';
      const row = selectSession.get({ tokenHash });
      if (!row || clock.now() - row.lastUsedAt > MAX_IDLE_MS) {
        throw new ProblemError('unauthorized', 'the bearer token is missing, unknown or expired');
      }
      const user = requireActiveUser(row.user);
      if (clock.now() - row.lastUsedAt >= LAST_USED_RESOLUTION_MS) recordUse(tokenHash);
      return { tokenHash, user };
    },

    revokeSession({ tokenHash, user }: Session): void {
      runTransaction(() => {
        db.delete(sessions).where(eq(sessions.tokenHash, tokenHash)).run();
        db.update(users)
          .set({ pushToken: null, pushPlatform: null })
          .where(eq(users.id, user.id))
          .run();
        events.publish('sessionRevoked', { tokenHash });
      });
    },
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
