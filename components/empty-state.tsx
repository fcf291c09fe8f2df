import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { Gradient } from './gradient';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Column } from './layout';
import { useIsShortScreen } from './use-screen-size';

interface EmptyStateProps {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy' | 'isDisabled'>;
  children?: ReactNode;
}

/** Fills the free space with a picture, a hint and the next step. */
export function EmptyState({
  icon,
  tone,
  title,
  hint,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isShort = useIsShortScreen();
  return (
    <Column gap="sm" isCentered style={[styles.container, !isShort && styles.padded]}>
      {isShort ? (
        <IconBadge icon={icon} tone={tone} size={56} />
      ) : (
        <CardFan icon={icon} tone={tone} />
      )}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

function CardFan({ icon, tone }: Pick<EmptyStateProps, 'icon' | 'tone'>): ReactElement {
  return (
    <View style={styles.picture}>
      <View style={[styles.card, styles.backCard, styles.leftCard]} />
      <View style={[styles.card, styles.backCard, styles.rightCard]} />
      <Gradient tone={tone} style={[styles.card, styles.frontCard]}>
        <Icon name={icon} size={48} />
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.md },
  padded: { paddingVertical: spacing.xl },
  picture: { marginBottom: spacing.xl },
  card: { width: 96, height: 120, borderRadius: radii.card },
  frontCard: { alignItems: 'center', justifyContent: 'center' },
  backCard: {
    position: 'absolute',
    top: spacing.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  leftCard: { transform: [{ translateX: -22 }, { rotate: '-12deg' }] },
  rightCard: { transform: [{ translateX: 22 }, { rotate: '12deg' }] },
  action: { minWidth: 200, marginTop: spacing.md },
});
