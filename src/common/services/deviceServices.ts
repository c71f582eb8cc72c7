/** Capabilities that need a permission or open a system dialog. */
export type DeviceServices = object;

export function createDeviceServices(): DeviceServices {
  return {};
}
