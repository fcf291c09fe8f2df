import { waitFor } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns';

import { getToday } from '@/services/clock';
import { adminFirestore } from '@/test/support/admin';
import { expectUploaded, launchApp, launchAsLearner } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { createProgress, createWordId, FIRST_HEADWORDS } from '@/test/support/learners';
import { signInByEmail } from '@/test/support/sign-in';
import { createEmailAddress } from '@/test/support/users';
import { answerKnow, findCard } from '@/test/support/word-study';

const DAILY_HEADWORDS = FIRST_HEADWORDS.slice(0, 5);

async function checkInAfterQuota() {
  const app = await launchAsLearner();
  await app.pressButton('Start studying');
  await answerKnow(app, DAILY_HEADWORDS);
  await app.pressButton('Check in');
  await app.findByText('1-day streak');
  return app;
}

async function starFirstWordAndOpenMyWords() {
  const app = await launchAsLearner();
  await app.pressButton('Start studying');
  await app.pressButton('Add to My Words');
  await app.pressButton('Close');
  await app.pressTab('Words');
  await app.pressButton(/My Words/);
  return app;
}

async function answerTwoWordsOffline() {
  const app = await launchAsLearner();
  app.device.setOnline(false);
  await app.pressButton('Start studying');
  await answerKnow(app, ['schoolbag', 'book']);
  await findCard(app, 'pencil');
  return app;
}

it('acceptance 1: a new account with quota 10 shows 10 new words, 0 reviews and streak 0', async () => {
  const app = launchApp(new TestDevice());
  await signInByEmail(app, createEmailAddress());

  await app.typeText('Your name', 'Xiaoyu');
  await app.pressRadio(/Primary school/);
  await app.pressButton('Next');
  await app.pressRadio(/Pass an exam/);
  await app.pressButton('Next');
  await app.pressButton('Next');
  await app.pressTab('10');
  await app.pressButton('Start learning');

  expect(await app.findByLabelText('New words 10')).toBeOnTheScreen();
  expect(app.getByLabelText('Reviews 0')).toBeOnTheScreen();
  expect(app.getByLabelText('0-day streak')).toBeOnTheScreen();
});

it('acceptance 2: Know on a new word gives stage 1 and a review in 5 minutes', async () => {
  const app = await launchAsLearner();
  await app.pressButton('Start studying');

  await answerKnow(app, ['schoolbag']);

  await expectUploaded(app, `users/${app.user.uid}/wordProgress/${createWordId('schoolbag')}`, {
    stage: 1,
    nextReviewAt: app.device.clock.now() + minutesToMilliseconds(5),
  });
});

it('acceptance 3: Forgot at stage 4 gives stage 1 and one more lapse', async () => {
  const wordId = createWordId('library');
  const app = await launchAsLearner({
    records: { wordProgress: { [wordId]: createProgress({ stage: 4, lapses: 2 }) } },
  });
  await app.pressButton('Start studying');

  await app.pressButton(/^Forgot,/);

  await expectUploaded(app, `users/${app.user.uid}/wordProgress/${wordId}`, {
    stage: 1,
    lapses: 3,
  });
});

it('acceptance 4: Check in after the quota creates the CheckIn and a streak of 1', async () => {
  const app = await checkInAfterQuota();

  const date = getToday(app.device.clock);
  await expectUploaded(app, `users/${app.user.uid}/checkIns/${date}`, {
    date,
    newCount: 5,
    reviewCount: 0,
  });
});

it('acceptance 4: a second check-in on the same day is disabled', async () => {
  const app = await checkInAfterQuota();
  await app.pressButton('Back to Home');
  app.device.clock.advance(minutesToMilliseconds(6));
  app.device.setForeground(true);

  await app.pressButton('Review now');
  await answerKnow(app, DAILY_HEADWORDS);

  expect(await app.findByRole('button', { name: 'Checked in today' })).toBeDisabled();
});

it('acceptance 7: a starred word is listed in My Words', async () => {
  const app = await starFirstWordAndOpenMyWords();

  expect(await app.findByRole('button', { name: /schoolbag/ })).toBeOnTheScreen();
});

it('acceptance 7: removing the last star shows the empty state', async () => {
  const app = await starFirstWordAndOpenMyWords();

  await app.pressButton('Remove from My Words');

  expect(await app.findByText('Tap the star on a word to keep it here.')).toBeOnTheScreen();
});

it('acceptance 11: cards load and answers save in airplane mode', async () => {
  const app = await answerTwoWordsOffline();

  await app.pressButton('Close');

  expect(await app.findByLabelText('New words 3')).toBeOnTheScreen();
});

it('acceptance 11: offline answers reach the server on reconnecting', async () => {
  const app = await answerTwoWordsOffline();

  app.device.setOnline(true);

  const progress = adminFirestore.collection(`users/${app.user.uid}/wordProgress`);
  await waitFor(async () => expect((await progress.get()).size).toBe(2));
});
