import uuid from 'react-native-uuid';

import type { ApiClient } from '~common/api/apiClient';
import type { Notification, NotificationKind, NotificationTarget } from '~common/api/types';

export const SAMPLE_KINDS = ['reply', 'airQuality', 'fault'] satisfies NotificationKind[];

type SampleKind = (typeof SAMPLE_KINDS)[number];

/** Points at a real record of the signed-in site, so that a tap opens a screen with content. */
async function findTarget(api: ApiClient, kind: SampleKind): Promise<NotificationTarget> {
  if (kind === 'fault') return { screen: 'devices', filter: 'fault' };
  if (kind === 'airQuality') {
    const spaces = await api.request('GET /spaces');
    return { screen: 'space', spaceId: (spaces.ok && spaces.data[0]?.id) || 'unknown' };
  }
  const page = await api.request('GET /feedback', { query: { limit: 1 } });
  return { screen: 'thread', feedbackId: (page.ok && page.data.items[0]?.id) || 'unknown' };
}

export async function createSampleNotification(
  api: ApiClient,
  kind: SampleKind
): Promise<Notification> {
  const target = await findTarget(api, kind);
  return {
    id: uuid.v4(),
    kind,
    title: `Sample ${kind} notification`,
    body: `Tap to open the ${target.screen} screen.`,
    target,
  };
}
