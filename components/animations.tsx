import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, type ViewProps } from 'react-native';

import { motion, spacing } from '@/constants/theme';

/** Returns a value that runs from 0 to 1 once after mounting, or jumps to 1 under Reduce Motion. */
export function useEntranceProgress(durationMs: number, delayMs: number = 0): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (!isMounted) return;
      if (isMotionReduced) return progress.setValue(1);
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        delay: delayMs,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }).start();
    });
    return () => {
      isMounted = false;
      progress.stopAnimation();
    };
  }, [progress, durationMs, delayMs]);

  return progress;
}

/** Fades and slides in on mounting. Siblings with increasing `order` enter one after another. */
export function FadeIn({
  order = 0,
  style,
  ...viewProps
}: ViewProps & { order?: number }): ReactElement {
  const opacity = useEntranceProgress(motion.fadeInMs, order * motion.staggerMs);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [spacing.md, 0] });
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]} {...viewProps} />;
}

/** Shakes once on mounting. */
export function Shake({ children }: ViewProps): ReactElement {
  const translateX = useEntranceProgress(motion.fadeInMs).interpolate({
    inputRange: [0, 0.25, 0.5, 0.75, 1],
    outputRange: [0, -8, 8, -4, 0],
  });
  return <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>;
}
