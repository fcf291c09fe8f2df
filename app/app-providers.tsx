import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useDependencies } from '@/contexts/dependencies-context';
import { createOverlays, OverlayContext } from '@/contexts/overlay-context';
import { useLanguage } from '@/hooks/use-language';
import { createI18n } from '@/locales/i18n';

function createQueryClient(): QueryClient {
  // Most calls use SQLite, and those that use the server report being offline themselves.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { deviceStatus } = useDependencies();
  const language = useLanguage();
  const [i18n] = useState(() => createI18n(language));
  const [queryClient] = useState(createQueryClient);
  const [overlays] = useState(createOverlays);

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(
    () =>
      deviceStatus.subscribe(({ isForeground }) => {
        if (!isForeground) return;
        // Coming to the front or reconnecting may bring a new date, or fix a failed download.
        void queryClient.invalidateQueries({
          predicate: ({ queryKey, state }) => queryKey[0] !== 'content' || state.status === 'error',
        });
      }),
    [deviceStatus, queryClient],
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <OverlayContext value={overlays}>{children}</OverlayContext>
        </QueryClientProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
