import { expect } from '@playwright/test';

import { ROOF_GARDEN } from '@/test/support/exercises';

import { PHONE_OPTIONS } from '../support/browser-options';
import type { Phone } from '../support/phone';
import {
  rateAllSkills,
  selectJoinableSlot,
  signInAsTutor,
  test,
  TUTOR_TIME_ZONE,
} from '../support/tutoring';
import { answerCard } from '../support/word-study';

function formatTime(instant: number, timeZone: string) {
  return new Date(instant).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}

async function openMyWords(phone: Phone) {
  await phone.pressTab('Words');
  await phone.pressButton('The words you starred');
}

test("one word goes from a passage to the tutor's screen, and returns through feedback", async ({
  phone: learnerPhone,
  tutorPhone,
}) => {
  const [tutor] = await Promise.all([
    signInAsTutor(tutorPhone),
    learnerPhone.signInAsLearner({ wallet: { credits: 1 } }),
  ]);

  await test.step('starring an inflected form in a passage', async () => {
    await learnerPhone.pressButton('Reading,');
    await learnerPhone.pressButton(new RegExp(`^${ROOF_GARDEN.title}`));
    await learnerPhone.page.getByText('tomatoes', { exact: true }).first().tap();
    await learnerPhone.pressButton('Add to My Words');
    await expect(learnerPhone.getControl('button', 'Remove from My Words')).toBeVisible();
    await learnerPhone.pressButton(/^Close$/);
    await learnerPhone.pressButton(/^Back$/);
    await learnerPhone.pressButton(/^Back$/);
  });

  await test.step('answering Forgot in My Words, then removing the star', async () => {
    await openMyWords(learnerPhone);
    await learnerPhone.pressButton('Review this word');
    await answerCard(learnerPhone, 'tomato', 'forgot');
    await learnerPhone.pressButton(/^Done$/);
    await learnerPhone.pressButton('Remove from My Words');
    await learnerPhone.expectText('No words yet');
    await learnerPhone.pressButton(/^Back$/);
  });

  await test.step('sharing it with a tutor in another time zone', async () => {
    const startAt = await selectJoinableSlot(learnerPhone, tutor);
    await learnerPhone.getControl('checkbox', 'Share my study summary').tap();
    await learnerPhone.pressButton('Confirm booking');
    await learnerPhone.expectText(`${formatTime(startAt, PHONE_OPTIONS.timezoneId)} – `);

    await tutorPhone.expectText(`${formatTime(startAt, TUTOR_TIME_ZONE)} · Xiaoyu`);
    await tutorPhone.expectText('Words to practise together');
    await tutorPhone.expectText(/^tomato$/);
  });

  await test.step('the call', async () => {
    await learnerPhone.pressButton('Join session');
    await tutorPhone.pressButton('Join session');
    await tutorPhone.expectText(/^Connected$/);
    await tutorPhone.pressButton('Hang up');
    await tutorPhone.pressButton('End session');
  });

  await test.step('listing it in the feedback', async () => {
    await tutorPhone.pressButton('Write feedback');
    await rateAllSkills(tutorPhone);
    await tutorPhone.pressButton(/^tomato$/);
    await expect(tutorPhone.getControl('button', 'Remove tomato')).toBeVisible();
    await tutorPhone.pressButton('Send feedback');
  });

  await test.step('adding it to My Words, with its sentence', async () => {
    await learnerPhone.pressButton('View session');
    await learnerPhone.pressButton('Add 1 word to My Words');
    await learnerPhone.expectText('These are in My Words.');
    await learnerPhone.pressButton(/^Back$/);
    await openMyWords(learnerPhone);
    await learnerPhone.pressButton(/^tomato/);
    await learnerPhone.expectText('Our class grows tomatoes and beans.');
  });
});
