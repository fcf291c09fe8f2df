import { useEffect, useState } from 'react';

import { useStudyPlan } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import type { Word } from '@/domain/content/word';
import { pronounceWord } from '@/services/pronunciation-service';

/** Pronounces each `word` as it appears, and returns true while the phone fails to do so. */
export function useDrillAudio(word: Word): boolean {
  const dependencies = useDependencies();
  const { accent } = useStudyPlan();
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);

  useEffect(() => {
    pronounceWord(dependencies, word, accent).then(
      () => setIsVoiceMissing(false),
      () => setIsVoiceMissing(true),
    );
  }, [accent, dependencies, word]);

  return isVoiceMissing;
}
