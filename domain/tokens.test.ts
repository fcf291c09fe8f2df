import { chooseEntry, rankEntries, splitSentences, splitWords } from './tokens';

const ENTRIES = [
  ...(
    'China china it IT Monday TV study hop hope sing singe bath bathe can will left ' +
    'email ice-cream known well Mr. a.m. win'
  )
    .split(' ')
    .map((headword) => ({ headword, inflections: [] })),
  { headword: 'go', inflections: ['went', 'gone'] },
  { headword: 'child', inflections: ['children'] },
  { headword: 'leave', inflections: ['left'] },
  { headword: 'be', inflections: ['is', 'am'] },
];

describe('splitWords', () => {
  it('returns the offsets of each word', () => {
    expect(splitWords('"Hi," 她说 Tom.')).toEqual([
      { text: 'Hi', start: 1, end: 3 },
      { text: 'Tom', start: 9, end: 12 },
    ]);
  });

  it.each([
    ["I can't, it’s 'late'", ['I', "can't", 'it’s', 'late']],
    ['a well-known café--really', ['a', 'well-known', 'café', 'really']],
    ['at 7:30 a.m. on the 3rd', ['at', 'a.m.', 'on', 'the']],
    ['a 10-year-old', ['a', '10-year-old']],
    ['', []],
  ])('splits "%s"', (text, expectedWords) => {
    expect(splitWords(text).map((word) => word.text)).toEqual(expectedWords);
  });
});

describe('splitSentences', () => {
  it('returns the offsets of each sentence without its outer whitespace', () => {
    expect(splitSentences(' Hi!  Come in.\n')).toEqual([
      { text: 'Hi!', start: 1, end: 4 },
      { text: 'Come in.', start: 6, end: 14 },
    ]);
  });

  it.each([
    ['Mr. Li paid 2.50 yuan. He left.', ['Mr. Li paid 2.50 yuan.', 'He left.']],
    ['"Stop!" she said. "Why?" Nobody knew', ['"Stop!" she said.', '"Why?"', 'Nobody knew']],
    ['Come at 9 a.m. on Monday.', ['Come at 9 a.m. on Monday.']],
    ['Dear Tom,\n\nI am\nfine.', ['Dear Tom,', 'I am\nfine.']],
    [' \n', []],
  ])('splits %j', (text, expectedSentences) => {
    expect(splitSentences(text).map((sentence) => sentence.text)).toEqual(expectedSentences);
  });
});

describe('chooseEntry', () => {
  it.each([
    ['China', 'China'],
    ['china', 'china'],
    ["China's", 'China'],
    ['It', 'it'],
    ["It's", 'it'],
    ['IT', 'IT'],
    ['mondays', 'Monday'],
    ['TVs', 'TV'],
    ['Went', 'go'],
    ['am', 'be'],
    ['children’s', 'child'],
    ["isn't", 'be'],
    ["can't", 'can'],
    ["Won't", 'will'],
    ['studies', 'study'],
    ['hoping', 'hope'],
    ['hopping', 'hop'],
    ['singing', 'sing'],
    ['bathing', 'bathe'],
    ['ice-creams', 'ice-cream'],
    ['e-mails', 'email'],
    ['well-known', 'known'],
    ['Mr', 'Mr.'],
    ['a.m.', 'a.m.'],
  ])('resolves %s to %s', (token, expectedHeadword) => {
    expect(chooseEntry(token, ENTRIES)?.headword).toBe(expectedHeadword);
  });

  it('returns null for a token without an entry', () => {
    expect(chooseEntry('zebra', ENTRIES)).toBeNull();
  });
});

describe('rankEntries', () => {
  it('lists a headword before the entry that it is an irregular form of', () => {
    expect(rankEntries('left', ENTRIES).map((entry) => entry.headword)).toEqual(['left', 'leave']);
  });
});
