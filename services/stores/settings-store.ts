import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { languageSchema } from '@/domain/language';

import type { AppDependencies } from '../dependencies';

const signedInUserSchema = z.object({ uid: z.string(), contact: z.string() });
export type SignedInUser = z.infer<typeof signedInUserSchema>;

const settingsSchema = z.object({
  /** Separates this phone's study logs from those of the user's other phones. */
  deviceId: z.string(),
  /** Null follows the phone's language. */
  language: languageSchema.nullable(),
  isAutoPronounceOn: z.boolean(),
  /** A copy of Firebase Auth's user, which the SDK reports only after a network request. */
  signedInUser: signedInUserSchema.nullable(),
});

/** The settings that belong to the phone rather than to a user. */
export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = StoreApi<Settings>;

export async function loadSettingsStore(dependencies: AppDependencies): Promise<SettingsStore> {
  const defaults: Settings = {
    deviceId: dependencies.createUuid(),
    language: null,
    isAutoPronounceOn: true,
    signedInUser: null,
  };
  const store = createStore<Settings>()(
    persist(() => defaults, {
      name: 'settings',
      storage: createJSONStorage(() => dependencies.settingsStorage),
      merge: (stored) => ({ ...defaults, ...settingsSchema.partial().parse(stored ?? {}) }),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
