import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  { isConnected: true, isInternetReachable: false, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: false, isInternetReachable: false, expected: false },
])('reports isConnected=$isConnected as $expected', ({ expected, ...state }) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('turns the reachability probe off', () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
