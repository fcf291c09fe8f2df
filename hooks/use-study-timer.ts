import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useIsForeground } from '@/contexts/dependencies-context';
import { useSetting } from '@/contexts/settings-context';
import { StudyTimer } from '@/domain/study-timer';
import { logStudyTime } from '@/services/study-log-service';

import { useErrorToast } from './use-action';

/** Shorter than the idle timeout, so that playback or a call keeps the timer running. */
const SAVE_INTERVAL_MS = 30_000;

/**
 * Logs study minutes while the calling screen is in front. Set `isMediaActive` during playback
 * or a call. Pass the returned function to the screen's `onTouchStart`, and call it on typing.
 */
export function useStudyTimer(isMediaActive: boolean = false): () => void {
  const account = useAccount();
  const deviceId = useSetting('deviceId');
  const showErrorToast = useErrorToast();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const timerRef = useRef<StudyTimer | null>(null);

  const saveElapsedTime = useEffectEvent((timer: StudyTimer) => {
    const durationSec = timer.takeElapsedSeconds(account.clock.now());
    logStudyTime(account, deviceId, durationSec).catch(showErrorToast);
  });
  const recordActivity = useCallback(
    () => timerRef.current?.recordActivity(account.clock.now()),
    [account],
  );

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    const timer = new StudyTimer(account.clock.now());
    timerRef.current = timer;
    const interval = setInterval(() => saveElapsedTime(timer), SAVE_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      saveElapsedTime(timer);
    };
  }, [account, isFocused, isForeground]);

  useEffect(() => {
    if (!isMediaActive) return;
    recordActivity();
    const interval = setInterval(recordActivity, SAVE_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      recordActivity();
    };
  }, [isMediaActive, recordActivity]);

  return recordActivity;
}
