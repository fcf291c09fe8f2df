import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from '@/constants/theme';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.backgroundTop },
};

/** Every screen draws its own header. */
export const SCREEN_OPTIONS = { headerShown: false };
