import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { colors, gradients, radii, sizes, spacing } from '@/constants/theme';

interface SlotButtonProps {
  time: string;
  /** The day or the status, above `time`. */
  caption?: string;
  /** What a screen reader says instead of `caption` and `time`. */
  label: string;
  isTaken?: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function SlotButton({
  time,
  caption,
  label,
  isTaken,
  onPress,
  style,
}: SlotButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isTaken}
      onPress={onPress}
      style={[styles.button, isTaken && styles.taken, style]}
    >
      {caption && (
        <AppText variant="tag" color={colors.textSecondary} numberOfLines={1} adjustsFontSizeToFit>
          {caption}
        </AppText>
      )}
      <AppText variant="label" face="bold">
        {time}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: gradients.tutor[0],
  },
  taken: { borderColor: colors.transparent, backgroundColor: colors.control },
});
