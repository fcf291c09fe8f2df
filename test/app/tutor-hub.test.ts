import { fireEvent, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { FlatList } from 'react-native';

import { writeUserRecords } from '@/dev/seed/user-records';
import { bookSlotContract } from '@/domain/callables/tutoring';
import type { Topic } from '@/domain/content/speaking';
import { createStudyPlan, STUDY_PLAN_ID } from '@/domain/study-plan';
import { publishContent } from '@/scripts/content/publish-content';
import { fetchTutorPage } from '@/services/tutoring/booking-service';
import { createBook, loadFiles } from '@/test/content/content-directory';
import { adminFirestore } from '@/test/support/admin';
import { launchAs, launchAsLearner } from '@/test/support/app';
import {
  createFreeTutor,
  launchAsSessionLearner,
  listSessions,
  openConfirmation,
  openHub,
} from '@/test/support/booking';
import { TestDevice } from '@/test/support/device';
import { createProgress, createWordId } from '@/test/support/learners';
import { dropNextReply } from '@/test/support/lost-reply';
import { createSeparateProject } from '@/test/support/separate-project';
import {
  createBookedSession,
  createCompletedSession,
  createFeedback,
  createSlot,
  TUTOR_PROFILE,
} from '@/test/support/tutoring';
import { createSignedInUser, createUser, getWallet } from '@/test/support/users';

const DAY_MS = hoursToMilliseconds(24);

/** Creates a phone whose project has only `Tutor 0`, `Tutor 1`, …, one for each of `topics`. */
async function createProjectWithTutors(topics: Topic[]) {
  const user = await createUser();
  const { projectId, firestore } = await createSeparateProject(user);
  const files = {
    'dictionary/birds.csv': 'headword,meaningZh\nwren,鹪鹩',
    'word-books/birds.yaml': createBook(['wren']),
  };
  await publishContent(firestore, loadFiles(files));
  await writeUserRecords(firestore, user.uid, {
    studyPlans: { [STUDY_PLAN_ID]: createStudyPlan('birds', 5) },
  });
  const batch = firestore.batch();
  topics.forEach((topic, index) => {
    const startAt = Date.now() + DAY_MS + minutesToMilliseconds(index);
    batch.set(firestore.collection('tutors').doc(), {
      ...TUTOR_PROFILE,
      name: `Tutor ${index}`,
      topics: [topic],
      nextSlots: [{ id: `slot-${index}`, startAt }],
      nextFreeAt: startAt,
      publishedUntil: startAt,
    });
  });
  await batch.commit();
  return { user, device: new TestDevice(projectId) };
}

async function openHubWithTutors(topics: Topic[]) {
  const { user, device } = await createProjectWithTutors(topics);
  const app = await launchAs(user, device);
  await app.pressTab('Tutors');
  return app;
}

/** Opens a confirmation for a learner with feedback and two forgotten words. */
async function openConfirmationWithHistory() {
  const learner = await createSignedInUser({ wallet: { credits: 2 } });
  const { sessionId } = await createCompletedSession({ learner });
  await createFeedback(sessionId);
  const tutor = await createFreeTutor();
  const wordProgress = {
    [createWordId('library')]: createProgress({ lapses: 1 }),
    [createWordId('umbrella')]: createProgress({ lapses: 3 }),
  };
  const app = await launchAsSessionLearner({ learner }, { wordProgress });
  await openConfirmation(app, tutor);
  return app;
}

async function confirmBooking(app) {
  await app.pressButton('Confirm booking');
  await app.findByRole('button', { name: 'Cancel session' });
  return (await listSessions(app.user)).find(({ status }) => status === 'booked');
}

/** Confirms a booking that the server completes, with a reply that never reaches the app. */
async function confirmWithLostReply() {
  const app = await launchAsLearner({ wallet: { credits: 1 } });
  await openConfirmation(app, await createFreeTutor());
  await app.findByText('Share my study summary');
  await app.findByLabelText('Workplace');
  dropNextReply('bookSlot');
  await app.pressButton('Confirm booking');
  await app.findByText(/^We can't tell if this was booked/);
  return app;
}

describe('tutor list', () => {
  it('offers scenarios when there are no tutors', async () => {
    const app = await openHubWithTutors([]);

    expect(await app.findByText('No tutors are free')).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Practise a scenario' })).toBeOnTheScreen();
  });

  it('lists only the tutors of the selected topic', async () => {
    const app = await openHubWithTutors(['daily', 'travel']);
    await app.findByText('Tutor 0');

    fireEvent.press(app.getByLabelText('Travel'));

    expect(await app.findByText('Tutor 1')).toBeOnTheScreen();
    expect(app.queryByText('Tutor 0')).toBeNull();
  });

  it('pages 20 tutors at a time, the soonest first', async () => {
    const { user, device } = await createProjectWithTutors(Array(22).fill('daily'));
    await device.signIn(user);

    const firstPage = await fetchTutorPage(device.dependencies);
    const lastPage = await fetchTutorPage(device.dependencies, null, firstPage.nextCursor);

    expect(firstPage.items).toHaveLength(20);
    expect(lastPage).toMatchObject({
      items: [{ name: 'Tutor 20' }, { name: 'Tutor 21' }],
      nextCursor: null,
    });
  });

  it('loads the next page at the end of the list', async () => {
    const app = await openHubWithTutors(Array(22).fill('daily'));

    fireEvent(await app.findByText('Tutor 0'), 'endReached');

    // Without layout events the list renders only its first rows, so its data is what shows paging.
    await waitFor(() => expect(app.UNSAFE_getByType(FlatList).props.data).toHaveLength(22));
  });

  it('shows "You\'re offline" with a retry instead of an empty list, and recovers', async () => {
    const { user, device } = await createProjectWithTutors(['daily']);
    const app = await launchAs(user, device);
    device.setOnline(false);

    await app.pressTab('Tutors');
    await app.pressButton('Try again');
    expect(await app.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();

    device.setOnline(true);
    expect(await app.findByText('Tutor 0')).toBeOnTheScreen();
  });

  it('is unavailable without a video provider', async () => {
    const device = new TestDevice();
    Object.assign(device.dependencies, { videoProvider: null });
    const app = await launchAsLearner({ wallet: { credits: 1 } }, device);

    await app.pressTab('Tutors');

    expect(await app.findByText("Live sessions aren't available")).toBeOnTheScreen();
  });

  it("opens from Home's tile, which counts the sessions left", async () => {
    const app = await launchAsLearner({ wallet: { credits: 3 } });

    await app.pressButton('Tutors, 3 sessions left');

    expect(await app.findByRole('tab', { name: 'Find a tutor' })).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  it('books a slot of the next week from the tutor page, with the chosen topic', async () => {
    const tutor = await createFreeTutor();
    const { slotId } = await createSlot(tutor, { startsInMs: 9 * DAY_MS });
    const app = await launchAsLearner({ wallet: { credits: 1 } });
    await openHub(app, tutor);

    await app.pressButton(new RegExp(`^${tutor.name}`));
    await app.pressButton('Next week');
    await waitFor(() => expect(app.getByRole('button', { name: 'Next week' })).toBeDisabled());
    await app.pressButton(/^\d\d:\d\d$/);
    await app.pressButton(/^Workplace$/);

    expect(await confirmBooking(app)).toMatchObject({ slotId, topic: 'workplace' });
  });

  it("states the cost as one of a member's included sessions", async () => {
    const endAt = Date.now() + 30 * DAY_MS;
    const periods = [{ orderId: 'order', startAt: 0, endAt, usedSessionCount: 1 }];
    const app = await launchAsLearner({ wallet: { credits: 2, memberUntil: endAt, periods } });

    await openConfirmation(app, await createFreeTutor());

    expect(await app.findByText(/membership's sessions\. You have 3 /)).toBeOnTheScreen();
  });

  it('warns that a slot within 2 hours is not refundable', async () => {
    const app = await launchAsLearner({ wallet: { credits: 1 } });

    await openConfirmation(app, await createFreeTutor({}, hoursToMilliseconds(1)));

    expect(await app.findByText(/cancelling won't return the session/)).toBeOnTheScreen();
  });

  it('says "Slot just taken" and charges nothing when another learner books first', async () => {
    const tutor = await createFreeTutor();
    const otherLearner = await createSignedInUser({ wallet: { credits: 1 } });
    const app = await launchAsLearner({ wallet: { credits: 1 } });
    await openConfirmation(app, tutor);

    await otherLearner.call(bookSlotContract, { slotId: tutor.slotId, topic: 'daily' });
    await app.pressButton('Confirm booking');

    expect(await app.findByText('Slot just taken')).toBeOnTheScreen();
    expect(await getWallet(app.user.uid)).toMatchObject({ credits: 1 });
  });

  it('names an overlap with another session of the learner', async () => {
    const learner = await createSignedInUser({ wallet: { credits: 2 } });
    const app = await launchAsSessionLearner(await createBookedSession({ learner }));
    await openConfirmation(app, await createFreeTutor());

    await app.pressButton('Confirm booking');

    expect(await app.findByText('You already have a session at this time.')).toBeOnTheScreen();
  });

  it('leads to the store without credit, and returns to the same slot with credit', async () => {
    const tutor = await createFreeTutor();
    const app = await launchAsLearner();
    await openConfirmation(app, tutor);

    await app.pressButton('Get sessions');
    await app.findByText('¥298');
    await adminFirestore.doc(`wallets/${app.user.uid}`).update({ credits: 5 });
    await app.pressButton('Back');

    expect(await confirmBooking(app)).toMatchObject({ slotId: tutor.slotId });
  });

  it('opens the one session on a retry after a timeout that spent the last credit', async () => {
    const app = await confirmWithLostReply();
    await app.findByRole('button', { name: '0 sessions left' });

    await confirmBooking(app);

    expect(await listSessions(app.user)).toHaveLength(1);
  });

  it('locks the topic and the sharing choice after a timeout', async () => {
    const app = await confirmWithLostReply();

    expect(app.getByRole('checkbox', { name: /Share my study summary/ })).toBeDisabled();
    expect(app.queryByLabelText('Workplace')).toBeNull();
  });

  it('books after reconnecting when the first attempt was offline', async () => {
    const tutor = await createFreeTutor();
    const app = await launchAsLearner({ wallet: { credits: 1 } });
    await openConfirmation(app, tutor);
    app.device.setOnline(false);
    await app.pressButton('Confirm booking');
    await app.findAllByText("You're offline. Connect and try again.");

    app.device.setOnline(true);

    expect(await confirmBooking(app)).toMatchObject({ slotId: tutor.slotId });
  });

  it('shows the summary but does not share it by default', async () => {
    const app = await openConfirmationWithHistory();

    expect(await app.findByText('umbrella · library')).toBeOnTheScreen();
    expect(await confirmBooking(app)).toMatchObject({ learnerSummary: null });
  });

  it('shares the summary once its checkbox is ticked', async () => {
    const app = await openConfirmationWithHistory();

    await app.pressCheckbox(/Share my study summary/);

    expect((await confirmBooking(app)).learnerSummary).toEqual({
      stage: 'primary',
      goal: 'exam',
      forgottenWords: ['umbrella', 'library'],
      lastFeedback: {
        fluency: 4,
        pronunciation: 3,
        vocabulary: 5,
        comment: 'Clear and confident.',
      },
    });
  });
});
