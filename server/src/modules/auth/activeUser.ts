import type { UserRow } from '../../db/schema/accounts.js';
import { ProblemError } from '../../problem.js';

/** An account that may use the app: not deleted, and assigned to a site. */
export type ActiveUser = UserRow & { siteId: string };

export function isActiveUser(user: UserRow): user is ActiveUser {
  return user.deletedAt === null && user.siteId !== null;
}

export function requireActiveUser(user: UserRow | undefined): ActiveUser {
  if (user && isActiveUser(user)) return user;
  throw new ProblemError('account_unavailable', 'the account is deleted or has no site');
}
