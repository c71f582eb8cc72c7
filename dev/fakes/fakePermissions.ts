import type { Permission, PermissionStatus } from '~common/services/permissionsService';

/** Every permission starts as granted. An undetermined one becomes `promptResult` on request. */
export function createFakePermissions() {
  const statuses: Record<Permission, PermissionStatus> = {
    camera: 'granted',
    media: 'granted',
    notifications: 'granted',
  };
  const fake = {
    statuses,
    promptResult: 'granted' as PermissionStatus,
    requestedPermissions: [] as Permission[],
    settingsOpenCount: 0,
    getStatus: async (permission: Permission) => statuses[permission],
    async request(permission: Permission) {
      fake.requestedPermissions.push(permission);
      if (statuses[permission] === 'undetermined') statuses[permission] = fake.promptResult;
      return statuses[permission];
    },
    async openSettings() {
      fake.settingsOpenCount += 1;
    },
  };
  return fake;
}
