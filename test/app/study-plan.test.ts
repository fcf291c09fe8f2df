import { fireEvent, waitFor } from '@testing-library/react-native';

import { readDocument } from '@/test/support/admin';
import { launchOnKnownDate } from '@/test/support/known-date';
import type { LearnerOptions } from '@/test/support/learners';

async function openPlan(options: LearnerOptions = {}) {
  const app = await launchOnKnownDate(options);
  await app.pressTab('Me');
  await app.pressButton(/Study plan/);
  await app.findByText('Words left');
  return app;
}

it('moves the finish date when the quota changes', async () => {
  const app = await openPlan();
  await app.findByText('Finishing on 26 Jun 2026');

  await app.pressButton(/Daily new words/);
  await app.pressTab('50');
  await app.pressButton('Save');

  expect(await app.findByText('Finishing on 14 Mar 2026')).toBeTruthy();
});

it('counts down to an exam date and applies the quota that finishes in time', async () => {
  const app = await openPlan();
  await app.pressButton(/Exam date/);
  fireEvent.changeText(await app.findByDisplayValue('2026-04-01'), '2026-04-11');
  await app.pressButton('Save');
  await app.findByLabelText('40 days to your exam');

  await app.pressButton('Switch to 15 a day');

  expect(await app.findByText(/^You're on track/)).toBeTruthy();
});

it('removes the countdown with the exam date', async () => {
  const app = await openPlan({ plan: { examDate: '2026-04-11' } });

  await app.pressButton('Remove the date');

  await waitFor(() => expect(app.queryByText('days to your exam')).toBeNull());
});

it('suggests a scenario once the goal is English at work', async () => {
  const app = await openPlan();
  await app.findByText("Listening · Today's pick");

  await app.pressButton(/Goal/);
  await app.pressRadio(/English at work/);

  expect(await app.findByText('Speaking · Towards your goal')).toBeTruthy();
});

it('saves a new stage on the profile', async () => {
  const app = await openPlan();

  await app.pressButton(/Primary school/);
  await app.pressRadio(/Adult/);

  await waitFor(async () =>
    expect(await readDocument(`users/${app.user.uid}`)).toMatchObject({ stage: 'adult' }),
  );
});

it('explains that a new goal needs the network', async () => {
  const app = await openPlan();
  app.device.setOnline(false);

  await app.pressButton(/Goal/);
  await app.pressRadio(/English at work/);

  expect(await app.findByText("You're offline. Connect and try again.")).toBeTruthy();
});
