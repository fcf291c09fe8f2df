import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { spacing } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';

/** A generous average glyph width of Montserrat Bold, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.7;

/** Shrinks so that no single word is broken across lines. */
export function Headword({ text }: { text: string }): ReactElement {
  const availableWidth = useWindowDimensions().width - 4 * spacing.gutter;
  const longestWordLength = Math.max(...text.split(' ').map((part) => part.length));
  const fontSize = Math.min(
    TEXT_VARIANTS.headword.fontSize,
    availableWidth / (longestWordLength * GLYPH_WIDTH_RATIO),
  );
  return (
    <AppText
      testID="headword"
      role="heading"
      variant="headword"
      allowFontScaling={false}
      isCentered
      style={{ fontSize }}
    >
      {text}
    </AppText>
  );
}
