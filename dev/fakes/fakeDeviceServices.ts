import type { DeviceServices } from '~common/services/deviceServices';

import { createFakeAttachmentFiles, createFakePicker } from './fakeAttachments';
import { createFakeNotificationPresenter, createFakePush } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';

export function createFakeDeviceServices() {
  return {
    permissions: createFakePermissions(),
    push: createFakePush(),
    notificationPresenter: createFakeNotificationPresenter(),
    picker: createFakePicker(),
    attachmentFiles: createFakeAttachmentFiles(),
  } satisfies DeviceServices;
}
