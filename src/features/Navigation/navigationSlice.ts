import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Destination } from '~common/navigation/routes';

export interface NavigationState {
  /** Held until the signed-in navigator is mounted, which may be after a cold start. */
  pendingDestination: Destination | null;
}

const initialState: NavigationState = { pendingDestination: null };

const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    navigationRequested(state, { payload: destination }: PayloadAction<Destination>) {
      state.pendingDestination = destination;
    },
    navigationHandled(state) {
      state.pendingDestination = null;
    },
  },
  selectors: {
    selectPendingDestination: state => state.pendingDestination,
  },
});

export const navigationReducer = navigationSlice.reducer;
export const { navigationRequested, navigationHandled } = navigationSlice.actions;
export const { selectPendingDestination } = navigationSlice.selectors;
