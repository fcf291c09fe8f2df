import type { WordBook } from '@/domain/content/word';
import type { ProfileChanges } from '@/domain/profile';
import { createStudyPlan, STUDY_PLAN_ID, type StudyPlan } from '@/domain/study-plan';

import type { Account } from './account';
import { loadWordList } from './content/word-list-service';
import type { SqlReader } from './database/database';
import { getRecord } from './database/records';
import { updateProfile } from './profile-service';

export interface OnboardingChoices {
  profile: Required<ProfileChanges>;
  book: WordBook;
  dailyNew: number;
}

export async function getStudyPlan(reader: SqlReader): Promise<StudyPlan> {
  const plan = await getRecord(reader, 'studyPlans', STUDY_PLAN_ID);
  if (!plan) throw new Error(`studyPlans has no row with id "${STUDY_PLAN_ID}"`);
  return plan;
}

export async function completeOnboarding(
  account: Account,
  { profile, book, dailyNew }: OnboardingChoices,
): Promise<void> {
  await Promise.all([updateProfile(account, profile), loadWordList(account, book)]);
  await account.editRecords((editor) =>
    editor.put('studyPlans', STUDY_PLAN_ID, createStudyPlan(book.id, dailyNew)),
  );
  // Pushed at once, so that another phone does not offer onboarding again.
  void account.sync.pushChanges();
}

export function updateStudyPlan(
  account: Account,
  update: (plan: StudyPlan) => StudyPlan,
): Promise<void> {
  return account.editRecords(async (editor) =>
    editor.put('studyPlans', STUDY_PLAN_ID, update(await getStudyPlan(editor.transaction))),
  );
}

const lastChosenBookIds = new WeakMap<Account, string>();

/**
 * Downloads the book first, so that the active book always works offline. Returns false, without
 * changing the plan, when another book was chosen during the download.
 */
export async function activateWordBook(account: Account, book: WordBook): Promise<boolean> {
  lastChosenBookIds.set(account, book.id);
  await loadWordList(account, book);
  if (lastChosenBookIds.get(account) !== book.id) return false;
  await updateStudyPlan(account, (plan) => ({ ...plan, wordBookId: book.id }));
  return true;
}
