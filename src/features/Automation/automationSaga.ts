import { put, select, takeEvery, takeLatest } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import { callApi } from '~features/Api/callApi';
import { selectIsManager } from '~features/Site/siteSelectors';
import { siteLoaded, spaceUpdated } from '~features/Site/siteSlice';

import {
  autoModeChanged,
  autoModeChangeFailed,
  autoModeChangeRequested,
  autoModeStatusReceived,
  autoModeStatusRequested,
  nextActionReceived,
  nextActionRequested,
} from './automationSlice';

function* loadStatus({ payload: spaceId }: ReturnType<typeof autoModeStatusRequested>) {
  const result = yield* callApi('GET /spaces/{id}/auto-mode', { path: { id: spaceId } });
  yield* put(autoModeStatusReceived({ spaceId, result }));
}

function* changeAutoMode({ payload }: ReturnType<typeof autoModeChangeRequested>) {
  const { haptics } = yield* getServices();
  const { spaceId, ...body } = payload;
  const result = yield* callApi('PUT /spaces/{id}/auto-mode', { path: { id: spaceId }, body });
  if (!result.ok) {
    yield* put(autoModeChangeFailed({ spaceId, error: result.error }));
    return;
  }

  const { id, autoMode, presetId } = result.data;
  yield* put(spaceUpdated({ id, autoMode, presetId }));
  yield* put(autoModeChanged(spaceId));
  haptics.play('success');
}

function* loadNextAction() {
  if (!(yield* select(selectIsManager))) return;
  yield* put(nextActionReceived(yield* callApi('GET /schedules/next')));
}

export function* automationSaga() {
  yield* takeLatest(autoModeStatusRequested, loadStatus);
  yield* takeEvery(autoModeChangeRequested, changeAutoMode);
  // An edited schedule raises the `site` event, which reloads the site.
  yield* takeLatest([siteLoaded, nextActionRequested], loadNextAction);
}
