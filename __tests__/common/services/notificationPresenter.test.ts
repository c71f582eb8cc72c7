import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationPresenter } from '~common/services/notificationPresenter';
import { createNotification } from '~dev/feedbackFactories';

import { expo as appConfig } from '../../../app.json';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [, { defaultChannel }] = appConfig.plugins.find(([name]) => name === 'expo-notifications');

beforeEach(jest.clearAllMocks);
afterEach(jest.restoreAllMocks);

it('shows banners while the app is in the foreground', async () => {
  await notificationPresenter.configure('Alerts');

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('creates the Android channel that remote pushes also use', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notificationPresenter.configure('Alerts');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(defaultChannel, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

it.each([
  ['ios', null],
  ['android', { channelId: defaultChannel }],
])('presents at once on %s, with the target as its data', async (platform, trigger) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { id, title, body, target } = createNotification();

  await notificationPresenter.present(createNotification());

  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { title, body, data: { id, ...target } }, trigger },
  ]);
});

it.each([
  ['ios', [[0]]],
  ['android', []],
])('sets the badge on %s only where that dismisses nothing', async (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notificationPresenter.setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(expectedCalls);
});
