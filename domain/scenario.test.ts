import type { Scenario, ScenarioLine } from './content/speaking';
import { findLearnerLineIndex, groupBySituation } from './scenario';

function createScenario(id: string, fields: Partial<Scenario>): Scenario {
  const defaults = { situation: 'hotel', topic: 'travel', level: 'basic' } as const;
  return { id, title: id, publishedAt: 1, lines: [], ...defaults, ...fields };
}

describe('groupBySituation', () => {
  it('puts the basic level first and names the group after it', () => {
    const scenarios = [createScenario('hard', { level: 'advanced' }), createScenario('easy', {})];

    expect(groupBySituation(scenarios)).toMatchObject([
      { title: 'easy', scenarios: [{ id: 'easy' }, { id: 'hard' }] },
    ]);
  });

  it('orders the groups by topic', () => {
    const scenarios = [
      createScenario('a', { situation: 'meeting', topic: 'workplace' }),
      createScenario('b', { situation: 'hotel', topic: 'travel' }),
      createScenario('c', { situation: 'doctor', topic: 'daily' }),
    ];

    expect(groupBySituation(scenarios).map(({ id }) => id)).toEqual(['doctor', 'hotel', 'meeting']);
  });
});

describe('findLearnerLineIndex', () => {
  const speakers = ['learner', 'a', 'a', 'learner', 'a'] as const;
  const lines: ScenarioLine[] = speakers.map((speaker) => ({ speaker, en: 'Hi', zh: '你好' }));

  it.each([
    [0, 0],
    [1, 3],
    [4, 5],
  ])('from index %i returns %i', (startIndex, expected) => {
    expect(findLearnerLineIndex(lines, startIndex)).toBe(expected);
  });
});
