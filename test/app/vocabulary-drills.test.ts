import { AppError } from '@/domain/app-error';
import { adminFirestore } from '@/test/support/admin';
import { expectUploaded, launchAsLearner, type RunningApp } from '@/test/support/app';
import { createProgress, createWordId } from '@/test/support/learners';
import { createStars, createWordRecords } from '@/test/support/vocabulary';
import { answerKnow, findCard, pressAsSecondTap } from '@/test/support/word-study';

async function openDrills(app: RunningApp, source: string) {
  await app.pressTab('Words');
  await app.pressButton(/^Drills/);
  await app.pressTab(source);
}

/** Opens the drills on `library`, the learner's only forgotten word. */
async function openLibraryDrills() {
  const app = await launchAsLearner({
    records: {
      wordProgress: createWordRecords(['library'], createProgress({ stage: 3, lapses: 2 })),
    },
  });
  await openDrills(app, 'Hardest');
  return app;
}

async function misspellLibrary() {
  const app = await openLibraryDrills();
  await app.pressButton(/^Spell it/);
  await app.typeText('Type the word', 'libery');
  await app.pressButton('Check');
  return app;
}

it("offers today's words", async () => {
  const app = await launchAsLearner({
    records: {
      wordProgress: createWordRecords(['library'], createProgress({ nextReviewAt: null })),
    },
  });
  await app.pressButton('Start studying');
  await answerKnow(app, ['schoolbag', 'book']);
  await findCard(app, 'pencil');
  await app.pressButton('Close');

  await openDrills(app, 'Today');

  expect(await app.findByText('book, schoolbag')).toBeOnTheScreen();
});

it('offers the starred words', async () => {
  const app = await launchAsLearner({ records: { starredWords: createStars(['apple', 'zoo']) } });

  await openDrills(app, 'Starred');

  expect(await app.findByText('apple, zoo')).toBeOnTheScreen();
});

it('offers the most-forgotten words by lapses, without known words', async () => {
  const app = await launchAsLearner({
    records: {
      wordProgress: {
        ...createWordRecords(['apple', 'cat'], createProgress({ lapses: 1 })),
        ...createWordRecords(['zoo'], createProgress({ lapses: 4 })),
        ...createWordRecords(['dog'], createProgress({ lapses: 0 })),
      },
      knownWords: createWordRecords(['cat'], {}),
    },
  });

  await openDrills(app, 'Hardest');

  expect(await app.findByText('zoo, apple')).toBeOnTheScreen();
});

it('shows a hint when the source has no words', async () => {
  const app = await launchAsLearner();

  await openDrills(app, 'Starred');

  expect(await app.findByText('The words you star appear here.')).toBeOnTheScreen();
});

it('offers four meanings with the same part of speech', async () => {
  const app = await openLibraryDrills();

  await app.pressButton(/^Choose the meaning/);

  expect(await app.findAllByRole('button', { name: /^n\. / })).toHaveLength(4);
});

it('counts the chosen meaning in the result', async () => {
  const app = await openLibraryDrills();
  await app.pressButton(/^Choose the meaning/);

  await app.pressButton(/图书馆/);
  await app.pressButton('Results');

  expect(await app.findByText('1 of 1 correct')).toBeOnTheScreen();
});

it('pronounces the word of a listening question', async () => {
  const app = await openLibraryDrills();

  await app.pressButton(/^Listen and choose/);

  await app.findByRole('button', { name: 'library' });
  expect(app.device.dependencies.speech.speak).toHaveBeenCalledWith('library', { accent: 'us' });
});

it('reveals the correct option when the question is skipped', async () => {
  const app = await openLibraryDrills();
  await app.pressButton(/^Listen and choose/);

  await app.pressButton("I don't know");

  expect(await app.findByRole('button', { name: 'library, correct answer' })).toBeOnTheScreen();
});

it('shows a notice and the transcription on a phone without an English voice', async () => {
  const app = await openLibraryDrills();
  app.device.dependencies.speech.speak.mockRejectedValue(new AppError('no-voice'));

  await app.pressButton(/^Spell it/);

  expect(await app.findByText(/no English voice/)).toBeOnTheScreen();
  expect(app.getByText('/ˈlaɪbreri/')).toBeOnTheScreen();
});

it('marks the wrong letters of a spelling', async () => {
  const app = await misspellLibrary();

  expect(await app.findByLabelText('You typed libery. Wrong letters: e')).toBeOnTheScreen();
});

it('stars a missed word on request, and writes no progress', async () => {
  const app = await misspellLibrary();

  await app.pressButton('Save');
  await app.findByRole('button', { name: 'Saved' });

  const [userPath, wordId] = [`users/${app.user.uid}`, createWordId('library')];
  await expectUploaded(app, `${userPath}/starredWords/${wordId}`, { isDeleted: false });
  const progress = await adminFirestore.doc(`${userPath}/wordProgress/${wordId}`).get();
  expect(progress.data()).toMatchObject({ stage: 3, lapses: 2, updatedAt: 1 });
});

it.each(['Done', 'Redo misses'])('ignores %s under a double tap on Results', async (name) => {
  const app = await misspellLibrary();
  await app.pressButton('Results');
  await app.findByText('0 of 1 correct');

  await pressAsSecondTap(app, name);

  expect(app.getByText('0 of 1 correct')).toBeOnTheScreen();
});

it('retries the missed words from the result', async () => {
  const app = await misspellLibrary();
  await app.pressButton('Results');
  await app.findByText('0 of 1 correct');

  await app.pressButton('Redo misses');

  expect(await app.findByText('Spell it 1 / 1')).toBeOnTheScreen();
});
