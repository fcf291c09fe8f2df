import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Touchable, type TouchableProps } from './touchable';

interface CardAppearance {
  /** An opaque surface, for reading and options. */
  isSolid?: boolean;
  isHighlighted?: boolean;
}

export function Card({
  isSolid,
  isHighlighted,
  style,
  ...viewProps
}: ViewProps & CardAppearance): ReactElement {
  return (
    <View
      style={[styles.card, isSolid && styles.solid, isHighlighted && styles.highlighted, style]}
      {...viewProps}
    />
  );
}

export function TouchableCard({
  isSolid,
  isHighlighted,
  style,
  ...touchableProps
}: TouchableProps & CardAppearance): ReactElement {
  return (
    <Touchable
      style={[styles.card, isSolid && styles.solid, isHighlighted && styles.highlighted, style]}
      {...touchableProps}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  solid: { backgroundColor: colors.solid },
  // The inset shadow thickens the border without moving the content.
  highlighted: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  divider: { height: 1, backgroundColor: colors.cardBorder },
});
