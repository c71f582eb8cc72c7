import { and, eq, gt, lte } from 'drizzle-orm';

import type { Context } from '../../context.js';
import {
  type Administrator,
  administrators,
  administratorSessions as sessions,
} from '../../db/schema/administrators.js';
import { HOUR_MS } from '../../durations.js';
import { generateSecret, hashSecret } from '../../secrets.js';

export const CONSOLE_SESSION_LIFETIME_MS = 12 * HOUR_MS;

export function createAdministratorSessionService({ db, clock, runTransaction }: Context) {
  return {
    /** Returns the new session's token, which is not stored. */
    createSession(administratorId: string): string {
      const token = generateSecret();
      const expiresAt = clock.now() + CONSOLE_SESSION_LIFETIME_MS;
      runTransaction(() => {
        db.delete(sessions).where(lte(sessions.expiresAt, clock.now())).run();
        db.insert(sessions)
          .values({ tokenHash: hashSecret(token), administratorId, expiresAt })
          .run();
      });
      return token;
    },

    findSessionAdministrator(token: string): Administrator | undefined {
      return db
        .select({ id: administrators.id, email: administrators.email })
        .from(sessions)
        .innerJoin(administrators, eq(administrators.id, sessions.administratorId))
        .where(and(eq(sessions.tokenHash, hashSecret(token)), gt(sessions.expiresAt, clock.now())))
        .get();
    },

    revokeSession(token: string): void {
      db.delete(sessions)
        .where(eq(sessions.tokenHash, hashSecret(token)))
        .run();
    },
  };
}

export type AdministratorSessionService = ReturnType<typeof createAdministratorSessionService>;
