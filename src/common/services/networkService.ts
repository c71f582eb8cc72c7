import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { appStateService } from './appStateService';

export interface NetworkService {
  /** Reports whether the server is reachable, once that is known. Returns the unsubscriber. */
  subscribe(listener: (isReachable: boolean) => void): () => void;
}

/**
 * On Android, NetInfo mixes the system's own Internet check into `isInternetReachable`. That check
 * fails on an office network that reaches only the server, so the socket detects a lost server.
 */
const getReachability = ({ isConnected, isInternetReachable }: NetInfoState) =>
  Platform.OS === 'android' ? isConnected : isInternetReachable;

export function createNetworkService(apiUrl: string): NetworkService {
  // The default probe contacts a third party, and passes while the Mildair server is down.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      const unsubscribeFromNetwork = NetInfo.addEventListener(state => {
        const isReachable = getReachability(state);
        if (typeof isReachable === 'boolean') listener(isReachable);
      });
      // A suspended app misses network changes, and its probe in flight fails on the return.
      const unsubscribeFromAppState = appStateService.subscribe(isForeground => {
        if (isForeground) void NetInfo.refresh();
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromAppState();
      };
    },
  };
}
