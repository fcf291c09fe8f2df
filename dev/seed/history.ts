import { addMinutes, set, subDays } from 'date-fns';
import type { z } from 'zod';

import { exerciseSchema, questionSetSchema } from '@/domain/content/exercise';
import { DETAIL_DOCUMENT_ID } from '@/domain/content/manifest';
import { wordListSchema } from '@/domain/content/word';
import { gradeChoices } from '@/domain/exercise';
import { addLocalDays, formatLocalDate } from '@/domain/local-date';
import { type Grade, scheduleReview, UNSEEN_WORD } from '@/domain/review';
import { createStudyPlan, STUDY_PLAN_ID } from '@/domain/study-plan';
import type { WordProgress } from '@/domain/user-collections';
import type { ServerDependencies } from '@/functions/src/dependencies';

import type { TestLogin } from './test-login';
import { type UserRecords, writeUserRecords } from './user-records';

type Firestore = ServerDependencies['firestore'];

const BOOK_ID = 'zhongkao';
const DAILY_NEW = 10;
/** A word needs just over 30 days to be mastered, so the first few days' words are. */
const HISTORY_DAY_COUNT = 36;
const SKIPPED_DAYS_AGO = [13, 22];
const EXAM_DAY_OFFSET = 90;
const ATTEMPT_COUNT = 12;
const STAR_COUNT = 8;
/** Each day's rounds, in minutes after 19:00. They catch the 5-minute and 30-minute reviews. */
const ROUND_OFFSETS_MINUTES = [0, 6, 40];

function chooseGrade(wordIndex: number, daysAgo: number): Grade {
  const roll = (wordIndex * 7 + daysAgo * 11) % 29;
  if (roll === 0) return 'forgot';
  return roll === 1 ? 'vague' : 'know';
}

/** Plays the real review schedule over the days before `now`, with fixed answers. */
function simulateWordHistory(wordIds: string[], now: number): UserRecords {
  const wordProgress: Record<string, WordProgress> = {};
  const checkIns: UserRecords['checkIns'] = {};
  const studyLogs: UserRecords['studyLogs'] = {};

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    if (SKIPPED_DAYS_AGO.includes(daysAgo)) continue;
    const evening = set(subDays(now, daysAgo), { hours: 19, minutes: 0, seconds: 0 });
    const date = formatLocalDate(evening);
    const startedIds = wordIds.slice(0, Object.keys(wordProgress).length + DAILY_NEW);

    for (const offsetMinutes of ROUND_OFFSETS_MINUTES) {
      const answeredAt = addMinutes(evening, offsetMinutes).getTime();
      for (const [wordIndex, wordId] of startedIds.entries()) {
        const previous = wordProgress[wordId];
        if (previous && (previous.nextReviewAt ?? Infinity) > answeredAt) continue;
        const grade = offsetMinutes === 0 ? chooseGrade(wordIndex, daysAgo) : 'know';
        wordProgress[wordId] = {
          ...scheduleReview(previous ?? UNSEEN_WORD, grade, answeredAt),
          firstAnsweredOn: previous?.firstAnsweredOn ?? date,
          lastReviewedOn: previous ? date : null,
        };
      }
    }

    const reviewCount = Object.values(wordProgress).filter(
      (row) => row.lastReviewedOn === date,
    ).length;
    const minutes = Math.round(reviewCount / 5) + 3 + ((daysAgo * 7) % 19);
    checkIns[date] = { date, newCount: DAILY_NEW, reviewCount };
    studyLogs[`${date}_seed`] = { date, minutes, durationSec: minutes * 60 };
  }

  const stars = Object.entries(wordProgress)
    .filter(([, { lapses }]) => lapses > 0)
    .slice(0, STAR_COUNT)
    .map(([wordId], index) => [
      wordId,
      { starredAt: subDays(now, index + 1).getTime(), sentence: null },
    ]);
  return { wordProgress, checkIns, studyLogs, starredWords: Object.fromEntries(stars) };
}

async function readDetail<T>(firestore: Firestore, path: string, schema: z.ZodType<T>): Promise<T> {
  return schema.parse((await firestore.doc(`${path}/${DETAIL_DOCUMENT_ID}`).get()).data());
}

/** Answers some free exercises, with every seventh question wrong. */
async function simulateAttempts(firestore: Firestore, now: number): Promise<UserRecords> {
  const { docs } = await firestore
    .collection('exercises')
    .where('premium', '==', false)
    .limit(ATTEMPT_COUNT)
    .get();
  const attempts: UserRecords['attempts'] = {};
  const mistakes: UserRecords['mistakes'] = {};

  for (const [index, document] of docs.entries()) {
    const { id: exerciseId, kind } = exerciseSchema.parse({ ...document.data(), id: document.id });
    const { questions } = await readDetail(
      firestore,
      `exercises/${exerciseId}/questionSets`,
      questionSetSchema,
    );
    const choices = questions.map(({ id, order, answerIndex, options }) => [
      id,
      (index * 3 + order) % 7 === 0 ? (answerIndex + 1) % options.length : answerIndex,
    ]);
    const { answers, score, wrongIds } = gradeChoices(questions, Object.fromEntries(choices));
    const createdAt = subDays(now, index + 1).getTime();
    attempts[`seed-${index}`] = { exerciseId, kind, answers, score, durationSec: 180, createdAt };
    for (const questionId of wrongIds) mistakes[questionId] = { exerciseId, kind, createdAt };
  }
  return { attempts, mistakes };
}

/** Returns a plan and five weeks of study that end yesterday, built on the published content. */
export async function createHistoryRecords(
  firestore: Firestore,
  now: number,
): Promise<UserRecords> {
  const { units } = await readDetail(firestore, `wordBooks/${BOOK_ID}/wordLists`, wordListSchema);
  const examDate = addLocalDays(formatLocalDate(new Date(now)), EXAM_DAY_OFFSET);
  return {
    studyPlans: { [STUDY_PLAN_ID]: { ...createStudyPlan(BOOK_ID, DAILY_NEW), examDate } },
    ...simulateWordHistory(
      units.flatMap(({ wordIds }) => wordIds),
      now,
    ),
    ...(await simulateAttempts(firestore, now)),
  };
}

export const HISTORY_LOGIN: TestLogin = {
  contact: 'history@oriole.test',
  description: 'a learner with a month of history and an exam date',
  async populate({ firestore }, uid) {
    const profile = { displayName: '小雨', stage: 'junior_secondary', goal: 'exam' };
    await firestore.doc(`users/${uid}`).update(profile);
    await writeUserRecords(firestore, uid, await createHistoryRecords(firestore, Date.now()));
  },
};
