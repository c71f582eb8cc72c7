import type { Permission } from '~common/services/permissionsService';
import type { Services } from '~common/services/services';

import type { DevSetting } from './devSettings';

type PermissionServices = Pick<Services, 'permissions' | 'appState'>;

/** Reports a permission as denied while its entry in `denials` is on. */
export function simulateDeniedPermissions(
  { permissions, appState }: PermissionServices,
  denials: Record<Permission, DevSetting<boolean>>
): PermissionServices {
  return {
    permissions: {
      ...permissions,
      getStatus: async permission =>
        denials[permission].get() ? 'denied' : permissions.getStatus(permission),
      request: async permission =>
        denials[permission].get() ? 'denied' : permissions.request(permission),
    },
    appState: {
      subscribe(listener) {
        // To the app, a change looks like a return from the system settings.
        const unsubscribers = [
          appState.subscribe(listener),
          ...Object.values(denials).map(denial => denial.subscribe(() => listener(true))),
        ];
        return () => unsubscribers.forEach(unsubscribe => unsubscribe());
      },
    },
  };
}
