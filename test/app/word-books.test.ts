import { activateWordBook, getStudyPlan } from '@/services/study-plan-service';
import { getWordBook } from '@/services/words/word-book-service';
import { adminFirestore } from '@/test/support/admin';
import { launchAsLearner } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { createLearner, createProgress } from '@/test/support/learners';
import { openFromWordsTab } from '@/test/support/word-study';

/** Opens the account of a learner who has only the primary book on the phone. */
async function openSyncedAccount() {
  const device = new TestDevice();
  const account = await device.openAccount(await createLearner());
  await account.sync.syncAll();
  const [activeBook, otherBook] = await Promise.all([
    getWordBook(account.database, 'primary'),
    getWordBook(account.database, 'zhongkao'),
  ]);
  return { device, account, activeBook, otherBook };
}

it('keeps the 30 learned words of a book after switching away and back', async () => {
  const wordList = await adminFirestore.doc('wordBooks/primary/wordLists/current').get();
  const wordIds = wordList
    .get('units')
    .flatMap((unit) => unit.wordIds)
    .slice(0, 30);
  const wordProgress = Object.fromEntries(wordIds.map((id) => [id, createProgress()]));
  const app = await openFromWordsTab(/Word books/, { wordProgress });

  await app.pressButton(/^观鸟词汇/);
  await app.findByRole('button', { name: /^观鸟词汇/, selected: true });
  await app.pressButton(/^小学核心词汇/);

  expect(
    await app.findByRole('button', { name: '小学核心词汇, 30 of 583 words', selected: true }),
  ).toBeOnTheScreen();
});

it('offers no new words from a premium book after the membership has ended', async () => {
  const app = await launchAsLearner({
    plan: { wordBookId: 'cet4' },
    wallet: { memberUntil: Date.now() - 1 },
  });

  expect(await app.findByLabelText('New words 0')).toBeOnTheScreen();
});

it('keeps the book chosen last when an earlier choice finishes downloading after it', async () => {
  const { account, activeBook, otherBook } = await openSyncedAccount();

  await Promise.all([activateWordBook(account, otherBook), activateWordBook(account, activeBook)]);

  expect(await getStudyPlan(account.database)).toMatchObject({ wordBookId: 'primary' });
});

it('keeps the active book when the download of another fails', async () => {
  const { device, account, otherBook } = await openSyncedAccount();
  device.setOnline(false);

  await expect(activateWordBook(account, otherBook)).rejects.toMatchObject({ reason: 'offline' });

  expect(await getStudyPlan(account.database)).toMatchObject({ wordBookId: 'primary' });
});
