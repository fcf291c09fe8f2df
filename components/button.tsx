import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes, spacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Gradient } from './gradient';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'text';
  /** The fill of a primary button. */
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS = {
  primary: colors.textOnBright,
  secondary: colors.text,
  destructive: colors.text,
  text: colors.accent,
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  const hasGlow = variant === 'primary' && tone === 'primary' && !isDisabled;
  const bodyStyle = [styles.body, isCompact && styles.compact];
  const content = (
    <>
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={isCompact || variant === 'text' ? 'label' : 'subheading'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[hasGlow && styles.glow, style]}
    >
      {variant === 'primary' ? (
        <Gradient tone={tone} style={bodyStyle}>
          {content}
        </Gradient>
      ) : (
        <View style={[bodyStyle, styles[variant]]}>{content}</View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  // On iOS a gradient clips its own shadow, so the parent draws it.
  glow: { borderRadius: radii.control, boxShadow: shadows.primary },
  secondary: { borderWidth: 2, borderColor: colors.outline },
  destructive: { backgroundColor: colors.destructive },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
