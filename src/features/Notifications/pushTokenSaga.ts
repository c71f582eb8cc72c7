import { call, put, select, take } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import { callApi } from '~features/Api/callApi';
import {
  permissionStatusRead,
  selectPermissionStatus,
} from '~features/Permissions/permissionsSlice';
import { selectMe } from '~features/Site/siteSelectors';
import { meUpdated, siteLoaded } from '~features/Site/siteSlice';

/** Returns whether the account now has this phone's token. */
function* storePushToken() {
  const { push } = yield* getServices();
  const token = yield* call(push.register);
  if (!token) return false;
  if (token.value === (yield* select(selectMe))?.pushToken) return true;

  const result = yield* callApi('PATCH /me', {
    body: { pushToken: token.value, pushPlatform: token.platform },
  });
  if (result.ok) yield* put(meUpdated(result.data));
  return result.ok;
}

/**
 * Stores the token once per launch, when the site is loaded and notifications are allowed. After
 * every load, two phones of one account would keep replacing each other's token.
 */
export function* pushTokenSaga() {
  yield* take(siteLoaded);
  while (true) {
    const isGranted = (yield* select(selectPermissionStatus, 'notifications')) === 'granted';
    if (isGranted && (yield* storePushToken())) return;
    yield* take(isGranted ? siteLoaded : permissionStatusRead);
  }
}
