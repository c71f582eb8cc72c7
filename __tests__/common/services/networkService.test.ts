import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from '~common/services/networkService';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

const API_URL = 'https://mildair.example.com';

it('probes the Mildair server and no other host', () => {
  createNetworkService(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health`, useNativeReachability: false })
  );
});

it.each([
  ['nothing while reachability is unknown', null, []],
  ['unreachable when Wi-Fi is up and the probe fails', false, [[false]]],
  ['reachable when the probe succeeds', true, [[true]]],
])('reports %s', (_, isInternetReachable, expectedCalls) => {
  const listener = jest.fn();
  createNetworkService(API_URL).subscribe(listener);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  reportState({ type: 'wifi', isConnected: true, isInternetReachable });

  expect(listener.mock.calls).toEqual(expectedCalls);
});
