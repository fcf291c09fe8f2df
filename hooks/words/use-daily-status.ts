import type { UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import {
  type CheckInStatus,
  type DayTotals,
  getCheckInStatus,
  getDayTotals,
} from '@/services/words/check-in-service';
import { type DailyQueue, getDailyQueue } from '@/services/words/study-queue-service';

import { useCachedLocalData, useLocalQuery } from '../use-local-query';

/** Reviews fall due, and the date changes, without any write. */
const REFRESH_INTERVAL_MS = 30_000;
const DAILY_STATUS_KEY = ['dailyStatus'];

export type DailyStatus = DailyQueue & CheckInStatus;

export function useDailyStatus(): UseQueryResult<DailyStatus> {
  return useLocalQuery(
    DAILY_STATUS_KEY,
    async (account) => {
      const [queue, checkIn] = await Promise.all([
        getDailyQueue(account, account.clock.now()),
        getCheckInStatus(account),
      ]);
      return { ...queue, ...checkIn };
    },
    { refetchIntervalMs: REFRESH_INTERVAL_MS },
  );
}

/** Returns the queue that `useDailyStatus` has loaded, unless it is out of date. */
export function usePreloadedQueue(): DailyQueue | undefined {
  const { clock } = useAccount();
  const status = useCachedLocalData<DailyStatus>(DAILY_STATUS_KEY);
  const isCurrent = status && clock.now() - status.roundStartedAt <= REFRESH_INTERVAL_MS;
  return isCurrent ? status : undefined;
}

export function useCheckInStatus(): UseQueryResult<CheckInStatus> {
  return useLocalQuery(['checkInStatus'], getCheckInStatus);
}

export type DaySummary = CheckInStatus & DayTotals;

/** Only for after the check-in: an earlier use would cache the previous streak for it to show. */
export function useDaySummary(): UseQueryResult<DaySummary> {
  return useLocalQuery(['daySummary'], async (account) => {
    const status = await getCheckInStatus(account);
    return { ...status, ...(await getDayTotals(account.database, status.today)) };
  });
}
