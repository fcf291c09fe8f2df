import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, radii, type Tone } from '@/constants/theme';

interface LevelMeterProps {
  /** From 0 (silence) to 1. */
  level: number;
  label: string;
  tone?: Tone;
}

const BAR_WIDTH = 3;
const METER_HEIGHT = 32;
/** The share of `METER_HEIGHT` that each bar reaches at level 1, from an edge to the centre. */
const HALF_WAVEFORM = [0.2, 0.45, 0.3, 0.7, 0.5, 0.9, 0.6, 0.35, 0.75, 1, 0.65, 0.45, 0.85, 1];
const WAVEFORM = [...HALF_WAVEFORM, ...[...HALF_WAVEFORM].reverse().slice(1)];

/** A waveform whose height follows the microphone's level. */
export function LevelMeter({ level, label, tone = 'primary' }: LevelMeterProps): ReactElement {
  const [, backgroundColor] = gradients[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      style={styles.meter}
    >
      {WAVEFORM.map((share, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor, height: METER_HEIGHT * share * level }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: BAR_WIDTH,
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radii.pill },
});
