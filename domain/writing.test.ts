import {
  applyDraftEdit,
  assessLength,
  containsPhrase,
  countExcessCharacters,
  swapDraftTexts,
} from './writing';

describe('assessLength', () => {
  it.each([
    [0, { verdict: 'short', difference: 40 }],
    [39, { verdict: 'short', difference: 1 }],
    [40, { verdict: 'within', difference: 0 }],
    [60, { verdict: 'within', difference: 0 }],
    [61, { verdict: 'long', difference: 1 }],
  ])('assesses %i words against 40 to 60 as %j', (wordCount, expected) => {
    expect(assessLength(wordCount, { minWords: 40, maxWords: 60 })).toEqual(expected);
  });
});

describe('countExcessCharacters', () => {
  it.each([
    [3000, 0],
    [3001, 1],
  ])('counts a text of %i characters as %i over the limit', (length, expected) => {
    expect(countExcessCharacters('a'.repeat(length))).toBe(expected);
  });
});

describe('containsPhrase', () => {
  it.each([
    ['After School, we play.', 'after school'],
    ['we play after\n  school', 'After school'],
    ['ａｆｔｅｒ　ｓｃｈｏｏｌ', 'after school'],
    ['What’s more, it is free.', "What's more"],
    ["She said 'thank you' twice.", 'Thank you'],
    ['He is not only clever, but also brave.', 'not only ... but also'],
    ['He is not only clever but also brave.', 'not only…but also'],
    ['I like Mr. Li best.', 'I like ... best'],
    ['I think so.', 'I think ...'],
  ])('finds in %j the phrase %j', (text, phrase) => {
    expect(containsPhrase(text, phrase)).toBe(true);
  });

  it.each([
    ['', 'after school'],
    ['It is altogether new.', 'together'],
    ["I can't swim.", 'I can'],
    ['not only but also', 'not only ... but also'],
    ['But also brave, not only clever', 'not only ... but also'],
    ['I was so tired. I know that.', 'so ... that'],
    ['Any text.', '...'],
  ])('does not find in %j the phrase %j', (text, phrase) => {
    expect(containsPhrase(text, phrase)).toBe(false);
  });
});

describe('applyDraftEdit', () => {
  const edit = { text: 'My new text', baseText: 'My' };

  it('creates a draft with its word count', () => {
    expect(applyDraftEdit(null, edit)).toEqual({
      text: 'My new text',
      wordCount: 3,
      conflictText: null,
    });
  });

  it('keeps a stored text that the editor has not seen as conflictText', () => {
    const stored = { text: 'Synced', wordCount: 1, conflictText: null };

    expect(applyDraftEdit(stored, edit).conflictText).toBe('Synced');
  });

  it.each(['My', 'My new text', ''])('keeps the earlier conflictText over stored %j', (text) => {
    const stored = { text, wordCount: 0, conflictText: 'Earlier' };

    expect(applyDraftEdit(stored, edit).conflictText).toBe('Earlier');
  });
});

describe('swapDraftTexts', () => {
  it('exchanges the texts and recounts the words', () => {
    expect(swapDraftTexts({ text: 'One', wordCount: 1, conflictText: 'Two words' })).toEqual({
      text: 'Two words',
      wordCount: 2,
      conflictText: 'One',
    });
  });

  it('leaves no conflict when the replaced text is empty', () => {
    expect(swapDraftTexts({ text: '', wordCount: 0, conflictText: 'One' }).conflictText).toBeNull();
  });
});
