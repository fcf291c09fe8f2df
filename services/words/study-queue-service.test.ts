import { createStudyPlan, STUDY_PLAN_ID } from '@/domain/study-plan';
import { TestDevice } from '@/test/support/device';
import { createLearner, type LearnerOptions } from '@/test/support/learners';
import { LIBRARY_DUE } from '@/test/support/word-study';

import { loadDailyQueue } from './study-queue-service';

/** Opens an offline account whose active book was chosen but not downloaded. */
async function openWithoutWordList(options?: LearnerOptions) {
  const device = new TestDevice();
  const account = await device.openAccount(await createLearner(options));
  await account.sync.syncAll();
  device.setOnline(false);
  await account.editRecords((editor) =>
    editor.put('studyPlans', STUDY_PLAN_ID, createStudyPlan('zhongkao', 5)),
  );
  return account;
}

describe("offline without the active book's word list", () => {
  it('returns the due reviews', async () => {
    const account = await openWithoutWordList(LIBRARY_DUE);

    const { cards } = await loadDailyQueue(account, account.clock.now());

    expect(cards.map(({ word }) => word.headword)).toEqual(['library']);
  });

  it('reports being offline when only new words are left', async () => {
    const account = await openWithoutWordList();

    await expect(loadDailyQueue(account, account.clock.now())).rejects.toMatchObject({
      reason: 'offline',
    });
  });
});
