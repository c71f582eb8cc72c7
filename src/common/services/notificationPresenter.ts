import {
  AndroidImportance,
  dismissAllNotificationsAsync,
  scheduleNotificationAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notification } from '~common/api/types';

import { toPushData } from './pushMessage';

/** Equals `defaultChannel` in app.json, so that remote pushes use the same channel. */
const CHANNEL_ID = 'alerts';

export interface NotificationPresenter {
  /** Enables banners in the foreground and creates the Android channel named `channelName`. */
  configure(channelName: string): Promise<void>;
  present(notification: Notification): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  dismissAll(): Promise<void>;
}

export const notificationPresenter: NotificationPresenter = {
  async configure(channelName) {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
  },

  async present(notification) {
    const { id, title, body } = notification;
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: toPushData(notification) },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  async setBadgeCount(count) {
    // Android derives its badge from the notifications, and a count of 0 would dismiss them all.
    if (Platform.OS === 'ios') await setBadgeCountAsync(count);
  },

  dismissAll: () => dismissAllNotificationsAsync(),
};
