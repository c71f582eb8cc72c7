import { buffers } from 'redux-saga';
import { actionChannel, put, take } from 'typed-redux-saga';

import { callApi } from '~features/Api/callApi';
import { meUpdated } from '~features/Site/siteSlice';

import { toggleChanged, toggleSaveEnded } from './notificationsSlice';

/** Saves one change at a time, so that the server ends with the value of the last tap. */
export function* togglesSaga() {
  const changes = yield* actionChannel(toggleChanged, buffers.expanding());
  try {
    while (true) {
      const { payload: change } = yield* take(changes);
      const result = yield* callApi('PATCH /me', {
        body: { notificationToggles: { [change.kind]: change.isEnabled } },
      });
      if (result.ok) yield* put(meUpdated(result.data));
      yield* put(toggleSaveEnded({ ...change, error: result.ok ? null : result.error }));
    }
  } finally {
    changes.close();
  }
}
