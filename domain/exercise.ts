import type { Question } from './content/exercise';
import { UNANSWERED } from './user-collections';

/** The chosen option index of each answered question, by question id. */
export type Choices = Record<string, number>;

export interface Grading {
  /** The chosen option index of each question, or `UNANSWERED`. */
  answers: number[];
  correctIds: string[];
  /** Includes the unanswered questions. */
  wrongIds: string[];
  score: number;
}

export function calculateScore(correctCount: number, questionCount: number): number {
  if (questionCount < 1) {
    throw new RangeError(`questionCount must be at least 1, received ${questionCount}`);
  }
  // Dividing first would round 23 of 40 (57.5) down, because of floating-point error.
  return Math.round((correctCount * 100) / questionCount);
}

export function countUnanswered(questions: Question[], choices: Choices): number {
  return questions.filter(({ id }) => choices[id] === undefined).length;
}

export function gradeChoices(questions: Question[], choices: Choices): Grading {
  const isCorrect = ({ id, answerIndex }: Question): boolean => choices[id] === answerIndex;
  const correctIds = questions.filter(isCorrect).map(({ id }) => id);
  return {
    answers: questions.map(({ id }) => choices[id] ?? UNANSWERED),
    correctIds,
    wrongIds: questions.filter((question) => !isCorrect(question)).map(({ id }) => id),
    score: calculateScore(correctIds.length, questions.length),
  };
}
