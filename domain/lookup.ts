import { splitSentences, type TextSpan } from './tokens';

export interface SentenceToken {
  sentence: string;
  /** Its offsets are relative to `sentence`. */
  token: TextSpan;
}

/** Returns the sentence of `text` that contains `token`. */
export function locateInSentence(text: string, token: TextSpan): SentenceToken {
  const sentence = splitSentences(text).find(({ end }) => token.start < end) ?? token;
  return {
    sentence: sentence.text,
    token: { ...token, start: token.start - sentence.start, end: token.end - sentence.start },
  };
}
