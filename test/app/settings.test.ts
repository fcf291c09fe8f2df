import { fireEvent, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns';

import { launchApp, launchAs, launchAsLearner, type RunningApp } from '@/test/support/app';
import { getTrackPlayer, openExercise } from '@/test/support/exercise-actions';
import { SCHOOL_GATE } from '@/test/support/exercises';
import { createTutor } from '@/test/support/tutoring';
import { findCard } from '@/test/support/word-study';

async function openSettings() {
  const app = await launchAsLearner();
  await app.pressTab('Me');
  return app;
}

async function chooseSetting(app: RunningApp, row: string, choice: string) {
  await app.pressButton(new RegExp(row));
  await app.pressRadio(choice);
  await app.findByRole('button', { name: new RegExp(choice) });
}

async function startRound(app: RunningApp) {
  await app.pressTab('Home');
  await app.pressButton('Start studying');
  await findCard(app, 'schoolbag');
}

async function typeName(app: RunningApp, name: string) {
  await app.pressButton(/Name/);
  await app.typeText('Your name', name);
}

it('applies a new quota from tomorrow', async () => {
  const app = await openSettings();
  await app.pressButton(/Daily new words/);
  await app.pressTab('30');
  await app.pressButton('Save');
  await app.findByText('5 today, 30 from tomorrow');
  await app.pressTab('Home');
  await app.findByLabelText('New words 5');

  app.device.setForeground(false);
  app.device.clock.advance(hoursToMilliseconds(24));
  app.device.setForeground(true);

  expect(await app.findByLabelText('New words 30')).toBeOnTheScreen();
});

it('plays listening audio at the chosen speed', async () => {
  const app = await openSettings();
  await chooseSetting(app, 'Listening speed', '1.25×');

  await app.pressTab('Home');
  await openExercise(app, 'Listening', SCHOOL_GATE.title);

  await waitFor(() => expect(getTrackPlayer(app).setSpeed).toHaveBeenLastCalledWith(1.25));
});

it('pronounces words in the chosen accent', async () => {
  const app = await openSettings();
  await chooseSetting(app, 'Pronunciation', 'British');

  await startRound(app);

  await waitFor(() =>
    expect(app.device.dependencies.speech.speak).toHaveBeenCalledWith('schoolbag', {
      accent: 'uk',
    }),
  );
});

it('shows cards silently when "Say words aloud" is off', async () => {
  const app = await openSettings();
  fireEvent(await app.findByRole('switch', { name: 'Say words aloud' }), 'valueChange', false);

  await startRound(app);

  expect(app.device.dependencies.speech.speak).not.toHaveBeenCalled();
});

it('studies the book chosen from the word book row', async () => {
  const app = await openSettings();
  await app.pressButton(/Word book/);
  await app.pressButton(/^中考词汇/);
  await app.findByText('Now studying 中考词汇');

  await app.pressButton('Back');
  await app.pressTab('Home');

  expect(await app.findByRole('button', { name: /^Words, 中考词汇/ })).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  const app = await openSettings();
  await app.pressButton(/Language/);
  await app.pressRadio('简体中文');
  await app.findByRole('tab', { name: '我的' });

  app.kill();

  expect(await launchApp(app.device).findByRole('tab', { name: '首页' })).toBeOnTheScreen();
});

describe('display name', () => {
  it('greets the learner on Home, trimmed', async () => {
    const app = await openSettings();
    await typeName(app, '  Lan ');
    await app.pressButton('Save');
    await app.findByRole('heading', { name: 'Lan' });

    await app.pressTab('Home');

    expect(await app.findByText('Lan, your words are ready')).toBeOnTheScreen();
  });

  it('cannot be saved with 31 characters', async () => {
    const app = await openSettings();

    await typeName(app, 'a'.repeat(31));

    await app.findByText('A name can have up to 30 characters.');
    expect(app.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the typed text when saving fails offline', async () => {
    const app = await openSettings();
    app.device.setOnline(false);
    await typeName(app, 'Lan');

    await app.pressButton('Save');

    await app.findByText("You're offline. Connect and try again.");
    expect(app.getByDisplayValue('Lan')).toBeOnTheScreen();
  });
});

it('shows an offline change as waiting until it has synced', async () => {
  const app = await openSettings();
  app.device.setOnline(false);
  await chooseSetting(app, 'Pronunciation', 'British');
  await app.findByText(/^1 change waiting to sync/);

  app.device.setOnline(true);

  expect(await app.findByText(/^Synced/)).toBeOnTheScreen();
});

it('says why a waiting change could not be synced', async () => {
  const app = await openSettings();
  app.device.setOnline(false);
  await chooseSetting(app, 'Pronunciation', 'British');

  await app.pressButton(/waiting to sync/);

  expect(await app.findByText(/^1 change waiting to sync\s+You're offline/)).toBeOnTheScreen();
});

it('shows the size of downloaded audio', async () => {
  const app = await openSettings();
  await app.findByText('No audio on this phone');
  await app.pressTab('Home');
  await app.pressButton(/^Listening,/);
  await app.pressButton(`Download ${SCHOOL_GATE.title}`);
  await app.findByRole('button', { name: `Remove the audio of ${SCHOOL_GATE.title}` });

  await app.pressButton('Back');
  await app.pressTab('Me');

  expect(await app.findByText(/^\d+ KB$/)).toBeOnTheScreen();
});

it('opens the screen of each linking row', async () => {
  const app = await openSettings();

  for (const title of [
    'Membership and sessions',
    'Downloads',
    'Privacy Policy',
    'Delete account',
  ]) {
    await app.pressButton(new RegExp(title));
    await app.findByRole('heading', { name: title });
    await app.pressButton('Back');
  }

  expect(await app.findByText('Oriole 1.2.3')).toBeOnTheScreen();
});

it('shows a tutor no learner setting', async () => {
  const app = await launchAs(await createTutor());

  await app.pressTab('Me');

  await app.findByText('Session reminders');
  expect(app.queryByText(/^(Study plan|Daily|Downloads|Membership|Word book|Name)/)).toBeNull();
});
