import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card, Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row, Spacer } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';
import { usePronunciation } from '@/hooks/use-pronunciation';
import { useAutoPronunciation } from '@/hooks/words/use-auto-pronunciation';
import type { WordCard } from '@/services/words/word-cards';

import { MemoryStage, PhoneticButton, StarButton, WordMeaning } from './word-parts';

/** A generous average glyph width of Montserrat Bold, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.7;
/** The share of the window's height that keeps the divider still from card to card. */
const FRONT_HEIGHT_RATIO = 0.22;

interface StudyCardProps {
  card: WordCard;
  isCovered: boolean;
  onReveal(): void;
  onToggleStar(): void;
}

export function StudyCard({
  card,
  isCovered,
  onReveal,
  onToggleStar,
}: StudyCardProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { word, progress } = card;
  const pronunciation = usePronunciation();
  useAutoPronunciation(word);

  return (
    <Card style={styles.card}>
      <Row style={styles.topRow}>
        <Tag
          label={t(progress ? 'words.reviewWord' : 'words.newWord')}
          color={progress ? colors.accent : colors.warning}
        />
        <Spacer />
        <StarButton isStarred={card.star !== null} onPress={onToggleStar} />
      </Row>
      <Column isCentered style={{ minHeight: height * FRONT_HEIGHT_RATIO }}>
        <Headword text={word.headword} />
        <PhoneticButton word={word} pronunciation={pronunciation} />
      </Column>
      <Divider />
      {isCovered ? (
        <Touchable onPress={onReveal} style={styles.cover}>
          <Icon name="eye-outline" size={32} color={colors.textSecondary} />
          <AppText color={colors.textSecondary} isCentered>
            {t('words.reveal')}
          </AppText>
        </Touchable>
      ) : (
        <Column style={styles.meaning}>
          <WordMeaning word={word} pronunciation={pronunciation} />
        </Column>
      )}
      <MemoryStage stage={progress?.stage ?? 0} />
    </Card>
  );
}

/** Shrinks so that no single word is broken across lines. */
function Headword({ text }: { text: string }): ReactElement {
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

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.gutter, paddingTop: spacing.md, borderRadius: radii.sheet },
  topRow: { marginRight: -spacing.sm, marginBottom: -spacing.md },
  cover: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  meaning: { flexGrow: 1, paddingTop: spacing.sm },
});
