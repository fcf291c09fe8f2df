import { useIsFocused } from '@react-navigation/native';

import { useOverlayState } from '@/contexts/overlay-context';

/** Returns true while a sheet or another screen is above the calling screen. */
export function useIsScreenCovered(): boolean {
  const isFocused = useIsFocused();
  const { sheetCount } = useOverlayState();
  return !isFocused || sheetCount > 0;
}
