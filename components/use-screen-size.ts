import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_WIDTH = 380;
const MIN_FULL_LAYOUT_HEIGHT = 640;

/** True when the window, at the user's text size, is too narrow for a full-size layout. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_LAYOUT_WIDTH;
}

/** True when the window, at the user's text size, is too short for a full-size layout. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
