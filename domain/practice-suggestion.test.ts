import type { Exercise, ExerciseKind } from './content/exercise';
import type { Scenario, Topic } from './content/speaking';
import { type PracticeContext, suggestExercise, suggestPractice } from './practice-suggestion';

function createExercise(kind: ExerciseKind, level: number): Exercise {
  const id = `${kind}-${level}`;
  const origin = { examType: '中考', year: null, isPastPaper: false, source: null, edition: null };
  const sizes = { questionCount: 5, durationSec: null, wordCount: 100 };
  return {
    id,
    title: id,
    kind,
    level,
    premium: false,
    vocabulary: '',
    publishedAt: 1,
    ...origin,
    ...sizes,
  };
}

function createScenario(topic: Topic, level: Scenario['level']): Scenario {
  const id = `${topic}-${level}`;
  return { id, title: id, situation: topic, topic, level, lines: [], publishedAt: 1 };
}

const CONTEXT: PracticeContext = {
  stage: 'junior_secondary',
  goal: 'exam',
  exercises: [1, 2, 3].flatMap((level) => [
    createExercise('listening', level),
    createExercise('reading', level),
  ]),
  scenarios: (['daily', 'workplace'] as const).flatMap((topic) => [
    createScenario(topic, 'advanced'),
    createScenario(topic, 'basic'),
  ]),
  recentScores: { listening: [], reading: [] },
  bestScores: {},
  doneScenarioIds: [],
};
const FULL_SCORES = Object.fromEntries(CONTEXT.exercises.map(({ id }) => [id, 100]));

it.each<[string, Partial<PracticeContext>, string, string]>([
  ["listening at the stage's level first", {}, 'listening-2', 'level'],
  ['level 1 for a primary pupil', { stage: 'primary' }, 'listening-1', 'level'],
  ['the untried skill', { recentScores: { listening: [80], reading: [] } }, 'reading-2', 'level'],
  ['the weaker skill', { recentScores: { listening: [80], reading: [70] } }, 'reading-2', 'weaker'],
  [
    'a higher level after high scores',
    { recentScores: { listening: [90, 90, 90], reading: [100] } },
    'listening-3',
    'weaker',
  ],
  [
    'an easier level when its own is done',
    { bestScores: { 'listening-2': 80 } },
    'listening-1',
    'level',
  ],
  [
    'the lowest best score when all are done',
    { bestScores: { ...FULL_SCORES, 'reading-3': 60, 'listening-1': 80 } },
    'reading-3',
    'retry',
  ],
  ["the basic scenario of the goal's topic", { goal: 'workplace' }, 'workplace-basic', 'goal'],
  [
    'the advanced scenario after the basic one',
    { goal: 'daily', doneScenarioIds: ['daily-basic'] },
    'daily-advanced',
    'goal',
  ],
  [
    'no advanced scenario to a primary pupil',
    { stage: 'primary', goal: 'daily', doneScenarioIds: ['daily-basic'] },
    'listening-1',
    'level',
  ],
  [
    'a weak skill ahead of a speaking goal',
    { goal: 'daily', recentScores: { listening: [], reading: [40] } },
    'reading-2',
    'level',
  ],
])('suggests %s', (_, changes, id, reason) => {
  expect(suggestPractice({ ...CONTEXT, ...changes })).toMatchObject({ id, reason });
});

it('suggests nothing when every exercise has a full score', () => {
  expect(suggestPractice({ ...CONTEXT, bestScores: FULL_SCORES })).toBeNull();
});

it('suggests an exercise whatever the goal', () => {
  expect(suggestExercise({ ...CONTEXT, goal: 'daily' })).toMatchObject({ id: 'listening-2' });
});
