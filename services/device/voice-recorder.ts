import {
  AudioModule,
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { AppError } from '@/domain/app-error';

import { TaskQueue } from '../task-queue';
import { enterPlaybackMode } from './audio-mode';

/** Records the microphone into a temporary file. At most one recording exists at a time. */
export interface VoiceRecorder {
  /** Replaces the previous recording. Rejects with reason `recording-failed`. */
  start(): Promise<void>;
  /** The input level from 0 to 1; 0 while not recording. */
  getLevel(): number;
  /** Resolves to the recording's URI once the audio session has left recording mode. */
  stop(): Promise<string>;
  /** Stops recording if necessary, and deletes the recording. */
  discard(): Promise<void>;
}

export interface RecorderBackend {
  createRecorder(options: RecordingOptions): AudioRecorder;
  deleteRecording(uri: string): void;
}

/** The level in dBFS that the meter shows as 0. */
const SILENCE_DB = -50;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const DEVICE_BACKEND: RecorderBackend = {
  // The native constructor reads the platform's options from the top level.
  createRecorder: (options) =>
    new AudioModule.AudioRecorder({
      ...options,
      ...(Platform.OS === 'ios' ? options.ios : options.android),
    }),
  // Also deletes the recordings that a terminated process left in the same cache directory.
  deleteRecording(uri) {
    for (const entry of new File(uri).parentDirectory.list()) {
      if (entry.name.startsWith('recording-')) entry.delete();
    }
  },
};

export function createVoiceRecorder(backend: RecorderBackend = DEVICE_BACKEND): VoiceRecorder {
  const queue = new TaskQueue();
  let activeRecorder: AudioRecorder | null = null;
  let recordingUri: string | null = null;

  async function startRecording(): Promise<void> {
    await discardRecording();
    let recorder: AudioRecorder | undefined;
    try {
      await setAudioModeAsync({
        playsInSilentMode: true,
        allowsRecording: true,
        shouldPlayInBackground: false,
        interruptionMode: 'doNotMix',
      });
      recorder = backend.createRecorder(RECORDING_OPTIONS);
      await recorder.prepareToRecordAsync();
      recorder.record();
      activeRecorder = recorder;
    } catch (error) {
      recorder?.release();
      await enterPlaybackMode();
      throw new AppError('recording-failed', {}, error);
    }
  }

  async function stopRecording(): Promise<void> {
    const recorder = activeRecorder;
    if (!recorder) return;
    activeRecorder = null;
    try {
      await recorder.stop();
    } catch (error) {
      throw new AppError('recording-failed', {}, error);
    } finally {
      recordingUri = recorder.uri;
      recorder.release();
      await enterPlaybackMode();
    }
  }

  async function discardRecording(): Promise<void> {
    await stopRecording();
    if (recordingUri) backend.deleteRecording(recordingUri);
    recordingUri = null;
  }

  return {
    start: () => queue.run(startRecording),
    getLevel() {
      const levelDb = activeRecorder?.getStatus().metering ?? SILENCE_DB;
      return Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB));
    },
    stop: () =>
      queue.run(async () => {
        await stopRecording();
        if (!recordingUri) throw new AppError('recording-failed');
        return recordingUri;
      }),
    discard: () => queue.run(discardRecording),
  };
}
