import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppDependencies } from '@/services/dependencies';

import { App } from './app';

export function registerApp(dependencies: AppDependencies): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App dependencies={dependencies} />);
}
