import { timeoutManager } from '@tanstack/react-query';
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

// React Query's 5-minute garbage-collection timers would keep Jest running after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 30_000 });

// The app updates from SQLite and the network at any time, which `act` cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
});
