import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { colors } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_FILES = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = colors.text,
}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
