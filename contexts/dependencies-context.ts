import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AppDependencies } from '@/services/dependencies';

import { useRequiredContext } from './required-context';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

export function useIsOnline(): boolean {
  return useStore(useDependencies().deviceStatus, (status) => status.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useDependencies().deviceStatus, (status) => status.isForeground);
}
