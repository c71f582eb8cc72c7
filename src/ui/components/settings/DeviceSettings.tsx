import { NotificationSettings } from './NotificationSettings';
import { PermissionSettings } from './PermissionSettings';

export function DeviceSettings() {
  return (
    <>
      <NotificationSettings />
      <PermissionSettings />
    </>
  );
}
