import { AudioModule } from 'expo-audio';

import { createVoiceRecorder, type VoiceRecorder } from '@/services/device/voice-recorder';

/** In a browser, expo-audio's recorder class has another name and records into a blob. */
export function createPreviewVoiceRecorder(): VoiceRecorder {
  const BrowserRecorder = Reflect.get(AudioModule, 'AudioRecorderWeb');
  return createVoiceRecorder({
    createRecorder: (options) => new BrowserRecorder(options),
    deleteRecording: (uri) => URL.revokeObjectURL(uri),
  });
}
