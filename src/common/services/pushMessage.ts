import type { Notification, NotificationTarget } from '~common/api/types';

export type PushMessage = Pick<Notification, 'id' | 'target'>;

type PushData = Record<string, unknown>;

/** Flattens a notification in the way that the server does for a remote push. */
export const toPushData = ({ id, target }: PushMessage): PushData => ({ id, ...target });

function parseTarget({ screen, feedbackId, spaceId, filter }: PushData): NotificationTarget | null {
  if (screen === 'thread' && typeof feedbackId === 'string') return { screen, feedbackId };
  if (screen === 'space' && typeof spaceId === 'string') return { screen, spaceId };
  if (screen === 'devices' && (filter === 'fault' || filter === 'offline')) {
    return { screen, filter };
  }
  return screen === 'control' ? { screen } : null;
}

/** Returns null when `data` names no screen of this app. */
export function parsePushData(data: PushData): PushMessage | null {
  const target = parseTarget(data);
  return target && typeof data.id === 'string' ? { id: data.id, target } : null;
}
