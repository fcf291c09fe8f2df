import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';

import { createMemoryAudioFiles } from '@/dev/memory-audio-files';
import type { Language } from '@/domain/language';
import type { AppDependencies } from '@/services/dependencies';
import type { FirebaseClients } from '@/services/firebase/clients';

import { FakeBilling } from './billing';
import { FakeClock } from './clock';
import { createDatabaseFiles } from './database-files';
import { createFakeDateTimePicker } from './date-time-picker';
import { FakeNotifications } from './notifications';
import { FakeVideoProvider } from './video-provider';
import { FakeVoiceRecorder } from './voice-recorder';
import { createFakeTrackPlayer } from './track-player';

/** The dependencies of a phone that is online, in English, and grants every permission. */
export function createFakeDependencies(firebase: FirebaseClients) {
  const storedSettings = new Map<string, string>();
  return {
    firebase,
    databaseFiles: createDatabaseFiles(),
    settingsStorage: {
      getItem: async (key) => storedSettings.get(key) ?? null,
      setItem: async (key, value) => storedSettings.set(key, value),
      removeItem: async (key) => storedSettings.delete(key),
    },
    clock: new FakeClock(),
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: true })),
    speech: { speak: jest.fn().mockResolvedValue(undefined), stop: jest.fn() },
    clipPlayer: { play: jest.fn().mockResolvedValue(undefined), stop: jest.fn() },
    voiceRecorder: new FakeVoiceRecorder(),
    createTrackPlayer: jest.fn(createFakeTrackPlayer),
    audioFiles: createMemoryAudioFiles(() => `memory:${randomUUID()}`),
    permissions: {
      request: jest.fn().mockResolvedValue(true),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    shareSheet: { shareText: jest.fn().mockResolvedValue(undefined) },
    videoProvider: new FakeVideoProvider(),
    notifications: new FakeNotifications(),
    dateTimePicker: createFakeDateTimePicker(),
    appVersion: '1.2.3',
    billing: new FakeBilling(),
    getSystemLanguage: (): Language => 'en',
    createUuid: randomUUID,
  } satisfies AppDependencies;
}
