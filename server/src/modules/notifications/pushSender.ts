import { z } from 'zod';

import { SECOND_MS } from '../../durations.js';
import type { Notification } from './schemas.js';

const RELAY_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
const INVALID_TOKEN_PATTERN = /Unregistered|Requested entity was not found/;

export interface Push {
  token: string;
  platform: 'ios' | 'android';
  notification: Notification;
  badgeCount: number;
}

export interface PushSender {
  sendPushes(pushes: Push[]): Promise<{ invalidTokens: string[] }>;
}

const relayResponseSchema = z.object({
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })).default([]),
});

/** Sends through a self-hosted gorush instance at `relayUrl`. */
export function createRelayPushSender(relayUrl: string, iosTopic: string | undefined): PushSender {
  const endpoint = `${relayUrl.replace(/\/$/, '')}/api/push`;

  // The relay masks tokens in its failure log, so each token gets its own `notif_id`.
  const toRelayNotification = ({ token, platform, notification, badgeCount }: Push) => ({
    notif_id: notification.id,
    tokens: [token],
    platform: GORUSH_PLATFORMS[platform],
    title: notification.title,
    message: notification.body,
    data: { id: notification.id, kind: notification.kind, ...notification.target },
    ...(platform === 'ios' && { topic: iosTopic, badge: badgeCount, sound: 'default' }),
  });

  async function sendBatch(pushes: Push[]): Promise<string[]> {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: pushes.map(toRelayNotification) }),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`push relay answered with status ${response.status}`);

    const { logs } = relayResponseSchema.parse(await response.json());
    const invalidIds = logs
      .filter(({ error }) => INVALID_TOKEN_PATTERN.test(error))
      .map(log => log.notif_id);
    return pushes.filter(push => invalidIds.includes(push.notification.id)).map(push => push.token);
  }

  return {
    async sendPushes(pushes) {
      const invalidTokens: string[] = [];
      for (let index = 0; index < pushes.length; index += MAX_NOTIFICATIONS_PER_REQUEST) {
        const batch = pushes.slice(index, index + MAX_NOTIFICATIONS_PER_REQUEST);
        invalidTokens.push(...(await sendBatch(batch)));
      }
      return { invalidTokens };
    },
  };
}
