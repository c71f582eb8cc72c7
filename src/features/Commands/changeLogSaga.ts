import { put } from 'typed-redux-saga';

import { callApi } from '~features/Api/callApi';

import { changeLogFailed, changeLogLoaded, type changeLogRequested } from './changeLogSlice';

export function* loadChangeLog({ payload: query }: ReturnType<typeof changeLogRequested>) {
  const { unitId } = query;
  const response = yield* callApi('GET /commands', { query });
  if (response.ok) {
    const { items: entries, nextCursor } = response.data;
    yield* put(changeLogLoaded({ unitId, page: { entries, hasMore: nextCursor !== null } }));
  } else {
    yield* put(changeLogFailed({ unitId, errorCode: response.error.code }));
  }
}
