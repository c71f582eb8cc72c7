import { AppState } from 'react-native';

export interface AppStateService {
  /** Reports each move to the foreground or the background. Returns the unsubscriber. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const appStateService: AppStateService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status => {
      // iOS reports `inactive` under a system dialog, which must not drop the connection.
      if (status === 'active' || status === 'background') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
