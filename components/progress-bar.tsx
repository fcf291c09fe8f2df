import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone } from '@/constants/theme';

import { Gradient } from './gradient';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  value,
  max,
  label,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const percent = max === 0 ? 0 : Math.min(100, (value / max) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Gradient tone={tone} style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
