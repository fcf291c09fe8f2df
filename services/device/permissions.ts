import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

export type PermissionKind = 'microphone' | 'camera';

export interface Permissions {
  /** Asks only if the system still allows asking, and resolves to whether access is granted. */
  request(kind: PermissionKind): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

const PERMISSION_APIS = {
  microphone: {
    getStatus: getRecordingPermissionsAsync,
    request: requestRecordingPermissionsAsync,
  },
  camera: {
    getStatus: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
};

export function createPermissions(): Permissions {
  return {
    async request(kind) {
      const { getStatus, request } = PERMISSION_APIS[kind];
      // On Android a request backgrounds the app briefly, even when access is already granted.
      return (await getStatus()).granted || (await request()).granted;
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
