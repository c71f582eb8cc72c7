import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~common/api/apiResult';

export interface SignInState {
  step: 'email' | 'code';
  email: string;
  sentCodeCount: number;
  pendingRequest: 'code' | 'verification' | null;
  error: ApiError | null;
}

const initialState: SignInState = {
  step: 'email',
  email: '',
  sentCodeCount: 0,
  pendingRequest: null,
  error: null,
};

const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    codeRequested(state, { payload: email }: PayloadAction<string>) {
      state.email = email;
      state.pendingRequest = 'code';
      state.error = null;
    },
    codeSent(state) {
      state.step = 'code';
      state.sentCodeCount += 1;
      state.pendingRequest = null;
    },
    codeSubmitted(state, _action: PayloadAction<string>) {
      state.pendingRequest = 'verification';
      state.error = null;
    },
    signInFailed(state, { payload: error }: PayloadAction<ApiError>) {
      state.pendingRequest = null;
      state.error = error;
    },
    signInErrorDismissed(state) {
      state.error = null;
    },
    emailStepReopened: state => ({ ...initialState, email: state.email }),
  },
  selectors: {
    selectSignIn: state => state,
  },
});

export const signInReducer = signInSlice.reducer;

export const {
  codeRequested,
  codeSent,
  codeSubmitted,
  signInFailed,
  signInErrorDismissed,
  emailStepReopened,
} = signInSlice.actions;

export const { selectSignIn } = signInSlice.selectors;
