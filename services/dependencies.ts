import type { StateStorage } from 'zustand/middleware';

import type { Language } from '@/domain/language';

import type { Clock } from './clock';
import type { DatabaseFiles } from './database/database';
import type { ClipPlayer } from './device/clip-player';
import type { DeviceStatusStore } from './device/device-status';
import type { Permissions } from './device/permissions';
import type { SpeechSynthesizer } from './device/speech-synthesizer';
import type { FirebaseClients } from './firebase/clients';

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
  permissions: Permissions;
  getSystemLanguage(): Language;
  createUuid(): string;
}
