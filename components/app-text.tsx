import { memo, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors } from '@/constants/theme';
import {
  type Face,
  FACES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the variant's face. */
  face?: Face;
  color?: string;
  isCentered?: boolean;
}

function containsChinese(children: ReactNode): boolean {
  if (Array.isArray(children)) return children.some(containsChinese);
  return typeof children === 'string' && /[\u4e00-\u9fff]/.test(children);
}

export const AppText = memo(function AppText({
  variant = 'body',
  face = TEXT_VARIANTS[variant].face,
  color = colors.text,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const { fontFamily, fontWeight } = FACES[face];
  // Android drops a loaded font when `fontWeight` is set, and Chinese needs `fontWeight` for bold.
  const font = containsChinese(textProps.children) ? { fontWeight } : { fontFamily };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ fontSize, lineHeight, color }, font, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
});
