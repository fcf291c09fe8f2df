import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Gradient } from '@/components/gradient';
import { Icon, type IconName } from '@/components/icon';
import { colors, radii, shadows, type Tone } from '@/constants/theme';
import type { WordBook } from '@/domain/content/word';

/** A cover without an icon shows the book's level. */
const COVER_DESIGNS: Record<string, { tone: Tone; icon?: IconName }> = {
  primary: { tone: 'words' },
  zhongkao: { tone: 'listening' },
  everyday: { tone: 'scenarios', icon: 'airplane' },
  gaokao: { tone: 'writing' },
  cet4: { tone: 'stats' },
  workplace: { tone: 'tutor', icon: 'briefcase' },
};

export function BookCover({ book }: { book: WordBook }): ReactElement {
  const { tone, icon } = COVER_DESIGNS[book.id] ?? { tone: 'reading', icon: 'book' };
  return (
    <Gradient aria-hidden tone={tone} style={styles.cover}>
      <View style={styles.spine} />
      {icon ? (
        <Icon name={icon} size={22} color={colors.textOnBright} />
      ) : (
        <AppText
          variant="heading"
          face="display"
          color={colors.textOnBright}
          maxFontSizeMultiplier={1}
        >
          {book.level}
        </AppText>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 50,
    height: 64,
    paddingLeft: 5,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tag,
    boxShadow: shadows.raised,
  },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 5,
    opacity: 0.2,
    backgroundColor: colors.textOnBright,
  },
});
