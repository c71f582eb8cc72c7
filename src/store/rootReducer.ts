import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { automationReducer } from '~features/Automation/automationSlice';
import { commandsReducer } from '~features/Commands/commandsSlice';
import { connectivityReducer } from '~features/Connectivity/connectivitySlice';
import { feedbackReducer } from '~features/Feedback/feedbackSlice';
import { navigationReducer } from '~features/Navigation/navigationSlice';
import { notificationsReducer } from '~features/Notifications/notificationsSlice';
import { permissionsReducer } from '~features/Permissions/permissionsSlice';
import { readingsReducer } from '~features/Readings/readingsSlice';
import { sessionReducer, signedOut } from '~features/Session/sessionSlice';
import { signInReducer } from '~features/Session/signInSlice';
import { siteReducer } from '~features/Site/siteSlice';

const combinedReducer = combineReducers({
  automation: automationReducer,
  commands: commandsReducer,
  connectivity: connectivityReducer,
  feedback: feedbackReducer,
  navigation: navigationReducer,
  notifications: notificationsReducer,
  permissions: permissionsReducer,
  readings: readingsReducer,
  session: sessionReducer,
  signIn: signInReducer,
  site: siteReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/** Signing out resets every slice except those named here, so no account sees another's data. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && signedOut.match(action)) {
    const { connectivity, permissions, session } = state;
    return combinedReducer({ connectivity, permissions, session }, action);
  }
  return combinedReducer(state, action);
}
