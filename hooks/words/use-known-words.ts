import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import { setWordsKnown } from '@/services/words/known-word-service';

import { type Action, useAction } from '../use-action';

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
