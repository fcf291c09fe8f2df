import { fireEvent, waitFor } from '@testing-library/react-native';

import { launchApp, launchAsLearner } from '@/test/support/app';
import {
  chooseOptions,
  getTrackPlayer,
  openExercise,
  openList,
  openSchoolGate,
  submitFourCorrect,
} from '@/test/support/exercise-actions';
import { SCHOOL_GATE } from '@/test/support/exercises';

async function downloadSchoolGate() {
  const app = await openList('Listening');
  await app.pressButton('Download At the School Gate');
  await app.findByRole('button', { name: 'Remove the audio of At the School Gate' });
  return app;
}

it('plays a download offline after a restart', async () => {
  const firstRun = await downloadSchoolGate();
  firstRun.device.setOnline(false);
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

it('downloads again on reconnecting after the connection dropped', async () => {
  const app = await launchAsLearner();
  jest.spyOn(app.device.dependencies.audioFiles, 'download').mockImplementationOnce(async () => {
    app.device.setOnline(false);
    throw new Error('Connection reset');
  });
  await openExercise(app, 'Listening', SCHOOL_GATE.title);
  await app.findByText("You're offline, and this audio isn't downloaded yet.");

  app.device.setOnline(true);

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

  await app.pressButton('Script');

  await app.findByText('The script opens after you submit.');
  expect(app.queryByRole('button', { name: 'Replay line 1' })).toBeNull();
});

it('pauses and rewinds on submitting', async () => {
  const app = await openSchoolGate();
  getTrackPlayer(app).state.setState({ isPlaying: true, positionSec: 30 });
  await chooseOptions(app, SCHOOL_GATE.correctOptions);

  await app.pressButton('Submit (5 / 5)');

  await waitFor(() =>
    expect(getTrackPlayer(app).state.getState()).toMatchObject({
      isPlaying: false,
      positionSec: 0,
    }),
  );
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

it('keeps the explanations mounted while the transcript is open', async () => {
  const app = await launchAsLearner();
  await submitFourCorrect(app);
  const score = app.getByText('4 of 5 correct');
  await app.pressButton('Script');
  await app.findByRole('button', { name: 'Replay line 1' });

  await app.pressButton('Script');

  expect((await app.findByText('4 of 5 correct')) === score).toBe(true);
});

it('removes a download from the Downloads screen', async () => {
  const app = await downloadSchoolGate();
  await app.pressButton('Downloads');
  await app.findByText(/^1 recording, \d+ KB$/);

  await app.pressButton('Remove the audio of At the School Gate');
  await app.pressButton('Remove');

  expect(await app.findByText('No downloads yet')).toBeOnTheScreen();
});
