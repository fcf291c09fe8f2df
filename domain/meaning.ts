import type { Word } from './content/word';

export type Meaning = Pick<Word, 'pos' | 'meaningZh'>;

/** A further part of speech inside `meaningZh`, as in `好；adj. 不错的`. */
const NEXT_POS_PATTERN = /；([a-z]+\.) /;

/** Returns the part of speech and the meaning as one line. */
export function formatMeaning({ pos, meaningZh }: Meaning): string {
  return `${pos} ${meaningZh}`.trim();
}

/** Returns one meaning for each part of speech. */
export function splitMeaning({ pos, meaningZh }: Meaning): Meaning[] {
  const match = NEXT_POS_PATTERN.exec(meaningZh);
  if (!match) return [{ pos, meaningZh }];
  const [separator, nextPos = ''] = match;
  return [
    { pos, meaningZh: meaningZh.slice(0, match.index) },
    ...splitMeaning({ pos: nextPos, meaningZh: meaningZh.slice(match.index + separator.length) }),
  ];
}
