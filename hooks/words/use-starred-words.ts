import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import type { QueryState } from '@/domain/query-state';
import {
  countStarredWords,
  listStarredCards,
  listStarredWordIds,
  restoreStar,
  shareStarredWords,
  starWords,
  unstarWord,
} from '@/services/words/starred-word-service';
import type { WordCard } from '@/services/words/word-cards';

import { type Action, useAction, useErrorToast } from '../use-action';
import { useLocalQuery } from '../use-local-query';
import { usePageLimit } from './use-page-limit';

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
  const [limit, raiseLimit] = usePageLimit();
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
    loadMore: () => raiseLimit(query.data?.cards.length),
    matchListing: useAction(({ database }) => listStarredWordIds(database, searchText)),
  };
}

/** Stars an unstarred card, with `sentence` if given, or removes its star with an offer to undo. */
export function useStarToggle(sentence?: string): Action<WordCard> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const showErrorToast = useErrorToast();

  return useAction(async (account, { word, star }) => {
    if (!star) return starWords(account, [word.id], sentence);
    await unstarWord(account, word.id);
    showToast({
      text: t('words.starRemoved', { headword: word.headword }),
      action: {
        label: t('common.undo'),
        onPress: () => void restoreStar(account, word.id, star).catch(showErrorToast),
      },
    });
  });
}

/** Shares the starred words that match `searchText`. The input is the offset of the first. */
export function useStarredWordExport(searchText: string): Action<number> {
  const { t } = useTranslation();
  return useAction((account, offset) =>
    shareStarredWords(account, { title: t('words.myWords'), searchText, offset }),
  );
}
