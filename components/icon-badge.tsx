import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type Tone } from '@/constants/theme';

import { Gradient } from './gradient';
import { Icon, type IconName } from './icon';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconBadge({
  icon,
  tone,
  size = 44,
  isRound = false,
}: IconBadgeProps): ReactElement {
  const borderRadius = size * (isRound ? 0.5 : 0.28);
  return (
    <Gradient tone={tone} style={[styles.badge, { width: size, height: size, borderRadius }]}>
      <Icon name={icon} size={size / 2} color={colors.textOnBright} />
    </Gradient>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
