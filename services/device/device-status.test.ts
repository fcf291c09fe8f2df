import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceStatusStore } from './device-status';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [false, false],
  [true, true],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, isOnline) => {
  const store = createDeviceStatusStore();

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(store.getState().isOnline).toBe(isOnline);
});

it('reports the app as in the background', () => {
  const store = createDeviceStatusStore();

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('background');

  expect(store.getState().isForeground).toBe(false);
});

it("turns off NetInfo's reachability probe", () => {
  createDeviceStatusStore();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
