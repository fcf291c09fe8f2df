import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppDependencies } from '@/services/dependencies';

import { App } from './app';

export function registerApp(dependencies: AppDependencies, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App dependencies={dependencies} overlay={overlay} />);
}
