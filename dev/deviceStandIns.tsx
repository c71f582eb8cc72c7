import type { ReactNode } from 'react';

import type { DeviceServices } from '~common/services/deviceServices';
import type { Services } from '~common/services/services';

interface DeviceStandIns {
  /** Replaces the real services of the same name. */
  services: Partial<DeviceServices>;
  menuRows: ReactNode;
}

export async function createDeviceStandIns(realServices: Services): Promise<DeviceStandIns> {
  return { services: realServices, menuRows: null };
}
