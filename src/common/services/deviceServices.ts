import { type AttachmentFileService, attachmentFileService } from './attachmentFileService';
import { type NotificationPresenter, notificationPresenter } from './notificationPresenter';
import { type PermissionsService, permissionsService } from './permissionsService';
import { type PickerService, pickerService } from './pickerService';
import { type PushService, pushService } from './pushService';

/** Capabilities that need a permission or open a system dialog. */
export interface DeviceServices {
  permissions: PermissionsService;
  push: PushService;
  notificationPresenter: NotificationPresenter;
  picker: PickerService;
  attachmentFiles: AttachmentFileService;
}

export function createDeviceServices(): DeviceServices {
  return {
    permissions: permissionsService,
    push: pushService,
    notificationPresenter,
    picker: pickerService,
    attachmentFiles: attachmentFileService,
  };
}
