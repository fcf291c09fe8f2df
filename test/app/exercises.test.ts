import { fireEvent, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns';

import { getUserState, watchProfileAndWallet } from '@/services/profile-service';
import { launchApp, launchAs, launchAsLearner, type RunningApp } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import {
  chooseOptions,
  getTrackPlayer,
  openExercise,
  pressExercise,
  submitFourCorrect,
} from '@/test/support/exercise-actions';
import {
  CAKE_FOR_MUM,
  createAttempt,
  createMistakes,
  ROOF_GARDEN,
  SCHOOL_GATE,
} from '@/test/support/exercises';
import {
  createLearner,
  createProgress,
  createWordId,
  type LearnerOptions,
} from '@/test/support/learners';

async function openList(tile: 'Listening' | 'Reading', options?: LearnerOptions) {
  const app = await launchAsLearner(options);
  await app.pressButton(new RegExp(`^${tile},`));
  return app;
}

async function openSchoolGate(options?: LearnerOptions) {
  const app = await launchAsLearner(options);
  await openExercise(app, 'Listening', SCHOOL_GATE.title);
  await app.findByRole('button', { name: 'Play', disabled: false });
  return app;
}

async function chooseFilter(app: RunningApp, menu: string, value: string) {
  await app.pressButton(menu);
  await app.pressRadio(value);
}

async function downloadSchoolGate() {
  const app = await openList('Listening');
  await app.pressButton('Download At the School Gate');
  await app.findByRole('button', { name: 'Remove the audio of At the School Gate' });
  return app;
}

describe('lists', () => {
  it('shows "You\'re offline" for an uncached list, with a retry', async () => {
    // Home downloads the list when it is online, so the first sync runs without the UI.
    const device = new TestDevice();
    const user = await createLearner();
    const account = await device.openAccount(user);
    const stopWatching = watchProfileAndWallet(account, jest.fn());
    await account.sync.syncAll();
    await waitFor(async () => expect(await getUserState(account)).not.toBeNull());
    stopWatching();
    await device.setOnline(false);
    const app = await launchAs(user, device);
    await app.pressButton(/^Listening,/);
    await app.findByText("You're offline");
    await app.pressButton('Try again');

    await app.device.setOnline(true);

    expect(await app.findByText(SCHOOL_GATE.title)).toBeOnTheScreen();
  });

  it('starts the first exercise from the hint for no attempts', async () => {
    const app = await openList('Listening');
    await app.findByText('No attempts yet. Try the first one.');

    await app.pressButton('Start');

    expect(await app.findByText('1. What time is it now?')).toBeOnTheScreen();
  });

  it("opens on the learner's level", async () => {
    const app = await openList('Reading', { profile: { stage: 'junior_secondary' } });

    expect(
      await app.findByRole('button', { name: 'Intermediate', selected: true }),
    ).toBeOnTheScreen();
  });

  it('shows the best of several scores', async () => {
    const attempts = {
      first: createAttempt(SCHOOL_GATE.id, 'listening', 80, 1),
      second: createAttempt(SCHOOL_GATE.id, 'listening', 40, 2),
    };
    const app = await openList('Listening', { records: { attempts } });

    expect(await app.findByText('Best score 80')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    const app = await openList('Reading');
    await chooseFilter(app, 'Exam', '中考');
    await app.findByText('Nothing matches');

    await app.pressButton('Clear filters');

    expect(await app.findByText(ROOF_GARDEN.title)).toBeOnTheScreen();
  });

  it('finds an imported listening past paper by exam type, level and year', async () => {
    const app = await openList('Listening');

    await chooseFilter(app, 'Exam', '中考');
    await chooseFilter(app, 'Year', '2019');

    expect(await app.findByRole('button', { name: /^Meeting at the Library/ })).toHaveTextContent(
      /2019 Past paper/,
    );
    expect(app.queryByText('2027 Practice')).toBeNull();
  });

  it('finds an imported reading past paper by edition, level and year', async () => {
    const app = await openList('Reading');

    await app.pressButton('Intermediate');
    await chooseFilter(app, 'Textbook', '人教版');
    await chooseFilter(app, 'Year', '2019');

    expect(await app.findByRole('button', { name: /^The School Garden/ })).toHaveTextContent(
      /2019 Past paper/,
    );
  });
});

describe('membership', () => {
  it('leads a non-member from a premium exercise to the Store', async () => {
    const app = await openList('Listening');
    await chooseFilter(app, 'Exam', '小升初');

    await pressExercise(app, CAKE_FOR_MUM.title);

    expect(await app.findByRole('heading', { name: 'Membership and sessions' })).toBeOnTheScreen();
  });

  it('locks a cached premium exercise when the membership expires', async () => {
    const app = await openList('Listening', {
      wallet: { memberUntil: Date.now() + hoursToMilliseconds(1) },
    });
    await chooseFilter(app, 'Exam', '小升初');
    await pressExercise(app, CAKE_FOR_MUM.title);
    await app.pressButton('Play');

    app.device.clock.advance(hoursToMilliseconds(2));
    await app.device.setOnline(false);

    expect(await app.findByText('For members')).toBeOnTheScreen();
    await waitFor(() => expect(getTrackPlayer(app).state.getState().isPlaying).toBe(false));
  });
});

describe('answering', () => {
  it('keeps the choices after leaving', async () => {
    const app = await openSchoolGate();
    await app.pressRadio('C. A paper boat.');
    await app.pressButton('Back');

    await pressExercise(app, SCHOOL_GATE.title);

    expect(
      await app.findByRole('radio', { name: 'C. A paper boat.', checked: true }),
    ).toBeOnTheScreen();
  });

  it('asks before submitting unanswered questions, and counts them wrong', async () => {
    const app = await launchAsLearner();
    await openExercise(app, 'Reading', ROOF_GARDEN.title);
    await chooseOptions(app, ['A. Before class.', 'D. Forty.']);

    await app.pressButton('Submit (2 / 5)');
    await app.findByText('3 questions are unanswered');
    await app.pressButton('Submit anyway');

    expect(await app.findByLabelText('Score 40')).toBeOnTheScreen();
  });

  it('marks a higher score on a second attempt as a new best', async () => {
    const app = await launchAsLearner();
    await submitFourCorrect(app);

    await app.pressButton('Redo');
    await app.findByRole('button', { name: 'Submit (0 / 5)' });
    await chooseOptions(app, SCHOOL_GATE.correctOptions);
    await app.pressButton('Submit (5 / 5)');

    expect(await app.findByText('New best')).toBeOnTheScreen();
  });

  it('opens the next exercise after a submission', async () => {
    const app = await launchAsLearner();
    await submitFourCorrect(app);

    await app.pressButton('Next exercise');

    expect(await app.findByRole('heading', { name: 'Fruit for Grandma' })).toBeOnTheScreen();
  });
});

describe('audio', () => {
  it('plays a download offline after a restart', async () => {
    const firstRun = await downloadSchoolGate();
    await firstRun.device.setOnline(false);
    firstRun.kill();
    const app = launchApp(firstRun.device);

    await openExercise(app, 'Listening', SCHOOL_GATE.title);
    await app.pressButton('Play');

    const [file] = await app.device.dependencies.audioFiles.list(firstRun.user.uid);
    expect(await app.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(getTrackPlayer(app).load).toHaveBeenCalledWith({
      uri: file.uri,
      title: SCHOOL_GATE.title,
    });
  });

  it('recovers from a failed download on retry', async () => {
    const app = await launchAsLearner();
    jest
      .spyOn(app.device.dependencies.audioFiles, 'download')
      .mockRejectedValueOnce(new Error('Connection reset'));
    await openExercise(app, 'Listening', SCHOOL_GATE.title);
    await app.findByText("The audio didn't load. Please try again.");

    await app.pressButton('Try again');

    expect(await app.findByRole('button', { name: 'Play', disabled: false })).toBeOnTheScreen();
  });

  it('reports a file that the player cannot decode', async () => {
    const app = await openSchoolGate();

    getTrackPlayer(app).state.setState({ hasFailed: true });

    expect(await app.findByText("The audio didn't load. Please try again.")).toBeOnTheScreen();
  });

  it("starts at the study plan's speed", async () => {
    const app = await openSchoolGate({ plan: { speed: 0.75 } });

    expect(getTrackPlayer(app).setSpeed).toHaveBeenLastCalledWith(0.75);
  });

  it('changes to the next speed', async () => {
    const app = await openSchoolGate();

    await app.pressButton('Speed 1×');

    await waitFor(() => expect(getTrackPlayer(app).setSpeed).toHaveBeenLastCalledWith(1.25));
  });

  it.each([
    ['Rewind 5 seconds', 25],
    ['Play from the start', 0],
  ])('"%s" moves from 30 s to %d s', async (button, expectedSec) => {
    const app = await openSchoolGate();
    fireEvent(app.getByLabelText('Playback position'), 'slidingComplete', 30);

    await app.pressButton(button);

    expect(getTrackPlayer(app).state.getState().positionSec).toBe(expectedSec);
  });

  it('stops on leaving', async () => {
    const app = await openSchoolGate();
    await app.pressButton('Play');

    await app.pressButton('Back');

    await waitFor(() => expect(getTrackPlayer(app).unload).toHaveBeenCalledTimes(1));
  });

  it('withholds the transcript until the answers are submitted', async () => {
    const app = await openSchoolGate();

    expect(app.getByRole('button', { name: 'Script' })).toBeDisabled();
  });

  it('replays a tapped transcript line', async () => {
    const app = await launchAsLearner();
    await submitFourCorrect(app);
    await app.findByRole('button', { name: 'Play', disabled: false });
    await app.pressButton('Script');

    fireEvent.press(await app.findByText('嗨，埃米！八点了，我迟到了！'));

    expect(getTrackPlayer(app).state.getState()).toMatchObject({
      isPlaying: true,
      positionSec: 5.94,
    });
  });

  it('removes a download from the Downloads screen', async () => {
    const app = await downloadSchoolGate();
    await app.pressButton('Downloads');
    await app.findByText(/^1 recording, \d+ KB$/);

    await app.pressButton('Remove the audio of At the School Gate');
    await app.pressButton('Remove');

    expect(await app.findByText('No downloads yet')).toBeOnTheScreen();
  });
});

describe('mistake book', () => {
  async function retryFirstQuestion(option: string) {
    const app = await openList('Listening', {
      records: {
        attempts: { first: createAttempt(SCHOOL_GATE.id, 'listening', 80) },
        mistakes: createMistakes(SCHOOL_GATE.id, 'listening', [1]),
      },
    });
    await app.pressButton('Mistakes 1');
    await pressExercise(app, SCHOOL_GATE.title);
    await app.pressRadio(option);
    await app.pressButton('Submit (1 / 1)');
    await app.pressButton('Done');
    return app;
  }

  it('collects a wrong answer', async () => {
    const app = await launchAsLearner();
    await submitFourCorrect(app);

    await app.pressButton('Back');
    await app.pressButton('Mistakes 1');

    expect(await app.findByText(/^Listening · 1 mistake/)).toBeOnTheScreen();
  });

  it('drops a question once it is answered correctly', async () => {
    const app = await retryFirstQuestion('B. 7:40.');

    expect(await app.findByText('No mistakes')).toBeOnTheScreen();
  });

  it('changes no score on a retry', async () => {
    const app = await retryFirstQuestion('B. 7:40.');

    await app.pressButton('Back');
    await app.findByRole('button', { name: 'Mistakes 0' });

    expect(app.getByText('1 done · average 80')).toBeOnTheScreen();
  });
});

describe('vocabulary', () => {
  it('counts learned and already-known words in the coverage', async () => {
    const app = await openList('Reading', {
      records: {
        wordProgress: {
          [createWordId('garden')]: createProgress(),
          [createWordId('tomato')]: createProgress(),
        },
        knownWords: { [createWordId('school')]: {}, [createWordId('kitchen')]: {} },
      },
    });
    await app.pressButton('Intermediate');

    await chooseFilter(app, 'Year', '2019');

    // 4 of the 18 distinct headwords of "The School Garden".
    expect(await app.findByText(/22% of words known/)).toBeOnTheScreen();
  });

  it('offers the unfamiliar words before starting', async () => {
    const app = await launchAsLearner();
    await openExercise(app, 'Reading', ROOF_GARDEN.title);

    await app.pressButton('Learn 20 new words first');
    await app.pressButton('Study these words');

    expect(await app.findByText(/1 \/ 20/)).toBeOnTheScreen();
  });

  it('opens the entry of a word in the passage', async () => {
    const app = await launchAsLearner();
    await openExercise(app, 'Reading', ROOF_GARDEN.title);

    fireEvent.press(await app.findByText('bowls'));

    expect(await app.findByRole('heading', { name: 'bowl' })).toBeOnTheScreen();
  });
});

it('changes the text size of a passage', async () => {
  const app = await launchAsLearner();
  await openExercise(app, 'Reading', ROOF_GARDEN.title);

  await app.pressButton('Text size');
  await app.pressRadio('Extra large');

  await waitFor(() =>
    expect(app.getByText(/^Our school is in a busy city/)).toHaveStyle({ fontSize: 23 }),
  );
});
