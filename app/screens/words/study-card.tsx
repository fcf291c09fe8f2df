import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row, Spacer } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { usePronunciation } from '@/hooks/use-pronunciation';
import { useAutoPronunciation } from '@/hooks/words/use-auto-pronunciation';
import type { WordCard } from '@/services/words/word-cards';

import { Headword } from './headword';
import { MemoryStage, PhoneticButton, StarButton, WordMeaning } from './word-parts';

/** The share of the window's height that keeps the divider still from card to card. */
const FRONT_HEIGHT_RATIO = 0.22;

interface StudyCardProps {
  card: WordCard;
  isCovered: boolean;
  onReveal(): void;
  onToggleStar(): void;
  /** Omitted when the card cannot be marked as already known. */
  onMarkKnown?(): void;
}

export function StudyCard({
  card,
  isCovered,
  onReveal,
  onToggleStar,
  onMarkKnown,
}: StudyCardProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { word, progress } = card;
  const pronunciation = usePronunciation();
  useAutoPronunciation(word);

  return (
    <Card style={styles.card}>
      <CardActions
        isReview={progress !== null}
        isStarred={card.star !== null}
        onToggleStar={onToggleStar}
        onMarkKnown={onMarkKnown}
      />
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

interface CardActionsProps extends Pick<StudyCardProps, 'onToggleStar' | 'onMarkKnown'> {
  isReview: boolean;
  isStarred: boolean;
}

const CardActions = memo(function CardActions({
  isReview,
  isStarred,
  onToggleStar,
  onMarkKnown,
}: CardActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.topRow}>
      <Tag
        label={t(isReview ? 'words.reviewWord' : 'words.newWord')}
        color={isReview ? colors.accent : colors.warning}
      />
      <Spacer />
      {onMarkKnown && (
        <Button
          variant="text"
          label={t('vocabulary.known.mark')}
          onPress={onMarkKnown}
          style={styles.knownButton}
        />
      )}
      <StarButton isStarred={isStarred} onPress={onToggleStar} />
    </Row>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.gutter, paddingTop: spacing.md, borderRadius: radii.sheet },
  topRow: { marginRight: -spacing.sm, marginBottom: -spacing.md },
  knownButton: { flexShrink: 1 },
  cover: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  meaning: { flexGrow: 1, paddingTop: spacing.sm },
});
