import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type ListQuery, matchSearch, selectPage } from '../../db/paging.js';
import { sessions, signInCodes, type UserRow, users } from '../../db/schema/accounts.js';
import { sites, spaces } from '../../db/schema/sites.js';
import { parseFields } from '../../fieldErrors.js';
import { requireRecord } from '../../problem.js';
import { generateId } from '../../secrets.js';
import type { FeedbackServices } from '../feedback/createFeedbackServices.js';
import { hasRow, rejectField, requireSiteSpace } from './constraints.js';
import { accountFormSchema } from './schemas.js';

export function createAccountRegistry(
  context: Context,
  services: Pick<FeedbackServices, 'feedback'>
) {
  const { db, clock, events, runTransaction } = context;

  const isInSite = (siteId?: string) => (siteId ? eq(users.siteId, siteId) : undefined);

  function parseAccount(id: string, input: unknown) {
    const account = { id, ...parseFields(accountFormSchema, input) };
    const { email, siteId, homeSpaceId } = account;

    const owner = db.select().from(users).where(eq(users.email, email)).get();
    if (owner && owner.id !== id) {
      rejectField('email', owner.deletedAt === null ? 'duplicate' : 'conflict');
    }
    if (siteId && !hasRow(db, sites, eq(sites.id, siteId))) rejectField('siteId', 'invalid_choice');
    if (homeSpaceId) requireSiteSpace(db, siteId ?? '', 'homeSpaceId', homeSpaceId);
    return account;
  }

  function revokeAccess({ id, email }: UserRow): void {
    db.delete(sessions).where(eq(sessions.userId, id)).run();
    db.delete(signInCodes)
      .where(and(eq(signInCodes.audience, 'app'), eq(signInCodes.email, email)))
      .run();
    db.update(users).set({ pushToken: null, pushPlatform: null }).where(eq(users.id, id)).run();
  }

  function storeAccount(userId: string, change: Partial<UserRow>): void {
    db.update(users).set(change).where(eq(users.id, userId)).run();
    events.publish('accountChanged', { userId });
  }

  return {
    /** Without `siteId`, this and `getAccount` cover every account, also those with no site. */
    listAccounts(siteId: string | undefined, { search, pageNumber }: ListQuery) {
      const query = db
        .select({
          account: users,
          siteName: sites.name,
          homeSpace: { name: spaces.name, floor: spaces.floor },
        })
        .from(users)
        .leftJoin(sites, eq(sites.id, users.siteId))
        .leftJoin(spaces, eq(spaces.id, users.homeSpaceId))
        .where(and(isInSite(siteId), matchSearch(search, [users.email, users.displayName])))
        .orderBy(users.email);
      return selectPage(db, query, pageNumber);
    },

    getAccount(siteId: string | undefined, id: string): UserRow {
      const isMatch = and(isInSite(siteId), eq(users.id, id));
      return requireRecord(db.select().from(users).where(isMatch).get(), 'account', id);
    },

    createAccount(input: unknown): string {
      const account = parseAccount(generateId(), input);
      db.insert(users).values(account).run();
      return account.id;
    },

    updateAccount(before: UserRow, input: unknown): void {
      const account = parseAccount(before.id, input);
      runTransaction(() => {
        // Whoever proved the old address has not proved the new one.
        if (account.email !== before.email) revokeAccess(before);
        storeAccount(before.id, account);
      });
    },

    /** The row stays, so that threads keep their author and the address is refused. */
    deleteAccount(account: UserRow): void {
      runTransaction(() => {
        revokeAccess(account);
        services.feedback.eraseAttachments(account.id);
        storeAccount(account.id, { displayName: null, homeSpaceId: null, deletedAt: clock.now() });
        // Other people's apps still show the erased name and attachments until they refetch.
        if (account.siteId) events.publish('siteChanged', { siteId: account.siteId });
      });
    },

    restoreAccount({ id }: UserRow, input: unknown): void {
      storeAccount(id, { ...parseAccount(id, input), deletedAt: null });
    },
  };
}

export type AccountRegistry = ReturnType<typeof createAccountRegistry>;
