import type { Word } from './content/word';
import type { Accent } from './study-plan';

/** Returns the transcription in `accent`, or the American one when the entry has no other. */
export function getPhonetic(word: Word, accent: Accent): string {
  return (accent === 'uk' && word.phoneticUk) || word.phoneticUs;
}
