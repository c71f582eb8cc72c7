import { eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type UserRow, users } from '../../db/schema/accounts.js';
import { DEFAULT_NOTIFICATION_TOGGLES } from '../notifications/schemas.js';
import type { SiteService } from '../sites/siteService.js';
import { type ActiveUser, requireActiveUser } from './activeUser.js';
import type { Profile, ProfileUpdate } from './schemas.js';

export function createProfileService({ db, runTransaction }: Context, sites: SiteService) {
  function getProfile(user: ActiveUser): Profile {
    const { id, email, displayName, role, siteId, homeSpaceId, locale, pushToken } = user;
    return {
      id,
      email,
      displayName: displayName ?? email,
      role,
      siteId,
      homeSpaceId,
      locale,
      pushToken,
      notificationToggles: { ...DEFAULT_NOTIFICATION_TOGGLES, ...user.notificationToggles },
      site: sites.getSite(siteId),
    };
  }

  function clearPushToken(pushToken: string): void {
    db.update(users)
      .set({ pushToken: null, pushPlatform: null })
      .where(eq(users.pushToken, pushToken))
      .run();
  }

  return {
    getProfile,
    clearPushToken,

    findUserByEmail(email: string): UserRow | undefined {
      return db.select().from(users).where(eq(users.email, email)).get();
    },

    updateProfile(user: ActiveUser, update: ProfileUpdate): Profile {
      const updatedUser = runTransaction(() => {
        // A token identifies a phone, so it moves away from the account that used the phone before.
        if (update.pushToken) clearPushToken(update.pushToken);
        const notificationToggles = { ...user.notificationToggles, ...update.notificationToggles };
        return db
          .update(users)
          .set({ ...update, notificationToggles })
          .where(eq(users.id, user.id))
          .returning()
          .get();
      });
      return getProfile(requireActiveUser(updatedUser));
    },
  };
}

export type ProfileService = ReturnType<typeof createProfileService>;
