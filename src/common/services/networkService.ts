import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Reports whether the server is reachable, once that is known. Returns the unsubscriber. */
  subscribe(listener: (isReachable: boolean) => void): () => void;
}

export function createNetworkService(apiUrl: string): NetworkService {
  // The default probe contacts a third party, and passes while the Mildair server is down.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      }),
  };
}
