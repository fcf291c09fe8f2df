import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoProvider } from '@/services/video/video-provider';

function FrontCamera(): ReactElement {
  return <CameraView facing="front" style={StyleSheet.absoluteFill} />;
}

/**
 * Shows the local camera and sends nothing. With `isLoopback` the camera is also the remote video.
 * That needs a browser: a phone runs one camera preview at a time.
 */
export function createFakeVideoProvider({ isLoopback }: { isLoopback: boolean }): VideoProvider {
  return {
    createCall(listener) {
      const setCameraEnabled = async (isEnabled: boolean): Promise<void> =>
        listener.onRemoteChange({ isMicrophoneOn: true, isCameraOn: isLoopback && isEnabled });
      return {
        join: (_credentials, { isCameraOn }) => setCameraEnabled(isCameraOn),
        leave: async () => undefined,
        setMicrophoneEnabled: async () => undefined,
        setCameraEnabled,
        LocalView: FrontCamera,
        RemoteView: FrontCamera,
      };
    },
  };
}
