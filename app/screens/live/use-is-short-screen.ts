import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 640;

/** True when the window, at the user's text size, is too short for the room's full layout. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
