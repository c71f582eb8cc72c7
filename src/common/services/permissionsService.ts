import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { storageService } from './storageService';

export type Permission = 'camera' | 'media' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionsService {
  getStatus(permission: Permission): Promise<PermissionStatus>;
  /** Shows the system prompt. */
  request(permission: Permission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

const PROMPT_STORAGE_KEY = 'hasPromptedForNotifications';

/** Android 13 and later reports notifications as denied before the first prompt. */
async function getNotificationsStatus(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) return status;
  return (await storageService.read(PROMPT_STORAGE_KEY)) ? 'denied' : 'undetermined';
}

async function requestNotifications(): Promise<PermissionStatus> {
  const { status } = await requestPermissionsAsync();
  await storageService.write(PROMPT_STORAGE_KEY, true);
  return status;
}

const STATUS_READERS: Record<Permission, () => Promise<PermissionStatus>> = {
  camera: async () => (await getCameraPermissionsAsync()).status,
  media: async () => (await getMediaLibraryPermissionsAsync()).status,
  notifications: getNotificationsStatus,
};

const PROMPTS: Record<Permission, () => Promise<PermissionStatus>> = {
  camera: async () => (await requestCameraPermissionsAsync()).status,
  media: async () => (await requestMediaLibraryPermissionsAsync()).status,
  notifications: requestNotifications,
};

export const permissionsService: PermissionsService = {
  getStatus: permission => STATUS_READERS[permission](),
  request: permission => PROMPTS[permission](),
  openSettings: () => openSettings(),
};
