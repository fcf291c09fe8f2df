import type { UseQueryResult } from '@tanstack/react-query';

import type { Word } from '@/domain/content/word';
import type { TextSpan } from '@/domain/tokens';
import { lookUpToken } from '@/services/words/lookup-service';

import { useContentQuery } from '../use-local-query';

/** The offsets of `token` are relative to `sentence`. */
export function useLookup(token: TextSpan, sentence: string): UseQueryResult<Word[]> {
  return useContentQuery(['lookup', token, sentence], ({ database }) =>
    lookUpToken(database, token, sentence),
  );
}
