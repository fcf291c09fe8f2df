import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { usePronunciation } from '@/hooks/use-pronunciation';
import { useKnownChange } from '@/hooks/words/use-known-words';
import { useStarToggle } from '@/hooks/words/use-starred-words';
import { useWordCard } from '@/hooks/words/use-word-card';
import { starWords } from '@/services/words/starred-word-service';
import type { WordCard } from '@/services/words/word-cards';

import { HighlightedSentence, MemoryStage, PhoneticButton, WordMeaning } from './word-parts';

interface WordSheetProps {
  wordId: string;
  /** The sentence in which the word was tapped. A star stores it. */
  sentence?: string;
  onClose(): void;
  /** Shown above the entry. */
  children?: ReactNode;
}

/** A word's dictionary entry, with its star and its known mark. */
export function WordSheet({
  wordId,
  sentence,
  onClose,
  children,
}: WordSheetProps): ReactElement | null {
  const card = useWordCard(wordId);
  const pronunciation = usePronunciation();
  if (!card) return null;

  return (
    <Sheet
      title={card.word.headword}
      onClose={onClose}
      isBackdropClear={sentence !== undefined}
      footer={<WordActions card={card} sentence={sentence} />}
    >
      {children}
      <Row>
        <PhoneticButton word={card.word} pronunciation={pronunciation} />
      </Row>
      <WordMeaning word={card.word} pronunciation={pronunciation} />
      <StarredSentence card={card} sentence={sentence} />
      {card.progress && <MemoryStage stage={card.progress.stage} />}
    </Sheet>
  );
}

interface EntryProps {
  card: WordCard;
  sentence?: string;
}

function StarredSentence({ card: { word, star }, sentence }: EntryProps): ReactElement | null {
  const { t } = useTranslation();
  const sentenceUpdate = useAction((account) => starWords(account, [word.id], sentence));
  if (star?.sentence) {
    return (
      <Card>
        <Column gap="xs">
          <AppText variant="caption" color={colors.textSecondary}>
            {t('vocabulary.lookup.savedSentence')}
          </AppText>
          <HighlightedSentence sentence={star.sentence} word={word} />
        </Column>
      </Card>
    );
  }
  if (!star || !sentence) return null;
  return (
    <Button
      variant="text"
      icon="bookmark-outline"
      label={t('vocabulary.lookup.saveSentence')}
      onPress={() => sentenceUpdate.mutate()}
    />
  );
}

function WordActions({ card, sentence }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const starToggle = useStarToggle(sentence);
  const knownChange = useKnownChange();
  return (
    <Column gap="xs">
      <Button
        icon={card.star ? 'star' : 'star-outline'}
        variant={card.star ? 'secondary' : 'primary'}
        label={t(card.star ? 'words.unstar' : 'words.star')}
        onPress={() => starToggle.mutate(card)}
      />
      <Button
        variant="text"
        label={t(card.isKnown ? 'vocabulary.known.unmark' : 'vocabulary.known.mark')}
        onPress={() => knownChange.mutate({ wordIds: [card.word.id], isKnown: !card.isKnown })}
      />
    </Column>
  );
}
