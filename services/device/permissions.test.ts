import { createPermissions } from './permissions';

jest.mock('expo-audio', () => ({
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
}));

it.each([
  ['microphone', true],
  ['camera', false],
] as const)("passes on the system's answer for the %s", async (kind, isGranted) => {
  expect(await createPermissions().request(kind)).toBe(isGranted);
});
