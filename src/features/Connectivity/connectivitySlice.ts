import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '~features/Session/sessionSlice';

export interface ConnectivityState {
  /** Null until the first probe of the server ends. */
  isReachable: boolean | null;
  isForeground: boolean;
  socketStatus: 'connecting' | 'connected' | 'disconnected';
  /** True from a request that got no response until the whole site loads again. */
  hasRequestFailed: boolean;
}

const initialState: ConnectivityState = {
  isReachable: null,
  isForeground: true,
  socketStatus: 'connecting',
  hasRequestFailed: false,
};

const isOffline = (state: ConnectivityState) =>
  state.isReachable === false || state.socketStatus === 'disconnected' || state.hasRequestFailed;

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    reachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isReachable = isReachable;
      if (!isReachable) state.socketStatus = 'disconnected';
    },
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      state.isForeground = isForeground;
      // Closing the socket in the background is no fault, so the return shows no Offline banner.
      if (!isForeground && state.socketStatus === 'connected') state.socketStatus = 'connecting';
    },
    socketConnected(state) {
      state.socketStatus = 'connected';
    },
    socketDisconnected(state) {
      state.socketStatus = 'disconnected';
    },
    requestFailed(state) {
      state.hasRequestFailed = true;
    },
    serverResponded(state) {
      state.hasRequestFailed = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, state => {
      state.socketStatus = 'connecting';
      state.hasRequestFailed = false;
    });
  },
  selectors: {
    selectIsOffline: isOffline,
    selectIsLive: state => state.socketStatus === 'connected' && !isOffline(state),
    selectIsSocketConnected: state => state.socketStatus === 'connected',
    selectHasRequestFailed: state => state.hasRequestFailed,
    selectCanConnect: state => state.isForeground && state.isReachable !== false,
  },
});

/** Events may have been missed: every feature that holds server data loads it again. */
export const refetchRequested = createAction('connectivity/refetchRequested');

export const connectivityReducer = connectivitySlice.reducer;

export const {
  reachabilityChanged,
  foregroundChanged,
  socketConnected,
  socketDisconnected,
  requestFailed,
  serverResponded,
} = connectivitySlice.actions;

export const {
  selectIsOffline,
  selectIsLive,
  selectIsSocketConnected,
  selectHasRequestFailed,
  selectCanConnect,
} = connectivitySlice.selectors;
