import {
  bookSlotContract,
  cancelSessionContract,
  saveTutorProfileContract,
} from '@/domain/callables/tutoring';
import { querySlots } from '@/functions/src/tutoring/slots';
import { publishSlots, refreshTutorCards, removeTutor } from '@/functions/src/tutoring/tutors';
import { adminFirestore, readDocument, serverDependencies } from '@/test/support/admin';
import { getRefusal } from '@/test/support/callables';
import { createSlot, createTutor, getTutor, TUTOR_PROFILE } from '@/test/support/tutoring';
import { createSignedInUser } from '@/test/support/users';

const DAY_MS = 86_400_000;

/** The next slots lie 2 and 9 days ahead at noon UTC, so that none starts during a test. */
const firstDay = new Date(Date.now() + 2 * DAY_MS);
const firstDate = firstDay.toISOString().slice(0, 10);
const firstStartAt = Date.parse(`${firstDate}T12:00Z`);
const weekday = firstDay.getUTCDay() || 7;
const PROFILE = {
  ...TUTOR_PROFILE,
  timeZone: 'UTC',
  weeklySlots: [{ weekday, startTime: '12:00' }],
};

async function listSlots(tutorId: string) {
  const { docs } = await querySlots(adminFirestore, tutorId).orderBy('startAt').get();
  return docs.map((slot) => [(slot.get('startAt') - firstStartAt) / 60_000, slot.get('status')]);
}

async function createBookedTutor() {
  const tutor = await createTutor(PROFILE);
  const learner = await createSignedInUser({ wallet: { credits: 1 } });
  const slotId = `${tutor.uid}_${firstStartAt}`;
  const { sessionId } = await learner.call(bookSlotContract, { slotId, topic: 'daily' });
  return { tutor, learner, sessionId };
}

// listSlots gives each slot as its minutes after firstStartAt, and its status. A week has 10,080.
const BOTH_SLOTS_OPEN = [
  [0, 'open'],
  [10_080, 'open'],
];

describe('saveTutorProfile', () => {
  it('publishes 14 days of slots and puts the next ones on the card', async () => {
    const tutor = await createSignedInUser({ role: 'tutor' });

    await tutor.call(saveTutorProfileContract, PROFILE);

    expect(await listSlots(tutor.uid)).toEqual(BOTH_SLOTS_OPEN);
    expect(await getTutor(tutor.uid)).toMatchObject({ ...PROFILE, nextFreeAt: firstStartAt });
  });

  it("copies the card's name to the profile", async () => {
    const tutor = await createSignedInUser({ role: 'tutor' });

    await tutor.call(saveTutorProfileContract, { ...TUTOR_PROFILE, name: 'Noah' });

    expect(await readDocument(`users/${tutor.uid}`)).toMatchObject({ displayName: 'Noah' });
  });

  it('publishes a week in which every half hour is offered', async () => {
    const tutor = await createTutor();
    const weeklySlots = Array.from({ length: 336 }, (_, index) => ({
      weekday: 1 + Math.floor(index / 48),
      startTime: new Date(index * 1_800_000).toISOString().slice(11, 16),
    }));

    const result = await tutor.call(saveTutorProfileContract, { ...PROFILE, weeklySlots });

    expect(result).toEqual({ openSlotCount: 672 });
    expect((await getTutor(tutor.uid)).nextSlots).toHaveLength(4);
    await removeTutor(adminFirestore, tutor.uid);
  });

  it('removes the open slots of a day off', async () => {
    const tutor = await createTutor(PROFILE);

    await tutor.call(saveTutorProfileContract, { ...PROFILE, daysOff: [firstDate] });

    expect(await listSlots(tutor.uid)).toEqual([[10_080, 'open']]);
  });

  it('keeps a booked slot that is no longer offered', async () => {
    const { tutor } = await createBookedTutor();

    await tutor.call(saveTutorProfileContract, { ...PROFILE, weeklySlots: [] });

    expect(await listSlots(tutor.uid)).toEqual([[0, 'taken']]);
  });

  it('stops a booked slot that is no longer offered from reopening', async () => {
    const { tutor, learner, sessionId } = await createBookedTutor();
    await tutor.call(saveTutorProfileContract, { ...PROFILE, weeklySlots: [] });

    await learner.call(cancelSessionContract, { sessionId });

    expect(await listSlots(tutor.uid)).toEqual([]);
  });

  it('publishes no slot that overlaps a booked one after a change of time zone', async () => {
    const { tutor } = await createBookedTutor();
    const changes = { timeZone: 'Asia/Kathmandu', weeklySlots: [{ weekday, startTime: '18:00' }] };

    await tutor.call(saveTutorProfileContract, { ...PROFILE, ...changes });

    expect(await listSlots(tutor.uid)).toEqual([
      [0, 'taken'],
      [10_095, 'open'],
    ]);
  });

  it.each([
    ['forbidden', 'learner', {}],
    ['invalid-time-zone', 'tutor', { timeZone: 'Asia/Nowhere' }],
    ['invalid-request', 'tutor', { weeklySlots: [{ weekday: 1, startTime: '09:10' }] }],
    ['invalid-request', 'tutor', { name: ' ' }],
  ] as [string, 'learner' | 'tutor', object][])(
    'gives %s to a %s who saves %j',
    async (reason, role, changes) => {
      const user = await createSignedInUser({ role });

      const call = user.call(saveTutorProfileContract, { ...PROFILE, ...changes });

      expect(await getRefusal(call)).toEqual({ reason });
    },
  );
});

describe('publishSlots', () => {
  /** A tutor whose slots were last published 7 days ago. */
  async function createStaleTutor() {
    const tutor = await createTutor(PROFILE);
    await adminFirestore.doc(`tutorSlots/${tutor.uid}_${firstStartAt + 7 * DAY_MS}`).delete();
    const publishedUntil = Date.now() + 7 * DAY_MS;
    await adminFirestore.doc(`tutors/${tutor.uid}`).update({ publishedUntil });
    return tutor;
  }

  it('adds the slots that entered the 14 days, once in two runs', async () => {
    const tutor = await createStaleTutor();

    await publishSlots(serverDependencies, Date.now());
    await publishSlots(serverDependencies, Date.now());

    expect(await listSlots(tutor.uid)).toEqual(BOTH_SLOTS_OPEN);
  });

  it('removes the card and the slots of a user whose tutor role was revoked', async () => {
    const tutor = await createStaleTutor();
    await adminFirestore.doc(`users/${tutor.uid}`).update({ role: 'learner' });
    await adminFirestore.doc(`tutors/${tutor.uid}`).update({ publishedUntil: Date.now() });

    await publishSlots(serverDependencies, Date.now());

    expect(await readDocument(`tutors/${tutor.uid}`)).toBeUndefined();
    expect(await listSlots(tutor.uid)).toEqual([]);
  });
});

it('drops a slot that has started from the card', async () => {
  const tutor = await createTutor(PROFILE);
  const { slotId, startAt } = await createSlot(tutor, { startsInMs: -1000 });
  const staleFields = { nextSlots: [{ id: slotId, startAt }], nextFreeAt: startAt };
  await adminFirestore.doc(`tutors/${tutor.uid}`).update(staleFields);

  await refreshTutorCards(serverDependencies, Date.now());

  expect(await getTutor(tutor.uid)).toMatchObject({ nextFreeAt: firstStartAt });
});
