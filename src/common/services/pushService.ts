import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { parsePushData, type PushMessage } from './pushMessage';

export interface PushToken {
  value: string;
  platform: 'ios' | 'android';
}

type PushListener = (message: PushMessage) => void;

export interface PushService {
  /** Returns the APNs or FCM token, or null when this build or phone cannot receive pushes. */
  register(): Promise<PushToken | null>;
  /** Reports each remote push that arrives in the foreground. Returns the unsubscriber. */
  onReceive(listener: PushListener): () => void;
  /** Reports each tap, including the one that launched the app. Returns the unsubscriber. */
  onOpen(listener: PushListener): () => void;
}

function getPushTrigger({ request: { trigger } }: Notification) {
  return trigger && 'type' in trigger && trigger.type === 'push' ? trigger : null;
}

function reportMessage(notification: Notification, listener: PushListener) {
  // On iOS, `content.data` is empty for a remote push that did not come from Expo's service.
  const data = getPushTrigger(notification)?.payload ?? notification.request.content.data;
  const message = parsePushData(data ?? {});
  if (message) listener(message);
}

export const pushService: PushService = {
  async register() {
    try {
      const { data } = await getDevicePushTokenAsync();
      return { value: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    } catch {
      // It rejects in Expo Go on Android, and in a build without Firebase or APNs configuration.
      return null;
    }
  },

  onReceive(listener) {
    const subscription = addNotificationReceivedListener(notification => {
      if (getPushTrigger(notification)) reportMessage(notification, listener);
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    function handleResponse({ notification }: NotificationResponse) {
      // The next subscriber would otherwise receive this tap again.
      clearLastNotificationResponse();
      reportMessage(notification, listener);
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
