import { all, call, put, select, takeEvery, takeLeading } from 'typed-redux-saga';

import { callDevice } from '~common/sagas/callDevice';
import { getServices } from '~common/sagas/getServices';
import type { Permission } from '~common/services/permissionsService';
import { i18n } from '~common/translations/i18n';
import { foregroundChanged } from '~features/Connectivity/connectivitySlice';

import {
  firstLaunchAdvanced,
  firstLaunchStepAnswered,
  permissionRequested,
  PERMISSIONS,
  permissionStatusRead,
  selectPermissionStatus,
  systemSettingsRequested,
} from './permissionsSlice';

const STORAGE_KEY = 'completedFirstLaunchStepCount';

function* updateStatus(permission: Permission, method: 'getStatus' | 'request') {
  const { permissions } = yield* getServices();
  const result = yield* callDevice(`permissions.${method}`, () => permissions[method](permission));
  if (result.ok) yield* put(permissionStatusRead({ permission, status: result.value }));
  return yield* select(selectPermissionStatus, permission);
}

function* readStatuses() {
  return yield* all(
    PERMISSIONS.map(permission => call(updateStatus, permission, 'getStatus' as const))
  );
}

/** Returns whether `permission` is granted, after a prompt if the user has not decided yet. */
export function* ensurePermission(permission: Permission) {
  const status = yield* updateStatus(permission, 'getStatus');
  if (status !== 'undetermined') return status === 'granted';
  return (yield* updateStatus(permission, 'request')) === 'granted';
}

function* restoreFirstLaunch() {
  const { storage } = yield* getServices();
  const storedCount = yield* call(storage.read<number>, STORAGE_KEY);
  const hasUndecidedPermission = (yield* readStatuses()).includes('undetermined');
  yield* put(firstLaunchAdvanced(hasUndecidedPermission ? (storedCount ?? 0) : PERMISSIONS.length));
}

function* completeStep({ payload }: ReturnType<typeof firstLaunchStepAnswered>) {
  const { storage } = yield* getServices();
  if (payload.isAllowed) yield* ensurePermission(payload.permission);
  const completedStepCount = PERMISSIONS.indexOf(payload.permission) + 1;
  yield* call(storage.write, STORAGE_KEY, completedStepCount);
  yield* put(firstLaunchAdvanced(completedStepCount));
}

export function* permissionsSaga() {
  const { permissions, notificationPresenter } = yield* getServices();

  yield* takeLeading(firstLaunchStepAnswered, completeStep);
  yield* takeLeading(permissionRequested, ({ payload }) => ensurePermission(payload));
  yield* takeLeading(systemSettingsRequested, () =>
    callDevice('permissions.openSettings', permissions.openSettings)
  );
  yield* takeEvery(foregroundChanged, function* ({ payload: isForeground }) {
    if (isForeground) yield* readStatuses();
  });

  // Android 13 and later shows the notification prompt only after a channel exists.
  yield* callDevice('notificationPresenter.configure', () =>
    notificationPresenter.configure(i18n.t('notifications.channelName'))
  );
  yield* restoreFirstLaunch();
}
