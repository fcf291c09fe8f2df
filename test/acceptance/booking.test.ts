import { hoursToMilliseconds } from 'date-fns';

import { launchAsLearner } from '@/test/support/app';
import {
  createFreeTutor,
  launchAsSessionLearner,
  listSessions,
  openConfirmation,
  openHub,
  openOnlySession,
} from '@/test/support/booking';
import { createBookedSession, getSession, getSlot } from '@/test/support/tutoring';
import { getWallet } from '@/test/support/users';

it('acceptance 8: booking an open slot with 1 credit books the session, spends the credit and takes the slot', async () => {
  const tutor = await createFreeTutor();
  const app = await launchAsLearner({ wallet: { credits: 1 } });

  await openConfirmation(app, tutor);
  await app.pressButton('Confirm booking');

  expect(await app.findByRole('button', { name: 'Cancel session' })).toBeOnTheScreen();
  expect(await listSessions(app.user)).toMatchObject([{ status: 'booked', slotId: tutor.slotId }]);
  expect(await getWallet(app.user.uid)).toMatchObject({ credits: 0 });
  expect(await getSlot(tutor.slotId)).toMatchObject({ status: 'taken' });
});

it('acceptance 8: a second learner sees the booked slot as unavailable', async () => {
  const tutor = await createFreeTutor();
  await createBookedSession({ tutor, startsInMs: hoursToMilliseconds(4) });
  const app = await launchAsLearner({ wallet: { credits: 1 } });

  await openHub(app, tutor);
  await app.pressButton(new RegExp(`^${tutor.name}`));

  expect(await app.findByRole('button', { name: /^\d\d:\d\d booked$/ })).toBeDisabled();
});

it('acceptance 9: cancelling 3 hours before the start cancels the session and returns the credit', async () => {
  const session = await createBookedSession({ startsInMs: hoursToMilliseconds(3) });
  const app = await launchAsSessionLearner(session);

  await openOnlySession(app);
  await app.pressButton('Cancel session');
  await app.findByText('It starts in 2 hours or more, so you get the session back.');
  await app.pressButton('Yes, cancel');

  await app.findByText('You cancelled this session. It was returned to your balance.');
  expect(await getSession(session.sessionId)).toMatchObject({ status: 'cancelled' });
  expect(await getWallet(app.user.uid)).toMatchObject({ credits: 1 });
});
