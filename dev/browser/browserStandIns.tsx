import type { ReactNode } from 'react';

import type { DeviceServices } from '~common/services/deviceServices';
import type { Permission } from '~common/services/permissionsService';
import type { StorageService } from '~common/services/storageService';

import { loadDevSetting } from '../devSettings';
import { createEmitter } from '../fakes/createEmitter';
import { createFakeNotificationPresenter, createFakePush } from '../fakes/fakeNotifications';
import { browserAttachmentFiles, browserPicker } from './browserAttachments';
import { createBrowserPermissions } from './browserPermissions';
import { NotificationBanner } from './NotificationBanner';
import { SystemSettings } from './SystemSettings';

/** Returns device services that work in a browser, and the system UI that they draw. */
export async function createBrowserStandIns(storage: StorageService, permissionRows: ReactNode) {
  const grantedPermissions = await loadDevSetting<Permission[]>(storage, 'grantedPermissions', []);
  const settingsRequests = createEmitter<undefined>();
  const push = createFakePush();
  const notificationPresenter = createFakeNotificationPresenter();

  const services: DeviceServices = {
    permissions: createBrowserPermissions(grantedPermissions, () =>
      settingsRequests.emit(undefined)
    ),
    push,
    notificationPresenter,
    picker: browserPicker,
    attachmentFiles: browserAttachmentFiles,
  };
  const overlay = (
    <>
      <NotificationBanner presenter={notificationPresenter} onOpen={push.emitOpen} />
      <SystemSettings subscribeToOpen={settingsRequests.subscribe}>{permissionRows}</SystemSettings>
    </>
  );
  return { services, overlay };
}
