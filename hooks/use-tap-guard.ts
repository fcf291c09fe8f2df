import { useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import { createTapGuard } from '@/services/words/tap-guard';

/**
 * Returns a function that is false for the second tap of a double tap. Use it where the first tap
 * puts a different action under the finger.
 */
export function useTapGuard(): () => boolean {
  const { clock } = useDependencies();
  const [acceptTap] = useState(() => createTapGuard(clock));
  return acceptTap;
}
