import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Gradient } from '@/components/gradient';
import { Touchable } from '@/components/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

/** Keeps seven cells in a row legible on a narrow phone. */
export const MAX_CELL_FONT_SCALE = 1.2;

interface ToggleCellProps {
  role?: 'checkbox' | 'tab';
  text: string;
  caption?: string;
  /** What a screen reader says instead of `text` and `caption`. */
  label?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A time, weekday or date that is either filled or outlined. */
export function ToggleCell({
  role = 'checkbox',
  text,
  caption,
  label = text,
  isOn,
  isDisabled,
  onPress,
}: ToggleCellProps): ReactElement {
  const textProps = {
    color: isOn ? colors.textOnBright : colors.text,
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
  };
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === 'tab' ? { 'aria-selected': isOn } : { 'aria-checked': isOn })}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      {isOn ? (
        <Gradient tone="tutor" style={styles.fill} />
      ) : (
        <View style={[styles.fill, !isDisabled && styles.outline]} />
      )}
      <AppText variant="caption" face={isOn ? 'bold' : 'regular'} {...textProps}>
        {text}
      </AppText>
      {caption !== undefined && (
        <AppText variant="tag" {...textProps}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

/** Gives its cells equal widths. Seven cells extend into the gutters of a narrow phone. */
export function CellRow({ children }: { children: ReactElement[] }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  cell: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  fill: { position: 'absolute', inset: 2, borderRadius: radii.control },
  outline: { borderWidth: 1, borderColor: colors.controlBorder },
});
