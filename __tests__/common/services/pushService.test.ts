import * as Notifications from 'expo-notifications';

import { pushService } from '~common/services/pushService';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const DATA = { id: 'notification-1', screen: 'thread', feedbackId: 'feedback-1' };
const MESSAGE = { id: 'notification-1', target: { screen: 'thread', feedbackId: 'feedback-1' } };

const LOCAL = { request: { trigger: null, content: { data: DATA } } };
const REMOTE_IOS = {
  request: { trigger: { type: 'push', payload: DATA }, content: { data: null } },
};
const REMOTE_ANDROID = { request: { trigger: { type: 'push' }, content: { data: DATA } } };

beforeEach(jest.resetAllMocks);

it('registers the device token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'apns-token' });

  expect(await pushService.register()).toEqual({ value: 'apns-token', platform: 'ios' });
});

it('registers null when the build cannot receive pushes', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not configured'));

  expect(await pushService.register()).toBeNull();
});

it.each([
  ['a local notification', LOCAL],
  ['an iOS push', REMOTE_IOS],
  ['an Android push', REMOTE_ANDROID],
])('reports a tap on %s', (_title, notification) => {
  const listener = jest.fn();
  pushService.onOpen(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications;
  getLastNotificationResponse.mockReturnValue({ notification: REMOTE_IOS });
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null)
  );
  const listener = jest.fn();

  pushService.onOpen(listener);
  pushService.onOpen(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

it('reports a received push, but not a notification that the app presented', () => {
  const listener = jest.fn();
  pushService.onReceive(listener);

  [LOCAL, REMOTE_ANDROID].forEach(Notifications.addNotificationReceivedListener.mock.lastCall[0]);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});
