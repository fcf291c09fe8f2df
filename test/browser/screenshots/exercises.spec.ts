import { expect } from '@playwright/test';

import {
  CAKE_FOR_MUM,
  createAttempt,
  createMistakes,
  ROOF_GARDEN,
  SCHOOL_GATE,
} from '@/test/support/exercises';
import { createWordId } from '@/test/support/learners';

import { type Phone, test } from '../support/phone';

const KNOWN_HEADWORDS =
  'a an and be but for good have he I in it look make morning my no not of oh on one our school she some that the they to we what why you your class day like put go help eight seven two now big old bird eat water so there every room take'.split(
    ' ',
  );

const HISTORY = {
  knownWords: Object.fromEntries(KNOWN_HEADWORDS.map((word) => [createWordId(word), {}])),
  attempts: {
    first: createAttempt(SCHOOL_GATE.id, 'listening', 60),
    second: createAttempt(ROOF_GARDEN.id, 'reading', 60),
  },
  mistakes: {
    ...createMistakes(SCHOOL_GATE.id, 'listening', [1, 3]),
    ...createMistakes(ROOF_GARDEN.id, 'reading', [2, 4]),
    ...createMistakes(CAKE_FOR_MUM.id, 'listening', [5]),
  },
};

const openList = (phone: Phone, kind: 'listening' | 'reading') =>
  phone.pressButton(new RegExp(`^${phone.t(`exercises.kinds.${kind}`)},`));
const openExercise = (phone: Phone, title: string) => phone.pressButton(new RegExp(`^${title}`));

test('listening', async ({ phone }) => {
  const { t, page } = phone;
  await phone.signInAsLearner({ records: HISTORY });
  await openList(phone, 'listening');
  await phone.pressButton(t('exercises.downloadItem', { title: 'Fruit for Grandma' }));
  await expect(
    phone.getControl('button', t('exercises.removeItem', { title: 'Fruit for Grandma' })),
  ).toBeVisible();
  await phone.captureScreen('listening-list', 'default');

  await openExercise(phone, SCHOOL_GATE.title);
  await page.getByRole('button', { name: t('exercises.play'), exact: true }).tap();
  await phone.expectText('0:02');
  await phone.pressRadio('C. 8:00.');
  await phone.captureScreen('listening', 'playing');
  await phone.pressButton(t('exercises.submit', { answered: 1, total: 5 }));
  await phone.captureScreen('listening', 'unanswered');
  await phone.pressButton(t('exercises.keepAnswering'));
  for (const option of SCHOOL_GATE.fourCorrectOptions) await phone.pressRadio(option);
  await phone.pressButton(t('exercises.submit', { answered: 5, total: 5 }));
  await phone.expectText(t('exercises.newBest'));
  await phone.captureScreen('listening', 'submitted');
  await phone.pressButton(t('exercises.transcript'));
  await phone.pressButton(t('exercises.replayLine', { number: 3 }));
  await phone.captureScreen('listening', 'transcript');

  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('exercises.downloads'));
  await phone.captureScreen('downloads', 'list');
  await phone.pressButton(t('common.back'));
  await page.route('**/exerciseAudio*', (route) => route.abort());
  await openExercise(phone, 'Where Is the Cat');
  await phone.expectText(t('errors.audio-failed'));
  await phone.captureScreen('listening', 'audio-failed');
});

test('reading and mistakes', async ({ phone }) => {
  const { t, page } = phone;
  await phone.signInAsLearner({ records: HISTORY, plan: { dailyNew: 20 } });
  await openList(phone, 'reading');
  await openExercise(phone, ROOF_GARDEN.title);
  await phone.expectText('soil');
  await phone.captureScreen('reading', 'default');
  await page.getByText('soil', { exact: true }).tap();
  await phone.captureScreen('reading', 'lookup');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('exercises.previewWords', { count: 20 }));
  await phone.captureScreen('reading', 'new-words');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('common.back'));
  await phone.captureScreen('reading-list', 'default');

  await phone.pressButton(t('exercises.mistakesWithCount', { total: 5 }));
  await phone.captureScreen('mistakes', 'list');
  await openExercise(phone, CAKE_FOR_MUM.title);
  await phone.captureScreen('listening', 'locked');
  await phone.pressButton(t('common.back'));
  await openExercise(phone, ROOF_GARDEN.title);
  await phone.pressRadio('A. Before class.');
  await phone.pressRadio('C. Fourteen.');
  await phone.pressButton(t('exercises.submit', { answered: 2, total: 2 }));
  await phone.expectText(t('exercises.mistakesRemoved'));
  await phone.captureScreen('mistakes', 'retried');
});

test('empty and offline states', async ({ phone }) => {
  const { t } = phone;
  const attempts = { first: createAttempt(ROOF_GARDEN.id, 'reading', 100) };
  await phone.signInAsLearner({ records: { attempts } });
  await openList(phone, 'listening');
  await phone.expectText(t('exercises.noAttempts'));
  await phone.captureScreen('listening-list', 'no-attempts');
  await phone.setOffline(true);
  await phone.captureScreen('listening-list', 'offline');
  await openExercise(phone, SCHOOL_GATE.title);
  await phone.expectText(t('common.offlineHint'));
  await phone.captureScreen('listening', 'offline');
  await phone.pressButton(t('common.back'));
  await phone.setOffline(false);
  await phone.pressButton(t('exercises.downloads'));
  await phone.captureScreen('downloads', 'empty');
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('common.back'));

  await openList(phone, 'reading');
  await phone.pressButton(t('exercises.mistakesWithCount', { total: 0 }));
  await phone.captureScreen('mistakes', 'empty');
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('exercises.filters.year'));
  await phone.pressRadio('2019');
  await phone.captureScreen('reading-list', 'no-match');
  await phone.pressButton(t('common.all'));
  await phone.captureScreen('reading-list', 'past-paper');
});
