export function DeviceListScreen() {
  return null;
}
