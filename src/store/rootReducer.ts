import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { automationReducer } from '~features/Automation/automationSlice';
import { commandsReducer } from '~features/Commands/commandsSlice';
import { connectivityReducer } from '~features/Connectivity/connectivitySlice';
import { feedbackReducer } from '~features/Feedback/feedbackSlice';
import { navigationReducer } from '~features/Navigation/navigationSlice';
import { notificationsReducer } from '~features/Notifications/notificationsSlice';
import { permissionsReducer } from '~features/Permissions/permissionsSlice';
import { readingsReducer } from '~features/Readings/readingsSlice';
import { accessChanged, sessionReducer, signedOut } from '~features/Session/sessionSlice';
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

/** Resets slices, so that no account sees another's data, or data that it may no longer read. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && signedOut.match(action)) {
    const { connectivity, permissions, session } = state;
    return combinedReducer({ connectivity, permissions, session }, action);
  }
  if (state && accessChanged.match(action)) {
    const { automation, commands, feedback, readings, ...retainedSlices } = state;
    // The unsent draft is the user's own.
    const emptyFeedback = { ...feedbackReducer(undefined, action), composer: feedback.composer };
    return combinedReducer({ ...retainedSlices, feedback: emptyFeedback }, action);
  }
  return combinedReducer(state, action);
}
