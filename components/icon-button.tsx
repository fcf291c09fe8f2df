import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  /** Omits the round background. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  color,
  isPlain,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.filled]}
    >
      <Icon name={icon} size={isPlain ? 24 : 22} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.control },
});
