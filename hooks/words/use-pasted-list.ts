import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import { MAX_LIST_ENTRY_COUNT } from '@/domain/pasted-list';
import { type ListPreview, matchPastedList } from '@/services/words/pasted-list-service';
import { starWords } from '@/services/words/starred-word-service';

import { type Action, useAction } from '../use-action';
import { useTapGuard } from '../use-tap-guard';

export interface PastedList {
  text: string;
  /** Also discards the preview. */
  changeText(text: string): void;
  errorText: string | null;
  preview: ListPreview | null;
  /** The matched words that are not starred yet. */
  newWordIds: string[];
  matching: Action<void, unknown>;
  addition: Action;
  /** The buttons of the form and the preview share a position, so they share a guard. */
  acceptTap(): boolean;
}

export function usePastedList(): PastedList {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const acceptTap = useTapGuard();
  const [text, setText] = useState('');
  const matching = useAction(({ database }) => matchPastedList(database, text));
  const result = matching.data;
  const preview = result?.status === 'matched' ? result : null;
  const newWordIds = (preview?.matches ?? []).flatMap(({ word, isStarred }) =>
    isStarred ? [] : [word.id],
  );
  const addition = useAction(async (account) => {
    await starWords(account, newWordIds);
    showToast({ text: t('vocabulary.paste.added', { count: newWordIds.length }) });
  });

  return {
    text,
    changeText(newText) {
      setText(newText);
      matching.reset();
    },
    errorText:
      result && result.status !== 'matched'
        ? t(`vocabulary.paste.${result.status}`, {
            entryCount: result.entryCount,
            limit: MAX_LIST_ENTRY_COUNT,
          })
        : null,
    preview,
    newWordIds,
    matching,
    addition,
    acceptTap,
  };
}
