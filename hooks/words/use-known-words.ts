import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import type { QueryState } from '@/domain/query-state';
import { listKnownCards, setWordsKnown } from '@/services/words/known-word-service';
import type { WordCard } from '@/services/words/word-cards';

import { type Action, useAction } from '../use-action';
import { useLocalQuery } from '../use-local-query';
import { usePageLimit } from './use-page-limit';

export function useKnownWords(): { query: QueryState<WordCard[]>; loadMore(): void } {
  const [limit, raiseLimit] = usePageLimit();
  const query = useLocalQuery(
    ['knownWords', limit],
    ({ database }) => listKnownCards(database, limit),
    { keepsPreviousData: true },
  );
  return { query, loadMore: () => raiseLimit(query.data?.length) };
}

interface KnownChange {
  wordIds: string[];
  isKnown: boolean;
}

/** Marks or unmarks words as already known, with an offer to undo. */
export function useKnownChange(): Action<KnownChange> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const reversal = useAction((account, { wordIds, isKnown }: KnownChange) =>
    setWordsKnown(account, wordIds, !isKnown),
  );

  return useAction(async (account, change) => {
    await setWordsKnown(account, change.wordIds, change.isKnown);
    showToast({
      text: t(change.isKnown ? 'vocabulary.known.marked' : 'vocabulary.known.unmarked', {
        count: change.wordIds.length,
      }),
      action: { label: t('common.undo'), onPress: () => reversal.mutate(change) },
    });
  });
}
