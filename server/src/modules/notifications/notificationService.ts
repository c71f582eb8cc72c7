import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { type UserRow, users } from '../../db/schema/accounts.js';
import { generateId } from '../../secrets.js';
import type { Locale } from '../../translations/locale.js';
import { type ActiveUser, isActiveUser } from '../auth/activeUser.js';
import type { ProfileService } from '../auth/profileService.js';
import { countUnreadFeedback } from '../feedback/unreadQueries.js';
import type { Push } from './pushSender.js';
import {
  DEFAULT_NOTIFICATION_TOGGLES,
  type Notification,
  type NotificationKind,
} from './schemas.js';

const MAX_BODY_LENGTH = 300;

export interface NotificationContent extends Pick<Notification, 'kind' | 'target'> {
  createText(locale: Locale): Pick<Notification, 'title' | 'body'>;
}

/** APNs and FCM refuse payloads over 4 KB. */
function truncateBody(body: string): string {
  const codePoints = Array.from(body);
  return codePoints.length > MAX_BODY_LENGTH
    ? `${codePoints.slice(0, MAX_BODY_LENGTH).join('')}…`
    : body;
}

function isKindEnabled(user: UserRow, kind: NotificationKind): boolean {
  return user.notificationToggles[kind] ?? DEFAULT_NOTIFICATION_TOGGLES[kind];
}

/** Delivers over a live socket when the user has one, and otherwise through the push relay. */
export function createNotificationService(context: Context, profiles: ProfileService) {
  const { db, events, scheduler, pushSender, runAfterCommit } = context;
  const connectedUserIds = new Set<string>();

  /** Not awaited by callers, so a slow or failing relay never delays their request. */
  async function sendPushes(pushes: Push[]): Promise<void> {
    if (!pushSender || pushes.length === 0) return;
    const { invalidTokens } = await pushSender.sendPushes(pushes);
    if (!scheduler.isStopped()) invalidTokens.forEach(token => profiles.clearPushToken(token));
  }

  function notifyUsers(recipients: ActiveUser[], content: NotificationContent): void {
    const { kind, target } = content;
    const pushes: Push[] = [];
    for (const user of recipients.filter(recipient => isKindEnabled(recipient, kind))) {
      const { title, body } = content.createText(user.locale);
      const notification = { id: generateId(), kind, target, title, body: truncateBody(body) };
      if (connectedUserIds.has(user.id)) {
        events.publish('notificationCreated', { userId: user.id, notification });
      } else if (user.pushToken && user.pushPlatform) {
        const badgeCount = countUnreadFeedback(db, user);
        pushes.push({
          token: user.pushToken,
          platform: user.pushPlatform,
          notification,
          badgeCount,
        });
      }
    }
    runAfterCommit(() => scheduler.runNow('send push notifications', () => sendPushes(pushes)));
  }

  function listManagers(siteId: string): ActiveUser[] {
    const isManager = and(
      eq(users.siteId, siteId),
      eq(users.role, 'manager'),
      isNull(users.deletedAt)
    );
    return db.select().from(users).where(isManager).all().filter(isActiveUser);
  }

  return {
    notifyUsers,
    listManagers,

    notifyManagers(siteId: string, content: NotificationContent): void {
      notifyUsers(listManagers(siteId), content);
    },

    setUserConnected(userId: string, isConnected: boolean): void {
      if (isConnected) connectedUserIds.add(userId);
      else connectedUserIds.delete(userId);
    },
  };
}
