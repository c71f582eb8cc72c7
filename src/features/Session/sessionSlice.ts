import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  email: string;
  token: string;
}

export type SignOutReason = 'requested' | 'expired' | 'accountUnavailable';

export interface SessionState {
  isRestored: boolean;
  credentials: Credentials | null;
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = { isRestored: false, credentials: null, signOutReason: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    storedSessionMissing(state) {
      state.isRestored = true;
    },
    signedIn: (_state, { payload: credentials }: PayloadAction<Credentials>) => ({
      isRestored: true,
      credentials,
      signOutReason: null,
    }),
    signedOut(state, { payload: reason }: PayloadAction<SignOutReason>) {
      state.credentials = null;
      state.signOutReason = reason;
    },
    signOutReasonDismissed(state) {
      state.signOutReason = null;
    },
  },
  selectors: {
    selectIsSessionRestored: state => state.isRestored,
    selectIsSignedIn: state => state.credentials !== null,
    selectToken: state => state.credentials?.token ?? null,
    selectAccountEmail: state => state.credentials?.email ?? null,
    selectSignOutReason: state => state.signOutReason,
  },
});

/** The account has another site or role than when its data was loaded. */
export const accessChanged = createAction('session/accessChanged');

export const signOutRequested = createAction('session/signOutRequested');

export const sessionReducer = sessionSlice.reducer;

export const { storedSessionMissing, signedIn, signedOut, signOutReasonDismissed } =
  sessionSlice.actions;

export const {
  selectIsSessionRestored,
  selectIsSignedIn,
  selectToken,
  selectAccountEmail,
  selectSignOutReason,
} = sessionSlice.selectors;
