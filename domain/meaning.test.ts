import { splitMeaning } from './meaning';

it('keeps the senses of one part of speech together', () => {
  const meaning = { pos: 'n.', meaningZh: '卡片；SIM 卡' };

  expect(splitMeaning(meaning)).toEqual([meaning]);
});

it('starts a meaning at each further part of speech', () => {
  expect(splitMeaning({ pos: 'interj.', meaningZh: '好；行；adj. 不错的；v. 同意' })).toEqual([
    { pos: 'interj.', meaningZh: '好；行' },
    { pos: 'adj.', meaningZh: '不错的' },
    { pos: 'v.', meaningZh: '同意' },
  ]);
});
