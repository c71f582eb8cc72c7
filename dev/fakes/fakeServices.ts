import type { HapticEffect } from '~common/services/hapticsService';
import type { Services } from '~common/services/services';
import type { SiteSnapshot } from '~features/Site/siteRecords';

import { createSnapshot } from '../factories';
import { createEmitter } from './createEmitter';
import { createFakeApi, createSuccess } from './fakeApi';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { createFakeSocket } from './fakeSocket';
import { createFakeStorage } from './fakeStorage';

function createSiteApi(snapshot: SiteSnapshot) {
  const api = createFakeApi();
  api.setHandler('POST /auth/code', () => createSuccess(undefined));
  api.setHandler('POST /auth/verify', () =>
    createSuccess({ token: 'verified-token', role: snapshot.me.role, siteId: snapshot.me.siteId })
  );
  api.setHandler('POST /auth/sign-out', () => createSuccess(undefined));
  api.setHandler('GET /me', () => createSuccess(snapshot.me));
  api.setHandler('PATCH /me', ({ body: { pushPlatform, notificationToggles, ...changes } }) => {
    snapshot.me = {
      ...snapshot.me,
      ...changes,
      notificationToggles: { ...snapshot.me.notificationToggles, ...notificationToggles },
    };
    return createSuccess(snapshot.me);
  });
  api.setHandler('GET /spaces', () => createSuccess(snapshot.spaces));
  api.setHandler('GET /devices', () => createSuccess(snapshot.devices));
  api.setHandler('GET /schedules/next', () => createSuccess({ nextAction: null }));
  api.setHandler('GET /presets', () => createSuccess(snapshot.presets));
  api.setHandler('GET /feedback', () =>
    createSuccess({ items: [], nextCursor: null, openCount: 0, oldestOpenAt: null, unreadCount: 0 })
  );
  return api;
}

/** Creates in-memory services whose API serves the given site. */
export function createFakeServices(site: Partial<SiteSnapshot> = {}) {
  const playedEffects: HapticEffect[] = [];
  const services = {
    ...createFakeDeviceServices(),
    api: createSiteApi(createSnapshot(site)),
    socket: createFakeSocket(),
    storage: createFakeStorage(),
    network: createEmitter<boolean>(),
    appState: createEmitter<boolean>(),
    haptics: { playedEffects, play: (effect: HapticEffect) => void playedEffects.push(effect) },
    locale: { getLanguageCodes: () => ['en'] },
  };
  services satisfies Services;
  return services;
}
