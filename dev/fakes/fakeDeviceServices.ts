import type { DeviceServices } from '~common/services/deviceServices';

export function createFakeDeviceServices() {
  return {} satisfies DeviceServices;
}
