import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { createStore, type StoreApi } from 'zustand';

export interface TrackState {
  isPlaying: boolean;
  positionSec: number;
  /** 0 until the file has loaded. */
  durationSec: number;
  hasFailed: boolean;
}

export const INITIAL_TRACK_STATE: TrackState = {
  isPlaying: false,
  positionSec: 0,
  durationSec: 0,
  hasFailed: false,
};

/** Plays one seekable recording, also while the screen is locked. It rewinds at the end. */
export interface TrackPlayer {
  /** Follows the native player, so it reflects interruptions and the lock screen's controls. */
  state: StoreApi<TrackState>;
  /** Replaces any loaded track, paused at 0. `title` appears on the lock screen. */
  load(track: { uri: string; title: string }): void;
  unload(): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** Also applies to tracks that are loaded later. */
  setSpeed(speed: number): void;
}

const STATUS_INTERVAL_MS = 200;
/** The default tolerance on iOS is unlimited, which can skip the start of a transcript line. */
const SEEK_TOLERANCE_MS = 0;

/** `doNotMix` pauses playback during a call, and the lock screen's controls require it. */
function enterBackgroundPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}

class ExpoTrackPlayer implements TrackPlayer {
  readonly state = createStore(() => INITIAL_TRACK_STATE);
  private player: AudioPlayer | null = null;
  private title = '';
  private speed = 1;

  load({ uri, title }: { uri: string; title: string }): void {
    this.unload();
    this.title = title;
    this.player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    this.player.addListener('playbackStatusUpdate', (status) => this.applyStatus(status));
    this.setSpeed(this.speed);
  }

  unload(): void {
    const { player } = this;
    if (!player) return;
    this.player = null;
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.clearLockScreenControls();
    player.remove();
    player.release();
    this.state.setState(INITIAL_TRACK_STATE);
  }

  play(): void {
    // A pronunciation or a recording may have changed the audio mode since the last call.
    enterBackgroundPlaybackMode()
      .then(() => {
        // Android stops background playback after about 3 minutes without these controls.
        this.player?.setActiveForLockScreen(
          true,
          { title: this.title },
          { showSeekBackward: true },
        );
        this.player?.play();
      })
      .catch(() => this.reportFailure());
  }

  pause(): void {
    // On iOS each native pause deactivates the audio session, which cuts off synthesized speech.
    if (this.state.getState().isPlaying) this.player?.pause();
  }

  seekTo(positionSec: number): void {
    this.state.setState({ positionSec });
    this.player
      ?.seekTo(positionSec, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS)
      .catch(() => this.reportFailure());
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    this.player?.setPlaybackRate(speed, 'high');
  }

  private applyStatus(status: AudioStatus): void {
    if (status.error) return this.reportFailure();
    this.state.setState({
      isPlaying: status.playing && !status.didJustFinish,
      positionSec: status.currentTime,
      durationSec: status.duration,
    });
    // iOS resumes at normal speed after a call.
    if (status.playing && status.playbackRate !== this.speed) this.setSpeed(this.speed);
    if (status.didJustFinish) {
      // Without the pause, Android starts playing again after the seek.
      this.player?.pause();
      this.seekTo(0);
    }
  }

  private reportFailure(): void {
    this.state.setState({ isPlaying: false, hasFailed: true });
  }
}

export function createTrackPlayer(): TrackPlayer {
  return new ExpoTrackPlayer();
}
