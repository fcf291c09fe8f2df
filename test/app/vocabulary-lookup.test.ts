import { fireEvent } from '@testing-library/react-native';

import { expectUploaded, launchAsLearner, type RunningApp } from '@/test/support/app';
import { openExercise } from '@/test/support/exercise-actions';
import { ROOF_GARDEN } from '@/test/support/exercises';
import { createWordId, type LearnerOptions } from '@/test/support/learners';
import { createStars } from '@/test/support/vocabulary';

const SENTENCE = 'The birds thought it was a man and flew away!';

async function openPassage(options?: LearnerOptions) {
  const app = await launchAsLearner(options);
  await openExercise(app, 'Reading', ROOF_GARDEN.title);
  await app.findByText('flew');
  return app;
}

function tapWord(app: RunningApp, token: string) {
  fireEvent.press(app.getByText(token));
}

function expectStarredWithSentence(app: RunningApp) {
  return expectUploaded(app, `users/${app.user.uid}/starredWords/${createWordId('fly')}`, {
    sentence: SENTENCE,
  });
}

it('opens and pronounces the entry of an inflected form offline', async () => {
  const app = await openPassage();
  app.device.setOnline(false);

  tapWord(app, 'flew');
  await app.pressButton('Pronounce fly');

  expect(app.device.dependencies.speech.speak).toHaveBeenCalledWith('fly', { accent: 'us' });
});

it('stars a word with the sentence that it came from', async () => {
  const app = await openPassage();

  tapWord(app, 'flew');
  await app.pressButton('Add to My Words');

  await app.findByText('Where you met it');
  await expectStarredWithSentence(app);
});

it('adds the sentence to a star that has none', async () => {
  const app = await openPassage({ records: { starredWords: createStars(['fly']) } });

  tapWord(app, 'flew');
  await app.pressButton('Keep this sentence with the word');

  await app.findByText('Where you met it');
  await expectStarredWithSentence(app);
});

it('offers each entry of an ambiguous form', async () => {
  const app = await openPassage();
  tapWord(app, 'thought');
  await app.findByRole('heading', { name: 'thought' });

  await app.pressButton('think');

  expect(await app.findByRole('heading', { name: 'think' })).toBeOnTheScreen();
});

it('shows a message for a word without an entry', async () => {
  const app = await openPassage();

  tapWord(app, 'Amy');

  expect(await app.findByText(/isn't in Oriole's dictionary/)).toBeOnTheScreen();
});

it('exposes a paragraph as one text without links', async () => {
  const app = await openPassage();

  expect(app.getByText(/^Our school is in a busy city\..* on the roof\.$/)).toBeOnTheScreen();
  expect(app.queryAllByRole('link')).toEqual([]);
});

it('opens the mistake book from the Words tab', async () => {
  const app = await launchAsLearner();
  await app.pressTab('Words');

  await app.pressButton(/^Mistake book/);

  expect(await app.findByRole('heading', { name: /^Mistake book$/i })).toBeOnTheScreen();
});
