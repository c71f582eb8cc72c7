import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~common/api/apiResult';
import type { HistoryReading } from '~common/api/types';

export const HISTORY_RANGES_HOURS = [24, 168, 720] as const;

export type HistoryHours = (typeof HISTORY_RANGES_HOURS)[number];

export interface HistoryQuery {
  spaceId: string;
  hours: HistoryHours;
}

export interface History {
  readings: HistoryReading[];
  /** The end of the time range that `readings` cover. */
  endMs: number;
}

export interface ReadingsState {
  histories: Record<string, History>;
  errors: Record<string, ApiError>;
}

const initialState: ReadingsState = { histories: {}, errors: {} };

const getHistoryKey = ({ spaceId, hours }: HistoryQuery) => `${spaceId}/${hours}`;

const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    historyRequested(state, { payload: query }: PayloadAction<HistoryQuery>) {
      delete state.errors[getHistoryKey(query)];
    },
    historyLoaded(state, { payload }: PayloadAction<{ query: HistoryQuery; history: History }>) {
      state.histories[getHistoryKey(payload.query)] = payload.history;
    },
    historyLoadFailed(state, { payload }: PayloadAction<{ query: HistoryQuery; error: ApiError }>) {
      state.errors[getHistoryKey(payload.query)] = payload.error;
    },
  },
  selectors: {
    selectHistory: (state, query: HistoryQuery) => state.histories[getHistoryKey(query)],
    selectHistoryError: (state, query: HistoryQuery) => state.errors[getHistoryKey(query)],
  },
});

export const readingsReducer = readingsSlice.reducer;

export const { historyRequested, historyLoaded, historyLoadFailed } = readingsSlice.actions;

export const { selectHistory, selectHistoryError } = readingsSlice.selectors;
