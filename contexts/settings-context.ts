import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Settings, SettingsStore } from '@/services/stores/settings-store';

import { useRequiredContext } from './required-context';

export const SettingsContext = createContext<SettingsStore | null>(null);

export function useSettingsStore(): SettingsStore {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (settings) => settings[key]);
}
