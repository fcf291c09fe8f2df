import { setAudioModeAsync } from 'expo-audio';

/**
 * Prepares the audio session for short sounds, which lower other apps' audio while they play.
 * iOS routes playback to the earpiece while `allowsRecording` is on.
 */
export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    shouldPlayInBackground: false,
    interruptionMode: 'duckOthers',
  });
}
