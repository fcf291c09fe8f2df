import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createClipPlayer } from './clip-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

async function startClip(play = jest.fn()) {
  const player = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play,
    pause: jest.fn(),
    release: jest.fn(),
    remove: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const clipPlayer = createClipPlayer();
  const outcome = clipPlayer.play('https://example.com/book.mp3').catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { clipPlayer, player, outcome, reportStatus: player.addListener.mock.calls[0][1] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('turns recording mode off for playback', async () => {
  await startClip();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

it('releases the player when the clip ends', async () => {
  const { player, outcome, reportStatus } = await startClip();

  reportStatus({ isLoaded: true, didJustFinish: true });
  await outcome;

  expect(player.release).toHaveBeenCalledTimes(1);
});

it('silences the player when stopped', async () => {
  const { clipPlayer, player, outcome } = await startClip();

  clipPlayer.stop();
  await outcome;

  expect(player.pause).toHaveBeenCalledTimes(1);
});

it('rejects with audio-failed when the clip does not load', async () => {
  const { outcome } = await startClip();

  await jest.advanceTimersByTimeAsync(4000);

  expect(await outcome).toMatchObject({ reason: 'audio-failed' });
});

it('rejects with audio-failed when playback fails after loading', async () => {
  const { outcome, reportStatus } = await startClip();

  reportStatus({ isLoaded: true, error: 'Decoding failed' });

  expect(await outcome).toMatchObject({ reason: 'audio-failed' });
});

it('rejects with audio-failed when the audio session cannot be activated', async () => {
  const { outcome } = await startClip(
    jest.fn(() => {
      throw new Error('Session activation failed');
    }),
  );

  expect(await outcome).toMatchObject({ reason: 'audio-failed' });
});
