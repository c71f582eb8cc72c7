import { type ApiClient, createApiClient } from '~common/api/apiClient';
import { createSocketClient, type SocketClient } from '~common/api/socketClient';

import { type AppStateService, appStateService } from './appStateService';
import { createDeviceServices, type DeviceServices } from './deviceServices';
import { type HapticsService, hapticsService } from './hapticsService';
import { type LocaleService, localeService } from './localeService';
import { createNetworkService, type NetworkService } from './networkService';
import { type StorageService, storageService } from './storageService';

/** Everything outside JavaScript that the app uses. The entry point creates it. */
export interface Services extends DeviceServices {
  api: ApiClient;
  socket: SocketClient;
  storage: StorageService;
  network: NetworkService;
  appState: AppStateService;
  haptics: HapticsService;
  locale: LocaleService;
}

export function createServices(apiUrl: string): Services {
  return {
    ...createDeviceServices(),
    api: createApiClient(apiUrl),
    socket: createSocketClient(apiUrl),
    storage: storageService,
    network: createNetworkService(apiUrl),
    appState: appStateService,
    haptics: hapticsService,
    locale: localeService,
  };
}
