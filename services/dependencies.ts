import type { StateStorage } from 'zustand/middleware';

import type { Language } from '@/domain/language';

import type { Clock } from './clock';
import type { DatabaseFiles } from './database/database';
import type { AudioFiles } from './device/audio-files';
import type { ClipPlayer } from './device/clip-player';
import type { DateTimePicker } from './device/date-time-picker';
import type { DeviceStatusStore } from './device/device-status';
import type { Notifications } from './device/notifications';
import type { Permissions } from './device/permissions';
import type { ShareSheet } from './device/share-sheet';
import type { SpeechSynthesizer } from './device/speech-synthesizer';
import type { VoiceRecorder } from './device/voice-recorder';
import type { TrackPlayer } from './device/track-player';
import type { FirebaseClients } from './firebase/clients';
import type { VideoProvider } from './video/video-provider';
import type { Billing } from './store/billing';

/** Everything that the app takes from outside its own JavaScript. An entry point supplies it. */
export interface AppDependencies {
  firebase: FirebaseClients;
  databaseFiles: DatabaseFiles;
  /** Holds the settings that belong to the phone rather than to a user. */
  settingsStorage: StateStorage;
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  speech: SpeechSynthesizer;
  clipPlayer: ClipPlayer;
  voiceRecorder: VoiceRecorder;
  createTrackPlayer(): TrackPlayer;
  audioFiles: AudioFiles;
  permissions: Permissions;
  /** Null until the operator wires in a provider, as docs/video.md describes. */
  videoProvider: VideoProvider | null;
  shareSheet: ShareSheet;
  notifications: Notifications;
  dateTimePicker: DateTimePicker;
  appVersion: string;
  /** Null until the operator passes in the stores' billing; see docs/billing.md. */
  billing: Billing | null;
  getSystemLanguage(): Language;
  createUuid(): string;
}
