import { useSyncExternalStore } from 'react';

import type { StorageService } from '~common/services/storageService';

import { createEmitter } from './fakes/createEmitter';

/** A dev menu choice that survives a reload. It is stored under `dev:<name>`. */
export interface DevSetting<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
}

export async function loadDevSetting<Value>(
  storage: StorageService,
  name: string,
  defaultValue: Value
): Promise<DevSetting<Value>> {
  const key = `dev:${name}`;
  const changes = createEmitter<Value>();
  let value = (await storage.read<Value>(key)) ?? defaultValue;
  return {
    get: () => value,
    set(newValue) {
      value = newValue;
      void storage.write(key, newValue);
      changes.emit(newValue);
    },
    subscribe: changes.subscribe,
  };
}

export function useDevSetting<Value>(setting: DevSetting<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.get);
}
