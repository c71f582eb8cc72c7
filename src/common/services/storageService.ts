import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Persists JSON values. No method rejects: the app runs from memory when the disk is full,
 * and a value that cannot be read counts as absent.
 */
export interface StorageService {
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

function logFailure(operation: keyof StorageService, key: string, error: unknown) {
  console.warn(`storage.${operation} failed for key ${key}`, error);
}

export const storageService: StorageService = {
  async read(key) {
    try {
      return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
    } catch (error) {
      logFailure('read', key, error);
      return null;
    }
  },
  write: (key, value) =>
    AsyncStorage.setItem(key, JSON.stringify(value)).catch(error =>
      logFailure('write', key, error)
    ),
  remove: key => AsyncStorage.removeItem(key).catch(error => logFailure('remove', key, error)),
};
