import { setAudioModeAsync } from 'expo-audio';

/**
 * Prepares the audio session for short sounds, which play over other apps' audio. Ducking would
 * last on iOS until the session is deactivated, which speech synthesis never does.
 * iOS routes playback to the earpiece while `allowsRecording` is on.
 */
export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    shouldPlayInBackground: false,
    interruptionMode: 'mixWithOthers',
  });
}
