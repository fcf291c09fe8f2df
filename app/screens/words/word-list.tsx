import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { List } from '@/components/list';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { colors, spacing } from '@/constants/theme';
import { useStarToggle } from '@/hooks/words/use-starred-words';
import type { WordCard } from '@/services/words/word-cards';

import { StarButton } from './word-parts';
import { WordSheet } from './word-sheet';

interface WordListProps {
  cards: WordCard[];
  onEndReached?(): void;
  emptyState?: ReactElement;
}

/** Words with their stars. Tapping one opens its entry. */
export function WordList({ cards, onEndReached, emptyState }: WordListProps): ReactElement {
  const starToggle = useStarToggle();
  const [openWordId, setOpenWordId] = useState<string | null>(null);
  return (
    <>
      <List
        data={cards}
        keyExtractor={({ word }) => word.id}
        renderItem={({ item }) => (
          <WordRow
            card={item}
            onOpen={() => setOpenWordId(item.word.id)}
            onToggleStar={() => starToggle.mutate(item)}
          />
        )}
        onEndReached={onEndReached}
        ListEmptyComponent={emptyState}
      />
      {openWordId !== null && <WordSheet wordId={openWordId} onClose={() => setOpenWordId(null)} />}
    </>
  );
}

interface WordRowProps {
  card: WordCard;
  onOpen(): void;
  onToggleStar(): void;
}

function WordRow({ card, onOpen, onToggleStar }: WordRowProps): ReactElement {
  const { t } = useTranslation();
  const { word, progress } = card;
  return (
    <Card style={styles.row}>
      <Touchable onPress={onOpen} style={styles.text}>
        <Row gap="sm" isWrapping>
          <AppText variant="subheading">{word.headword}</AppText>
          {progress?.status === 'mastered' && (
            <Tag label={t('words.mastered')} color={colors.success} />
          )}
          {progress?.status === 'learning' && (
            <Tag label={t('words.learning')} color={colors.warning} />
          )}
        </Row>
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
          {word.pos} {word.meaningZh}
        </AppText>
      </Touchable>
      <StarButton isStarred={card.star !== null} onPress={onToggleStar} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: spacing.sm },
  text: { flex: 1, gap: spacing.xs, paddingLeft: spacing.lg, paddingVertical: spacing.md },
});
