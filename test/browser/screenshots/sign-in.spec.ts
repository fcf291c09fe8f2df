import { waitForCode } from '@/test/support/inbox';
import { createEmailAddress } from '@/test/support/users';

import { test } from '../support/phone';

test('sign-in', async ({ phone }) => {
  const { t } = phone;
  await phone.page.goto('/');
  await phone.typeText(t('auth.fields.phone'), '138 0013 8000');
  await phone.captureScreen('sign-in', 'phone');

  await phone.pressButton(t('auth.callingCode'));
  await phone.captureScreen('sign-in', 'regions');
  await phone.pressButton(t('common.close'));

  await phone.setOffline(true);
  await phone.pressButton(t('auth.requestCode'));
  await phone.captureScreen('sign-in', 'consent');
  await phone.pressButton(t('auth.consent.agree'));
  await phone.captureScreen('sign-in', 'offline');

  await phone.typeText(t('auth.fields.phone'), '138 0013');
  await phone.pressButton(t('auth.requestCode'));
  await phone.captureScreen('sign-in', 'invalid');
});

test('code', async ({ phone }) => {
  const { t } = phone;
  const address = createEmailAddress();
  await phone.requestCode(address);
  await phone.typeText(t('auth.code'), '204');
  await phone.captureScreen('code', 'typing');

  const wrongCode = (await waitForCode(address)) === '000000' ? '111111' : '000000';
  for (const remainingAttemptCount of [4, 3, 2, 1]) {
    await phone.typeText(t('auth.code'), wrongCode);
    await phone.expectText(t('errors.code-wrong', { remainingAttemptCount }));
  }
  await phone.captureScreen('code', 'wrong');

  await phone.typeText(t('auth.code'), wrongCode);
  await phone.expectText(t('errors.contact-locked', { retryAfterMinutes: 15 }));
  await phone.captureScreen('code', 'locked');
});

test('onboarding', async ({ phone }) => {
  const { t } = phone;
  // The first sync would otherwise end before its picture is taken.
  let releaseSync = () => {};
  const syncRelease = new Promise<void>((resolve) => (releaseSync = resolve));
  await phone.page.route(/:runQuery/, (route) => syncRelease.then(() => route.continue()));
  await phone.signIn(createEmailAddress());
  await phone.expectText(t('auth.preparingTitle'));
  await phone.captureScreen('first-sync', 'loading');
  releaseSync();

  await phone.typeText(t('onboarding.name'), '小雨');
  await phone.pressRadio(t('common.stages.primary'));
  await phone.captureScreen('onboarding', 'profile');
  await phone.pressButton(t('common.next'));
  await phone.pressRadio(t('common.goals.exam'));
  await phone.captureScreen('onboarding', 'goal');
  await phone.pressButton(t('common.next'));
  await phone.captureScreen('onboarding', 'book');
  await phone.pressButton(t('common.next'));
  await phone.captureScreen('onboarding', 'quota');
});
