import { calculateScore, gradeChoices } from './exercise';

const QUESTIONS = ['first', 'second', 'third'].map((id, index) => ({
  id,
  order: index + 1,
  stem: '',
  options: ['a', 'b', 'c'],
  answerIndex: index,
  explanation: '',
}));

it.each([
  [4, 5, 80],
  [0, 5, 0],
  [5, 5, 100],
  [2, 3, 67],
  [23, 40, 58],
])('scores %d correct of %d as %d', (correctCount, questionCount, expectedScore) => {
  expect(calculateScore(correctCount, questionCount)).toBe(expectedScore);
});

it('rejects a questionCount of 0', () => {
  expect(() => calculateScore(0, 0)).toThrow('questionCount must be at least 1, received 0');
});

it('counts an unanswered question as wrong', () => {
  expect(gradeChoices(QUESTIONS, { first: 0, second: 2 })).toEqual({
    answers: [0, 2, -1],
    correctIds: ['first'],
    wrongIds: ['second', 'third'],
    score: 33,
  });
});
