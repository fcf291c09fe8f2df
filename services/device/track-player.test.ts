import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setImmediate } from 'node:timers/promises';

import { createTrackPlayer } from './track-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const TRACK = { uri: 'file:///gate.m4a', title: 'At the School Gate' };
const PLAYER_METHODS =
  'addListener removeAllListeners play pause seekTo setPlaybackRate setActiveForLockScreen clearLockScreenControls remove release';

function loadTrack() {
  const nativePlayer = Object.fromEntries(
    PLAYER_METHODS.split(' ').map((name) => [name, jest.fn()]),
  );
  nativePlayer.seekTo.mockResolvedValue(undefined);
  jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer);
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  const player = createTrackPlayer();
  player.load(TRACK);
  const reportStatus = (status: object) =>
    nativePlayer.addListener.mock.calls[0][1]({ currentTime: 12, duration: 40, ...status });
  return { player, nativePlayer, reportStatus };
}

it('plays in the background, in silent mode and with recording mode off', () => {
  loadTrack().player.play();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    allowsRecording: false,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

it('shows the title on the lock screen while playing', async () => {
  const { player, nativePlayer } = loadTrack();

  player.play();
  await setImmediate();

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'At the School Gate' },
    { showSeekBackward: true },
  );
});

it('keeps the position when an interruption pauses playback', () => {
  const { player, reportStatus } = loadTrack();
  reportStatus({ playing: true });

  reportStatus({ playing: false });

  expect(player.state.getState()).toMatchObject({ isPlaying: false, positionSec: 12 });
});

it('restores the speed when playback resumes at another rate', () => {
  const { player, nativePlayer, reportStatus } = loadTrack();
  player.setSpeed(0.75);
  nativePlayer.setPlaybackRate.mockClear();

  reportStatus({ playing: true, playbackRate: 1 });

  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
});

it.each([
  [1, true],
  [0, false],
])('pauses the native player %i times when playing is %s', (expectedCount, playing) => {
  const { player, nativePlayer, reportStatus } = loadTrack();
  reportStatus({ playing });

  player.pause();

  expect(nativePlayer.pause).toHaveBeenCalledTimes(expectedCount);
});

it('pauses and rewinds at the end', () => {
  const { player, nativePlayer, reportStatus } = loadTrack();

  reportStatus({ playing: true, didJustFinish: true, currentTime: 40 });

  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
  expect(player.state.getState()).toMatchObject({ isPlaying: false, positionSec: 0 });
});

it('seeks with zero tolerance', () => {
  const { player, nativePlayer } = loadTrack();

  player.seekTo(7.5);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(7.5, 0, 0);
});

it('applies the speed to a track that is loaded later', () => {
  const { player, nativePlayer } = loadTrack();
  player.unload();
  player.setSpeed(0.75);

  player.load(TRACK);

  expect(nativePlayer.setPlaybackRate).toHaveBeenLastCalledWith(0.75, 'high');
});

it('reports a decoding error', () => {
  const { player, reportStatus } = loadTrack();

  reportStatus({ error: 'Source error' });

  expect(player.state.getState().hasFailed).toBe(true);
});

it('releases the native player on unloading', () => {
  const { player, nativePlayer } = loadTrack();

  player.unload();

  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
});

it('does not start when it is unloaded while the audio mode changes', async () => {
  const { player, nativePlayer } = loadTrack();

  player.play();
  player.unload();
  await setImmediate();

  expect(nativePlayer.play).not.toHaveBeenCalled();
});
