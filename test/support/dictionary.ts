import type { Word } from '@/domain/content/word';

/** Returns an entry whose id is its headword. */
export function createWord(headword: string, fields: Partial<Word> = {}): Word {
  return {
    id: headword,
    headword,
    phoneticUs: '',
    phoneticUk: '',
    pos: 'n.',
    meaningZh: '',
    example: '',
    exampleZh: '',
    inflections: [],
    ...fields,
  };
}
