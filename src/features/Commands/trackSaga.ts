import type { Channel } from 'redux-saga';
import { call, delay, put, race, select, take } from 'typed-redux-saga';

import type { AcUnit } from '~common/api/types';
import { callApi } from '~features/Api/callApi';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import type { unitsReceived } from '~features/Realtime/realtimeActions';
import { siteLoaded } from '~features/Site/siteSlice';

import { createOutcomes, getCommandOutcome, type OutcomesByUnitId } from './outcomes';
import { outcomesChanged } from './requestsSlice';

const POLL_INTERVAL_MS = 4000;
/** The last poll comes just after the server's 15-second timeout. */
const POLL_COUNT = 4;

export type UnitEvents = Channel<ReturnType<typeof unitsReceived>>;

interface Tracking {
  requestId: string;
  /** The commands that have not ended yet. */
  unitIdsByCommandId: Map<string, string>;
}

function* recordOutcomes(tracking: Tracking, commands: AcUnit['lastCommand'][]) {
  const { requestId, unitIdsByCommandId } = tracking;
  const outcomes: OutcomesByUnitId = {};
  for (const command of commands) {
    const unitId = command && unitIdsByCommandId.get(command.id);
    if (!unitId) continue;
    outcomes[unitId] = getCommandOutcome(command);
    if (command.result !== 'pending') unitIdsByCommandId.delete(command.id);
  }
  yield* put(outcomesChanged({ requestId, outcomes }));
}

function* followEvents(tracking: Tracking, unitEvents: UnitEvents) {
  while (tracking.unitIdsByCommandId.size > 0) {
    const { payload: units } = yield* take(unitEvents);
    const commands = units.map(unit => unit.lastCommand);
    yield* call(recordOutcomes, tracking, commands);
  }
}

function* fetchOutcomes(tracking: Tracking) {
  if (yield* select(selectIsOffline)) return;
  const commandIds = [...tracking.unitIdsByCommandId.keys()];
  const query = { ids: commandIds.join(','), limit: commandIds.length };
  const response = yield* callApi('GET /commands', { query });
  if (!response.ok) return;
  const endedCommands = response.data.items.filter(command => command.result !== 'pending');
  yield* call(recordOutcomes, tracking, endedCommands);
}

/** No event carries an outcome that was superseded, or that came while the socket was down. */
function* pollLog(tracking: Tracking) {
  const { requestId, unitIdsByCommandId } = tracking;
  for (let pollIndex = 0; pollIndex < POLL_COUNT; pollIndex += 1) {
    yield* delay(POLL_INTERVAL_MS);
    yield* call(fetchOutcomes, tracking);
    if (unitIdsByCommandId.size === 0) return;
  }

  const outcomes = createOutcomes(unitIdsByCommandId.values(), { status: 'unknown' });
  yield* put(outcomesChanged({ requestId, outcomes }));
  while (unitIdsByCommandId.size > 0) {
    yield* take(siteLoaded);
    yield* call(fetchOutcomes, tracking);
  }
}

/** Reports the outcome of each command in `tracking`, then closes `unitEvents`. */
export function* trackCommands(tracking: Tracking, unitEvents: UnitEvents) {
  try {
    yield* race([call(followEvents, tracking, unitEvents), call(pollLog, tracking)]);
  } finally {
    unitEvents.close();
  }
}
