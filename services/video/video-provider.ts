import type { ComponentType } from 'react';

import type { VideoCredentials } from '@/domain/callables/tutoring';

/** What a participant is sending. */
export interface MediaState {
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
}

/** The provider recovers from `reconnecting` by itself. `disconnected` is final for the call. */
export type ConnectionState = 'connected' | 'reconnecting' | 'disconnected';

export interface CallListener {
  onConnectionChange(state: ConnectionState): void;
  /** Reports the other participant, or null when they leave. One already present is reported too. */
  onRemoteChange(remote: MediaState | null): void;
}

/** One connection to a room. A rejoin uses a new call with new credentials. */
export interface VideoCall {
  /** Resolves once connected and sending `media`. The app has already asked for the permissions. */
  join(credentials: VideoCredentials, media: MediaState): Promise<void>;
  /** Releases the microphone and the camera. It also aborts a pending `join`. */
  leave(): Promise<void>;
  setMicrophoneEnabled(isEnabled: boolean): Promise<void>;
  setCameraEnabled(isEnabled: boolean): Promise<void>;
  /** Each view fills its parent, and is mounted only while that camera is on. */
  LocalView: ComponentType;
  RemoteView: ComponentType;
}

/** The client half of the operator's video provider. */
export interface VideoProvider {
  createCall(listener: CallListener): VideoCall;
}
