import {
  type Action,
  createAction,
  createNextState,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { ApiError } from '~common/api/apiResult';
import type { Space, User } from '~common/api/types';
import { cacheRestored } from '~features/Cache/cacheActions';
import {
  devicesReceived,
  readingsReceived,
  unitsReceived,
} from '~features/Realtime/realtimeActions';

import {
  applyReadings,
  clearPendingUnits,
  createSiteRecords,
  replaceRows,
  type SiteRecords,
  type SiteSnapshot,
} from './siteRecords';

export interface SiteState {
  records: SiteRecords;
  /** When the records last changed by a response or an event. */
  updatedAtMs: number | null;
  isRefreshing: boolean;
  loadError: ApiError | null;
}

interface SiteLoad {
  snapshot: SiteSnapshot;
  /** The record updates dispatched while the requests were in flight. */
  concurrentUpdates: Action[];
  receivedAtMs: number;
}

export type SpaceChanges = Pick<Space, 'id'> & Partial<Pick<Space, 'autoMode' | 'presetId'>>;

export const meUpdated = createAction<User>('site/meUpdated');
export const spaceUpdated = createAction<SpaceChanges>('site/spaceUpdated');

export const RECORD_UPDATES = [
  readingsReceived,
  unitsReceived,
  devicesReceived,
  meUpdated,
  spaceUpdated,
];

function applyRecordUpdate(records: SiteRecords, action: Action) {
  if (readingsReceived.match(action)) applyReadings(records, action.payload);
  if (unitsReceived.match(action)) replaceRows(records.units, action.payload);
  if (devicesReceived.match(action)) replaceRows(records.devices, action.payload);
  if (meUpdated.match(action)) records.me = action.payload;
  if (spaceUpdated.match(action)) {
    const space = records.spaces.entities[action.payload.id];
    if (space) Object.assign(space, action.payload);
  }
}

const initialState: SiteState = {
  records: createSiteRecords(),
  updatedAtMs: null,
  isRefreshing: false,
  loadError: null,
};

const siteSlice = createSlice({
  name: 'site',
  initialState,
  reducers: {
    siteRefreshRequested(state) {
      state.isRefreshing = true;
    },
    siteLoaded: (_state, { payload }: PayloadAction<SiteLoad>) => ({
      // The snapshot may predate these updates, and a slow response must not undo them.
      records: createNextState(createSiteRecords(payload.snapshot), records => {
        payload.concurrentUpdates.forEach(update => applyRecordUpdate(records, update));
      }),
      updatedAtMs: payload.receivedAtMs,
      isRefreshing: false,
      loadError: null,
    }),
    siteLoadFailed(state, { payload: error }: PayloadAction<ApiError>) {
      state.isRefreshing = false;
      state.loadError = error;
    },
    pendingUnitsExpired(state) {
      clearPendingUnits(state.records);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(cacheRestored, (state, { payload }) => {
        state.records = createNextState(payload.records, clearPendingUnits);
        state.updatedAtMs = payload.updatedAtMs;
      })
      .addMatcher(isAnyOf(...RECORD_UPDATES), (state, action) => {
        applyRecordUpdate(state.records, action);
      })
      .addMatcher(isAnyOf(readingsReceived, unitsReceived, devicesReceived), (state, { meta }) => {
        state.updatedAtMs = meta.receivedAtMs;
      });
  },
});

export const siteReducer = siteSlice.reducer;

export const { siteRefreshRequested, siteLoaded, siteLoadFailed, pendingUnitsExpired } =
  siteSlice.actions;
