import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// jest-expo has no mock of the native audio module, without which the package fails to load.
jest.mock('expo-audio', () => jest.requireActual('expo-audio/build/RecordingConstants'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

configure({ asyncUtilTimeout: 30_000 });

// The app updates from SQLite and the network at any time, which `act` cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
});
