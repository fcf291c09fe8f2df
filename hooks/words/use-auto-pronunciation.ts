import { useEffect, useState } from 'react';

import { useStudyPlan } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import { useSetting } from '@/contexts/settings-context';
import type { Word } from '@/domain/content/word';
import { pronounceWord } from '@/services/pronunciation-service';

/**
 * Pronounces each `word` as it appears, if the setting is on. A failure only turns this off for
 * the round: the guidance on installing a voice waits until the learner asks for sound.
 */
export function useAutoPronunciation(word: Word | undefined): void {
  const dependencies = useDependencies();
  const { accent } = useStudyPlan();
  const isSettingOn = useSetting('isAutoPronounceOn');
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!word || !isSettingOn || hasFailed) return;
    pronounceWord(dependencies, word, accent).catch(() => setHasFailed(true));
  }, [accent, dependencies, hasFailed, isSettingOn, word]);
}
