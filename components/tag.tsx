import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

interface TagProps {
  label: string;
  color?: string;
  icon?: IconName;
}

/** A small label that cannot be pressed. */
export function Tag({ label, color = colors.textSecondary, icon }: TagProps): ReactElement {
  return (
    <Row gap="xs" style={styles.tag}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

interface GoldPillProps {
  icon: IconName;
  text: string;
  /** What a screen reader says instead of `text`. */
  label: string;
}

/** A header figure, such as the streak or the sessions left. */
export function GoldPill({ icon, text, label }: GoldPillProps): ReactElement {
  return (
    <Row gap="xs" accessible aria-label={label} style={styles.pill}>
      <Icon name={icon} size={16} color={colors.warning} />
      <AppText variant="label" face="bold" color={colors.warning}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: colors.tag,
  },
  label: { flexShrink: 1 },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.warningSurface,
  },
});
