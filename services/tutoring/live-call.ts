import { createStore } from 'zustand';

import { AppError, hasReason } from '@/domain/app-error';
import {
  endSessionContract,
  joinSessionContract,
  type VideoCredentials,
} from '@/domain/callables/tutoring';
import type { SessionStatus } from '@/domain/session';

import type { Account } from '../account';
import { callFunction } from '../firebase/requests';
import { withTimeout } from '../timeout';
import type { MediaState, VideoCall, VideoProvider } from '../video/video-provider';

const CONNECT_TIMEOUT_MS = 30_000;

export type CallStatus =
  | 'asking-permissions'
  | 'microphone-denied'
  /** The server has not opened the room yet. */
  | 'early'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'disconnected'
  | 'leaving'
  /** The server says that the session is over. */
  | 'ended';

export interface LiveCallState {
  status: CallStatus;
  /** Why the last join failed. */
  error: unknown;
  videoCall: VideoCall | null;
  media: MediaState;
  remote: MediaState | null;
  isCameraDenied: boolean;
  /** Server time minus phone time. Null until the server has admitted this participant. */
  clockOffsetMs: number | null;
}

/** One participant's call, from the permission prompts to the hang-up. */
export class LiveCall {
  readonly store = createStore<LiveCallState>(() => ({
    status: 'asking-permissions',
    error: null,
    videoCall: null,
    media: { isMicrophoneOn: true, isCameraOn: true },
    remote: null,
    isCameraDenied: false,
    clockOffsetMs: null,
  }));

  /** Incremented by each release, which makes the steps of an earlier join stale. */
  private generation = 0;
  private joinRequest: Promise<unknown> = Promise.resolve();
  private openingTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly account: Account,
    private readonly provider: VideoProvider,
    private readonly sessionId: string,
    /** Receives the failures that do not change the call's status. */
    private readonly reportError: (error: unknown) => void,
  ) {}

  /** Starts the call, and returns a function that releases it without ending the session. */
  open(): () => void {
    void this.start();
    const unsubscribe = this.account.deviceStatus.subscribe(({ isOnline, isForeground }) => {
      const { status } = this.store.getState();
      const canJoin = status === 'disconnected' || status === 'early';
      if (canJoin && isOnline && isForeground) void this.join();
    });
    return () => {
      unsubscribe();
      this.release();
    };
  }

  /** Asks for the microphone and the camera, then joins. Only the microphone is required. */
  async start(): Promise<void> {
    const { permissions } = this.account;
    const { generation } = this;
    try {
      const hasMicrophone = await permissions.request('microphone');
      if (!hasMicrophone) return this.store.setState({ status: 'microphone-denied' });
      const hasCamera = await permissions.request('camera');
      if (generation !== this.generation) return;
      this.store.setState({
        isCameraDenied: !hasCamera,
        media: { isMicrophoneOn: true, isCameraOn: hasCamera },
      });
      await this.join();
    } catch (error) {
      this.handleJoinError(error);
    }
  }

  /** Joins or rejoins with new credentials, keeping the microphone and camera toggles. */
  async join(): Promise<void> {
    this.release();
    const { account, sessionId, generation } = this;
    this.store.setState({ status: 'connecting', error: null });
    try {
      const request = callFunction(account, joinSessionContract, { sessionId });
      this.joinRequest = request;
      const { credentials, serverTime } = await request;
      if (generation !== this.generation) return;
      this.store.setState({ clockOffsetMs: serverTime - account.clock.now() });
      await this.connectVideo(credentials);
    } catch (error) {
      if (generation === this.generation) this.handleJoinError(error);
    }
  }

  async setMicrophoneEnabled(isMicrophoneOn: boolean): Promise<void> {
    await this.store.getState().videoCall?.setMicrophoneEnabled(isMicrophoneOn);
    this.store.setState(({ media }) => ({ media: { ...media, isMicrophoneOn } }));
  }

  /** Resolves to false when the camera permission is still denied. */
  async setCameraEnabled(isCameraOn: boolean): Promise<boolean> {
    const { isCameraDenied } = this.store.getState();
    if (isCameraDenied && !(await this.account.permissions.request('camera'))) return false;
    await this.store.getState().videoCall?.setCameraEnabled(isCameraOn);
    this.store.setState(({ media }) => ({
      media: { ...media, isCameraOn },
      isCameraDenied: false,
    }));
    return true;
  }

  /** Stops the media at once, then tells the server. Resolves to the session's new status. */
  async hangUp(): Promise<SessionStatus> {
    this.release();
    this.store.setState({ status: 'leaving' });
    // A join that reached the server after the hang-up would count this participant as present.
    await Promise.allSettled([this.joinRequest]);
    const { sessionId } = this;
    const { status } = await callFunction(this.account, endSessionContract, { sessionId });
    if (status !== 'booked') this.store.setState({ status: 'ended' });
    return status;
  }

  private async connectVideo(credentials: VideoCredentials): Promise<void> {
    const { generation } = this;
    const updateState = (changes: Partial<LiveCallState>): void => {
      if (generation === this.generation) this.store.setState(changes);
    };
    const videoCall = this.provider.createCall({
      onRemoteChange: (remote) => updateState({ remote }),
      onConnectionChange: (status) => {
        updateState({ status });
        if (status === 'disconnected' && generation === this.generation) this.release();
      },
    });
    updateState({ videoCall });
    try {
      await withTimeout(
        videoCall.join(credentials, this.store.getState().media),
        CONNECT_TIMEOUT_MS,
      );
    } catch (error) {
      throw new AppError('unreachable', {}, error);
    }
    updateState({ status: 'connected' });
  }

  private handleJoinError(error: unknown): void {
    this.release();
    if (hasReason(error, 'session-ended')) return this.store.setState({ status: 'ended' });
    if (!hasReason(error, 'session-not-open')) {
      return this.store.setState({ status: 'disconnected', error });
    }
    const { retryAfterSec = 1 } = error.details;
    this.openingTimer = setTimeout(() => {
      // Nobody joins from the background; returning to the foreground joins instead.
      if (this.account.deviceStatus.getState().isForeground) void this.join();
    }, retryAfterSec * 1000);
    this.store.setState({ status: 'early' });
  }

  private release(): void {
    this.generation += 1;
    clearTimeout(this.openingTimer);
    const { videoCall } = this.store.getState();
    this.store.setState({ videoCall: null, remote: null });
    videoCall?.leave().catch(this.reportError);
  }
}
