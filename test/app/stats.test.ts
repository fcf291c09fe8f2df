import { waitFor } from '@testing-library/react-native';

import { launchAsLearner } from '@/test/support/app';
import { launchOnKnownDate } from '@/test/support/known-date';
import { createProgress, createWordId, type LearnerOptions } from '@/test/support/learners';
import { seedRatings } from '@/test/support/ratings';
import { findCard } from '@/test/support/word-study';

function createLog(date: string, minutes: number) {
  return { date, minutes, durationSec: minutes * 60 };
}

const HISTORY: LearnerOptions['records'] = {
  studyLogs: {
    '2026-02-10_phone': createLog('2026-02-10', 31),
    '2026-03-01_phone': createLog('2026-03-01', 8),
    '2026-03-02_phone': createLog('2026-03-02', 10),
    '2026-03-02_tablet': createLog('2026-03-02', 3),
  },
  checkIns: Object.fromEntries(
    ['2026-02-28', '2026-03-01'].map((date) => [date, { date, newCount: 5, reviewCount: 0 }]),
  ),
  wordProgress: {
    [createWordId('book')]: createProgress({ stage: 2, nextReviewAt: 1 }),
    [createWordId('pen')]: createProgress({ stage: 8, status: 'mastered', nextReviewAt: null }),
  },
  attempts: {
    first: {
      exerciseId: 'a',
      kind: 'listening',
      answers: [],
      score: 80,
      durationSec: 60,
      createdAt: 1,
    },
  },
};

async function openStats() {
  const app = await launchOnKnownDate({ records: HISTORY });
  await app.pressTab('Stats');
  await app.findByText('Minutes a day');
  return app;
}

it('offers a new learner the first words', async () => {
  const app = await launchAsLearner();
  await app.pressTab('Stats');
  await app.findByText('No stats yet');

  await app.pressButton('Study words');

  expect(await findCard(app, 'schoolbag')).toBeTruthy();
});

it('shows every figure offline, from the Home tile', async () => {
  const app = await launchOnKnownDate({ records: HISTORY });
  app.device.setOnline(false);

  await app.pressButton('Stats, 13 min this week');

  await app.findByText('21 min in all · 3 a day');
  for (const label of [
    '2 Mar: 13 min',
    'Words learned 2',
    'Mastered 1',
    'Listening average 80',
    'Reading average No score yet',
    '2-day streak',
    '1 Mar: checked in',
    '2 Mar: not checked in',
    'Stage 2: 1 word',
    '2 Mar: 1 review',
  ]) {
    expect(await app.findByLabelText(label)).toBeTruthy();
  }
});

it('shows the value of a tapped bar in the 30-day chart', async () => {
  const app = await openStats();
  await app.pressTab('30 days');

  await app.pressButton('10 Feb: 31 min');

  expect(await app.findByText('10 Feb: 31 min')).toBeTruthy();
});

it("shows the previous month's check-ins", async () => {
  const app = await openStats();

  await app.pressButton('Previous month');

  expect(await app.findByLabelText('28 Feb: checked in')).toBeTruthy();
});

it("charts the tutors' ratings, oldest first, only while online", async () => {
  const app = await launchOnKnownDate({ records: HISTORY });
  await seedRatings(app.user.uid, [
    [2, 3, 3],
    [4, 3, 5],
  ]);
  await app.pressTab('Stats');
  await app.findByLabelText('Fluency, oldest first: 2, 4');

  app.device.setOnline(false);

  await waitFor(() => expect(app.queryByText('Ratings from your tutors')).toBeNull());
});

it('has no ratings chart without feedback', async () => {
  const app = await openStats();

  expect(app.queryByText('Ratings from your tutors')).toBeNull();
});
