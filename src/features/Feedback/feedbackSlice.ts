import { combineReducers } from '@reduxjs/toolkit';

import { composerReducer } from './composerSlice';
import { conversationsReducer } from './conversationsSlice';
import { threadsReducer } from './threadsSlice';

export const feedbackReducer = combineReducers({
  threads: threadsReducer,
  conversations: conversationsReducer,
  composer: composerReducer,
});

export type FeedbackState = ReturnType<typeof feedbackReducer>;
