import { fireEvent, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { AppError } from '@/domain/app-error';
import { getToday } from '@/services/clock';
import { adminFirestore } from '@/test/support/admin';
import { expectUploaded, launchApp, launchAsLearner } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { createProgress, createWordId, FIRST_HEADWORDS } from '@/test/support/learners';
import {
  answerKnow,
  findCard,
  LIBRARY_DUE,
  pressAsSecondTap,
  startRound,
} from '@/test/support/word-study';

describe('a round', () => {
  it('takes Know tapped twice within 80 ms as one answer', async () => {
    const app = await startRound();
    await answerKnow(app, ['schoolbag']);
    await findCard(app, 'book');

    await pressAsSecondTap(app, /^Know,/);
    await app.pressButton('Close');

    expect(await app.findByLabelText('New words 4')).toBeOnTheScreen();
  });

  it('shows the next interval on each grade button', async () => {
    const app = await startRound(LIBRARY_DUE);

    for (const name of ['Forgot, in 5 min', 'Vague, in 12 h', 'Know, in 2 days']) {
      expect(await app.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('starts with a due review, its meaning covered', async () => {
    const app = await startRound(LIBRARY_DUE);

    await findCard(app, 'library');

    expect(app.queryByText('图书馆')).toBeNull();
  });

  it('starts with a review that fell due while Home was open', async () => {
    const nextReviewAt = Date.now() + minutesToMilliseconds(30);
    const wordProgress = { [createWordId('library')]: createProgress({ nextReviewAt }) };
    const app = await launchAsLearner({ records: { wordProgress } });
    await app.findByLabelText('Reviews 0');

    app.device.clock.advance(hoursToMilliseconds(1));
    await app.pressButton('Start studying');

    expect(await findCard(app, 'library')).toBeOnTheScreen();
  });

  it('keeps a star that was added after the answer when that answer is undone', async () => {
    const app = await startRound(LIBRARY_DUE);
    await app.pressButton(/^Forgot,/);
    await app.pressButton('Add to My Words');
    await app.pressButton('Next word');

    await app.pressButton('Undo last answer');

    expect(await app.findByRole('button', { name: 'Remove from My Words' })).toBeOnTheScreen();
  });

  it('shows the meaning of a covered card after Vague', async () => {
    const app = await startRound(LIBRARY_DUE);

    await app.pressButton(/^Vague,/);

    expect(await app.findByText('图书馆')).toBeOnTheScreen();
  });

  it('adds a word that falls due meanwhile to its end', async () => {
    const app = await startRound();
    await answerKnow(app, ['schoolbag']);

    app.device.clock.advance(minutesToMilliseconds(5));
    await answerKnow(app, FIRST_HEADWORDS.slice(1, 5));

    expect(await findCard(app, 'schoolbag')).toBeOnTheScreen();
  });

  it('returns the quota when the answer to a new word is undone', async () => {
    const app = await startRound();
    await answerKnow(app, ['schoolbag', 'book']);

    await app.pressButton('Undo last answer');
    await findCard(app, 'book');
    await app.pressButton('Close');

    expect(await app.findByLabelText('New words 4')).toBeOnTheScreen();
  });

  it('restores the stage when the answer to a review is undone', async () => {
    const app = await startRound(LIBRARY_DUE);
    await app.pressButton(/^Forgot,/);

    await app.pressButton('Undo last answer');

    const path = `users/${app.user.uid}/wordProgress/${createWordId('library')}`;
    await expectUploaded(app, path, { stage: 4, lapses: 0, updatedAt: app.device.clock.now() });
  });

  it("offers the new day's words instead of a check-in after midnight", async () => {
    const app = await startRound();
    await answerKnow(app, FIRST_HEADWORDS.slice(0, 5));
    await app.findByRole('button', { name: 'Check in' });

    app.device.clock.advance(hoursToMilliseconds(24));
    await app.pressButton('Check in');

    expect(await findCard(app, 'desk')).toBeOnTheScreen();
    expect(await app.findByText(/^It's a new day/)).toBeOnTheScreen();
  });

  it('counts from 1 again when it continues into a new day', async () => {
    const app = await startRound();
    await answerKnow(app, FIRST_HEADWORDS.slice(0, 5));
    await app.findByRole('button', { name: 'Check in' });

    app.device.clock.advance(hoursToMilliseconds(24));
    await app.pressButton('Check in');

    expect(await app.findByText('Words 1 / 10')).toBeOnTheScreen();
  });

  it('leaves Home in the stack when it is closed during the check-in write', async () => {
    const app = await startRound();
    await answerKnow(app, FIRST_HEADWORDS.slice(0, 5));
    await app.pressButton('Check in');

    fireEvent.press(app.getByRole('button', { name: 'Close' }));

    expect(await app.findByText('Well done today, Mei')).toBeOnTheScreen();
  });

  it('logs its minutes, without the idle time', async () => {
    const app = await startRound();
    await findCard(app, 'schoolbag');

    app.device.clock.advance(minutesToMilliseconds(10));
    app.device.setForeground(false);

    const logs = adminFirestore.collection(`users/${app.user.uid}/studyLogs`);
    await waitFor(async () =>
      expect((await logs.get()).docs.map((log) => log.data())).toMatchObject([
        { date: getToday(app.device.clock), minutes: 1 },
      ]),
    );
  });
});

describe('pronunciation', () => {
  it('uses the accent of the study plan', async () => {
    const app = await startRound({ plan: { accent: 'uk' } });

    await app.pressButton('Pronounce schoolbag');

    expect(app.device.dependencies.speech.speak).toHaveBeenLastCalledWith('schoolbag', {
      accent: 'uk',
    });
  });

  it('explains how to install a voice on a phone that has none', async () => {
    const device = new TestDevice();
    device.dependencies.speech.speak.mockRejectedValue(new AppError('no-voice'));
    const app = await startRound({}, device);

    await app.pressButton('Pronounce schoolbag');

    expect(await app.findByText(/^Install an English voice/)).toBeOnTheScreen();
  });
});

it('keeps a check-in made in Shanghai after the phone moves to Toronto', async () => {
  const device = new TestDevice();
  device.clock.timeZone = 'Asia/Shanghai';
  device.clock.instant = Date.parse('2026-03-10T07:00+08:00');
  const records = {
    checkIns: { '2026-03-09': { date: '2026-03-09', newCount: 5, reviewCount: 0 } },
  };
  const app = await startRound({ records }, device);
  await answerKnow(app, FIRST_HEADWORDS.slice(0, 5));
  await app.pressButton('Check in');
  await expectUploaded(app, `users/${app.user.uid}/checkIns/2026-03-10`, { date: '2026-03-10' });
  app.kill();

  device.clock.timeZone = 'America/Toronto';

  expect(await launchApp(device).findByLabelText('2-day streak')).toBeOnTheScreen();
});

it('keeps a streak through a week of daily rounds with reviews', async () => {
  const device = new TestDevice();
  device.clock.advance(-hoursToMilliseconds(7 * 24));
  const app = await launchAsLearner({}, device);

  // Each morning has 5 new words and the earlier words whose interval has passed.
  for (const cardCount of [5, 10, 15, 20, 25, 25, 30]) {
    device.clock.advance(hoursToMilliseconds(24) + minutesToMilliseconds(1));
    device.setForeground(true);
    await app.pressButton('Start studying');
    for (let index = 0; index < cardCount; index += 1) await app.pressButton(/^Know,/);
    await app.pressButton('Check in');
    await app.pressButton('Back to Home');
  }

  expect(await app.findByLabelText('7-day streak')).toBeOnTheScreen();
});
