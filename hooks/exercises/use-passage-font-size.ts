import { z } from 'zod';

import { getLocalValue, type LocalValue, setLocalValue } from '@/services/database/local-values';

import { useAction } from '../use-action';
import { useLocalQuery } from '../use-local-query';

export const PASSAGE_FONT_SIZES = { small: 15, medium: 17, large: 20, extraLarge: 23 } as const;

const PASSAGE_FONT_SIZE: LocalValue<number> = { key: 'passageFontSize', schema: z.number() };

/** The size of passages in points, which stays on this phone. */
export function usePassageFontSize(): [fontSize: number, setFontSize: (fontSize: number) => void] {
  const { data } = useLocalQuery([PASSAGE_FONT_SIZE.key], ({ database }) =>
    getLocalValue(database, PASSAGE_FONT_SIZE),
  );
  const { mutate } = useAction(({ database }, fontSize: number) =>
    database.write('user', (transaction) =>
      setLocalValue(transaction, PASSAGE_FONT_SIZE, fontSize),
    ),
  );
  return [data ?? PASSAGE_FONT_SIZES.medium, mutate];
}
