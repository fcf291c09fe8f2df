import { createWord } from '@/test/support/dictionary';

import type { Word } from './content/word';
import { createChoiceQuestion, rankBySound } from './drill';

const RIGHT = createWord('right', { phoneticUs: 'raɪt', meaningZh: '正确的；右边' });
const DISTRACTORS = [
  createWord('night', { phoneticUs: 'naɪt', meaningZh: '夜晚' }),
  createWord('ride', { phoneticUs: 'raɪd', meaningZh: '骑' }),
  createWord('table', { phoneticUs: 'ˈteɪbl', meaningZh: '桌子' }),
  createWord('cup', { phoneticUs: 'kʌp', meaningZh: '杯子' }),
];

function listOptionHeadwords(candidates: Word[]) {
  return createChoiceQuestion(RIGHT, candidates)
    .options.map(({ headword }) => headword)
    .sort();
}

it('offers the word and the first three candidates', () => {
  expect(listOptionHeadwords(DISTRACTORS)).toEqual(['night', 'ride', 'right', 'table']);
});

it.each([
  ['the word itself', RIGHT],
  ['a synonym', createWord('correctly', { meaningZh: '（回答）正确地' })],
  ['a homophone', createWord('write', { phoneticUs: 'raɪt', meaningZh: '写' })],
])('skips %s', (_, candidate) => {
  expect(listOptionHeadwords([candidate, ...DISTRACTORS])).toEqual([
    'night',
    'ride',
    'right',
    'table',
  ]);
});

it('ranks the most similar word first', () => {
  expect(rankBySound(RIGHT, [...DISTRACTORS].reverse())[0]?.headword).toBe('night');
});
