import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

export type PermissionKind = 'microphone' | 'camera';

export interface Permissions {
  /** Asks only if the system still allows asking, and resolves to whether access is granted. */
  request(kind: PermissionKind): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export function createPermissions(): Permissions {
  return {
    async request(kind) {
      const { granted } = await (kind === 'camera'
        ? Camera.requestCameraPermissionsAsync()
        : requestRecordingPermissionsAsync());
      return granted;
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
