import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~common/api/apiResult';
import type { NotificationKind, NotificationToggles } from '~common/api/types';

interface ToggleChange {
  kind: NotificationKind;
  isEnabled: boolean;
}

export interface NotificationsState {
  /** The values that the server has not confirmed yet. */
  pendingToggles: Partial<NotificationToggles>;
  saveError: ApiError | null;
}

const initialState: NotificationsState = { pendingToggles: {}, saveError: null };

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    toggleChanged(state, { payload }: PayloadAction<ToggleChange>) {
      state.pendingToggles[payload.kind] = payload.isEnabled;
      state.saveError = null;
    },
    toggleSaveEnded(state, { payload }: PayloadAction<ToggleChange & { error: ApiError | null }>) {
      const isLatestChange = state.pendingToggles[payload.kind] === payload.isEnabled;
      if (isLatestChange) delete state.pendingToggles[payload.kind];
      state.saveError = payload.error ?? state.saveError;
    },
  },
  selectors: {
    selectPendingToggles: state => state.pendingToggles,
    selectToggleSaveError: state => state.saveError,
  },
});

export const notificationsReducer = notificationsSlice.reducer;
export const { toggleChanged, toggleSaveEnded } = notificationsSlice.actions;
export const { selectPendingToggles, selectToggleSaveError } = notificationsSlice.selectors;
