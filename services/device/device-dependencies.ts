import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { matchLanguage } from '@/domain/language';

import type { AppDependencies } from '../dependencies';
import type { FirebaseClients } from '../firebase/clients';
import { followConnectivity } from '../firebase/connectivity';
import { createAudioFiles } from './audio-files';
import { createClipPlayer } from './clip-player';
import { createDateTimePicker } from './date-time-picker';
import { createDeviceStatusStore } from './device-status';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createShareSheet } from './share-sheet';
import { createSpeechSynthesizer } from './speech-synthesizer';
import { createVoiceRecorder } from './voice-recorder';
import { createTrackPlayer } from './track-player';

/** Builds the dependencies from the phone's own modules. */
export function createDeviceDependencies(firebase: FirebaseClients): AppDependencies {
  const deviceStatus = createDeviceStatusStore();
  followConnectivity(firebase.firestore, deviceStatus);

  return {
    firebase,
    databaseFiles: {
      open: (fileName) => openDatabaseAsync(fileName),
      delete: (fileName) => deleteDatabaseAsync(fileName),
    },
    settingsStorage: AsyncStorage,
    clock: {
      now: () => Date.now(),
      getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
      toDate: (instant) => new Date(instant),
    },
    deviceStatus,
    speech: createSpeechSynthesizer(),
    clipPlayer: createClipPlayer(),
    voiceRecorder: createVoiceRecorder(),
    createTrackPlayer,
    audioFiles: createAudioFiles(),
    permissions: createPermissions(),
    videoProvider: null,
    shareSheet: createShareSheet(),
    notifications: createNotifications(),
    dateTimePicker: createDateTimePicker(),
    appVersion: Constants.expoConfig?.version ?? '',
    billing: null,
    getSystemLanguage: () => matchLanguage(getLocales()[0].languageCode),
    createUuid: () => randomUUID(),
  };
}
