import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserState } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import { useOverlays } from '@/contexts/overlay-context';
import type { Word } from '@/domain/content/word';
import type { Accent } from '@/domain/study-plan';
import { getErrorMessage } from '@/locales/error-message';
import { pronounceText, pronounceWord, stopPronunciation } from '@/services/pronunciation-service';

export interface Pronunciation {
  accent: Accent;
  /** These resolve when the sound ends. Without an English voice they show how to install one. */
  playWord(word: Word): Promise<void>;
  playText(text: string, rate?: number): Promise<void>;
  stop(): void;
}

/** Speaks in the user's accent, and stops when the calling component unmounts. */
export function usePronunciation(): Pronunciation {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showDialog } = useOverlays();
  const accent = useUserState().plan?.accent ?? 'us';

  useEffect(() => () => stopPronunciation(dependencies), [dependencies]);

  return useMemo(() => {
    const showGuidance = (error: unknown): void => {
      void showDialog({
        title: t('common.noVoiceTitle'),
        message: getErrorMessage(t, error),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    };
    return {
      accent,
      playWord: (word) => pronounceWord(dependencies, word, accent).catch(showGuidance),
      playText: (text, rate) =>
        pronounceText(dependencies, text, { accent, rate }).catch(showGuidance),
      stop: () => stopPronunciation(dependencies),
    };
  }, [accent, dependencies, showDialog, t]);
}
