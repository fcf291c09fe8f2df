import { createAudioPlayer } from 'expo-audio';

import { AppError } from '@/domain/app-error';

import { enterPlaybackMode } from './audio-mode';

/** Plays one short recording at a time, from start to end. */
export interface ClipPlayer {
  /**
   * Replaces any current clip, and resolves when `uri` has played or been stopped.
   * Rejects with reason `audio-failed` when it does not load.
   */
  play(uri: string): Promise<void>;
  stop(): void;
}

const LOAD_TIMEOUT_MS = 4000;

function playUntilAborted(uri: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    // By default iOS deactivates the session after a pause, which cuts off the sound that follows.
    const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    const loadTimer = setTimeout(failPlayback, LOAD_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.isLoaded) clearTimeout(loadTimer);
      if (status.error) failPlayback(status.error);
      else if (status.didJustFinish) finishPlayback();
    });

    function failPlayback(cause?: unknown): void {
      reject(new AppError('audio-failed', {}, cause));
      finishPlayback();
    }

    function finishPlayback(): void {
      signal.removeEventListener('abort', finishPlayback);
      clearTimeout(loadTimer);
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      resolve();
    }

    signal.addEventListener('abort', finishPlayback);
    try {
      player.play();
    } catch (error) {
      // iOS throws when it cannot activate the audio session, as during a call.
      failPlayback(error);
    }
  });
}

export function createClipPlayer(): ClipPlayer {
  let controller = new AbortController();

  return {
    async play(uri) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      await enterPlaybackMode();
      if (!signal.aborted) await playUntilAborted(uri, signal);
    },
    stop: () => controller.abort(),
  };
}
