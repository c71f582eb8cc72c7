import { buffers } from 'redux-saga';
import { actionChannel, flush, put, type SagaGenerator } from 'typed-redux-saga';

import type { ApiResult } from '~common/api/apiResult';
import type { Feedback } from '~common/api/types';
import { feedbackReceived } from '~features/Realtime/realtimeActions';

import { threadChanged } from './threadsSlice';

/**
 * Runs `request`, and returns its result with the ids of the threads that changed by an event
 * meanwhile. The response may be older than those events, and must not overwrite them.
 */
export function* trackChangedThreads<Result>(request: SagaGenerator<Result>) {
  const events = yield* actionChannel(feedbackReceived, buffers.expanding());
  try {
    const result = yield* request;
    const changedIds = (yield* flush(events)).map(event => event.payload.id);
    return { result, changedIds };
  } finally {
    events.close();
  }
}

/** Runs a request that answers with one thread, and stores that thread. */
export function* requestThread(request: SagaGenerator<ApiResult<Feedback>>) {
  const { result, changedIds } = yield* trackChangedThreads(request);
  if (result.ok && !changedIds.includes(result.data.id)) yield* put(threadChanged(result.data));
  return result;
}
