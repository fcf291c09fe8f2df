import { findWordInSentence, listBaseForms } from './inflection';

describe('listBaseForms', () => {
  it('starts with the normalized token', () => {
    expect(listBaseForms('Children’s').slice(0, 2)).toEqual(["children's", 'children']);
  });

  it.each([
    ['books', 'book'],
    ['boxes', 'box'],
    ['tomatoes', 'tomato'],
    ['quizzes', 'quiz'],
    ['studies', 'study'],
    ['happiest', 'happy'],
    ['played', 'play'],
    ['danced', 'dance'],
    ['agreed', 'agree'],
    ['tied', 'tie'],
    ['dancing', 'dance'],
    ['arguing', 'argue'],
    ['lying', 'lie'],
    ['running', 'run'],
    ['bigger', 'big'],
    ["students'", 'student'],
    ["doesn't", 'do'],
    ["we've", 'we'],
    ["can't", 'can'],
    ["won't", 'will'],
  ])('derives from %s the form %s', (token, expectedForm) => {
    expect(listBaseForms(token)).toContain(expectedForm);
  });

  it.each([
    ['thing', 'the'],
    ['bed', 'be'],
    ['her', 'he'],
    ['being', 'bee'],
    ['cares', 'car'],
    ['as', 'a'],
  ])('does not derive from %s the form %s', (token, unexpectedForm) => {
    expect(listBaseForms(token)).not.toContain(unexpectedForm);
  });
});

describe('findWordInSentence', () => {
  it.each([
    ['study', [], 'She studies hard.', 'studies'],
    ['go', ['went', 'gone'], 'We went there to go skating.', 'went'],
    ['child', ['children'], "The children's room is tidy.", "children's"],
    ['cat', [], 'Cats scatter.', 'Cats'],
    ['look after', [], 'He looks after us.', 'looks after'],
    ['give up', ['gave up'], 'She never gave up.', 'gave up'],
    ['give up', ['gave'], 'He gave me hope and never gave up.', 'gave up'],
    ['front tooth', ['teeth'], 'My front teeth are new.', 'front teeth'],
    ['T-shirt', [], 'I have two T-shirts.', 'T-shirts'],
    ["o'clock", [], 'It is six o’clock.', 'o’clock'],
  ])('finds %s with inflections %j in "%s"', (headword, inflections, sentence, expectedText) => {
    const range = findWordInSentence(sentence, { headword, inflections });

    expect(range && sentence.slice(range.start, range.end)).toBe(expectedText);
  });

  it.each([
    ['cat', 'Birds scatter.'],
    ['give up', 'I give'],
    ['...', 'Wait...'],
  ])('returns null for %s in "%s"', (headword, sentence) => {
    expect(findWordInSentence(sentence, { headword, inflections: [] })).toBeNull();
  });
});
