import { minutesToMilliseconds } from 'date-fns';
import { randomInt } from 'node:crypto';

import { withTutorsListedFirst } from '@/test/support/tutor-hub';
import { createSlot, createTutor } from '@/test/support/tutoring';

import { Phone, test as phoneTest } from './phone';

/** Its half-hour UTC offset differs from the learner's zone at any time of day. */
export const TUTOR_TIME_ZONE = 'Australia/Adelaide';

/** Adds a second phone, in `TUTOR_TIME_ZONE`. */
export const test = phoneTest.extend<{ tutorPhone: Phone }>({
  tutorPhone: async ({ browser }, runTest) => {
    const context = await browser.newContext({ timezoneId: TUTOR_TIME_ZONE });
    await runTest(new Phone(await context.newPage(), 'en'));
    await context.close();
  },
});

/** Creates a tutor with a unique name, and signs in as that tutor. */
export async function signInAsTutor(phone: Phone) {
  const name = `Olivia ${randomInt(100_000)}`;
  const tutor = await createTutor({ name, timeZone: TUTOR_TIME_ZONE });
  await phone.signIn(tutor.contact);
  return { uid: tutor.uid, name };
}

/** Creates a slot whose room is already open, and opens its confirmation. Returns `startAt`. */
export async function selectJoinableSlot(phone: Phone, tutor: { uid: string; name: string }) {
  const { startAt } = await createSlot(tutor, { startsInMs: minutesToMilliseconds(4) });
  await withTutorsListedFirst([tutor], async () => {
    await phone.pressTab('Tutors');
    await phone.pressButton(`Book ${tutor.name},`);
  });
  return startAt;
}

export async function rateAllSkills(phone: Phone) {
  await phone.pressRadio('Fluency 4 out of 5');
  await phone.pressRadio('Pronunciation 3 out of 5');
  await phone.pressRadio('Vocabulary 5 out of 5');
}
