import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { bookSlotContract, cancelSessionContract } from '@/domain/callables/tutoring';
import type { TutorProfile } from '@/domain/tutor';
import { removeTutor } from '@/functions/src/tutoring/tutors';
import { adminFirestore } from '@/test/support/admin';
import { createProgress, createWordId } from '@/test/support/learners';
import { addStudyPlan } from '@/test/support/session-with-plan';
import { withTutorsListedFirst } from '@/test/support/tutor-hub';
import {
  createBookedSession,
  createCompletedSession,
  createFeedback,
  createMessage,
  createTutor,
  getTutor,
  moveSession,
} from '@/test/support/tutoring';
import { createSignedInUser, type TestUser } from '@/test/support/users';

import { type Phone, test } from '../support/phone';

const DAY_MS = hoursToMilliseconds(24);
const FORGOTTEN_HEADWORDS = ['library', 'umbrella', 'delicious', 'Wednesday'];
const FEEDBACK = {
  comment: 'You asked for directions with real confidence. Keep an eye on the “th” sound.',
  practiceWords: ['passport', 'luggage', 'straight', 'red-eye'],
};

function listWeeklySlots(weekdays: number[], startTimes: string[]) {
  return weekdays.flatMap((weekday) => startTimes.map((startTime) => ({ weekday, startTime })));
}

const TUTOR_PROFILES: Partial<TutorProfile>[] = [
  {
    name: 'Grace Wilson',
    topics: ['daily', 'travel'],
    bio: 'I taught primary school in Leeds for eight years. We will go at your pace, and you will do most of the talking.',
    weeklySlots: listWeeklySlots(
      [1, 2, 4, 6, 7],
      ['07:00', '07:30', '08:00', '09:00', '09:30', '10:00'],
    ),
  },
  {
    name: 'Jack Carter',
    accent: 'us',
    weeklySlots: listWeeklySlots([1, 3, 5], ['08:00', '21:00']),
  },
  {
    name: 'Alexandra Montgomery-Whitfield',
    accent: 'nz',
    topics: ['workplace'],
    weeklySlots: listWeeklySlots([2, 4], ['19:00', '19:30']),
  },
];

/** Runs `task` with the hub open on new tutors, and then removes them from the shared project. */
async function visitHub(phone: Phone, task: (firstTutor: TestUser) => Promise<void>) {
  const tutors = await Promise.all(TUTOR_PROFILES.map(createTutor));
  try {
    await withTutorsListedFirst(tutors, async () => {
      await phone.pressTab(phone.t('common.tabs.tutor'));
      await phone.expectText('Grace Wilson');
      await task(tutors[0]);
    });
  } finally {
    await Promise.all(tutors.map(({ uid }) => removeTutor(adminFirestore, uid)));
  }
}

function pressFirstButton(phone: Phone, name: RegExp) {
  return phone.page.getByRole('button', { name }).first().tap();
}

/** Creates a learner with forgotten words and a completed session, and signs in. */
async function signInWithHistory(phone: Phone) {
  const displayName = phone.language === 'en' ? 'Xiaoyu' : '小雨';
  const learner = await createSignedInUser({ profile: { displayName }, wallet: { credits: 5 } });
  await addStudyPlan(learner, {
    wordProgress: Object.fromEntries(
      FORGOTTEN_HEADWORDS.map((word) => [createWordId(word), createProgress({ lapses: 2 })]),
    ),
  });
  const tutor = await createTutor({ name: 'Mia Brown', accent: 'us' });
  const { sessionId } = await createCompletedSession({ learner, tutor, topic: 'travel' });
  await moveSession(sessionId, -3 * DAY_MS);
  await createMessage(sessionId, tutor, 'Try: “Could you tell me where gate 12 is?”');
  await createMessage(sessionId, learner, 'Thank you! How do I spell luggage?');
  await createFeedback(sessionId, FEEDBACK);
  await phone.signIn(learner.contact);
  await phone.expectText(phone.t('words.newLeft'));
  return learner;
}

test('booking', async ({ phone }) => {
  const { t } = phone;
  await signInWithHistory(phone);
  const otherLearner = await createSignedInUser({ wallet: { credits: 1 } });

  await visitHub(phone, async (tutor) => {
    await phone.captureScreen('tutor-hub', 'list');
    await pressFirstButton(phone, /Grace Wilson.*\d\d:\d\d$/);
    await phone.expectText(t('booking.summary.share'));
    await phone.captureScreen('booking', 'default');

    const [slot] = (await getTutor(tutor.uid)).nextSlots;
    await otherLearner.call(bookSlotContract, { slotId: slot.id, topic: 'daily' });
    await phone.pressButton(t('booking.confirmation.confirm'));
    await phone.expectText(t('booking.confirmation.refusalTitles.slot-taken'));
    await phone.captureScreen('booking', 'slot-taken');

    await withTutorsListedFirst([tutor], async () => {
      await phone.pressButton(t('booking.confirmation.chooseAnother'));
      await pressFirstButton(phone, /^Grace Wilson/);
    });
    await phone.expectText(t('booking.tutor.timeZoneNote'));
    await phone.captureScreen('tutor', 'default');
    await phone.pressButton(/^\d\d:\d\d$/);
    await phone.getControl('checkbox', t('booking.summary.share')).tap();
    await phone.captureScreen('booking', 'sharing');
    await phone.pressButton(t('booking.confirmation.confirm'));
    await phone.expectText(t('booking.detail.rehearse'));
    await phone.captureScreen('session-detail', 'booked');
    await phone.pressButton(t('booking.cancellation.action'));
    await phone.captureScreen('session-detail', 'cancelling');
  });
});

test('booking without credit or sessions', async ({ phone }) => {
  const { t } = phone;
  await phone.signInAsLearner();
  await visitHub(phone, async () => {
    await pressFirstButton(phone, /Grace Wilson.*\d\d:\d\d$/);
    await phone.captureScreen('booking', 'no-credit');
    await phone.pressButton(t('common.close'));
  });
  await phone.pressTab(t('booking.sections.sessions'));
  await phone.expectText(t('booking.sessions.emptyTitle'));
  await phone.captureScreen('my-sessions', 'empty');
  await phone.setOffline(true);
  await phone.pressTab(t('booking.sections.tutors'));
  await phone.captureScreen('tutor-hub', 'offline');
});

test('no tutors', async ({ phone }) => {
  const { t, page } = phone;
  await phone.signInAsLearner();
  // The shared project always has tutors, so the hub's query is pointed at a field that none has.
  await page.route(/Listen\/channel/, (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll('nextFreeAt', 'missingField'),
    }),
  );
  await phone.pressTab(t('common.tabs.tutor'));
  await phone.expectText(t('booking.hub.noTutorsTitle'));
  await phone.captureScreen('tutor-hub', 'no-tutors');
  await phone.pressButton(t('booking.shortTopics.travel'));
  await phone.expectText(t('booking.hub.noMatchTitle'));
  await phone.captureScreen('tutor-hub', 'no-match');
});

test('my sessions', async ({ phone }) => {
  const { t } = phone;
  const learner = await signInWithHistory(phone);
  const [tutor, otherTutor] = await Promise.all([
    createTutor({ name: 'Emma Wilson' }),
    createTutor({ name: 'Jack Carter', accent: 'us' }),
  ]);
  const cancelled = await createBookedSession({ learner, tutor: otherTutor, topic: 'workplace' });
  await otherTutor.call(cancelSessionContract, { sessionId: cancelled.sessionId });
  await createBookedSession({ learner, tutor: otherTutor, startsInMs: 2 * DAY_MS });
  const startsInMs = minutesToMilliseconds(42);
  const { sessionId } = await createBookedSession({ learner, tutor, topic: 'travel', startsInMs });
  await phone.expectText(/Emma Wilson/);
  await phone.expectText(t('booking.cancellation.dismiss'));
  await phone.captureScreen('home', 'cancellation');
  await phone.pressButton(t('booking.cancellation.dismiss'));
  await phone.captureScreen('home', 'next-session');

  await moveSession(sessionId, minutesToMilliseconds(3));
  await phone.pressTab(t('common.tabs.tutor'));
  await phone.pressTab(t('booking.sections.sessions'));
  await phone.expectText(t('booking.sessions.past'));
  await phone.captureScreen('my-sessions', 'list');
  await phone.pressButton('Emma Wilson');
  await phone.expectText(t('booking.detail.rehearse'));
  await phone.captureScreen('session-detail', 'open');
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('booking.statuses.cancelled'));
  await phone.expectText(t('booking.detail.bookAgain'));
  await phone.captureScreen('session-detail', 'cancelled');
  await phone.pressButton(t('common.back'));

  await phone.pressButton('Mia Brown');
  await phone.expectText(FEEDBACK.comment);
  await phone.captureScreen('session-detail', 'feedback');
  await phone.pressButton(t('booking.feedback.addWords', { count: 3 }));
  await phone.expectText(t('booking.feedback.wordsAdded'));
  await phone.page.getByText('How do I spell luggage?').scrollIntoViewIfNeeded();
  await phone.captureScreen('session-detail', 'chat');
  await phone.pressButton(t('booking.detail.bookAgain'));
  await phone.expectText(t('booking.tutor.noSlotsTitle'));
  await phone.captureScreen('tutor', 'no-slots');
});
