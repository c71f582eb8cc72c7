import { put, select, take } from 'typed-redux-saga';

import { refetchRequested } from '~features/Connectivity/connectivitySlice';
import { selectAccessKey } from '~features/Site/siteSelectors';
import { meUpdated, siteLoaded } from '~features/Site/siteSlice';

import { accessChanged } from './sessionSlice';

/** Discards and reloads the account's data when an administrator changes its site or role. */
export function* accessSaga() {
  while (true) {
    const previousKey = yield* select(selectAccessKey);
    yield* take([siteLoaded, meUpdated]);
    if (previousKey === null || previousKey === (yield* select(selectAccessKey))) continue;
    yield* put(accessChanged());
    yield* put(refetchRequested());
  }
}
