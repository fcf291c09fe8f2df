import { createVocabulary, createWordLookup, measureCoverage } from './word-lookup';

import { createWord } from '@/test/content/content-directory';

const lookUpWord = createWordLookup([
  createWord('see', { inflections: ['saw'] }),
  createWord('think', { inflections: ['thought'] }),
  createWord('thought'),
  createWord('cat'),
  createWord('I'),
]);

it('lists the distinct headwords of a text in sorted order', () => {
  expect(createVocabulary("I saw Tom's cats. I see.", lookUpWord)).toBe('I|cat|see');
});

it('leaves out a word that is both an entry and an irregular form of another', () => {
  expect(createVocabulary('I thought.', lookUpWord)).toBe('I');
});

it('leaves a name out of the coverage, also where it starts a sentence', () => {
  expect(measureCoverage(["I saw Tom's cat.", 'Tom saw cats.'], lookUpWord)).toEqual({
    tokenCount: 5,
    resolvedCount: 5,
    unresolved: [],
  });
});

it('lists the words without an entry, most frequent first', () => {
  expect(measureCoverage(['I saw emus. Yaks see yaks.'], lookUpWord).unresolved).toEqual([
    { token: 'yaks', count: 2 },
    { token: 'emus', count: 1 },
  ]);
});
