import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function createDeviceStatusStore(): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true }));

  // NetInfo's reachability probe calls a Google host, which is blocked in mainland China.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isOnline: isConnected !== false }),
  );
  AppState.addEventListener('change', (state) =>
    store.setState({ isForeground: state === 'active' }),
  );

  return store;
}
