import { createStore } from 'zustand';

import { INITIAL_TRACK_STATE, type TrackPlayer } from '@/services/device/track-player';

const DURATION_SEC = 60;

/** A player whose position moves only by `seekTo`. */
export function createFakeTrackPlayer() {
  const state = createStore(() => INITIAL_TRACK_STATE);
  return {
    state,
    load: jest.fn(() => state.setState({ ...INITIAL_TRACK_STATE, durationSec: DURATION_SEC })),
    unload: jest.fn(() => state.setState(INITIAL_TRACK_STATE)),
    play: () => state.setState({ isPlaying: true }),
    pause: () => state.setState({ isPlaying: false }),
    seekTo: (positionSec: number) => state.setState({ positionSec }),
    setSpeed: jest.fn(),
  } satisfies TrackPlayer;
}
