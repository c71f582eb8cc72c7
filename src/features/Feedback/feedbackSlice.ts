import { createSlice } from '@reduxjs/toolkit';

import { cacheRestored, type FeedbackSummary } from '~features/Cache/cacheActions';

export interface FeedbackState {
  summary: FeedbackSummary;
}

const initialState: FeedbackState = {
  summary: { openCount: 0, oldestOpenAt: null, unreadCount: 0 },
};

const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(cacheRestored, (state, { payload }) => {
      state.summary = payload.feedbackSummary;
    });
  },
});

export const feedbackReducer = feedbackSlice.reducer;
