import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { usePronunciation } from '@/hooks/use-pronunciation';
import { useStarToggle } from '@/hooks/words/use-starred-words';
import { useWordCard } from '@/hooks/words/use-word-card';

import { MemoryStage, PhoneticButton, WordMeaning } from './word-parts';

export function WordSheet({
  wordId,
  onClose,
}: {
  wordId: string;
  onClose(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const card = useWordCard(wordId);
  const pronunciation = usePronunciation();
  const starToggle = useStarToggle();
  if (!card) return null;

  return (
    <Sheet
      title={card.word.headword}
      onClose={onClose}
      footer={
        <Button
          icon={card.star ? 'star' : 'star-outline'}
          variant={card.star ? 'secondary' : 'primary'}
          label={t(card.star ? 'words.unstar' : 'words.star')}
          onPress={() => starToggle.mutate(card)}
        />
      }
    >
      <Row>
        <PhoneticButton word={card.word} pronunciation={pronunciation} />
      </Row>
      <WordMeaning word={card.word} pronunciation={pronunciation} />
      <MemoryStage stage={card.progress?.stage ?? 0} />
    </Sheet>
  );
}
