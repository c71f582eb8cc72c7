import { combineReducers } from '@reduxjs/toolkit';

import { changeLogReducer } from './changeLogSlice';
import { requestsReducer } from './requestsSlice';

export const commandsReducer = combineReducers({
  requests: requestsReducer,
  changeLogs: changeLogReducer,
});

export type CommandsState = ReturnType<typeof commandsReducer>;
