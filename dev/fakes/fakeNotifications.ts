import type { Notification } from '~common/api/types';
import type { PushMessage } from '~common/services/pushMessage';
import type { PushToken } from '~common/services/pushService';

import { createEmitter } from './createEmitter';

export function createFakePush() {
  const receipts = createEmitter<PushMessage>();
  const taps = createEmitter<PushMessage>();
  const fake = {
    token: null as PushToken | null,
    /** The notification whose tap launched the app. */
    launchMessage: null as PushMessage | null,
    register: async () => fake.token,
    onReceive: receipts.subscribe,
    onOpen(listener: (message: PushMessage) => void) {
      if (fake.launchMessage) listener(fake.launchMessage);
      fake.launchMessage = null;
      return taps.subscribe(listener);
    },
    emitReceive: receipts.emit,
    emitOpen: taps.emit,
  };
  return fake;
}

export function createFakeNotificationPresenter() {
  const changes = createEmitter<undefined>();
  const fake = {
    channelName: null as string | null,
    badgeCount: 0,
    notifications: [] as Notification[],
    subscribe: changes.subscribe,
    async configure(channelName: string) {
      fake.channelName = channelName;
    },
    async present(notification: Notification) {
      fake.notifications = [...fake.notifications, notification];
      changes.emit(undefined);
    },
    async setBadgeCount(count: number) {
      fake.badgeCount = count;
    },
    async dismissAll() {
      fake.notifications = [];
      changes.emit(undefined);
    },
  };
  return fake;
}
