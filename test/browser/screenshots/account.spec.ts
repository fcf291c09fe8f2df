import { addDays } from 'date-fns';

import { createUser } from '@/test/support/users';

import { test } from '../support/phone';

test('policies', async ({ phone }) => {
  const { t } = phone;
  await phone.page.goto('/');
  for (const document of ['terms', 'privacy'] as const) {
    await phone.getControl('link', t(`legal.${document}.title`)).tap();
    await phone.captureScreen('legal', document);
    await phone.pressButton(t('common.back'));
  }
});

test("help and a learner's account deletion", async ({ phone }) => {
  const { t } = phone;
  const memberUntil = addDays(Date.now(), 200).getTime();
  await phone.signInAsLearner({ wallet: { credits: 3, memberUntil } });
  await phone.pressTab(t('common.tabs.me'));
  await phone.pressButton(t('legal.help.title'));
  await phone.pressButton(t('legal.help.sections.0.heading'));
  await phone.captureScreen('legal', 'help');
  // In English, a question also contains the button's name.
  await phone.pressButton(new RegExp(`^${t('common.back')}$`));

  await phone.pressButton(t('account.title'));
  await phone.captureScreen('delete-account', 'learner');
  await phone.pressButton(t('account.delete'));
  await phone.captureScreen('delete-account', 'confirm');
  await phone.pressButton(t('account.confirm'));
  await phone.expectText(t('account.deleted'));
  await phone.captureScreen('delete-account', 'done');
});

test("a tutor's account deletion", async ({ phone }) => {
  const { t } = phone;
  await phone.signIn((await createUser({ role: 'tutor' })).contact);
  await phone.pressTab(t('common.tabs.me'));
  await phone.pressButton(t('account.title'));
  await phone.captureScreen('delete-account', 'tutor');
});
