import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { ErrorBoundary } from '@/components/error-boundary';
import { ICON_FONT_FILES } from '@/components/icon';
import { OverlayHost } from '@/components/overlay-host';
import { FONT_FILES } from '@/constants/typography';
import { DependenciesContext } from '@/contexts/dependencies-context';
import { SettingsContext } from '@/contexts/settings-context';
import type { AppDependencies } from '@/services/dependencies';
import { loadSettingsStore, type SettingsStore } from '@/services/stores/settings-store';

import { AppProviders } from './app-providers';
import { RootNavigation } from './navigation/root-navigation';

interface AppProps {
  dependencies: AppDependencies;
  /** UI that belongs to a dependency, rendered above every screen. */
  overlay?: ReactNode;
}

export function App({ dependencies, overlay }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  const [settingsStore, setSettingsStore] = useState<SettingsStore | null>(null);
  // Without its fonts the app still works, in the system font.
  const isReady = settingsStore !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => void loadSettingsStore(dependencies).then(setSettingsStore), [dependencies]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <DependenciesContext value={dependencies}>
      <SettingsContext value={settingsStore}>
        <AppProviders>
          <StatusBar style="light" />
          <ErrorBoundary>
            <RootNavigation />
          </ErrorBoundary>
          <OverlayHost />
          {overlay}
        </AppProviders>
      </SettingsContext>
    </DependenciesContext>
  );
}
