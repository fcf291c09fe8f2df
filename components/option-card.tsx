import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './app-text';
import { TouchableCard } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown beside the title. */
  tag?: ReactNode;
  isSelected: boolean;
  isLocked?: boolean;
  onPress(): void;
}

/** One of several choices, of which one is selected. */
export function OptionCard({
  title,
  subtitle,
  leading,
  tag,
  isSelected,
  isLocked,
  onPress,
}: OptionCardProps): ReactElement {
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={onPress}
    >
      <Row>
        {leading}
        <Column gap="xs" isFlexible>
          <Row gap="sm" isWrapping>
            <AppText variant="subheading" style={styles.title}>
              {title}
            </AppText>
            {tag}
          </Row>
          {subtitle !== undefined && (
            <AppText variant="caption" color={colors.textSecondary}>
              {subtitle}
            </AppText>
          )}
        </Column>
        <SelectionMark isSelected={isSelected} isLocked={isLocked} />
      </Row>
    </TouchableCard>
  );
}

export function SelectionMark({
  isSelected,
  isLocked,
}: Pick<OptionCardProps, 'isSelected' | 'isLocked'>): ReactElement {
  if (isLocked) return <Icon name="lock-closed" size={22} color={colors.warning} />;
  if (isSelected) return <Icon name="checkmark-circle" size={26} color={colors.accent} />;
  return <Icon name="ellipse-outline" size={26} color={colors.outline} />;
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
