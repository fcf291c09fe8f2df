import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-speech', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'zh' }] }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Only the React Native build of `firebase/auth` has this function.
jest.mock('firebase/auth', () => {
  const auth = jest.requireActual('firebase/auth');
  return { ...auth, getReactNativePersistence: () => auth.inMemoryPersistence };
});

it("index.ts starts on sign-in in the phone's language", async () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'test';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-oriole';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'test';
  jest.requireActual('@/index');
  const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: '获取验证码' })).toBeOnTheScreen();
});
