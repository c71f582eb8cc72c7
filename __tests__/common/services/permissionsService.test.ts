import AsyncStorage from '@react-native-async-storage/async-storage';

import { permissionsService } from '~common/services/permissionsService';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-linking', () => ({}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestCameraPermissionsAsync: async () => ({ status: 'denied' }),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'denied' }),
  requestMediaLibraryPermissionsAsync: async () => ({ status: 'granted' }),
}));
// Android 13 answers the same before the first prompt and after one refusal.
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
  requestPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
}));

beforeEach(() => AsyncStorage.clear());

it.each([
  ['getStatus', 'camera', 'undetermined'],
  ['request', 'camera', 'denied'],
  ['getStatus', 'media', 'denied'],
  ['request', 'media', 'granted'],
])("returns the system's answer to %s for %s", async (method, permission, expectedStatus) => {
  expect(await permissionsService[method](permission)).toBe(expectedStatus);
});

it('reports notifications as undetermined before the first prompt on Android 13', async () => {
  expect(await permissionsService.getStatus('notifications')).toBe('undetermined');
});

it('reports notifications as denied after one refusal on Android 13', async () => {
  await permissionsService.request('notifications');

  expect(await permissionsService.getStatus('notifications')).toBe('denied');
});
