import { createHistoryRecords } from '@/dev/seed/history';
import { adminFirestore } from '@/test/support/admin';
import { seedRatings } from '@/test/support/ratings';
import { createTutor } from '@/test/support/tutoring';

import { type Phone, test } from '../support/phone';

async function signInWithHistory(phone: Phone) {
  const records = await createHistoryRecords(adminFirestore, Date.now());
  return phone.signInAsLearner({ profile: { stage: 'junior_secondary' }, records });
}

function scrollToText(phone: Phone, text: string) {
  return phone.page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('stats', async ({ phone }) => {
  const { t } = phone;
  const { uid } = await signInWithHistory(phone);
  await seedRatings(uid, [
    [2, 3, 2],
    [3, 3, 2],
    [3, 3, 4],
    [4, 4, 3],
    [4, 4, 5],
  ]);
  await phone.captureScreen('home', 'history');
  await phone.pressTab(t('common.tabs.stats'));
  await phone.expectText(t('stats.dailyMinutes'));
  await phone.captureScreen('stats', 'week');
  await phone.pressTab(t('stats.range', { count: 30 }));
  await phone.pressButton(t('stats.previousDay'));
  await phone.captureScreen('stats', 'month');
  await phone.pressButton(t('stats.previousMonth'));
  await scrollToText(phone, t('stats.readingAverage'));
  await phone.captureScreen('stats', 'calendar');
  await scrollToText(phone, t('stats.ratings'));
  await phone.captureScreen('stats', 'ratings');
});

test('study plan', async ({ phone }) => {
  const { t } = phone;
  await signInWithHistory(phone);
  await phone.pressTab(t('common.tabs.me'));
  await phone.pressButton(t('settings.planHint'));
  await phone.captureScreen('study-plan', 'exam');
  await phone.pressButton(new RegExp(`${t('plan.exam.date')} \\d`));
  await phone.captureScreen('study-plan', 'date');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('plan.exam.remove'));
  await phone.captureScreen('study-plan', 'no-exam');
  await phone.setOffline(true);
  await phone.pressButton(t('common.goals.exam'));
  await phone.pressRadio(t('common.goals.daily'));
  await phone.captureScreen('study-plan', 'goal-offline');
});

test('settings, and stats without history', async ({ phone }) => {
  const { t } = phone;
  await phone.signInAsLearner({ plan: { reminderTime: '20:00' } });
  await phone.pressTab(t('common.tabs.stats'));
  await phone.captureScreen('stats', 'empty');
  await phone.pressTab(t('common.tabs.me'));
  await phone.captureScreen('settings', 'study');
  await phone.pressButton(t('settings.quota'));
  await phone.captureScreen('settings', 'quota');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('reminders.time'));
  await phone.captureScreen('settings', 'reminder-time');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('settings.name'));
  await phone.captureScreen('settings', 'name');
  await phone.pressButton(t('common.close'));
  await scrollToText(phone, t('auth.signOut'));
  await phone.captureScreen('settings', 'account');
});

test('settings with notifications denied', async ({ phone }) => {
  await phone.page.addInitScript(() => localStorage.setItem('notifications', 'denied'));
  await phone.signInAsLearner();
  await phone.pressTab(phone.t('common.tabs.me'));
  await scrollToText(phone, phone.t('settings.autoPronounceHint'));
  await phone.captureScreen('settings', 'notifications-denied');
});

test("a tutor's settings", async ({ phone }) => {
  await phone.signIn((await createTutor()).contact);
  await phone.pressTab(phone.t('common.tabs.me'));
  await phone.captureScreen('settings', 'tutor');
});
