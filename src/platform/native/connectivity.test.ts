import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function subscribeToConnectivity() {
  const states = [];
  createConnectivity().subscribe(isOnline => states.push(isOnline));
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  return { states, emitNetworkState, emitAppState };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
])('maps %j to isOnline=%p', (networkState, expectedIsOnline) => {
  const { states, emitNetworkState } = subscribeToConnectivity();

  emitNetworkState(networkState);

  expect(states).toEqual([expectedIsOnline]);
});

it('does not repeat an unchanged state', () => {
  const { states, emitNetworkState } = subscribeToConnectivity();

  emitNetworkState({ type: 'wifi', isConnected: true });
  emitNetworkState({ type: 'cellular', isConnected: true });
  emitNetworkState({ type: 'none', isConnected: false });

  expect(states).toEqual([true, false]);
});

it('refreshes the state when the app returns to the foreground', () => {
  const { emitAppState } = subscribeToConnectivity();

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
