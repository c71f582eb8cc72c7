import type { Permission, PermissionsService } from '~common/services/permissionsService';

import type { DevSetting } from '../devSettings';

/** Starts as a fresh install does, and grants each permission on request. */
export function createBrowserPermissions(
  grantedPermissions: DevSetting<Permission[]>,
  openSettings: () => void
): PermissionsService {
  return {
    getStatus: async permission =>
      grantedPermissions.get().includes(permission) ? 'granted' : 'undetermined',
    async request(permission) {
      grantedPermissions.set([...grantedPermissions.get(), permission]);
      return 'granted';
    },
    openSettings: async () => openSettings(),
  };
}
