import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that is left in the parent. */
  isFlexible?: boolean;
}

/** Lays out children from left to right, centred vertically. */
export function Row({
  gap = 'md',
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Lays out children from top to bottom. */
export function Column({
  gap = 'md',
  isFlexible,
  isCentered,
  style,
  ...viewProps
}: LayoutProps & { isCentered?: boolean }): ReactElement {
  return (
    <View
      style={[
        { gap: spacing[gap] },
        isFlexible && styles.flexible,
        isCentered && styles.centered,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Spacer(): ReactElement {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  spacer: { flexGrow: 1 },
});
