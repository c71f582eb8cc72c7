import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError, ApiResult } from '~common/api/apiResult';
import type { AutoModeStatus, ScheduledAction } from '~common/api/types';

export interface AutoModeChange {
  spaceId: string;
  enabled: boolean;
  presetId?: string;
}

export interface AutomationState {
  /** These three are keyed by space id. */
  statusResults: Record<string, ApiResult<AutoModeStatus>>;
  pendingChanges: Record<string, AutoModeChange>;
  changeErrors: Record<string, ApiError>;
  nextActionResult: ApiResult<{ nextAction: ScheduledAction | null }> | null;
}

const initialState: AutomationState = {
  statusResults: {},
  pendingChanges: {},
  changeErrors: {},
  nextActionResult: null,
};

const automationSlice = createSlice({
  name: 'automation',
  initialState,
  reducers: {
    autoModeStatusRequested(state, { payload: spaceId }: PayloadAction<string>) {
      if (state.statusResults[spaceId]?.ok === false) delete state.statusResults[spaceId];
    },
    autoModeStatusReceived(
      state,
      { payload }: PayloadAction<{ spaceId: string; result: ApiResult<AutoModeStatus> }>
    ) {
      state.statusResults[payload.spaceId] = payload.result;
    },
    autoModeChangeRequested(state, { payload: change }: PayloadAction<AutoModeChange>) {
      state.pendingChanges[change.spaceId] = change;
      delete state.changeErrors[change.spaceId];
    },
    autoModeChanged(state, { payload: spaceId }: PayloadAction<string>) {
      delete state.pendingChanges[spaceId];
    },
    autoModeChangeFailed(state, { payload }: PayloadAction<{ spaceId: string; error: ApiError }>) {
      delete state.pendingChanges[payload.spaceId];
      state.changeErrors[payload.spaceId] = payload.error;
    },
    autoModeErrorDismissed(state, { payload: spaceId }: PayloadAction<string>) {
      delete state.changeErrors[spaceId];
    },
    nextActionRequested(state) {
      if (state.nextActionResult?.ok === false) state.nextActionResult = null;
    },
    nextActionReceived(state, { payload }: PayloadAction<AutomationState['nextActionResult']>) {
      state.nextActionResult = payload;
    },
  },
  selectors: {
    selectAutoModeStatusResult: (state, spaceId: string) => state.statusResults[spaceId],
    selectPendingAutoModeChange: (state, spaceId: string) => state.pendingChanges[spaceId],
    selectAutoModeChangeError: (state, spaceId: string) => state.changeErrors[spaceId],
    selectNextActionResult: state => state.nextActionResult,
  },
});

export const automationReducer = automationSlice.reducer;

export const {
  autoModeStatusRequested,
  autoModeStatusReceived,
  autoModeChangeRequested,
  autoModeChanged,
  autoModeChangeFailed,
  autoModeErrorDismissed,
  nextActionRequested,
  nextActionReceived,
} = automationSlice.actions;

export const {
  selectAutoModeStatusResult,
  selectPendingAutoModeChange,
  selectAutoModeChangeError,
  selectNextActionResult,
} = automationSlice.selectors;
