import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { List } from '@/components/list';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { colors, spacing } from '@/constants/theme';
import { formatMeaning } from '@/domain/meaning';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useStarToggle } from '@/hooks/words/use-starred-words';
import type { WordCard } from '@/services/words/word-cards';

import { StarButton } from './word-parts';
import { WordSheet } from './word-sheet';

interface WordListProps {
  cards: WordCard[];
  onEndReached?(): void;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** Replaces each row's star. */
  renderAction?(card: WordCard): ReactElement;
}

/** Words with their stars. Tapping one opens its entry. */
export function WordList({
  cards,
  onEndReached,
  header,
  emptyState,
  renderAction,
}: WordListProps): ReactElement {
  const starToggle = useStarToggle();
  const acceptTap = useTapGuard();
  const [openWordId, setOpenWordId] = useState<string | null>(null);

  const openEntry = ({ word }: WordCard): void => {
    Keyboard.dismiss();
    setOpenWordId(word.id);
  };

  return (
    <>
      <List
        data={cards}
        keyExtractor={({ word }) => word.id}
        renderItem={({ item }) => (
          <WordRow card={item} onOpen={() => openEntry(item)}>
            {renderAction?.(item) ?? (
              <StarButton
                isStarred={item.star !== null}
                onPress={() => acceptTap() && starToggle.mutate(item)}
              />
            )}
          </WordRow>
        )}
        onEndReached={onEndReached}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      {openWordId !== null && <WordSheet wordId={openWordId} onClose={() => setOpenWordId(null)} />}
    </>
  );
}

interface WordRowProps {
  card: WordCard;
  onOpen(): void;
  children: ReactNode;
}

function WordRow({ card, onOpen, children }: WordRowProps): ReactElement {
  const { word } = card;
  return (
    <Card style={styles.row}>
      <Touchable onPress={onOpen} style={styles.text}>
        <Row gap="sm" isWrapping>
          <AppText variant="subheading">{word.headword}</AppText>
          <StatusTag card={card} />
        </Row>
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
          {formatMeaning(word)}
        </AppText>
      </Touchable>
      {children}
    </Card>
  );
}

function StatusTag({ card: { isKnown, progress } }: { card: WordCard }): ReactElement | null {
  const { t } = useTranslation();
  if (isKnown) return <Tag label={t('vocabulary.known.tag')} color={colors.accent} />;
  if (!progress || progress.status === 'new') return null;
  const color = progress.status === 'mastered' ? colors.success : colors.warning;
  return <Tag label={t(`words.${progress.status}`)} color={color} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: spacing.sm },
  text: { flex: 1, gap: spacing.xs, paddingLeft: spacing.lg, paddingVertical: spacing.md },
});
