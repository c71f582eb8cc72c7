import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CommandLog } from '~common/api/types';

interface ChangeLogPage {
  entries: CommandLog[];
  hasMore: boolean;
}

interface ChangeLog {
  page?: ChangeLogPage;
  errorCode?: string;
}

export type ChangeLogState = Record<string, ChangeLog>;

type UnitAction<Fields> = PayloadAction<{ unitId: string } & Fields>;

const initialState: ChangeLogState = {};

const changeLogSlice = createSlice({
  name: 'changeLog',
  initialState,
  reducers: {
    changeLogRequested(state, { payload: { unitId } }: UnitAction<{ limit: number }>) {
      delete state[unitId]?.errorCode;
    },
    changeLogLoaded(state, { payload: { unitId, page } }: UnitAction<{ page: ChangeLogPage }>) {
      state[unitId] = { page };
    },
    changeLogFailed(state, { payload: { unitId, errorCode } }: UnitAction<{ errorCode: string }>) {
      state[unitId] = { ...state[unitId], errorCode };
    },
  },
});

export const changeLogReducer = changeLogSlice.reducer;

export const { changeLogRequested, changeLogLoaded, changeLogFailed } = changeLogSlice.actions;
