import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {network} from '../tools/device/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as isOnline=%s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;

  emitNetworkState({isConnected});

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('the state is read again on return to the foreground', () => {
  network.subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
