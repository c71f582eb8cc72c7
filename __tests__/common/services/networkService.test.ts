import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

import { createNetworkService } from '~common/services/networkService';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

const API_URL = 'https://mildair.example.com';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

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

it.each([
  ['reachable on a network without Internet access', true, [[true]]],
  ['unreachable without a network', false, [[false]]],
])('on Android, reports %s', (_, isConnected, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listener = jest.fn();
  createNetworkService(API_URL).subscribe(listener);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  reportState({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('checks the network again on the return to the foreground', () => {
  createNetworkService(API_URL).subscribe(jest.fn());
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
