import { createItemId } from '@/scripts/content/ids';

import { type Phone, test } from '../support/phone';

const DRAFT_TEXT =
  'My favourite book is Matilda. It is about a clever girl who loves reading. I like Miss Honey best, because she';
const CONFLICT_TEXT = 'My favourite book is Matilda. I read it last summer with my sister.';

async function chooseFilter(phone: Phone, field: 'examType' | 'year', value: string) {
  await phone.pressButton(new RegExp(`^${phone.t(`exercises.filters.${field}`)}$`));
  await phone.pressRadio(value);
}

async function openBookTask(phone: Phone) {
  await chooseFilter(phone, 'examType', '分班考');
  await phone.pressButton('A Book I Love');
}

test('writing task', async ({ phone }) => {
  const { t } = phone;
  await phone.signInAsLearner();
  await phone.setOffline(true);
  await phone.pressButton(`${t('writing.title')},`);
  await phone.captureScreen('writing-list', 'offline');
  await phone.setOffline(false);
  await phone.expectText(t('exercises.filters.year'));
  await phone.captureScreen('writing-list', 'default');
  await openBookTask(phone);
  await phone.captureScreen('writing-task', 'empty');
  await phone.typeText(t('writing.tabs.draft'), `${DRAFT_TEXT} `.repeat(28));
  await phone.expectText(t('writing.saveStatus.saved'));
  await phone.captureScreen('writing-task', 'over-limit');
  await phone.typeText(t('writing.tabs.draft'), DRAFT_TEXT);
  await phone.expectText(t('writing.saveStatus.saved'));
  await phone.captureScreen('writing-task', 'draft');
  await phone.pressTab(t('writing.tabs.outline'));
  await phone.captureScreen('writing-task', 'outline');
  await phone.pressTab(t('writing.tabs.modelEssay'));
  await phone.captureScreen('writing-task', 'model-hidden');
  await phone.pressButton(t('writing.showModelEssay'));
  await phone.captureScreen('writing-task', 'model');
  await phone.pressButton(t('common.back'));
  await phone.captureScreen('writing-list', 'filtered');
  await chooseFilter(phone, 'year', '2019');
  await phone.captureScreen('writing-list', 'no-match');
});

test('draft conflict', async ({ phone }) => {
  const { t } = phone;
  const draft = { text: DRAFT_TEXT, wordCount: 21, conflictText: CONFLICT_TEXT };
  await phone.signInAsLearner({
    records: { writingDrafts: { [createItemId('writing', 'a-book-i-love')]: draft } },
  });
  await phone.pressButton(`${t('writing.title')},`);
  await openBookTask(phone);
  await phone.captureScreen('writing-task', 'conflict');
  await phone.pressButton(t('writing.conflict.view'));
  await phone.captureScreen('writing-task', 'other-version');
});
