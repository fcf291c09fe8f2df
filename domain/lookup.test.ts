import { locateInSentence } from './lookup';

it('returns the sentence of the token, with offsets relative to that sentence', () => {
  const text = 'We went home. Mr. Li went out.';

  expect(locateInSentence(text, { text: 'went', start: 21, end: 25 })).toEqual({
    sentence: 'Mr. Li went out.',
    token: { text: 'went', start: 7, end: 11 },
  });
});
