import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { createPermissions } from './permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false }),
    requestCameraPermissionsAsync: async () => ({ granted: false }),
  },
}));

it.each([
  ['microphone', true],
  ['camera', false],
] as const)("passes on the system's answer for the %s", async (kind, isGranted) => {
  expect(await createPermissions().request(kind)).toBe(isGranted);
});

it('does not request a permission that is already granted', async () => {
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValueOnce({ granted: true });
  jest.mocked(requestRecordingPermissionsAsync).mockClear();

  expect(await createPermissions().request('microphone')).toBe(true);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});
