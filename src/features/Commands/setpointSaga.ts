import type { Action, PayloadAction } from '@reduxjs/toolkit';
import { delay, put, race, select, take } from 'typed-redux-saga';

import { foregroundChanged } from '~features/Connectivity/connectivitySlice';

import { selectDraftSetpoint, selectUnitStatus } from './commandSelectors';
import {
  commandRequested,
  setpointDraftDiscarded,
  type SetpointEdit,
  setpointEdited,
} from './requestsSlice';

const DEBOUNCE_MS = 800;

/** Sends a unit's draft setpoint once the user has stopped editing it. */
export function* sendDraftSetpoint({ payload: { unitId, isFinal } }: PayloadAction<SetpointEdit>) {
  if (!isFinal) {
    const isUnitEdit = (action: Action) =>
      setpointEdited.match(action) && action.payload.unitId === unitId;
    const { newerEdit } = yield* race({
      newerEdit: take(isUnitEdit),
      timeout: delay(DEBOUNCE_MS),
      // Timers stop in the background, so the command would be sent on the user's return.
      background: take(foregroundChanged),
    });
    if (newerEdit) return;
  }

  const setpointC = yield* select(selectDraftSetpoint, unitId);
  const status = yield* select(selectUnitStatus, unitId);
  if (setpointC === undefined || !status || setpointC === status.settings.setpointC) {
    yield* put(setpointDraftDiscarded(unitId));
  } else {
    yield* put(commandRequested({ unitIds: [unitId], change: { settings: { setpointC } } }));
  }
}
