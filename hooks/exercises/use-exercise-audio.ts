import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useStudyPlan } from '@/contexts/account-context';
import { useDependencies, useIsOnline } from '@/contexts/dependencies-context';
import { AppError } from '@/domain/app-error';
import type { Exercise } from '@/domain/content/exercise';
import type { TrackPlayer } from '@/services/device/track-player';
import {
  downloadExercise,
  getDownloadFileName,
  listDownloads,
} from '@/services/exercises/download-service';
import type { StoredQuestionSet } from '@/services/exercises/question-set-service';

import { useIsScreenCovered } from '../use-is-screen-covered';
import { useDownloadAction, useDownloads } from './use-downloads';

export interface ExerciseAudio {
  player: TrackPlayer;
  /** `removed` follows the learner's removal of the download. */
  status: 'loading' | 'ready' | 'failed' | 'removed';
  error: Error | null;
  downloadAgain(): void;
}

/** Plays `uri` at the plan's speed. Pauses behind a sheet or another screen; stops on unmounting. */
function useTrackPlayer(uri: string | undefined, title: string): TrackPlayer {
  const [player] = useState(useDependencies().createTrackPlayer);
  const { speed } = useStudyPlan();
  const isCovered = useIsScreenCovered();

  useEffect(() => {
    if (uri === undefined) return;
    player.load({ uri, title });
    return () => player.unload();
  }, [player, uri, title]);

  useEffect(() => player.setSpeed(speed), [player, speed]);

  useEffect(() => {
    if (isCovered) player.pause();
  }, [player, isCovered]);

  return player;
}

/**
 * Downloads the recording unless the phone has it, then loads it into a player.
 * A failed download starts again on reconnecting.
 */
export function useExerciseAudio(
  exercise: Exercise,
  questionSet: StoredQuestionSet,
): ExerciseAudio {
  const fileName = getDownloadFileName(exercise.id, questionSet);
  const [downloadError, setDownloadError] = useState<Error | null>(null);
  const { mutate, isIdle, isPending } = useDownloadAction(async (account, isForced: boolean) => {
    setDownloadError(null);
    const isStored = (await listDownloads(account)).some((file) => file.fileName === fileName);
    if (isForced || !isStored) await downloadExercise(account, exercise);
  }, setDownloadError);
  useEffect(() => mutate(false), [mutate, fileName]);

  const isOnline = useIsOnline();
  const retryFailedDownload = useEffectEvent(() => {
    if (downloadError) mutate(false);
  });
  useEffect(() => {
    if (isOnline) retryFailedDownload();
  }, [isOnline]);

  const isLoading = isIdle || isPending;
  const storedFile = useDownloads().data?.find((file) => file.fileName === fileName);
  const player = useTrackPlayer(isLoading ? undefined : storedFile?.uri, exercise.title);
  const hasPlaybackFailed = useStore(player.state, (state) => state.hasFailed);

  const audio = { player, error: null, downloadAgain: () => mutate(true) };
  if (isLoading) return { ...audio, status: 'loading' };
  if (hasPlaybackFailed) return { ...audio, status: 'failed', error: new AppError('audio-failed') };
  if (storedFile) return { ...audio, status: 'ready' };
  return { ...audio, status: downloadError ? 'failed' : 'removed', error: downloadError };
}
