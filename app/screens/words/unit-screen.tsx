import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackHeader } from '@/components/headers';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useUnitCards } from '@/hooks/words/use-word-books';

import { WordList } from './word-list';

type UnitScreenProps = StaticScreenProps<{ bookId: string; unitIndex: number; title: string }>;

export function UnitScreen({ route }: UnitScreenProps): ReactElement {
  const { bookId, unitIndex, title } = route.params;
  return (
    <Screen header={<BackHeader title={title} />} isScrollable={false}>
      <QueryView query={useUnitCards(bookId, unitIndex)}>
        {(cards) => <WordList cards={cards} />}
      </QueryView>
    </Screen>
  );
}
