import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import type { QueryState } from '@/domain/query-state';
import {
  countStarredWords,
  listStarredCards,
  listStarredWordIds,
  starWords,
  unstarWord,
} from '@/services/words/starred-word-service';
import type { WordCard } from '@/services/words/word-cards';

import { type Action, useAction } from '../use-action';
import { useLocalQuery } from '../use-local-query';

const PAGE_SIZE = 50;

export interface StarredWordPage {
  cards: WordCard[];
  matchCount: number;
  totalCount: number;
}

export interface StarredWords {
  query: QueryState<StarredWordPage>;
  loadMore(): void;
  /** Resolves to the id of every match, loaded or not. */
  matchListing: Action<void, string[]>;
}

export function useStarredWords(searchText: string): StarredWords {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ['starredWords', searchText, limit],
    async ({ database }) => ({
      cards: await listStarredCards(database, searchText, limit),
      matchCount: await countStarredWords(database, searchText),
      totalCount: await countStarredWords(database, ''),
    }),
    { keepsPreviousData: true },
  );
  return {
    query,
    loadMore() {
      if (query.data?.cards.length === limit) setLimit(limit + PAGE_SIZE);
    },
    matchListing: useAction(({ database }) => listStarredWordIds(database, searchText)),
  };
}

/** Stars an unstarred card, with `sentence` if given, or removes its star with an offer to undo. */
export function useStarToggle(sentence?: string): Action<WordCard> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const restoration = useAction((account, { word }: WordCard) => starWords(account, [word.id]));

  return useAction(async (account, card) => {
    if (!card.star) return starWords(account, [card.word.id], sentence);
    await unstarWord(account, card.word.id);
    showToast({
      text: t('words.starRemoved', { headword: card.word.headword }),
      action: { label: t('common.undo'), onPress: () => restoration.mutate(card) },
    });
  });
}
