import { buffers } from 'redux-saga';
import {
  actionChannel,
  delay,
  fork,
  put,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'typed-redux-saga';

import { callApi } from '~features/Api/callApi';
import { refetchRequested } from '~features/Connectivity/connectivitySlice';
import { feedbackReceived } from '~features/Realtime/realtimeActions';

import { selectActiveFilter, selectListedThreadIds, selectThreadList } from './feedbackSelectors';
import { trackChangedThreads } from './requestThreads';
import {
  listLoaded,
  listLoadFailed,
  listRequested,
  summaryInvalidated,
  summaryLoaded,
  threadRead,
  threadsLoaded,
} from './threadsSlice';

const PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const MIN_SUMMARY_INTERVAL_MS = 500;

function* loadList({ payload: { filter, request } }: ReturnType<typeof listRequested>) {
  const { nextCursor } = yield* select(selectThreadList, filter);
  const { length: listedCount } = yield* select(selectListedThreadIds, filter);
  const range =
    request === 'nextPage'
      ? { limit: PAGE_SIZE, cursor: nextCursor ?? undefined }
      : // Reloading only the first page would remove the rows that the user has scrolled to.
        { limit: Math.min(Math.max(PAGE_SIZE, listedCount), MAX_PAGE_SIZE) };

  const { result, changedIds } = yield* trackChangedThreads(
    callApi('GET /feedback', { query: { ...range, state: filter === 'all' ? undefined : filter } })
  );
  if (!result.ok) {
    yield* put(listLoadFailed({ filter, error: result.error }));
    return;
  }
  const { items } = result.data;
  const ids = [...items.map(thread => thread.id), ...changedIds];
  yield* put(threadsLoaded(items.filter(thread => !changedIds.includes(thread.id))));
  yield* put(listLoaded({ filter, ids, nextCursor: result.data.nextCursor }));
}

function* reloadActiveList() {
  const filter = yield* select(selectActiveFilter);
  if (filter) yield* put(listRequested({ filter, request: 'load' }));
}

/** The counts cover threads that are not loaded, so the server has to compute them. */
function* loadSummaryOnChange() {
  const changes = yield* actionChannel(
    [refetchRequested, feedbackReceived, threadRead, summaryInvalidated],
    buffers.sliding(1)
  );
  try {
    while (true) {
      yield* take(changes);
      const result = yield* callApi('GET /feedback', { query: { limit: 1 } });
      if (result.ok) {
        const { openCount, oldestOpenAt, unreadCount } = result.data;
        yield* put(summaryLoaded({ openCount, oldestOpenAt, unreadCount }));
      }
      yield* delay(MIN_SUMMARY_INTERVAL_MS);
    }
  } finally {
    changes.close();
  }
}

export function* threadListSaga() {
  yield* fork(loadSummaryOnChange);
  yield* takeLatest(listRequested, loadList);
  yield* takeEvery(refetchRequested, reloadActiveList);
}
