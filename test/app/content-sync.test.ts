import { loadCatalog, updateContent } from '@/services/content/content-service';
import { loadWordList, updateWordLists } from '@/services/content/word-list-service';
import { getWordBook, listUnitCards } from '@/services/words/word-book-service';
import { publishContent } from '@/scripts/content/publish-content';
import { answerWord } from '@/services/words/answer-service';
import { createBook, loadFiles } from '@/test/content/content-directory';
import { TestDevice } from '@/test/support/device';
import { createWordId } from '@/test/support/learners';
import { createSeparateProject } from '@/test/support/separate-project';
import { createUser } from '@/test/support/users';

function createFiles(entries: Record<string, string>, bookFields = {}) {
  return {
    'dictionary/birds.csv': [
      'headword,meaningZh',
      ...Object.entries(entries).map((entry) => entry.join()),
    ].join('\n'),
    'word-books/birds.yaml': { ...createBook(Object.keys(entries)), ...bookFields },
  };
}

async function openPhoneWithContent(files) {
  const user = await createUser();
  const { projectId, firestore } = await createSeparateProject(user);
  await publishContent(firestore, loadFiles(files));
  const device = new TestDevice(projectId);
  const account = await device.openAccount(user);
  await updateContent(account);
  return { firestore, device, account, book: await getWordBook(account.database, 'birds') };
}

it('picks up a corrected entry and a new word on the next sync, keeping progress', async () => {
  const { firestore, account, book } = await openPhoneWithContent(createFiles({ wren: '错字' }));
  await loadWordList(account, book);
  await answerWord(account, createWordId('wren'), 'know');

  await publishContent(firestore, loadFiles(createFiles({ wren: '鹪鹩', heron: '鹭' })));
  await updateContent(account);
  await updateWordLists(account);

  expect(await listUnitCards(account.database, 'birds', 0)).toMatchObject([
    { word: { meaningZh: '鹪鹩' }, progress: { stage: 1 } },
    { word: { meaningZh: '鹭' }, progress: null },
  ]);
});

it("refuses a non-member a premium book's list", async () => {
  const { account, book } = await openPhoneWithContent(
    createFiles({ wren: '鹪鹩' }, { premium: true }),
  );

  await expect(loadWordList(account, book)).rejects.toMatchObject({ reason: 'locked' });
});

it('reports being offline instead of an empty catalog that was never downloaded', async () => {
  const { device, account } = await openPhoneWithContent(createFiles({ wren: '鹪鹩' }));

  device.setOnline(false);

  await expect(loadCatalog(account, 'scenarios')).rejects.toMatchObject({ reason: 'offline' });
});
