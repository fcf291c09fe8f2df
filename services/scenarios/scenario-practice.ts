import { createStore, type StoreApi } from 'zustand';

import { AppError } from '@/domain/app-error';
import type { Scenario } from '@/domain/content/speaking';
import { findLearnerLineIndex } from '@/domain/scenario';
import type { Accent } from '@/domain/study-plan';

import type { Account } from '../account';
import type { DeviceStatusStore } from '../device/device-status';
import { pronounceText, stopPronunciation } from '../pronunciation-service';
import { markScenarioDone } from './scenario-progress-service';

/** A shorter recording is a double tap, and does not count as reading the line. */
const MIN_RECORDING_MS = 500;
const MAX_RECORDING_MS = 60_000;
const FOREGROUND_TIMEOUT_MS = 2000;

export type RecorderState =
  | { phase: 'idle' | 'denied' | 'pending' }
  | { phase: 'recording'; startedAt: number }
  | { phase: 'recorded'; uri: string };

export interface PracticeState {
  /** The line that the learner reads next; `lines.length` once the dialogue is complete. */
  lineIndex: number;
  recorder: RecorderState;
  /** The index of the line being spoken, or the learner's recording. */
  playbackSource: number | 'recording' | null;
  /** Why the latest action failed. */
  error: unknown;
}

/** Resolves once the app is in the foreground, or after `FOREGROUND_TIMEOUT_MS`. */
function waitForForeground(deviceStatus: DeviceStatusStore): Promise<void> {
  return new Promise((resolve) => {
    if (deviceStatus.getState().isForeground) return resolve();
    const timer = setTimeout(stopWaiting, FOREGROUND_TIMEOUT_MS);
    const unsubscribe = deviceStatus.subscribe(({ isForeground }) => {
      if (isForeground) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Runs one dialogue. Nothing plays while the microphone is in use. */
export class ScenarioPractice {
  readonly store: StoreApi<PracticeState>;
  /** Incremented to cancel the running playback. */
  private playbackId = 0;
  /** Incremented to cancel a recording that is still starting or stopping. */
  private recordingId = 0;
  private recordingTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly account: Account,
    readonly scenario: Scenario,
    private readonly accent: Accent,
  ) {
    this.store = createStore<PracticeState>(() => ({
      lineIndex: findLearnerLineIndex(scenario.lines, 0),
      recorder: { phase: 'idle' },
      playbackSource: null,
      error: null,
    }));
  }

  get isMicrophoneInUse(): boolean {
    const { phase } = this.store.getState().recorder;
    return phase === 'pending' || phase === 'recording';
  }

  get isLastTurn(): boolean {
    const { lines } = this.scenario;
    return findLearnerLineIndex(lines, this.store.getState().lineIndex + 1) === lines.length;
  }

  startDialogue(): Promise<void> {
    return this.startTurn(0);
  }

  /** Speaks the lines from `firstIndex` to `lastIndex`, inclusive. */
  async playLines(firstIndex: number, lastIndex: number = firstIndex): Promise<void> {
    const { account, accent, scenario } = this;
    const lines = scenario.lines.slice(firstIndex, lastIndex + 1);
    await this.playSequence(
      lines.map(({ en }, offset) => ({
        source: firstIndex + offset,
        play: () => pronounceText(account, en, { accent }),
      })),
    );
  }

  async playRecording(): Promise<void> {
    const { recorder } = this.store.getState();
    if (recorder.phase !== 'recorded') return;
    const playClip = (): Promise<void> => this.account.clipPlayer.play(recorder.uri);
    await this.playSequence([{ source: 'recording', play: playClip }]);
  }

  stopPlayback(): void {
    if (this.store.getState().playbackSource === null) return;
    this.playbackId += 1;
    stopPronunciation(this.account);
    this.store.setState({ playbackSource: null });
  }

  async startRecording(): Promise<void> {
    const { permissions, voiceRecorder, clock, deviceStatus } = this.account;
    if (this.isMicrophoneInUse) return;
    await this.changeRecorder(async (isCancelled) => {
      if (!(await permissions.request('microphone'))) return { phase: 'denied' };
      // The prompt makes the app inactive, and its answer can arrive before the app is active again.
      await waitForForeground(deviceStatus);
      if (isCancelled()) return { phase: 'idle' };
      await voiceRecorder.start();
      if (isCancelled() || !deviceStatus.getState().isForeground) {
        await voiceRecorder.discard();
        return { phase: 'idle' };
      }
      this.recordingTimer = setTimeout(() => void this.stopRecording(), MAX_RECORDING_MS);
      return { phase: 'recording', startedAt: clock.now() };
    });
  }

  /** Stops the microphone, then plays the recording back. */
  async stopRecording(): Promise<void> {
    const { voiceRecorder, clock } = this.account;
    const { recorder } = this.store.getState();
    if (recorder.phase !== 'recording') return;
    const isTooShort = clock.now() - recorder.startedAt < MIN_RECORDING_MS;
    await this.changeRecorder(async () => {
      const uri = await voiceRecorder.stop();
      if (isTooShort) throw new AppError('recording-too-short');
      return { phase: 'recorded', uri };
    });
    await this.playRecording();
  }

  /** Deletes the recording and moves on. The learner's last line marks the scenario done. */
  async completeLine(): Promise<void> {
    const { account, scenario } = this;
    const { lineIndex, recorder } = this.store.getState();
    if (recorder.phase !== 'recorded') return;
    const isCompleted = await this.changeRecorder(async () => {
      if (this.isLastTurn) await markScenarioDone(account, scenario.id);
      await account.voiceRecorder.discard();
      return { phase: 'idle' };
    }, recorder);
    if (isCompleted) await this.startTurn(lineIndex + 1);
  }

  /** For when the screen is hidden: stops playback, and deletes a recording that is in progress. */
  async suspend(): Promise<void> {
    this.stopPlayback();
    if (this.store.getState().recorder.phase === 'recording') await this.discardRecording();
  }

  /** Stops playback and the microphone, and deletes the recording. */
  async discardRecording(): Promise<void> {
    await this.changeRecorder(async () => {
      await this.account.voiceRecorder.discard();
      return { phase: 'idle' };
    });
  }

  private startTurn(firstIndex: number): Promise<void> {
    const lineIndex = findLearnerLineIndex(this.scenario.lines, firstIndex);
    this.store.setState({ lineIndex });
    return this.playLines(firstIndex, lineIndex);
  }

  private async playSequence(
    clips: { source: number | 'recording'; play(): Promise<void> }[],
  ): Promise<void> {
    if (this.isMicrophoneInUse || !this.account.deviceStatus.getState().isForeground) return;
    this.stopPlayback();
    const { playbackId } = this;
    try {
      for (const { source, play } of clips) {
        this.store.setState({ playbackSource: source, error: null });
        await play();
        if (playbackId !== this.playbackId) return;
      }
      this.store.setState({ playbackSource: null });
    } catch (error) {
      if (playbackId === this.playbackId) this.store.setState({ playbackSource: null, error });
    }
  }

  /** Keeps the recorder `pending` during `task`. Returns false if it failed or was superseded. */
  private async changeRecorder(
    task: (isCancelled: () => boolean) => Promise<RecorderState>,
    stateOnFailure: RecorderState = { phase: 'idle' },
  ): Promise<boolean> {
    this.stopPlayback();
    clearTimeout(this.recordingTimer);
    const recordingId = ++this.recordingId;
    const isCancelled = (): boolean => recordingId !== this.recordingId;
    this.store.setState({ recorder: { phase: 'pending' }, error: null });
    try {
      const recorder = await task(isCancelled);
      if (!isCancelled()) this.store.setState({ recorder });
      return !isCancelled();
    } catch (error) {
      if (!isCancelled()) this.store.setState({ recorder: stateOnFailure, error });
      return false;
    }
  }
}
