import type { ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { gradients } from '@/constants/theme';

import { useEntranceProgress } from './animations';

const DURATION_MS = 2600;
const PIECE_COLORS = Object.values(gradients).flat();
/** Multiples of this angle spread evenly around a circle for any number of pieces. */
const GOLDEN_ANGLE_RAD = 2.39996;

const PIECES = Array.from({ length: 40 }, (_, index) => {
  const distance = 0.45 + ((index * 7) % 11) / 18;
  return {
    color: PIECE_COLORS[index % PIECE_COLORS.length],
    offsetX: Math.cos(index * GOLDEN_ANGLE_RAD) * distance,
    offsetY: Math.sin(index * GOLDEN_ANGLE_RAD) * distance,
    rotationDeg: 200 + index * 23,
  };
});

/** Bursts once from the centre of its parent. */
export function Confetti(): ReactElement {
  const radius = useWindowDimensions().width / 2;
  const progress = useEntranceProgress(DURATION_MS);
  const interpolatePhases = (
    outputRange: number[] | string[],
  ): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 0.3, 0.85, 1], outputRange });

  return (
    <View aria-hidden style={styles.origin}>
      {PIECES.map(({ color, offsetX, offsetY, rotationDeg }) => {
        const [x, y] = [offsetX * radius, offsetY * radius * 0.7];
        const transform = [
          { translateX: interpolatePhases([0, x, x * 1.1, x * 1.1]) },
          { translateY: interpolatePhases([0, y, y + radius / 3, y + radius / 2]) },
          {
            rotate: interpolatePhases([0, 0.4, 0.9, 1].map((share) => `${share * rotationDeg}deg`)),
          },
        ];
        const opacity = interpolatePhases([0, 1, 1, 0]);
        return (
          <Animated.View
            key={rotationDeg}
            style={[styles.piece, { backgroundColor: color, opacity, transform }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
