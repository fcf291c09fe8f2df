import type { UseQueryResult } from '@tanstack/react-query';

import {
  type CheckInStatus,
  type DayTotals,
  getCheckInStatus,
  getDayTotals,
} from '@/services/words/check-in-service';
import { type DailyCounts, getDailyCounts } from '@/services/words/study-queue-service';

import { useLocalQuery } from '../use-local-query';

/** Reviews fall due, and the date changes, without any write. */
const REFRESH_INTERVAL_MS = 30_000;

export type DailyStatus = DailyCounts & CheckInStatus;

export function useDailyStatus(): UseQueryResult<DailyStatus> {
  return useLocalQuery(
    ['dailyStatus'],
    async (account) => {
      const [counts, checkIn] = await Promise.all([
        getDailyCounts(account),
        getCheckInStatus(account),
      ]);
      return { ...counts, ...checkIn };
    },
    { refetchIntervalMs: REFRESH_INTERVAL_MS },
  );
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
