import { fork, put } from 'typed-redux-saga';

import { getServices } from '~common/sagas/getServices';
import { takeEveryEvent } from '~common/sagas/takeEveryEvent';

import { foregroundChanged, reachabilityChanged } from './connectivitySlice';

export function* connectivitySaga() {
  const { network, appState } = yield* getServices();

  yield* fork(takeEveryEvent<boolean>, network.subscribe, function* (isReachable: boolean) {
    yield* put(reachabilityChanged(isReachable));
  });
  yield* fork(takeEveryEvent<boolean>, appState.subscribe, function* (isForeground: boolean) {
    yield* put(foregroundChanged(isForeground));
  });
}
