import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { BackHeader } from '@/components/headers';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useKnownChange } from '@/hooks/words/use-known-words';
import { useUnitCards } from '@/hooks/words/use-word-books';
import type { WordCard } from '@/services/words/word-cards';

import { WordList } from './word-list';

type UnitScreenProps = StaticScreenProps<{ bookId: string; unitIndex: number; title: string }>;

export function UnitScreen({ route }: UnitScreenProps): ReactElement {
  const { bookId, unitIndex, title } = route.params;
  const query = useUnitCards(bookId, unitIndex);
  return (
    <Screen
      header={<BackHeader title={title} />}
      isScrollable={false}
      footer={query.data && <KnownUnitButton cards={query.data} />}
    >
      <QueryView query={query}>{(cards) => <WordList cards={cards} />}</QueryView>
    </Screen>
  );
}

/** Marks only the words that are not known yet, so that undo leaves earlier marks in place. */
function KnownUnitButton({ cards }: { cards: WordCard[] }): ReactElement {
  const { t } = useTranslation();
  const knownChange = useKnownChange();
  const acceptTap = useTapGuard();
  const isUnitKnown = cards.every(({ isKnown }) => isKnown);
  const wordIds = cards.filter(({ isKnown }) => isKnown === isUnitKnown).map(({ word }) => word.id);
  return (
    <Button
      variant="secondary"
      icon={isUnitKnown ? 'arrow-undo' : 'checkmark-done'}
      label={t(isUnitKnown ? 'vocabulary.known.unmarkUnit' : 'vocabulary.known.markUnit')}
      onPress={() => acceptTap() && knownChange.mutate({ wordIds, isKnown: !isUnitKnown })}
    />
  );
}
