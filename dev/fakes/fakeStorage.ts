import type { StorageService } from '~common/services/storageService';

export function createFakeStorage() {
  const entries = new Map<string, string>();
  const storage: StorageService = {
    read: async key => JSON.parse(entries.get(key) ?? 'null'),
    write: async (key, value) => void entries.set(key, JSON.stringify(value)),
    remove: async key => void entries.delete(key),
  };
  return { ...storage, entries };
}
