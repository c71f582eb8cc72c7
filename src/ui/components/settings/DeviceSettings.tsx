/** The notification and permission groups of Settings. */
export function DeviceSettings() {
  return null;
}
