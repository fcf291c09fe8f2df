import { waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { cancelSessionContract } from '@/domain/callables/tutoring';
import { adminFirestore, readDocument } from '@/test/support/admin';
import { expectUploaded, launchAsLearner } from '@/test/support/app';
import { launchAsSessionLearner, openMySessions, openOnlySession } from '@/test/support/booking';
import { createWordId } from '@/test/support/learners';
import { dropNextReply } from '@/test/support/lost-reply';
import {
  createBookedSession,
  createCompletedSession,
  createFeedback,
  createMessage,
  getSession,
  type SessionOptions,
} from '@/test/support/tutoring';
import { getWallet } from '@/test/support/users';

const NO_REFUND_WARNING = "It starts in under 2 hours, so you won't get the session back.";

async function openBookedSession(options: SessionOptions = {}) {
  const session = await createBookedSession(options);
  const app = await launchAsSessionLearner(session);
  await openOnlySession(app);
  return { app, ...session };
}

describe('list', () => {
  it('leads to the tutors when there are no sessions', async () => {
    const app = await launchAsLearner();
    await openMySessions(app);
    await app.findByText('No sessions yet');

    await app.pressButton('Book a session');

    expect(await app.findByRole('tab', { name: 'Find a tutor', selected: true })).toBeOnTheScreen();
  });

  it('shows "You\'re offline" with a retry instead of no sessions', async () => {
    const app = await launchAsLearner();
    app.device.setOnline(false);

    await openMySessions(app);

    expect(await app.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('moves a session to the past when the tutor cancels it', async () => {
    const { tutor, sessionId, learner } = await createBookedSession();
    const app = await launchAsSessionLearner({ learner });
    await openMySessions(app);
    await app.findByRole('heading', { name: 'Upcoming' });

    await tutor.call(cancelSessionContract, { sessionId });

    expect(await app.findByRole('heading', { name: 'Past' })).toBeOnTheScreen();
    expect(app.getByText('Cancelled')).toBeOnTheScreen();
  });
});

describe("Home's next session", () => {
  it.each([
    [3, /^Today \d\d:\d\d · Emma$/],
    [24, /^Tomorrow \d\d:\d\d · Emma$/],
    [24 * 6, /^(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d\d:\d\d · Emma$/],
    [24 * 7, /^\d+ \w{3} \d\d:\d\d · Emma$/],
  ])('labels a session in %i hours as %s', async (hourCount, expectedLabel) => {
    const session = await createBookedSession({ startsInMs: hoursToMilliseconds(hourCount) });

    const app = await launchAsSessionLearner(session);

    expect(await app.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('disappears offline', async () => {
    const app = await launchAsSessionLearner(await createBookedSession());
    await app.findByText(/ · Emma$/);

    app.device.setOnline(false);

    await waitFor(() => expect(app.queryByText(/ · Emma$/)).toBeNull());
  });

  it('stays selected after a visit to another tab', async () => {
    const app = await launchAsLearner();
    await openMySessions(app);

    await app.pressTab('Home');
    await app.pressTab('Tutors');

    expect(await app.findByRole('tab', { name: 'My sessions', selected: true })).toBeOnTheScreen();
  });

  it("shows the tutor's cancellation until it is dismissed", async () => {
    const { tutor, sessionId, learner } = await createBookedSession();
    await tutor.call(cancelSessionContract, { sessionId });
    const app = await launchAsSessionLearner({ learner });
    await app.findByText(/^Emma cancelled your session \(\w+ \d\d:\d\d\)/);

    await app.pressButton('Got it');

    await waitFor(() => expect(app.queryByText(/^Emma cancelled/)).not.toBeOnTheScreen());
  });
});

describe('upcoming session', () => {
  it('enables Join 5 minutes before the start', async () => {
    const { app, startAt } = await openBookedSession();
    expect(await app.findByRole('button', { name: 'Join session' })).toBeDisabled();

    app.device.clock.instant = startAt - minutesToMilliseconds(5);
    app.device.setForeground(true);

    await waitFor(() => expect(app.getByRole('button', { name: 'Join session' })).toBeEnabled());
  });

  it("suggests a scenario on the session's topic", async () => {
    const { app } = await openBookedSession({ topic: 'travel' });

    expect(await app.findByRole('button', { name: /机场问路|酒店入住/ })).toHaveTextContent(
      /Basic scenario/,
    );
  });

  it('says that a late tutor leads to a refund without a cancellation', async () => {
    const { app } = await openBookedSession({ startsInMs: -minutesToMilliseconds(2) });

    expect(await app.findByText(/hasn't joined 10 minutes after the start/)).toBeOnTheScreen();
  });

  it('warns of the lost credit before a late cancellation', async () => {
    const { app } = await openBookedSession({ startsInMs: hoursToMilliseconds(1) });

    await app.pressButton('Cancel session');
    await app.findByText(NO_REFUND_WARNING);
    await app.pressButton('Cancel without a refund');

    await app.findByText("You cancelled this session. It wasn't refunded.");
    expect(await getWallet(app.user.uid)).toMatchObject({ credits: 0 });
  });

  it('shows the refunded cancellation when its reply times out', async () => {
    const { app } = await openBookedSession();
    dropNextReply('cancelSession');

    await app.pressButton('Cancel session');
    await app.pressButton('Yes, cancel');

    await app.findByText('Session cancelled and refunded');
    await app.findByText('You cancelled this session. It was returned to your balance.');
    expect(await getWallet(app.user.uid)).toMatchObject({ credits: 1 });
  });

  it("asks again when the server's clock denies the refund that a slow phone clock promised", async () => {
    const { app, sessionId } = await openBookedSession({ startsInMs: hoursToMilliseconds(1) });
    app.device.clock.advance(-hoursToMilliseconds(2));

    await app.pressButton('Cancel session');
    await app.pressButton('Yes, cancel');

    expect(await app.findByText(NO_REFUND_WARNING)).toBeOnTheScreen();
    expect(await getSession(sessionId)).toMatchObject({ status: 'booked' });
  });
});

describe('past session', () => {
  it('says that an absent tutor led to a refund', async () => {
    const { app, sessionId } = await openBookedSession();
    await app.findByRole('button', { name: 'Cancel session' });

    await adminFirestore
      .doc(`sessions/${sessionId}`)
      .update({ status: 'no_show', absentParty: 'tutor', isRefunded: true });

    const expectedText = "Your tutor didn't join this session. It was returned to your balance.";
    expect(await app.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the feedback as soon as the tutor writes it', async () => {
    const session = await createCompletedSession();
    const app = await launchAsSessionLearner(session);
    await openOnlySession(app);
    await app.findByText(/hasn't written feedback yet/);

    await createFeedback(session.sessionId);

    expect(await app.findByText('Clear and confident.')).toBeOnTheScreen();
    expect(app.getByLabelText('Pronunciation 3 out of 5')).toBeOnTheScreen();
  });

  it('leads from a tutor without a free time to the list of tutors', async () => {
    const { app, tutor, sessionId } = await openBookedSession();
    await app.findByRole('button', { name: 'Cancel session' });
    await tutor.call(cancelSessionContract, { sessionId });
    await app.pressButton('Book this tutor again');

    await app.pressButton('Find another tutor');

    expect(await app.findByRole('tab', { name: 'Find a tutor', selected: true })).toBeOnTheScreen();
  });

  it('shows the chat', async () => {
    const session = await createCompletedSession();
    await createMessage(session.sessionId, session.tutor, 'See you next week!');
    const app = await launchAsSessionLearner(session);

    await openOnlySession(app);

    expect(await app.findByText('See you next week!')).toBeOnTheScreen();
  });

  it('adds the unstarred practice words to My Words in one tap', async () => {
    const session = await createCompletedSession();
    const practiceWords = ['Umbrellas', 'library', 'weather', 'red-eye'];
    await createFeedback(session.sessionId, { practiceWords });
    const existingStar = { starredAt: 1, sentence: 'The library is quiet.' };
    const starredWords = { [createWordId('library')]: existingStar };
    const app = await launchAsSessionLearner(session, { starredWords });
    const getStarPath = (headword) =>
      `users/${app.user.uid}/starredWords/${createWordId(headword)}`;
    await openOnlySession(app);

    await app.pressButton('Add 2 words to My Words');

    await app.findByText('These are in My Words.');
    expect(app.getByText('Not in the dictionary: red-eye')).toBeOnTheScreen();
    await expectUploaded(app, getStarPath('umbrella'), { isDeleted: false });
    await expectUploaded(app, getStarPath('weather'), { isDeleted: false });
    expect(await readDocument(getStarPath('library'))).toMatchObject(existingStar);
  });
});
