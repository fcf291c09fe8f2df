import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { gradients, type Tone } from '@/constants/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A view with a bright diagonal fill. Text on it takes `colors.textOnBright`. */
export function Gradient({ tone, ...viewProps }: ViewProps & { tone: Tone }): ReactElement {
  return (
    <LinearGradient colors={gradients[tone]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />
  );
}
