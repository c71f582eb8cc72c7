import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Services } from '~common/services/services';
import { ListRow } from '~ui/presentation/ListRow';

import { createBrowserStandIns } from './browser/browserStandIns';
import { loadDevSetting } from './devSettings';
import { DevSwitchRow } from './menu/DevSwitchRow';
import { createSampleNotification, SAMPLE_KINDS } from './sampleNotifications';
import { simulateDeniedPermissions } from './simulateDeniedPermissions';

interface DeviceStandIns {
  /** Replaces the real services of the same name. */
  services: Partial<Services>;
  menuRows: ReactNode;
  /** Drawn above the app, in the role of the phone's own UI. */
  overlay: ReactNode;
}

export async function createDeviceStandIns(realServices: Services): Promise<DeviceStandIns> {
  const { api, storage } = realServices;
  const denials = {
    camera: await loadDevSetting(storage, 'denyCamera', false),
    media: await loadDevSetting(storage, 'denyMedia', false),
    notifications: await loadDevSetting(storage, 'denyNotifications', false),
  };
  const denialRows = Object.entries(denials).map(([permission, setting]) => (
    <DevSwitchRow key={permission} title={`Deny ${permission}`} setting={setting} />
  ));

  const browser = Platform.OS === 'web' ? await createBrowserStandIns(storage, denialRows) : null;
  const services = { ...realServices, ...browser?.services };

  const notificationRows = SAMPLE_KINDS.map(kind => (
    <ListRow
      key={kind}
      title={`Fire a sample ${kind} notification`}
      subtitle={browser ? 'Close this menu to see its banner' : undefined}
      onPress={async () =>
        services.notificationPresenter.present(await createSampleNotification(api, kind))
      }
    />
  ));

  return {
    services: { ...browser?.services, ...simulateDeniedPermissions(services, denials) },
    menuRows: [...denialRows, ...notificationRows],
    overlay: browser?.overlay,
  };
}
