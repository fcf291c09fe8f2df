import { readFirebaseOptions } from './options';

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app';
});

it('reads the Firebase project from the environment', () => {
  expect(readFirebaseOptions()).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
});

it('names every variable that is unset or empty', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = '';

  expect(readFirebaseOptions).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID',
  );
});
