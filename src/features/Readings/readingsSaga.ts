import { put, takeLatest } from 'typed-redux-saga';

import { callApi } from '~features/Api/callApi';

import { historyLoaded, historyLoadFailed, historyRequested } from './readingsSlice';

function* loadHistory({ payload: query }: ReturnType<typeof historyRequested>) {
  const result = yield* callApi('GET /spaces/{id}/readings', {
    path: { id: query.spaceId },
    query: { hours: query.hours },
  });
  yield* put(
    result.ok
      ? historyLoaded({ query, history: { readings: result.data, endMs: Date.now() } })
      : historyLoadFailed({ query, error: result.error })
  );
}

export function* readingsSaga() {
  yield* takeLatest(historyRequested, loadHistory);
}
