import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';

import type { Language } from '@/domain/language';
import type { AppDependencies } from '@/services/dependencies';
import type { FirebaseClients } from '@/services/firebase/clients';

import { FakeClock } from './clock';
import { createDatabaseFiles } from './database-files';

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
    permissions: {
      request: jest.fn().mockResolvedValue(true),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    getSystemLanguage: (): Language => 'en',
    createUuid: randomUUID,
  } satisfies AppDependencies;
}
