import { createAction, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { unitsReceived } from '~features/Realtime/realtimeActions';
import { siteLoaded } from '~features/Site/siteSlice';

import type { CommandChange } from './commandChange';
import { createOutcomes, isOutcomePending, type OutcomesByUnitId } from './outcomes';

/** One action of the user, however many HTTP requests it takes. */
export interface UserRequest {
  change: CommandChange;
  outcomes: OutcomesByUnitId;
}

export interface RequestsState {
  byId: Record<string, UserRequest>;
  /** The user's newest request for each unit. `change` includes the pending ones it builds on. */
  latestByUnitId: Record<string, { requestId: string; change: CommandChange }>;
  /** Setpoints that are being edited and have not been sent. */
  draftSetpointsByUnitId: Record<string, number>;
  bulkRequestId: string | null;
  isResultSheetOpen: boolean;
}

interface RequestOptions {
  unitIds: string[];
  change: CommandChange;
  /** Opens the result sheet. */
  isBulk?: boolean;
  /** For a retry: the results that stay in the list. */
  previousOutcomes?: OutcomesByUnitId;
}

export type IdentifiedRequest = RequestOptions & { requestId: string };

export interface SetpointEdit {
  unitId: string;
  setpointC: number;
  /** Sends without the debounce, as after a drag. */
  isFinal?: boolean;
}

const initialState: RequestsState = {
  byId: {},
  latestByUnitId: {},
  draftSetpointsByUnitId: {},
  bulkRequestId: null,
  isResultSheetOpen: false,
};

export function getLatestOutcome(state: RequestsState, unitId: string) {
  const latest = state.latestByUnitId[unitId];
  return latest && state.byId[latest.requestId]?.outcomes[unitId];
}

function setLatestRequest(state: RequestsState, unitId: string, request: IdentifiedRequest) {
  const { requestId, change } = request;
  const pendingSettings = isOutcomePending(getLatestOutcome(state, unitId))
    ? state.latestByUnitId[unitId]?.change.settings
    : undefined;
  const settings = { ...pendingSettings, ...change.settings };
  state.latestByUnitId[unitId] = { requestId, change: { ...change, settings } };
  if (change.settings.setpointC !== undefined) delete state.draftSetpointsByUnitId[unitId];
}

function removeSupersededRequests(state: RequestsState) {
  const latestIds = new Set(Object.values(state.latestByUnitId).map(latest => latest.requestId));
  for (const requestId of Object.keys(state.byId)) {
    if (!latestIds.has(requestId) && requestId !== state.bulkRequestId) {
      delete state.byId[requestId];
    }
  }
}

/** The server's record of a unit replaces an outcome that only the app knows about. */
function clearLocalOutcome(state: RequestsState, unitId: string) {
  const status = getLatestOutcome(state, unitId)?.status;
  if (status === 'unknown' || status === 'unsent') delete state.latestByUnitId[unitId];
}

const requestsSlice = createSlice({
  name: 'commands',
  initialState,
  reducers: {
    commandRequested: {
      prepare: (options: RequestOptions) => ({ payload: { ...options, requestId: nanoid() } }),
      reducer(state, { payload: request }: PayloadAction<IdentifiedRequest>) {
        const { requestId, unitIds, change, isBulk, previousOutcomes } = request;
        const outcomes = { ...previousOutcomes, ...createOutcomes(unitIds, { status: 'sending' }) };
        state.byId[requestId] = { change, outcomes };
        unitIds.forEach(unitId => setLatestRequest(state, unitId, request));
        if (isBulk) {
          state.bulkRequestId = requestId;
          state.isResultSheetOpen = true;
        }
        removeSupersededRequests(state);
      },
    },
    outcomesChanged(
      state,
      { payload }: PayloadAction<{ requestId: string; outcomes: OutcomesByUnitId }>
    ) {
      const request = state.byId[payload.requestId];
      if (request) Object.assign(request.outcomes, payload.outcomes);
    },
    setpointEdited(state, { payload }: PayloadAction<SetpointEdit>) {
      state.draftSetpointsByUnitId[payload.unitId] = payload.setpointC;
    },
    setpointDraftDiscarded(state, { payload: unitId }: PayloadAction<string>) {
      delete state.draftSetpointsByUnitId[unitId];
    },
    resultSheetClosed(state) {
      state.isResultSheetOpen = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(siteLoaded, state => {
        Object.keys(state.latestByUnitId).forEach(unitId => clearLocalOutcome(state, unitId));
      })
      .addCase(unitsReceived, (state, { payload: units }) => {
        units.forEach(unit => clearLocalOutcome(state, unit.id));
      });
  },
});

/** The payload is the id of a unit whose last command failed. */
export const unitRetryRequested = createAction<string>('commands/unitRetryRequested');

export const requestsReducer = requestsSlice.reducer;

export const {
  commandRequested,
  outcomesChanged,
  setpointEdited,
  setpointDraftDiscarded,
  resultSheetClosed,
} = requestsSlice.actions;
