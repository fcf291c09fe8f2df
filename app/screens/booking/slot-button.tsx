import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { colors, gradients, radii, sizes, spacing } from '@/constants/theme';

interface SlotButtonProps {
  text: string;
  /** What a screen reader says instead of `text`. */
  label: string;
  isTaken?: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function SlotButton({
  text,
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
      <AppText variant="caption" face="semibold" isCentered>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: gradients.tutor[0],
  },
  taken: { borderColor: colors.transparent, backgroundColor: colors.control },
});
