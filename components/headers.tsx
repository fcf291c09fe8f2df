import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { ProgressBar } from './progress-bar';
import { useIsNarrowScreen } from './use-screen-size';

interface HeaderProps {
  title: string;
  /** Shown at the right edge. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function BackHeader({ title, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <AppText
        role="heading"
        variant="subheading"
        numberOfLines={2}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

interface ProgressHeaderProps extends HeaderProps {
  value: number;
  max: number;
  tone: Tone;
}

/** The header of a round of cards or questions. */
export function ProgressHeader({ title, action, ...progress }: ProgressHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      <Column gap="sm" isFlexible>
        <AppText variant="caption" face="semibold" isCentered>
          {title}
        </AppText>
        <ProgressBar label={title} {...progress} />
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

interface BadgeHeaderProps extends HeaderProps {
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

/** The header of a tab. */
export function BadgeHeader({
  title,
  subtitle,
  icon,
  tone,
  action,
}: BadgeHeaderProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <Row>
      <IconBadge icon={icon} tone={tone} size={isNarrow ? 44 : 56} />
      <View style={styles.title}>
        <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {subtitle}
        </AppText>
      </View>
      {action}
    </Row>
  );
}

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color={colors.textSecondary} style={styles.section}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
  section: { marginTop: spacing.sm },
});
