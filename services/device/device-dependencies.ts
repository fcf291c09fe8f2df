import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { matchLanguage } from '@/domain/language';

import type { AppDependencies } from '../dependencies';
import type { FirebaseClients } from '../firebase/clients';
import { createClipPlayer } from './clip-player';
import { createDeviceStatusStore } from './device-status';
import { createPermissions } from './permissions';
import { createSpeechSynthesizer } from './speech-synthesizer';

/** Builds the dependencies from the phone's own modules. */
export function createDeviceDependencies(firebase: FirebaseClients): AppDependencies {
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
    deviceStatus: createDeviceStatusStore(),
    speech: createSpeechSynthesizer(),
    clipPlayer: createClipPlayer(),
    permissions: createPermissions(),
    getSystemLanguage: () => matchLanguage(getLocales()[0].languageCode),
    createUuid: () => randomUUID(),
  };
}
