import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { cancelSessionContract } from '@/domain/callables/tutoring';
import type { Profile } from '@/domain/profile';
import type { LearnerSummary } from '@/domain/session';
import { listStartTimes, setDayTimes } from '@/domain/weekly-hours';
import {
  createBookedSession,
  createCompletedSession,
  createFeedback,
  createMessage,
  createTutor,
  moveSession,
} from '@/test/support/tutoring';
import { createSignedInUser, createUser } from '@/test/support/users';

import { type Phone, test } from '../support/phone';

const LEARNER_SUMMARY: LearnerSummary = {
  stage: 'primary',
  goal: 'exam',
  forgottenWords: ['passport', 'luggage', 'straight'],
  lastFeedback: { fluency: 3, pronunciation: 4, vocabulary: 3, comment: 'Try longer answers.' },
};
const COMMENT =
  'You kept the conversation going well. Next, practise the past tense: "I went", not "I go".';

function createPayingLearner(displayName: string, stage: Profile['stage'] = 'adult') {
  return createSignedInUser({ profile: { displayName, stage }, wallet: { credits: 1 } });
}

/** Matches the whole label, because `feedback` contains `back`. */
function pressBack(phone: Phone) {
  return phone.pressButton(new RegExp(`^${phone.t('common.back')}$`));
}

/** Waits for the toast with `text` to come and go, because it covers the header. */
async function waitForToastExit(phone: Phone, text: string | RegExp) {
  await phone.expectText(text);
  await phone.page.getByText(text).waitFor({ state: 'hidden' });
}

test('new tutor', async ({ phone }) => {
  const { t } = phone;
  const user = await createUser({ role: 'tutor', profile: { displayName: '' } });
  await phone.signIn(user.contact);
  await phone.expectText(t('teaching.welcome.title'));
  await phone.captureScreen('schedule', 'welcome');
  await phone.pressButton(t('teaching.welcome.start'));
  await phone.pressButton(t('teaching.card.save'));
  await waitForToastExit(phone, t('teaching.checkFields'));
  await phone.captureScreen('card-editor', 'invalid');
  await phone.typeText(t('teaching.card.name'), 'Emma Wilson');
  await phone.typeText(
    t('teaching.card.bio'),
    'From Bristol. I help shy speakers find their voice.',
  );
  await phone.pressButton(t('booking.accents.uk'));
  await phone.pressButton(t('teaching.card.timeZoneHint'));
  await phone.captureScreen('card-editor', 'time-zones');
  await phone.typeText(t('teaching.card.searchTimeZones'), 'united kingdom');
  await phone.pressRadio('London');
  await phone.captureScreen('card-editor', 'filled');
  await phone.pressButton(t('teaching.card.save'));

  await waitForToastExit(phone, t('teaching.card.saved'));
  await phone.getControl('checkbox', '09:00–12:00').tap();
  await phone.pressButton(t('teaching.availability.copyDay'));
  await phone.getControl('checkbox', t('teaching.availability.weekdays')).tap();
  await phone.captureScreen('availability', 'copy');
  await phone.pressButton(t('teaching.availability.copy'));
  await phone.captureScreen('availability', 'weekly-hours');
  await phone.pressTab(t('teaching.availability.daysOff'));
  await phone.page.getByRole('checkbox').nth(17).tap();
  await phone.page.getByRole('checkbox').nth(18).tap();
  await phone.captureScreen('availability', 'days-off');
  await pressBack(phone);
  await phone.captureScreen('availability', 'unsaved');
  await phone.pressButton(t('teaching.unsaved.keep'));
  await phone.pressButton(t('teaching.availability.save'));

  await waitForToastExit(phone, /^(Saved\.|已保存，)/);
  await phone.expectText(t('teaching.schedule.emptyHint'));
  await phone.captureScreen('schedule', 'empty');
  await phone.pressTab(t('teaching.tabs.history'));
  await phone.expectText(t('teaching.history.emptyTitle'));
  await phone.captureScreen('history', 'empty');
  await phone.pressTab(t('teaching.tabs.schedule'));
  await phone.setOffline(true);
  await phone.captureScreen('schedule', 'offline');
});

test('teaching day', async ({ phone }) => {
  const { t } = phone;
  const startTimes = listStartTimes({ startTime: '11:00', endTime: '14:00' });
  const tutor = await createTutor({
    name: 'Emma Wilson',
    weeklySlots: setDayTimes([], [1, 2, 4, 6], [...startTimes, '19:00']),
  });
  const reviewed = await createCompletedSession({
    tutor,
    learner: await createPayingLearner('Zhao Min'),
  });
  await moveSession(reviewed.sessionId, -hoursToMilliseconds(24));
  await createFeedback(reviewed.sessionId, { comment: COMMENT });
  await createMessage(reviewed.sessionId, reviewed.learner, 'How do you spell that?');
  await createMessage(reviewed.sessionId, tutor, 'w-e-a-t-h-e-r');
  const completed = await createCompletedSession({
    tutor,
    learner: await createPayingLearner('Chen Jie'),
    learnerSummary: LEARNER_SUMMARY,
  });
  await moveSession(completed.sessionId, -hoursToMilliseconds(1));
  const cancelled = await createBookedSession({
    tutor,
    learner: await createPayingLearner('王芳'),
  });
  await cancelled.learner.call(cancelSessionContract, { sessionId: cancelled.sessionId });
  await createBookedSession({
    tutor,
    learner: await createPayingLearner('Li Wei'),
    topic: 'workplace',
    startsInMs: minutesToMilliseconds(94),
  });
  await createBookedSession({ tutor, startsInMs: hoursToMilliseconds(48) });
  await createBookedSession({
    tutor,
    learner: await createPayingLearner('Xiaoyu', 'primary'),
    topic: 'travel',
    learnerSummary: LEARNER_SUMMARY,
    startsInMs: minutesToMilliseconds(4),
  });

  await phone.signIn(tutor.contact);
  await phone.expectText(t('teaching.schedule.practiceTogether'));
  await phone.expectText(t('booking.cancellation.dismiss'));
  await phone.captureScreen('schedule', 'cancellation');
  await phone.pressButton(t('booking.cancellation.dismiss'));
  await phone.captureScreen('schedule', 'sessions');
  await phone.pressButton('Xiaoyu');
  await phone.captureScreen('tutor-session', 'upcoming');
  await phone.pressButton(t('booking.cancellation.action'));
  await phone.captureScreen('tutor-session', 'cancel');
  await phone.pressButton(t('booking.cancellation.keep'));
  await pressBack(phone);

  await phone.pressButton(t('teaching.schedule.write'));
  for (const [skill, rating] of [
    ['fluency', 4],
    ['pronunciation', 3],
    ['vocabulary', 4],
  ] as const) {
    await phone.pressRadio(
      t('booking.feedback.rating', { skill: t(`booking.feedback.skills.${skill}`), rating }),
    );
  }
  await phone.typeText(t('teaching.feedback.comment'), COMMENT);
  await phone.captureScreen('feedback-form', 'draft');
  await phone.typeText(t('teaching.feedback.wordField'), 'passport, ticket, lugage');
  await phone.pressButton(t('teaching.feedback.addWord'));
  const wordError = t('teaching.feedback.unknownWords', { words: 'lugage' });
  await phone.expectText(wordError);
  // The second match is the toast.
  await phone.page.getByText(wordError).nth(1).waitFor({ state: 'hidden' });
  await phone.getControl('button', 'straight').scrollIntoViewIfNeeded();
  await phone.captureScreen('feedback-form', 'unknown-word');
  await pressBack(phone);

  await phone.pressTab(t('teaching.schedule.availability'));
  await phone.captureScreen('schedule', 'availability');
  await phone.pressTab(t('teaching.tabs.history'));
  await phone.expectText('Zhao Min');
  await phone.captureScreen('history', 'list');
  await phone.pressButton('Zhao Min');
  await phone.expectText('w-e-a-t-h-e-r');
  await phone.captureScreen('tutor-session', 'completed');
  await pressBack(phone);
  await phone.pressButton('王芳');
  await phone.captureScreen('tutor-session', 'cancelled');
});
