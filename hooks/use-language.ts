import { useDependencies, useIsForeground } from '@/contexts/dependencies-context';
import { useSetting } from '@/contexts/settings-context';
import type { Language } from '@/domain/language';

/** Returns the chosen UI language, or else the phone's. */
export function useLanguage(): Language {
  const { getSystemLanguage } = useDependencies();
  // Android changes its language without restarting the app, so foregrounding reads it again.
  useIsForeground();
  return useSetting('language') ?? getSystemLanguage();
}
