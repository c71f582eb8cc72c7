import { buffers } from 'redux-saga';
import { actionChannel, fork, put, select, take } from 'typed-redux-saga';

import type { ApiError } from '~common/api/apiResult';
import { callApi } from '~features/Api/callApi';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { unitsReceived } from '~features/Realtime/realtimeActions';

import { createRequestBody } from './commandChange';
import { createOutcomes, type Outcome, type OutcomesByUnitId } from './outcomes';
import { commandRequested, type IdentifiedRequest, outcomesChanged } from './requestsSlice';
import { trackCommands, type UnitEvents } from './trackSaga';

const MAX_UNITS_PER_REQUEST = 100;

/** Without a response, the server may still have received the request. */
const getErrorOutcome = ({ code }: ApiError): Outcome =>
  code === 'offline' ? { status: 'unknown' } : { status: 'unsent', errorCode: code };

function* sendChunk({ requestId, change }: IdentifiedRequest, unitIds: string[]) {
  if (yield* select(selectIsOffline)) {
    const outcomes = createOutcomes(unitIds, { status: 'unsent', errorCode: 'offline' });
    yield* put(outcomesChanged({ requestId, outcomes }));
    return;
  }

  // Opened first because a fast hub confirms before the response that names the command arrives.
  const unitEvents = (yield* actionChannel(unitsReceived, buffers.expanding())) as UnitEvents;
  const response = yield* callApi('POST /commands', { body: createRequestBody(unitIds, change) });
  const outcomes: OutcomesByUnitId = response.ok
    ? {}
    : createOutcomes(unitIds, getErrorOutcome(response.error));
  const unitIdsByCommandId = new Map<string, string>();

  for (const result of response.ok ? response.data.results : []) {
    if (result.result === 'pending') unitIdsByCommandId.set(result.commandId, result.unitId);
    else outcomes[result.unitId] = { status: 'skipped', errorCode: result.reason };
  }
  yield* put(outcomesChanged({ requestId, outcomes }));
  yield* fork(trackCommands, { requestId, unitIdsByCommandId }, unitEvents);
}

/** Sends one request at a time: concurrent ones could reach the server in the reverse order. */
export function* sendSaga() {
  const requests = yield* actionChannel<ReturnType<typeof commandRequested>>(
    commandRequested.match,
    buffers.expanding()
  );
  try {
    while (true) {
      const { payload: request } = yield* take(requests);
      for (let index = 0; index < request.unitIds.length; index += MAX_UNITS_PER_REQUEST) {
        // Not `call`, which would also wait for the forked tracking to end.
        yield* sendChunk(request, request.unitIds.slice(index, index + MAX_UNITS_PER_REQUEST));
      }
    }
  } finally {
    requests.close();
  }
}
